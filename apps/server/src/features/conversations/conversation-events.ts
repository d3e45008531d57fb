import type { Actor } from '@portal/contract/actor';
import type { FeedEvent } from '@portal/contract/event-feed';
import type { Transaction } from '../../database/database.ts';
import { insertFeedEvent } from '../../events/event-feed-repository.ts';
import { publishRecordEvent } from '../../events/publish-live-event.ts';
import { getQueueRow } from './queue-repository.ts';

interface ConversationEvent {
  type: Extract<FeedEvent['type'], `conversation${string}`>;
  actor: Actor;
  conversationId: string;
  messageId?: string;
}

/** Adds the feed event, and sends a live event to the account while it can read the conversation. */
export async function publishConversationEvent(
  transaction: Transaction,
  { type, actor, conversationId, messageId }: ConversationEvent,
  now: Date,
): Promise<void> {
  const row = await getQueueRow(transaction, 'allUnits', conversationId, now);
  const data = {
    conversationId,
    messageId: messageId ?? null,
    profileId: row.profileId,
    patientNumber: row.patient.patientNumber,
    unitCode: row.unit.code,
    subjectKind: row.subjectKind,
  };
  await insertFeedEvent(transaction, { type, actor, data }, now);

  const liveEvent = { topic: 'conversations', recordId: conversationId } as const;
  await publishRecordEvent(transaction, 'conversations', liveEvent, now);
}
