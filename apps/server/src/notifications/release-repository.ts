import { sql, type RawBuilder } from 'kysely';
import type { Transaction } from '../database/database.ts';
import type { RecordScope } from '../profiles/record-reader-repository.ts';
import { buildReleaseTime, type HospitalRecordTable } from '../profiles/record-visibility.ts';

export interface PendingRelease {
  table: HospitalRecordTable;
  recordId: string;
  /** Null when no notification is deferred. */
  isCorrection: boolean | null;
}

/** Inserts the rows of the scope that are unreleased, or whose release is not yet announced. */
function buildPendingInsert(
  { table, condition }: RecordScope,
  isCorrection: boolean | null,
  now: Date,
): RawBuilder<unknown> {
  const releaseTime = buildReleaseTime(table);

  return sql`
    insert into pending_releases (record_id, record_table, release_at, is_correction)
    select id, ${sql.lit(table)}, greatest(${releaseTime}, ${now}), ${isCorrection}::boolean
    from ${sql.table(table)}
    where ${condition}
      and (${releaseTime} > ${now} or (select true from pending_releases where record_id = id))
  `;
}

export async function updatePendingReleases(
  transaction: Transaction,
  scope: RecordScope,
  now: Date,
): Promise<void> {
  // An appointment has no releaseAt.
  if (scope.table === 'appointments') return;

  await sql`
    ${buildPendingInsert(scope, null, now)}
    on conflict (record_id) do update set release_at = excluded.release_at
  `.execute(transaction);
}

/** Returns the ids of the unreleased records. One that is corrected before its release stays new. */
export async function deferUnreleasedNotifications(
  transaction: Transaction,
  { table, recordIds, isCorrection }: Omit<PendingRelease, 'recordId'> & { recordIds: string[] },
  now: Date,
): Promise<Set<string>> {
  const { rows } = await sql<{ recordId: string }>`
    ${buildPendingInsert({ table, condition: sql`id = any (${recordIds})` }, isCorrection, now)}
    on conflict (record_id) do update
    set is_correction = coalesce(pending_releases.is_correction, excluded.is_correction)
    returning record_id
  `.execute(transaction);
  return new Set(rows.map(({ recordId }) => recordId));
}

/** Skips the rows that an import or another process has locked. */
export async function deleteDueReleases(
  transaction: Transaction,
  limit: number,
  now: Date,
): Promise<PendingRelease[]> {
  const { rows } = await sql<PendingRelease>`
    delete from pending_releases
    where record_id = any (array(
      select record_id from pending_releases where release_at <= ${now}
      order by release_at limit ${limit} for update skip locked
    ))
    returning record_table as "table", record_id, is_correction
  `.execute(transaction);
  return rows;
}

export function buildReleaseScopes(releases: PendingRelease[]): RecordScope[] {
  return [...Map.groupBy(releases, ({ table }) => table)].map(([table, tableReleases]) => ({
    table,
    condition: sql`${sql.id(table, 'id')} = any (${tableReleases.map(({ recordId }) => recordId)})`,
  }));
}
