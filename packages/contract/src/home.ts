import { z } from 'zod';
import { appointmentSchema } from './appointments.ts';
import { profileParamsSchema } from './fields.ts';
import { homeCareSummarySchema } from './home-care.ts';
import { indicatorEntrySchema } from './indicators.ts';
import { unreadCountSchema } from './notifications.ts';
import { defineRoute } from './route.ts';

const latestIndicatorSchema = indicatorEntrySchema.extend({
  trend: z
    .array(z.number())
    .optional()
    .describe('The mean `value` of each of the last 14 days that have entries, oldest first.'),
});
export type LatestIndicator = z.infer<typeof latestIndicatorSchema>;

const homeSummarySchema = z.object({
  nextAppointment: appointmentSchema.nullable(),
  latestIndicators: z.array(latestIndicatorSchema),
  activeRequests: z.array(homeCareSummarySchema),
  unreadCount: unreadCountSchema,
});
export type HomeSummary = z.infer<typeof homeSummarySchema>;

export const homeRoutes = {
  getHomeSummary: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:profileId/home-summary',
    summary: 'Read what the Home screen shows about one profile',
    access: 'profile',
    recordKind: 'overview',
    params: profileParamsSchema,
    response: homeSummarySchema,
  }),
};
