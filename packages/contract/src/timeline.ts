import { z } from 'zod';
import { appointmentSchema } from './appointments.ts';
import { clinicalItemSchema } from './clinical-lists.ts';
import { clinicalKindSchema } from './clinical-status.ts';
import { documentCategorySchema } from './documents.ts';
import { calendarDateSchema, createTextSchema, idSchema, profileParamsSchema } from './fields.ts';
import { homeCareStatusSchema } from './home-care-status.ts';
import { homeCareTypeSchema } from './home-care.ts';
import { reportCategorySchema } from './lab-results.ts';
import { createPageSchema, pageQuerySchema } from './pagination.ts';
import { defineRoute } from './route.ts';
import { MAX_SEARCH_LENGTH } from './search-text.ts';

export const timelineKindSchema = z.enum([
  'visit',
  'labReport',
  'document',
  'appointment',
  'homeCare',
  ...clinicalKindSchema.options,
]);
export type TimelineKind = z.infer<typeof timelineKindSchema>;

const commonItemSchema = z.object({
  id: idSchema.describe('The id of the record that `kind` names.'),
  date: calendarDateSchema,
  title: z.string().describe('The unit, report or document. Empty when only `type` names it.'),
  details: z.array(z.string()).describe('Further lines, such as the doctor and the diagnosis.'),
});

const timelineItemSchema = z.discriminatedUnion('kind', [
  commonItemSchema.extend({
    kind: z.literal('visit'),
    followUpDate: calendarDateSchema.nullable().describe('The earliest planned follow-up.'),
  }),
  commonItemSchema.extend({
    kind: z.literal('labReport'),
    type: reportCategorySchema.default('laboratory'),
    flaggedCount: z.int(),
    criticalCount: z.int(),
  }),
  commonItemSchema.extend({ kind: z.literal('document'), type: documentCategorySchema }),
  commonItemSchema.extend({
    kind: z.literal('appointment'),
    type: appointmentSchema.shape.kind,
    status: appointmentSchema.shape.status,
    isAttendanceUnconfirmed: appointmentSchema.shape.isAttendanceUnconfirmed,
  }),
  commonItemSchema.extend({
    kind: z.literal('homeCare'),
    type: homeCareTypeSchema,
    status: homeCareStatusSchema,
  }),
  // `date` is the first day of `startDate`, or else the day on which the item was recorded.
  commonItemSchema.extend(
    clinicalItemSchema.pick({ kind: true, status: true, startDate: true, dateText: true }).shape,
  ),
]);
export type TimelineItem = z.infer<typeof timelineItemSchema>;

const timelineQuerySchema = pageQuerySchema.extend({
  search: createTextSchema(MAX_SEARCH_LENGTH).optional(),
  kind: timelineKindSchema.optional(),
});
export type TimelineQuery = z.output<typeof timelineQuerySchema>;

const healthOverviewSchema = z.object({
  recentRecords: z.array(timelineItemSchema).describe('The latest visits, reports and documents.'),
  counts: z.object({
    indicatorTypes: z.int(),
    labReports: z.int(),
    documents: z.int(),
    visits: z.int(),
    plannedFollowUps: z.int(),
    immunizations: z.int(),
  }),
});
export type HealthOverview = z.infer<typeof healthOverviewSchema>;

export const timelineRoutes = {
  getHealthOverview: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:profileId/health-overview',
    summary: 'Read the latest records and the number of records of each kind',
    access: 'profile',
    recordKind: 'overview',
    params: profileParamsSchema,
    response: healthOverviewSchema,
  }),
  listTimeline: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:profileId/timeline',
    summary:
      'List visits, lab reports, documents, appointments, home care and clinical items, latest first',
    access: 'profile',
    recordKind: 'overview',
    params: profileParamsSchema,
    query: timelineQuerySchema,
    response: createPageSchema(timelineItemSchema),
  }),
};
