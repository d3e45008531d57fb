import { z } from 'zod';
import { appointmentSchema } from './appointments.ts';
import { documentCategorySchema } from './documents.ts';
import { calendarDateSchema, createTextSchema, idSchema, profileParamsSchema } from './fields.ts';
import { homeCareStatusSchema } from './home-care-status.ts';
import { homeCareTypeSchema } from './home-care.ts';
import { reportCategorySchema } from './lab-results.ts';
import { createPageSchema, pageQuerySchema } from './pagination.ts';
import { defineRoute } from './route.ts';

export const timelineKindSchema = z.enum([
  'visit',
  'labReport',
  'document',
  'appointment',
  'homeCare',
]);
export type TimelineKind = z.infer<typeof timelineKindSchema>;

const commonItemSchema = z.object({
  id: idSchema.describe('The id of the record that `kind` names.'),
  date: calendarDateSchema,
  title: z.string().describe('The unit or the report. Empty for a document and for home care.'),
  details: z.array(z.string()).describe('Further lines, such as the doctor and the diagnosis.'),
});

const timelineItemSchema = z.discriminatedUnion('kind', [
  commonItemSchema.extend({ kind: z.literal('visit') }),
  commonItemSchema.extend({
    kind: z.literal('labReport'),
    type: reportCategorySchema.default('laboratory'),
  }),
  commonItemSchema.extend({ kind: z.literal('document'), type: documentCategorySchema }),
  commonItemSchema.extend({
    kind: z.literal('appointment'),
    type: appointmentSchema.shape.kind,
    status: appointmentSchema.shape.status,
  }),
  commonItemSchema.extend({
    kind: z.literal('homeCare'),
    type: homeCareTypeSchema,
    status: homeCareStatusSchema,
  }),
]);
export type TimelineItem = z.infer<typeof timelineItemSchema>;

const timelineQuerySchema = pageQuerySchema.extend({
  search: createTextSchema(100).optional(),
  kind: timelineKindSchema.optional(),
});
export type TimelineQuery = z.output<typeof timelineQuerySchema>;

export const timelineRoutes = {
  listTimeline: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:profileId/timeline',
    summary: 'List visits, lab reports, documents, appointments and home care, latest first',
    access: 'profile',
    params: profileParamsSchema,
    query: timelineQuerySchema,
    response: createPageSchema(timelineItemSchema),
  }),
};
