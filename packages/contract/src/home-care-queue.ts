import { z } from 'zod';
import { createTextSchema } from './fields.ts';
import { homeCareStatusSchema } from './home-care-status.ts';
import { homeCareSummarySchema } from './home-care.ts';
import { minorUnitsSchema } from './money.ts';
import { createPageSchema, pageQuerySchema } from './pagination.ts';
import { defineRoute } from './route.ts';
import { MAX_SEARCH_LENGTH } from './search-text.ts';

const queueSearchSchema = z.object({
  search: createTextSchema(MAX_SEARCH_LENGTH).optional().describe("Parts of the patient's name."),
});

const queueQuerySchema = pageQuerySchema.extend({
  ...queueSearchSchema.shape,
  status: homeCareStatusSchema,
  order: z.enum(['latestRequest', 'earliestVisit']).default('latestRequest'),
});
export type QueueQuery = z.output<typeof queueQuerySchema>;

const queueItemSchema = homeCareSummarySchema.extend({
  patientName: z.string(),
  price: minorUnitsSchema.nullable(),
  currency: z.string().nullable(),
});
export type QueueItem = z.infer<typeof queueItemSchema>;

const statusCountSchema = z.object({ status: homeCareStatusSchema, count: z.int() });
export type StatusCount = z.infer<typeof statusCountSchema>;

export const homeCareQueueRoutes = {
  listHomeCareRequestsAsBackOffice: defineRoute({
    method: 'GET',
    path: '/v1/back-office/home-care-requests',
    summary: 'List the home care requests that have a status, by default latest first',
    access: 'backOffice',
    roles: ['homeCare'],
    recordKind: 'homeCare',
    query: queueQuerySchema,
    response: createPageSchema(queueItemSchema),
  }),
  countHomeCareRequests: defineRoute({
    method: 'GET',
    path: '/v1/back-office/home-care-counts',
    summary: 'Count the home care requests of each active status that has any',
    access: 'backOffice',
    roles: ['homeCare'],
    query: queueSearchSchema,
    response: createPageSchema(statusCountSchema),
  }),
};
