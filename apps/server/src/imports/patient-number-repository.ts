import { sql } from 'kysely';
import { acquireSharedAdvisoryLock } from '../database/advisory-lock.ts';
import type { Database } from '../database/database.ts';
import { matchCodes } from './reference-repository.ts';

export const PATIENT_MERGE_LOCK = 'patient-merges';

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
  await acquireSharedAdvisoryLock(database, PATIENT_MERGE_LOCK);

  const { rows } = await sql<CurrentPatient & { requestedNumber: string }>`
    select patient_number as requested_number, id, patient_number from patients
    where ${matchCodes('patientNumber', patientNumbers)}

    union all
    select merged_patient_number, id, patient_number
    from patient_merges join patients on patients.id = patient_id
    where ${matchCodes('mergedPatientNumber', patientNumbers)}
  `.execute(database);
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
