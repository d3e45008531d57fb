import { z } from 'zod';
import { appointmentSchema } from './appointments.ts';
import { profileParamsSchema } from './fields.ts';
import { homeCareSummarySchema } from './home-care.ts';
import { indicatorEntrySchema } from './indicators.ts';
import { unreadCountSchema } from './notifications.ts';
import { defineRoute } from './route.ts';

const homeSummarySchema = z.object({
  nextAppointment: appointmentSchema.nullable(),
  latestIndicators: z.array(indicatorEntrySchema),
  activeRequests: z.array(homeCareSummarySchema),
  unreadCount: unreadCountSchema,
});
export type HomeSummary = z.infer<typeof homeSummarySchema>;

export const homeRoutes = {
  getHomeSummary: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:profileId/home-summary',
    summary: 'Read everything that the Home screen shows',
    access: 'profile',
    params: profileParamsSchema,
    response: homeSummarySchema,
  }),
};
