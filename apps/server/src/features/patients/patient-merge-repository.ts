import { sql, type RawBuilder } from 'kysely';
import type { Transaction } from '../../database/database.ts';
import type { DB } from '../../database/tables.generated.ts';
import type { ProposedLink } from '../../profiles/patient-link-repository.ts';

/** The links in `profiles` are checked again. Triggers move `follow_ups` and `waitlist_entries`. */
const PATIENT_RECORD_TABLES: (keyof DB)[] = [
  'appointments',
  'clinicalItems',
  'conversations',
  'documents',
  'hl7Records',
  'labAttachments',
  'labReports',
  'labValues',
  'patientMerges',
  'visits',
];

export interface ResolvedMerge {
  mergedPatientNumber: string;
  mergedPatientId: string;
  /** The surviving patient at the end of the chain. */
  patientId: string;
}

function buildMergeTable(merges: ResolvedMerge[]): RawBuilder<unknown> {
  return sql`unnest(
    ${merges.map((merge) => merge.mergedPatientNumber)}::text[],
    ${merges.map((merge) => merge.mergedPatientId)}::uuid[],
    ${merges.map((merge) => merge.patientId)}::uuid[]
  ) as merges (merged_number, merged_id, surviving_id)`;
}

/** Unlinks the profiles of the merged patients, and returns each with the surviving patient. */
export async function clearMergedLinks(
  transaction: Transaction,
  merges: ResolvedMerge[],
): Promise<ProposedLink[]> {
  // Excludes the imports of both patients, and a new link, which would prevent the deletion.
  await sql`
    select from patients
    where id in (select unnest(array[merged_id, surviving_id]) from ${buildMergeTable(merges)})
    order by id for update
  `.execute(transaction);

  const { rows } = await sql<ProposedLink>`
    update profiles set patient_id = null from ${buildMergeTable(merges)}
    where patient_id = merged_id
    returning id, owner_user_id, surviving_id as patient_id
  `.execute(transaction);
  return rows;
}

/** Moves the records of each merged patient, and replaces its row by one in `patient_merges`. */
export async function applyMerges(
  transaction: Transaction,
  merges: ResolvedMerge[],
): Promise<void> {
  const mergeTable = buildMergeTable(merges);

  for (const table of PATIENT_RECORD_TABLES) {
    await sql`
      update ${sql.table(table)} set patient_id = surviving_id from ${mergeTable}
      where patient_id = merged_id
    `.execute(transaction);
  }

  await sql`
    insert into patient_merges (merged_patient_number, merged_patient_id, patient_id)
    select merged_number, merged_id, surviving_id from ${mergeTable}
  `.execute(transaction);
  await sql`delete from patients using ${mergeTable} where id = merged_id`.execute(transaction);
}
