import { sql } from 'kysely';
import type { Transaction } from '../../database/database.ts';
import { buildActiveConsentCondition } from '../../profiles/consent-conditions.ts';
import { buildJoinedProfile, buildVisibilityCondition } from '../../profiles/record-visibility.ts';
import { buildCurrentStatus } from './waitlist-conditions.ts';

/** Returns the profiles that own a waiting entry and whose guardian link has expired at `now`. */
export async function listExpiredOwnerIds(transaction: Transaction, now: Date): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select profiles.id from waitlist_entries join profiles on profiles.id = profile_id
    where waitlist_entries.status = 'waiting' and not ${buildActiveConsentCondition(now)}
  `.execute(transaction);
  return rows.map(({ id }) => id);
}

/** Moves each waiting entry of `profileIds` to another profile that reads it, the patient's own first. */
export async function transferSharedEntries(
  transaction: Transaction,
  profileIds: string[],
  now: Date,
): Promise<void> {
  if (profileIds.length === 0) return;

  const nextOwnerId = sql`(
    select profiles.id from profiles join users on users.id = profiles.owner_user_id
    where profiles.patient_id = waitlist_entries.patient_id and profiles.id <> all (${profileIds})
      and users.deletion_requested_at is null
      and ${buildActiveConsentCondition(now)}
      and ${buildVisibilityCondition('waitlistEntries', buildJoinedProfile(now))}
    order by profiles.relation = 'self' desc, profiles.id
    limit 1
  )`;

  await sql`
    update waitlist_entries set profile_id = ${nextOwnerId}
    where id in (
      select id from waitlist_entries
      where status = 'waiting' and profile_id = any (${profileIds})
        and ${buildCurrentStatus(now)} in ('waiting', 'consentEnded')
        and ${nextOwnerId} is not null
      order by id for no key update
    )
  `.execute(transaction);
}
