import { isDeepStrictEqual } from 'node:util';
import type { ConversationHeading, Message, NewMessage } from '@portal/contract/conversations';
import { ApiError } from '@portal/contract/errors';
import type { MessageRow } from './message-repository.ts';

/** Throws when `message.id` is stored with other content, which a success would silently drop. */
export function isRepeatedMessage(
  storedRows: MessageRow[],
  sender: Message['sender'],
  message: NewMessage,
): boolean {
  const row = storedRows.find(({ id }) => id === message.id);
  if (!row) return false;

  const hasSameContent =
    row.sender === sender &&
    row.text === message.text &&
    isDeepStrictEqual(row.documentIds, message.documentIds);
  if (!hasSameContent) throw new ApiError('id_conflict', `id=${message.id} is another message`);

  return true;
}

export function assertOpenConversation({
  id,
  status,
}: Pick<ConversationHeading, 'id' | 'status'>): void {
  if (status !== 'closed') return;
  throw new ApiError('conversation_closed', `conversationId=${id} has status=closed`);
}

/** Keeps a message that staff have not seen from counting as answered. */
export function assertLastMessage(storedRows: MessageRow[], lastMessageId: string): void {
  if (storedRows.at(-1)?.id === lastMessageId) return;

  throw new ApiError(
    'invalid_status_transition',
    `lastMessageId=${lastMessageId} is not the last message of the conversation`,
  );
}
