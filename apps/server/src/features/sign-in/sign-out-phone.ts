import { listSessionRowsOfUser } from '../../access/session-repository.ts';
import { deleteSession } from '../../access/sessions.ts';
import type { Database } from '../../database/database.ts';
import { publishUserEvent } from '../../events/publish-live-event.ts';
import { requireRecord } from '../../http/require-record.ts';

/** The session's device token is deleted with its row. */
export async function signOutPhone(
  database: Database,
  userId: string,
  sessionId: string,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const sessions = await listSessionRowsOfUser(transaction, userId);
    const { id } = requireRecord(
      sessions.find((session) => session.id === sessionId),
      `sessionId=${sessionId}`,
    );

    await deleteSession(transaction, { id, userId });
    await publishUserEvent(transaction, userId, { topic: 'account' });
  });
}
