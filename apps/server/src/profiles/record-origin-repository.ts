import { codeSchema } from '@portal/contract/fields';
import { sql } from 'kysely';
import type { Database, Transaction } from '../database/database.ts';
import type { OriginKind } from '../database/tables.generated.ts';
import { buildSelfOnlyCondition } from './record-visibility.ts';

/** A unit, doctor or visit that an imported record names. `code` need not be a published one. */
export interface RecordOrigin {
  kind: OriginKind;
  code: string;
}

export interface RecordOrigins {
  id: string;
  origins: RecordOrigin[];
}

type OriginTable = 'resourceOrigins' | 'documentOrigins';

/** Each confidential unit, each doctor of one, and each visit that only the patient can read. */
export const CONFIDENTIAL_ORIGINS = sql`(
  select 'unit'::origin_kind as kind, code from units where confidential
  union all
  select 'doctor', doctors.code from doctors join units on units.id = unit_id where confidential
  union all
  select 'visit', code from visits where ${buildSelfOnlyCondition('visits')}
) as confidential_origins`;

function formatOrigin({ kind, code }: RecordOrigin): string {
  return `${kind}/${code}`;
}

/** Returns each origin of `originLists` once. */
export function combineOrigins(...originLists: (RecordOrigin[] | undefined)[]): RecordOrigin[] {
  const origins = originLists.flatMap((list) => list ?? []);
  return [...new Map(origins.map((origin) => [formatOrigin(origin), origin])).values()];
}

export async function listConfidentialOrigins(
  database: Database,
  codes: string[],
): Promise<RecordOrigin[]> {
  if (codes.length === 0) return [];

  const { rows } = await sql<RecordOrigin>`
    select kind, code from ${CONFIDENTIAL_ORIGINS} where code = any (${[...new Set(codes)]})
  `.execute(database);
  return rows;
}

/** Returns a predicate that is true for those of `origins` that are confidential. */
export async function createConfidentialityCheck(
  database: Database,
  origins: RecordOrigin[],
): Promise<(origin: RecordOrigin) => boolean> {
  const codes = origins.map(({ code }) => code);
  const confidentialKeys = new Set(
    (await listConfidentialOrigins(database, codes)).map(formatOrigin),
  );
  return (origin) => confidentialKeys.has(formatOrigin(origin));
}

/**
 * Adds to the stored origins, because a correction often names none. A `selfOnly` that is set
 * decides by itself, so it removes them.
 */
export async function updateOrigins(
  transaction: Transaction,
  table: OriginTable,
  records: RecordOrigins[],
  selfOnly: boolean | undefined,
): Promise<void> {
  if (selfOnly !== undefined) {
    const recordIds = records.map(({ id }) => id);
    return deleteOrigins(transaction, table, recordIds);
  }

  // An invalid code is never published, and could exceed the size limit of an index entry.
  const rows = records
    .flatMap(({ id, origins }) => origins.map((origin) => ({ id, ...origin })))
    .filter(({ code }) => codeSchema.safeParse(code).success);
  if (rows.length === 0) return;

  await sql`
    insert into ${sql.table(table)} (record_id, kind, code)
    select * from unnest(
      ${rows.map(({ id }) => id)}::uuid[],
      ${rows.map(({ kind }) => kind)}::origin_kind[],
      ${rows.map(({ code }) => code)}::text[]
    )
    on conflict do nothing
  `.execute(transaction);
}

export async function copyResourceOrigins(
  transaction: Transaction,
  copies: { sourceId: string; targetId: string }[],
): Promise<void> {
  if (copies.length === 0) return;

  await sql`
    insert into resource_origins (record_id, kind, code)
    select target_id, kind, code from resource_origins
    join unnest(
      ${copies.map(({ sourceId }) => sourceId)}::uuid[],
      ${copies.map(({ targetId }) => targetId)}::uuid[]
    ) as copies (source_id, target_id) on source_id = record_id
    join lab_resource_versions on id = target_id
    on conflict do nothing
  `.execute(transaction);
}

export async function deleteOrigins(
  transaction: Transaction,
  table: OriginTable,
  recordIds: string[],
): Promise<void> {
  await sql`delete from ${sql.table(table)} where record_id = any (${recordIds})`.execute(
    transaction,
  );
}

/** Returns records that name a confidential origin with one of `codes`. */
export async function listConfidentialRecordIds(
  database: Database,
  table: OriginTable,
  codes: string[],
  limit: number,
): Promise<string[]> {
  // PostgreSQL does not pass `= any` across the join, and would read every visit.
  const { rows } = await sql<{ recordId: string }>`
    select distinct record_id from ${sql.table(table)} join ${CONFIDENTIAL_ORIGINS} using (kind, code)
    where code = any (${codes}) and confidential_origins.code = any (${codes})
    limit ${limit}
  `.execute(database);
  return rows.map(({ recordId }) => recordId);
}
