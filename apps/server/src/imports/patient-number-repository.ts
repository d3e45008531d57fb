import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import { matchCodes } from './reference-repository.ts';

export interface CurrentPatient {
  id: string;
  patientNumber: string;
}

/**
 * The one lookup of patient numbers. A merged number gives the surviving patient. In a transaction,
 * no merge can change the result before the commit.
 */
export async function findPatientsByNumber(
  database: Database,
  patientNumbers: string[],
): Promise<Map<string, CurrentPatient>> {
  const { rows } = await sql<CurrentPatient & { requestedNumber: string }>`
    select requested_number, id, patient_number from (
      select patient_number as requested_number, id as patient_id from patients
      where ${matchCodes('patientNumber', patientNumbers)}

      union all
      select merged_patient_number, patient_id from patient_merges
      where ${matchCodes('mergedPatientNumber', patientNumbers)}
    ) as numbers
    left join lateral (
      select id, patient_number from patients where id = patient_id for key share
    ) as locked_patients on true
  `.execute(database);

  // A merge or a retraction has deleted that patient during the wait for its lock.
  if (rows.some(({ id }) => !id)) return findPatientsByNumber(database, patientNumbers);

  return new Map(rows.map(({ requestedNumber, ...patient }) => [requestedNumber, patient]));
}

export async function findPatientIdsByNumber(
  database: Database,
  patientNumbers: string[],
): Promise<Map<string, string>> {
  const patients = await findPatientsByNumber(database, patientNumbers);
  return new Map([...patients].map(([patientNumber, { id }]) => [patientNumber, id]));
}

/** Lists the former ids of the patients that were merged into one of `patientIds`. */
export function listMergedPatientIds(
  database: Database,
  patientIds: string[],
): Promise<{ patientId: string; mergedPatientId: string }[]> {
  return database
    .selectFrom('patientMerges')
    .select(['patientId', 'mergedPatientId'])
    .where(sql<boolean>`patient_id = any (${patientIds})`)
    .orderBy('mergedPatientId')
    .execute();
}
