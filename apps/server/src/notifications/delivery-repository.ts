import { sql, type Insertable, type RawBuilder } from 'kysely';
import { acquireAdvisoryLock } from '../database/advisory-lock.ts';
import type { Database, Transaction } from '../database/database.ts';
import type { Notifications } from '../database/tables.generated.ts';
import { buildActiveConsentCondition } from '../profiles/consent-conditions.ts';
import {
  buildReaderCondition,
  type RecordReference,
} from '../profiles/record-reader-repository.ts';

/** One profile, or every profile that can read a record, except those of `excludedUserId`. */
export type RecipientScope =
  { profileId: string } | (RecordReference & { excludedUserId?: string });

function buildScopeCondition(scope: RecipientScope, now: Date): RawBuilder<boolean> {
  if ('profileId' in scope) return sql`profiles.id = ${scope.profileId}`;

  return sql`${buildReaderCondition(scope, now)}
    and profiles.owner_user_id is distinct from ${scope.excludedUserId ?? null}`;
}

export function listRecipients(
  transaction: Transaction,
  scope: RecipientScope,
  now: Date,
): Promise<{ userId: string; profileId: string }[]> {
  return transaction
    .selectFrom('profiles')
    .innerJoin('users', 'users.id', 'profiles.ownerUserId')
    .select(['users.id as userId', 'profiles.id as profileId'])
    .where(buildScopeCondition(scope, now))
    .where('users.deletionRequestedAt', 'is', null)
    .where(buildActiveConsentCondition(now))
    .execute();
}

/** Returns the id of the new row, or undefined when the profile has its `deduplicationKey` already. */
export async function insertNotificationIfAbsent(
  transaction: Transaction,
  notification: Insertable<Notifications>,
): Promise<string | undefined> {
  const row = await transaction
    .insertInto('notifications')
    .values(notification)
    .onConflict((conflict) => conflict.columns(['profileId', 'deduplicationKey']).doNothing())
    .returning('id')
    .executeTakeFirst();

  return row?.id;
}

/**
 * Sets `pushedAt`, unless the profile has another unread result that was pushed after `windowStart`.
 * Returns whether it is set, so every device and every retry gets the same answer.
 */
export function claimResultPush(
  database: Database,
  { id, profileId }: { id: string; profileId: string },
  { windowStart, now }: { windowStart: string; now: Date },
): Promise<boolean> {
  return database.transaction().execute(async (transaction) => {
    await acquireAdvisoryLock(transaction, `result-push:${profileId}`);

    const { rows } = await sql`
      update notifications set pushed_at = coalesce(pushed_at, ${now})
      where id = ${id} and (
        pushed_at is not null or not exists (
          select from notifications as others
          where others.profile_id = ${profileId}
            and others.pushed_at > ${windowStart}
            and others.read_at is null
        )
      )
      returning id
    `.execute(transaction);

    return rows.length > 0;
  });
}
