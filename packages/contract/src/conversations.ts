import { z } from 'zod';
import { namedReferenceSchema } from './directory.ts';
import { documentSchema } from './documents.ts';
import {
  createRequiredTextSchema,
  idSchema,
  instantSchema,
  profileParamsSchema,
} from './fields.ts';
import { createPageSchema, pageQuerySchema } from './pagination.ts';
import { defineRoute } from './route.ts';

export const MAX_OPEN_CONVERSATION_COUNT = 3;
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_ATTACHMENT_COUNT = 5;

export const conversationStatusSchema = z.enum(['awaitingReply', 'answered', 'closed']);
export type ConversationStatus = z.infer<typeof conversationStatusSchema>;

export const conversationSubjectKindSchema = z
  .enum(['visit', 'labReport', 'medication'])
  .describe('A conversation about a medication is a renewal request.');
export type ConversationSubjectKind = z.infer<typeof conversationSubjectKindSchema>;

const conversationUnitSchema = namedReferenceSchema.extend({
  replyDays: z.int().describe('The usual reply time, in working days.'),
  hospital: z.object({ name: z.string(), phone: z.string() }),
});
export type ConversationUnit = z.infer<typeof conversationUnitSchema>;

const conversationOptionsSchema = z.object({
  units: z.array(conversationUnitSchema).describe('Those that the profile can write to.'),
  openCount: z.int(),
  totalCount: z.int(),
});
export type ConversationOptions = z.infer<typeof conversationOptionsSchema>;

export const attachmentSchema = documentSchema.pick({
  id: true,
  title: true,
  note: true,
  rxNames: true,
  category: true,
  date: true,
});

export const messageSchema = z.object({
  id: idSchema,
  sender: z.enum(['account', 'unit']),
  text: z.string(),
  sentAt: instantSchema,
  attachments: z.array(attachmentSchema),
  unavailableAttachmentCount: z.int().describe('Deleted, retracted or restricted since.'),
});
export type Message = z.infer<typeof messageSchema>;

const conversationHeadingSchema = z.object({
  id: idSchema,
  status: conversationStatusSchema,
  subjectKind: conversationSubjectKindSchema,
  subject: z
    .object({ id: idSchema, name: z.string().nullable(), occurredAt: instantSchema.nullable() })
    .nullable()
    .describe('A visit has no name and a medication no time. Null once it is unavailable.'),
  unit: conversationUnitSchema,
  updatedAt: instantSchema,
});
export type ConversationHeading = z.infer<typeof conversationHeadingSchema>;

const conversationSummarySchema = conversationHeadingSchema.extend({ isUnread: z.boolean() });
export type ConversationSummary = z.infer<typeof conversationSummarySchema>;

const conversationSchema = conversationHeadingSchema.extend({
  messages: z.array(messageSchema).describe('Oldest first.'),
});
export type Conversation = z.infer<typeof conversationSchema>;

export const newMessageSchema = z.object({
  id: idSchema.describe('Chosen by the sender. A repeated message is stored once.'),
  text: createRequiredTextSchema(MAX_MESSAGE_LENGTH),
  documentIds: z
    .array(idSchema)
    .max(MAX_ATTACHMENT_COUNT)
    .overwrite((ids) => [...new Set(ids)])
    .default([]),
});
export type NewMessage = z.output<typeof newMessageSchema>;

const newConversationSchema = newMessageSchema.extend({
  id: idSchema.describe('Of the conversation and its first message. A repeat is stored once.'),
  unitId: idSchema.describe("For a visit, the visit's own unit."),
  subjectKind: conversationSubjectKindSchema,
  subjectId: idSchema,
});
export type NewConversation = z.output<typeof newConversationSchema>;
export type SubjectReference = Pick<NewConversation, 'subjectKind' | 'subjectId'>;

const conversationParamsSchema = profileParamsSchema.extend({ conversationId: idSchema });

export const conversationRoutes = {
  getConversationOptions: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:profileId/conversation-options',
    summary: 'List the units that take questions from the profile, and count its conversations',
    access: 'profile',
    recordKind: 'overview',
    params: profileParamsSchema,
    response: conversationOptionsSchema,
  }),
  listConversations: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:profileId/conversations',
    summary: 'List the open conversations and then the closed ones, latest change first',
    access: 'profile',
    recordKind: 'conversations',
    params: profileParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(conversationSummarySchema),
  }),
  getConversation: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:profileId/conversations/:conversationId',
    summary: 'Read a conversation with its messages',
    access: 'profile',
    recordKind: 'conversations',
    params: conversationParamsSchema,
    response: conversationSchema,
  }),
  startConversation: defineRoute({
    method: 'POST',
    path: '/v1/profiles/:profileId/conversations',
    summary: 'Ask a unit about a visit or a result, or for the renewal of a medicine',
    access: 'profile',
    recordKind: 'conversations',
    params: profileParamsSchema,
    body: newConversationSchema,
    response: conversationSchema,
  }),
  sendConversationMessage: defineRoute({
    method: 'POST',
    path: '/v1/profiles/:profileId/conversations/:conversationId/messages',
    summary: 'Add a message to an open conversation',
    access: 'profile',
    recordKind: 'conversations',
    params: conversationParamsSchema,
    body: newMessageSchema,
    response: conversationSchema,
  }),
};
