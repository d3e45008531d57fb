import type { Actor } from '@portal/contract/actor';
import type { Transaction } from '../../database/database.ts';
import { publishConversationEvent } from './conversation-events.ts';
import {
  lockOpenConversationsOfUser,
  updateConversationStatus,
} from './conversation-repository.ts';

/** `conversationId` must be open, and locked in `transaction`. */
export async function applyClosure(
  transaction: Transaction,
  actor: Actor,
  conversationId: string,
  now: Date,
): Promise<void> {
  await updateConversationStatus(transaction, conversationId, 'closed', now);
  await publishConversationEvent(
    transaction,
    { type: 'conversationClosed', actor, conversationId },
    now,
  );
}

export async function closeAccountConversations(
  transaction: Transaction,
  actor: Actor,
  userId: string,
  now: Date,
): Promise<void> {
  for (const { id } of await lockOpenConversationsOfUser(transaction, userId))
    await applyClosure(transaction, actor, id, now);
}
