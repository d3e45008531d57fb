import type { AccessLogEntry } from '@portal/contract/access-log';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { QueryValue } from '../../database/query-value.ts';

/** The columns that the entries of one request have in common. */
export interface NewEntry extends Omit<AccessLogEntry, 'id' | 'actorName'> {
  actorId: string | null;
  route: string;
}

/** True when `actorId` is a doctor of a confidential unit, or a staff member with such a doctor's email. */
export function buildConfidentialActorCondition(
  actorId: QueryValue<string | null>,
): RawBuilder<boolean> {
  return sql`(${actorId} in (
    select unnest(array[doctors.id, staff_members.id]) from units
    join doctors on doctors.unit_id = units.id
    left join staff_members on staff_members.email = doctors.email
    where units.confidential
  )) is true`;
}

export async function insertEntries(
  database: Database,
  { occurredAt, actorKind, actorId, action, recordKind, route }: NewEntry,
  subjectIds: string[],
): Promise<void> {
  const isConfidential = actorId ? buildConfidentialActorCondition(actorId) : false;

  // The order keeps two reads of overlapping lists from deadlocking on the unique index.
  await sql`
    insert into access_log_entries
      (occurred_at, subject_id, actor_kind, actor_id, action, record_kind, route, is_confidential)
    select ${occurredAt}, subject_id, ${actorKind}, ${actorId}, ${action}, ${recordKind}, ${route},
      ${isConfidential}
    from unnest(${subjectIds}::uuid[]) as subject_id
    order by subject_id
    ${action === 'read' ? sql`on conflict do nothing` : sql``}
  `.execute(database);
}

/** Lists the reads after `minOccurredAt` that have the actor and the `recordKind` of `entry`. */
export function listRecentReads(
  database: Database,
  { actorId, recordKind }: NewEntry,
  subjectIds: string[],
  minOccurredAt: string,
): Promise<{ subjectId: string; occurredAt: string }[]> {
  return database
    .selectFrom('accessLogEntries')
    .select(['subjectId', 'occurredAt'])
    .where(sql<boolean>`subject_id = any (${subjectIds})`)
    .where('occurredAt', '>', minOccurredAt)
    .where('action', '=', 'read')
    .where('recordKind', '=', recordKind)
    .where('actorId', 'is not distinct from', actorId)
    .execute();
}

/** Deletes up to `limit` entries, and returns their number. */
export async function deleteEntriesBefore(
  database: Database,
  cutoff: string,
  limit: number,
): Promise<number> {
  const { numAffectedRows } = await sql`
    delete from access_log_entries where (occurred_at, id) in (
      select occurred_at, id from access_log_entries where occurred_at < ${cutoff} limit ${limit}
    )
  `.execute(database);
  return Number(numAffectedRows);
}
