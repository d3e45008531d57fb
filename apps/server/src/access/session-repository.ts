import { sql, type Insertable, type Selectable } from 'kysely';
import type { Database } from '../database/database.ts';
import type { Sessions } from '../database/tables.generated.ts';
import { buildActiveConsentCondition } from '../profiles/consent-conditions.ts';

/** Both values must be valid UUIDs, because a query error fails every key of the batch. */
export interface SessionKey {
  sessionId: string;
  profileId?: string;
}

export type SessionOptions = Pick<Insertable<Sessions>, 'deviceName' | 'expiresAt'>;

export interface SessionRow extends Omit<Selectable<Sessions>, 'deviceName'> {
  /** Null unless the session's user owns the `profileId` of the key. */
  profileId: string | null;
  patientId: string | null;
  isSelf: boolean;
  hasActiveConsent: boolean;
}

/** `keyIndex` is the index in `keys`. A key whose session does not exist has no row. */
export async function listSessionsByKey(
  database: Database,
  keys: readonly SessionKey[],
  now: Date,
): Promise<(SessionRow & { keyIndex: number })[]> {
  // `limit 1` forces index probes per key, whatever number of keys the planner expects.
  const { rows } = await sql<SessionRow & { keyIndex: number }>`
    select (keys.ordinality - 1)::integer as key_index, session.*
    from jsonb_array_elements(${JSON.stringify(keys)}) with ordinality as keys (key)
    cross join lateral (
      select
        sessions.id, sessions.user_id, sessions.created_at, sessions.last_used_at, sessions.expires_at,
        profiles.id as profile_id, profiles.patient_id,
        (profiles.relation = 'self') is true as is_self,
        ${buildActiveConsentCondition(now)} is true as has_active_consent
      from sessions
      left join profiles
        on profiles.id = (key ->> 'profileId')::uuid and profiles.owner_user_id = sessions.user_id
      where sessions.id = (key ->> 'sessionId')::uuid
      limit 1
    ) as session
  `.execute(database);

  return rows;
}

/** Most recently used first. */
export function listSessionRowsOfUser(
  database: Database,
  userId: string,
): Promise<Selectable<Sessions>[]> {
  return database
    .selectFrom('sessions')
    .select(['id', 'userId', 'deviceName', 'createdAt', 'lastUsedAt', 'expiresAt'])
    .where('userId', '=', userId)
    .orderBy(sql`last_used_at desc, id`)
    .execute();
}

export function insertSession(
  database: Database,
  session: SessionOptions & { userId: string },
  now: Date,
): Promise<{ id: string }> {
  return database
    .insertInto('sessions')
    .values({ ...session, createdAt: now.toISOString(), lastUsedAt: now.toISOString() })
    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function updateLastUsedAt(
  database: Database,
  sessionId: string,
  now: Date,
): Promise<void> {
  await database
    .updateTable('sessions')
    .set({ lastUsedAt: now.toISOString() })
    .where('id', '=', sessionId)
    .execute();
}

export async function deleteSessionRow(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export function deleteSessionRowsOfUser(
  database: Database,
  userId: string,
): Promise<{ id: string; userId: string }[]> {
  return database
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .returning(['id', 'userId'])
    .execute();
}

/** Deletes each session whose `lastUsedAt` or `createdAt` is at or before its value in `cutoffs`. */
export async function deleteSessionRowsBefore(
  database: Database,
  cutoffs: { lastUsedAt: string; createdAt: string },
): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where((eb) =>
      eb('lastUsedAt', '<=', cutoffs.lastUsedAt).or('createdAt', '<=', cutoffs.createdAt),
    )
    .execute();
}
