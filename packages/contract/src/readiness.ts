import { z } from 'zod';
import { defineRoute } from './route.ts';

export const readinessRoutes = {
  getReadiness: defineRoute({
    method: 'GET',
    path: '/health',
    summary: 'Report whether the server can reach its database',
    access: 'public',
    response: z.object({ status: z.literal('ready') }),
  }),
};
