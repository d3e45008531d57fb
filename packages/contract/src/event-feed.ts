import { z } from 'zod';
import { actorSchema } from './actor.ts';
import { instantSchema } from './fields.ts';
import { pageQuerySchema } from './pagination.ts';
import { defineRoute } from './route.ts';

export const FEED_RETENTION_DAYS = 180;

const feedEventSchema = z.object({
  id: z.string(),
  type: z.enum([
    'appointmentBooked',
    'appointmentRescheduled',
    'appointmentCancelled',
    'appointmentClash',
    'waitlistEntryCreated',
    'waitlistSlotOffered',
    'waitlistEntryEnded',
    'consentRecorded',
    'consentRevoked',
    'accountDeleted',
    'conversationStarted',
    'conversationMessageReceived',
    'conversationAnswered',
    'conversationClosed',
    'followUpAdded',
    'followUpRemoved',
    'homeCareQuoteCorrected',
    'homeCareRequestCreated',
    'homeCareRequestRescheduled',
    'homeCareRequestStatusChanged',
    'homeCareVisitMoved',
    'paymentSucceeded',
    'paymentFailed',
    'paymentRefunded',
  ]),
  occurredAt: instantSchema,
  actor: actorSchema.nullable().describe('Null for an event that version 1 recorded.'),
  data: z
    .record(z.string(), z.union([z.string(), z.number(), z.null(), z.array(z.string())]))
    .describe('Identifiers, codes, times and amounts. Never a name or contact details.'),
});
export type FeedEvent = z.infer<typeof feedEventSchema>;

export const eventFeedRoutes = {
  listFeedEvents: defineRoute({
    method: 'GET',
    path: '/v1/back-office/events',
    summary: 'List the events after a cursor, oldest first',
    access: 'backOffice',
    recordKind: 'activity',
    query: pageQuerySchema,
    response: z.object({
      items: z.array(feedEventSchema),
      nextCursor: z.string().describe('Present on an empty page too; store it for the next poll.'),
    }),
  }),
};
