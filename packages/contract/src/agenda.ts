import { z } from 'zod';
import { conversationStatusSchema, conversationSubjectKindSchema } from './conversations.ts';
import { documentCategorySchema } from './documents.ts';
import { idSchema, instantSchema } from './fields.ts';
import { homeCareSummarySchema } from './home-care.ts';
import { createPageSchema } from './pagination.ts';
import { defineRoute } from './route.ts';
import { appointmentKindSchema } from './slots.ts';
import { followUpSchema } from './visits.ts';

const commonItemSchema = z.object({
  id: idSchema.describe('The id of the record that `kind` names.'),
  profileId: idSchema,
  link: z.string().describe('The app route of the related record, with its `profileId`.'),
});

const unreadResultSchema = commonItemSchema.extend({
  publishedAt: instantSchema,
  isCorrection: z.boolean().describe('True when only a change to the result is unread.'),
});

const agendaItemSchema = z.discriminatedUnion('kind', [
  commonItemSchema.extend({
    kind: z.literal('appointment'),
    type: appointmentKindSchema,
    unitName: z.string(),
    startsAt: instantSchema,
    endsAt: instantSchema,
    overlappingProfileIds: z
      .array(idSchema)
      .describe("The account's other profiles that have an appointment at the same time."),
  }),
  commonItemSchema.extend({
    kind: z.literal('waitlistEntry'),
    type: appointmentKindSchema,
    unitName: z.string(),
    hasAppointment: z.boolean(),
    offeredStartsAt: instantSchema.nullable().describe('The earliest offer that is still free.'),
  }),
  unreadResultSchema.extend({
    kind: z.literal('labReport'),
    name: z.string(),
    isCritical: z.boolean(),
  }),
  unreadResultSchema.extend({ kind: z.literal('document'), type: documentCategorySchema }),
  commonItemSchema.extend({
    kind: z.literal('conversation'),
    type: conversationSubjectKindSchema,
    status: conversationStatusSchema,
    isUnread: z.boolean(),
    unitName: z.string(),
    updatedAt: instantSchema,
  }),
  commonItemSchema.extend({
    kind: z.literal('followUp'),
    ...followUpSchema.omit({ id: true, visitId: true, status: true }).shape,
  }),
  commonItemSchema.extend({
    kind: z.literal('homeCare'),
    ...homeCareSummarySchema.pick({ type: true, status: true, preferredDate: true, arrival: true })
      .shape,
    price: z.int().nullable().describe('In minor units.'),
    currency: z.string().nullable(),
  }),
]);
export type AgendaItem = z.infer<typeof agendaItemSchema>;
export type AgendaItemOf<Kind extends AgendaItem['kind']> = Extract<AgendaItem, { kind: Kind }>;

export const agendaRoutes = {
  listAgenda: defineRoute({
    method: 'GET',
    path: '/v1/agenda',
    summary: "List what the account's active profiles need, most urgent first, in one page",
    access: 'session',
    recordKind: 'overview',
    response: createPageSchema(agendaItemSchema),
  }),
};
