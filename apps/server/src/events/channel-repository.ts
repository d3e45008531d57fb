import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/database.ts';
import { buildActiveConsentCondition } from '../profiles/consent-conditions.ts';
import {
  buildReaderCondition,
  type RecordReference,
} from '../profiles/record-reader-repository.ts';

// Inside a transaction, PostgreSQL delivers a notification on commit and drops it on rollback.

/** Sends each of `payloads` as JSON. Listeners receive those of one call together and in order. */
export async function notifyChannel(
  database: Database,
  channel: string,
  payloads: object[],
): Promise<void> {
  const texts = payloads.map((payload) => JSON.stringify(payload));

  await sql`
    select pg_notify(${channel}, payload) from unnest(${texts}::text[]) as payload
  `.execute(database);
}

type ProfileScope = { profileId: string } | { patientIds: string[] } | RecordReference;

function buildScopeCondition(scope: ProfileScope, now: Date): RawBuilder<boolean> {
  if ('profileId' in scope) return sql`id = ${scope.profileId}`;
  if ('patientIds' in scope) return sql`patient_id = any (${scope.patientIds})`;

  return buildReaderCondition(scope, now);
}

/** Sends `payload` once per active profile in `scope`, with that profile's `userId` and `profileId`. */
export async function notifyChannelPerProfile(
  database: Database,
  { channel, payload }: { channel: string; payload: object },
  scope: ProfileScope,
  now: Date,
): Promise<void> {
  await sql`
    select pg_notify(
      ${channel},
      (${JSON.stringify(payload)}::jsonb || jsonb_build_object('userId', owner_user_id, 'profileId', id))::text
    )
    from profiles
    where ${buildScopeCondition(scope, now)} and ${buildActiveConsentCondition(now)}
  `.execute(database);
}
