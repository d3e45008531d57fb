import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import { buildActiveConsentCondition } from '../profiles/consent-conditions.ts';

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

/** Sends `payload` once per active profile in `scope`, with that profile's `userId` and `profileId`. */
export async function notifyChannelPerProfile(
  database: Database,
  { channel, payload }: { channel: string; payload: object },
  scope: { profileId: string } | { patientIds: string[] },
  now: Date,
): Promise<void> {
  const scopeCondition =
    'profileId' in scope
      ? sql`id = ${scope.profileId}`
      : sql`patient_id = any (${scope.patientIds})`;

  await sql`
    select pg_notify(
      ${channel},
      (${JSON.stringify(payload)}::jsonb || jsonb_build_object('userId', owner_user_id, 'profileId', id))::text
    )
    from profiles
    where ${scopeCondition} and ${buildActiveConsentCondition(now)}
  `.execute(database);
}
