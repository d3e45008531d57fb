import { z } from 'zod';
import {
  attachmentSchema,
  conversationStatusSchema,
  conversationSubjectKindSchema,
  messageSchema,
  newMessageSchema,
} from './conversations.ts';
import { calendarDateSchema, codeSchema, idSchema, instantSchema } from './fields.ts';
import { createPageSchema, pageQuerySchema } from './pagination.ts';
import { defineRoute } from './route.ts';
import { sharedLabReportSchema } from './sharing.ts';

const queuedConversationSchema = z.object({
  id: idSchema,
  status: conversationStatusSchema,
  statusChangedAt: instantSchema.describe('While awaitingReply: the first unanswered message.'),
  subjectKind: conversationSubjectKindSchema,
  unit: z.object({ code: z.string(), name: z.string() }),
  patient: z.object({ name: z.string(), birthDate: calendarDateSchema, patientNumber: z.string() }),
  isReachable: z.boolean().describe('False when the account that wrote can no longer read it.'),
});
export type QueuedConversation = z.infer<typeof queuedConversationSchema>;

const staffAttachmentSchema = attachmentSchema.omit({ note: true, rxNames: true });
export type StaffAttachment = z.infer<typeof staffAttachmentSchema>;

// The fields are listed, so that staff get neither a note nor a record that was not sent.
const sentRecordSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('visit'),
    visitedAt: instantSchema,
    summary: z.string(),
    doctor: z.object({ title: z.string(), name: z.string() }),
  }),
  sharedLabReportSchema.extend({
    kind: z.literal('labReport'),
    attachments: z.array(staffAttachmentSchema),
  }),
  z.object({
    kind: z.literal('medication'),
    name: z.string(),
    dosage: z.string(),
    source: z.enum(['user', 'facility']),
    isCurrent: z.boolean(),
  }),
]);
export type SentRecord = z.infer<typeof sentRecordSchema>;

const staffMessageSchema = messageSchema.extend({
  attachments: z.array(staffAttachmentSchema),
  staffName: z.string().nullable().describe('Who replied from the console.'),
});
export type StaffMessage = z.infer<typeof staffMessageSchema>;

const staffConversationSchema = queuedConversationSchema.extend({
  caregiverName: z.string().nullable().describe("Null when the patient's own account wrote."),
  subject: sentRecordSchema.nullable().describe('Null once the account cannot read it.'),
  messages: z.array(staffMessageSchema).describe('Oldest first.'),
});
export type StaffConversation = z.infer<typeof staffConversationSchema>;

const conversationQuerySchema = pageQuerySchema.extend({
  status: conversationStatusSchema.default('awaitingReply'),
  unitCode: codeSchema.optional(),
});
export type ConversationQuery = z.output<typeof conversationQuerySchema>;

export const replySchema = newMessageSchema.omit({ documentIds: true }).extend({
  lastMessageId: idSchema
    .optional()
    .describe('The reply is refused when a later message has arrived.'),
});
export type Reply = z.output<typeof replySchema>;

const closureSchema = z.object({
  lastMessageId: idSchema.describe('Closing is refused when a later message has arrived.'),
});
export type Closure = z.output<typeof closureSchema>;

const conversationParamsSchema = z.object({ conversationId: idSchema });

export const staffConversationRoutes = {
  listConversationsAsBackOffice: defineRoute({
    method: 'GET',
    path: '/v1/back-office/conversations',
    summary: 'List conversations: unanswered ones oldest first, others latest first',
    access: 'backOffice',
    roles: ['clinician'],
    recordKind: 'conversations',
    query: conversationQuerySchema,
    response: createPageSchema(queuedConversationSchema),
  }),
  getConversationAsBackOffice: defineRoute({
    method: 'GET',
    path: '/v1/back-office/conversations/:conversationId',
    summary: 'Read a conversation with the record that it is about',
    access: 'backOffice',
    roles: ['clinician'],
    recordKind: 'conversations',
    params: conversationParamsSchema,
    response: staffConversationSchema,
  }),
  downloadConversationDocument: defineRoute({
    method: 'GET',
    path: '/v1/back-office/conversations/:conversationId/documents/:documentId',
    summary: "Download an attachment, or a file of the conversation's lab report",
    access: 'backOffice',
    roles: ['clinician'],
    recordKind: 'conversations',
    params: conversationParamsSchema.extend({ documentId: idSchema }),
  }),
  replyToConversation: defineRoute({
    method: 'POST',
    path: '/v1/back-office/conversations/:conversationId/messages',
    summary: "Reply in the unit's name",
    access: 'backOffice',
    roles: ['clinician'],
    recordKind: 'conversations',
    params: conversationParamsSchema,
    body: replySchema,
  }),
  closeConversation: defineRoute({
    method: 'POST',
    path: '/v1/back-office/conversations/:conversationId/closure',
    summary: 'Close a conversation; closing it again has no effect',
    access: 'backOffice',
    roles: ['clinician'],
    recordKind: 'conversations',
    params: conversationParamsSchema,
    body: closureSchema,
  }),
};
