import { sql, type RawBuilder } from 'kysely';
import type { Transaction } from '../database/database.ts';
import type { QueryValue } from '../database/query-value.ts';
import { buildActiveConsentCondition } from './consent-conditions.ts';
import {
  buildJoinedProfile,
  buildVisibilityCondition,
  IS_VISIT_OF_APPOINTMENT,
  type HospitalRecordTable,
  type RecordTable,
} from './record-visibility.ts';

/** The rows of `table` that meet `condition`. */
export interface RecordScope {
  table: HospitalRecordTable;
  condition: RawBuilder<boolean>;
}

export interface RecordReader {
  table: HospitalRecordTable;
  profileId: string;
  userId: string;
  /** The rows of the scope that the profile can read. */
  recordIds: string[];
}

/** The visits that meet `condition`, and the documents that have their restrictions. */
export function buildVisitScopes(condition: RawBuilder<boolean>): RecordScope[] {
  return [
    { table: 'visits', condition },
    {
      table: 'documents',
      condition: sql`documents.visit_id in (select id from visits where ${condition})`,
    },
  ];
}

/** The records that the `confidential` flag of `unitIds` restricts. */
export function buildUnitScopes(unitIds: string[]): RecordScope[] {
  return [
    ...buildVisitScopes(sql`visits.unit_id = any (${unitIds})`),
    { table: 'appointments', condition: sql`appointments.unit_id = any (${unitIds})` },
    {
      table: 'appointments',
      condition: sql`appointments.unit_id <> all (${unitIds}) and exists (
        select from visits
        where visits.patient_id = appointments.patient_id and visits.unit_id = any (${unitIds})
          and ${IS_VISIT_OF_APPOINTMENT}
      )`,
    },
  ];
}

export interface RecordReference {
  table: RecordTable;
  recordId: QueryValue<string>;
}

/** True for a row of `profiles` that can read the record. The query must check consent. */
export function buildReaderCondition(
  { table, recordId }: RecordReference,
  now: Date,
): RawBuilder<boolean> {
  return sql`profiles.id in (
    select profiles.id from ${sql.table(table)}
    join profiles on ${buildVisibilityCondition(table, buildJoinedProfile(now))}
    where ${sql.id(table, 'id')} = ${recordId}
  )`;
}

export async function listRecordReaders(
  transaction: Transaction,
  scopes: RecordScope[],
  now: Date,
): Promise<RecordReader[]> {
  const selections = scopes.map(
    ({ table, condition }) => sql`
      select ${sql.lit(table)} as "table", profiles.id as profile_id, owner_user_id as user_id,
        array_agg(${sql.id(table, 'id')}) as record_ids
      from ${sql.table(table)}
      join profiles on ${buildVisibilityCondition(table, buildJoinedProfile(now))}
      where ${condition} and ${buildActiveConsentCondition(now)}
      group by profiles.id
    `,
  );

  const { rows } = await sql<RecordReader>`${sql.join(selections, sql`union all`)}`.execute(
    transaction,
  );
  return rows;
}

export async function listScopePatientIds(
  transaction: Transaction,
  scopes: RecordScope[],
): Promise<string[]> {
  const selections = scopes.map(
    ({ table, condition }) => sql`select patient_id from ${sql.table(table)} where ${condition}`,
  );

  const { rows } = await sql<{ id: string }>`
    select distinct id from (${sql.join(selections, sql` union all `)}) as patients (id)
    where id is not null
  `.execute(transaction);
  return rows.map(({ id }) => id);
}

export async function incrementAccessRevisions(
  transaction: Transaction,
  profileIds: string[],
): Promise<void> {
  await sql`
    update profiles set access_revision = access_revision + 1
    where id in (select id from profiles where id = any (${profileIds}) order by id for no key update)
  `.execute(transaction);
}
