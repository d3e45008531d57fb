import { DAY_MS, HOUR_MS } from '@portal/contract/durations';
import { ApiError } from '@portal/contract/errors';
import type { Database } from '../database/database.ts';
import { publishSessionEnd } from '../events/publish-live-event.ts';
import type { ServerDependencies } from '../server-dependencies.ts';
import { addMilliseconds } from '../time/instants.ts';

const SESSION_IDLE_TIMEOUT_MS = 30 * DAY_MS;
const SESSION_LIFETIME_MS = 90 * DAY_MS;

// Limits writes to `lastUsedAt`, so that most requests only read the session row.
const LAST_USED_RESOLUTION_MS = HOUR_MS;

export interface Session {
  id: string;
  userId: string;
}

type SessionDependencies = Pick<ServerDependencies, 'database' | 'clock' | 'sessionTokens'>;

/** Returns the token of a new session. */
export async function createSession(
  { database, clock, sessionTokens }: SessionDependencies,
  userId: string,
): Promise<string> {
  const now = clock.now().toISOString();
  const session = await database
    .insertInto('sessions')
    .values({ userId, createdAt: now, lastUsedAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();

  return sessionTokens.signToken(session.id);
}

export async function requireSession(
  dependencies: SessionDependencies,
  token: string,
): Promise<Session> {
  const sessionId = await dependencies.sessionTokens.readSessionId(token);
  if (!sessionId) throw new ApiError('unauthenticated', 'The session token is missing or invalid');

  return requireSessionById(dependencies, sessionId);
}

/** `sessionId` must come from a value whose signature the caller has verified. */
export async function requireSessionById(
  { database, clock }: SessionDependencies,
  sessionId: string,
): Promise<Session> {
  const now = clock.now();
  const session = await database
    .selectFrom('sessions')
    .select(['userId', 'lastUsedAt'])
    .where('id', '=', sessionId)
    .where('lastUsedAt', '>', addMilliseconds(now, -SESSION_IDLE_TIMEOUT_MS))
    .where('createdAt', '>', addMilliseconds(now, -SESSION_LIFETIME_MS))
    .executeTakeFirst();
  if (!session) throw new ApiError('unauthenticated', 'The session has ended or expired');

  if (now.getTime() - Date.parse(session.lastUsedAt) > LAST_USED_RESOLUTION_MS) {
    await database
      .updateTable('sessions')
      .set({ lastUsedAt: now.toISOString() })
      .where('id', '=', sessionId)
      .execute();
  }
  return { id: sessionId, userId: session.userId };
}

export async function deleteSession(database: Database, session: Session): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', session.id).execute();
  await publishSessionEnd(database, session);
}

export async function deleteUserSessions(database: Database, userId: string): Promise<void> {
  const sessions = await database
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .returning(['id', 'userId'])
    .execute();
  for (const session of sessions) await publishSessionEnd(database, session);
}

export async function deleteExpiredSessions(database: Database, now: Date): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where((eb) =>
      eb.or([
        eb('lastUsedAt', '<=', addMilliseconds(now, -SESSION_IDLE_TIMEOUT_MS)),
        eb('createdAt', '<=', addMilliseconds(now, -SESSION_LIFETIME_MS)),
      ]),
    )
    .execute();
}
