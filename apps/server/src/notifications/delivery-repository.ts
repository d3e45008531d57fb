import { sql, type RawBuilder, type Selectable } from 'kysely';
import { acquireAdvisoryLock } from '../database/advisory-lock.ts';
import type { Database, Transaction } from '../database/database.ts';
import type { Notifications } from '../database/tables.generated.ts';
import { buildActiveConsentCondition } from '../profiles/consent-conditions.ts';
import { REPORT_COUNTS } from '../profiles/lab-count-repository.ts';
import { buildReaderCondition } from '../profiles/record-reader-repository.ts';
import type { RecordTable } from '../profiles/record-visibility.ts';

/** One profile, or every profile that can read the subject in `table`, except those of `excludedUserId`. */
export type RecipientScope =
  { profileId: string } | { table: RecordTable; excludedUserId?: string };

interface Recipient {
  /** The index in `subjectIds`. */
  subjectIndex: number;
  userId: string;
  profileId: string;
  /** The user's sessions that have a device token. */
  sessionIds: string[];
}

type NotificationRow = Pick<
  Selectable<Notifications>,
  'id' | 'userId' | 'profileId' | 'type' | 'subjectKind' | 'subjectId' | 'deduplicationKey' | 'link'
> & { parameters: object };

function buildScopeCondition(scope: RecipientScope, now: Date): RawBuilder<boolean> {
  if ('profileId' in scope) return sql`profiles.id = ${scope.profileId}`;

  return sql`${buildReaderCondition({ table: scope.table, recordId: sql`subjects.id` }, now)}
    and profiles.owner_user_id is distinct from ${scope.excludedUserId ?? null}`;
}

export async function listRecipients(
  transaction: Transaction,
  scope: RecipientScope,
  subjectIds: string[],
  now: Date,
): Promise<Recipient[]> {
  // `offset 0` keeps the subquery from being flattened, so each subject takes a few index probes.
  const { rows } = await sql<Recipient>`
    select subjects.number::integer - 1 as subject_index, recipients.*, array(
      select session_id from device_tokens join sessions on sessions.id = session_id
      where sessions.user_id = recipients.user_id
    ) as session_ids
    from unnest(${subjectIds}::uuid[]) with ordinality as subjects (id, number)
    cross join lateral (
      select users.id as user_id, profiles.id as profile_id
      from profiles join users on users.id = profiles.owner_user_id
      where ${buildScopeCondition(scope, now)}
        and users.deletion_requested_at is null and ${buildActiveConsentCondition(now)}
      offset 0
    ) as recipients
    order by subjects.number, profile_id
  `.execute(transaction);
  return rows;
}

/** Skips a row whose profile has its `deduplicationKey` already. Returns the ids of the others. */
export async function insertNotificationsIfAbsent(
  transaction: Transaction,
  notifications: NotificationRow[],
  now: Date,
): Promise<Set<string>> {
  const { rows } = await sql<{ id: string }>`
    insert into notifications (
      id, user_id, profile_id, type, subject_kind, subject_id, deduplication_key, link, parameters, created_at
    )
    select *, ${now} from json_to_recordset(${JSON.stringify(notifications)}) as (
      id uuid, "userId" uuid, "profileId" uuid, type text, "subjectKind" text, "subjectId" uuid,
      "deduplicationKey" text, link text, parameters jsonb
    )
    on conflict (profile_id, deduplication_key) do nothing
    returning id
  `.execute(transaction);

  return new Set(rows.map(({ id }) => id));
}

export async function listCriticalReportIds(
  transaction: Transaction,
  reportIds: string[],
): Promise<string[]> {
  if (reportIds.length === 0) return [];

  const { rows } = await sql<{ id: string }>`
    select id from lab_reports where id = any (${reportIds}) and ${REPORT_COUNTS.criticalCount} > 0
  `.execute(transaction);
  return rows.map(({ id }) => id);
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
