import { ApiError } from '@portal/contract/errors';
import type { Closure, Reply } from '@portal/contract/staff-conversations';
import type { BackOfficeAuthorization } from '../../access/staff-access.ts';
import { notifyProfile } from '../../notifications/create-notification.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { applyClosure } from './apply-closure.ts';
import { publishConversationEvent } from './conversation-events.ts';
import { lockConversation, updateConversationStatus } from './conversation-repository.ts';
import { insertMessage, listMessageRows } from './message-repository.ts';
import { assertLastMessage, assertOpenConversation, isRepeatedMessage } from './message-rules.ts';
import { getQueueRow } from './queue-repository.ts';
import { getUnitScope } from './staff-reads.ts';

type Dependencies = Pick<ServerDependencies, 'database' | 'clock' | 'jobQueue'>;

export async function replyToConversation(
  dependencies: Dependencies,
  { actor, staff }: BackOfficeAuthorization,
  conversationId: string,
  { lastMessageId, ...reply }: Reply,
): Promise<void> {
  const { database, clock } = dependencies;
  const scope = await getUnitScope(database, staff);
  const message = { ...reply, documentIds: [] };

  await database.transaction().execute(async (transaction) => {
    await lockConversation(transaction, conversationId);
    const now = clock.now();

    const row = await getQueueRow(transaction, scope, conversationId, now);
    const storedRows = await listMessageRows(transaction, conversationId);
    if (isRepeatedMessage(storedRows, 'unit', message)) return;

    assertOpenConversation(row);
    if (!row.isReachable) {
      throw new ApiError(
        'conversation_unreachable',
        `The account that wrote conversationId=${conversationId} can no longer read it`,
      );
    }
    if (lastMessageId) assertLastMessage(storedRows, lastMessageId);

    await insertMessage(transaction, {
      ...message,
      conversationId,
      sender: 'unit',
      staffId: staff?.id,
      sentAt: now.toISOString(),
    });
    await updateConversationStatus(transaction, conversationId, 'answered', now);
    await publishConversationEvent(
      transaction,
      { type: 'conversationAnswered', actor, conversationId, messageId: reply.id },
      now,
    );
    await notifyProfile(dependencies, transaction, row.profileId, {
      type: 'conversation-reply',
      subjectKind: 'conversation',
      subjectId: conversationId,
      parameters: { isClosure: false },
      deduplicationKey: `conversation-reply:${conversationId}:${reply.id}`,
    });
  });
}

export async function closeConversation(
  dependencies: Dependencies,
  { actor, staff }: BackOfficeAuthorization,
  conversationId: string,
  { lastMessageId }: Closure,
): Promise<void> {
  const { database, clock } = dependencies;
  const scope = await getUnitScope(database, staff);

  await database.transaction().execute(async (transaction) => {
    await lockConversation(transaction, conversationId);

    const row = await getQueueRow(transaction, scope, conversationId, clock.now());
    if (row.status === 'closed') return;

    assertLastMessage(await listMessageRows(transaction, conversationId), lastMessageId);

    await applyClosure(transaction, actor, conversationId, clock.now());
    if (row.status === 'answered' || !row.isReachable) return;

    // Without this, the sender would keep waiting for a reply.
    await notifyProfile(dependencies, transaction, row.profileId, {
      type: 'conversation-reply',
      subjectKind: 'conversation',
      subjectId: conversationId,
      parameters: { isClosure: true },
      deduplicationKey: `conversation-closure:${conversationId}`,
    });
  });
}
