import { sql, type RawBuilder } from 'kysely';
import type { Transaction } from '../database/database.ts';
import { buildActiveConsentCondition } from './consent-conditions.ts';
import {
  buildHospitalRecordCondition,
  buildJoinedProfile,
  type HospitalRecordTable,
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
  return buildVisitScopes(sql`visits.unit_id = any (${unitIds})`);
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
      join profiles on ${buildHospitalRecordCondition(table, buildJoinedProfile(now))}
      where ${condition} and ${buildActiveConsentCondition(now)}
      group by profiles.id
    `,
  );

  const { rows } = await sql<RecordReader>`${sql.join(selections, sql`union all`)}`.execute(
    transaction,
  );
  return rows;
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
