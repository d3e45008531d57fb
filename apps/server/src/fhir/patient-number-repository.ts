import { sql } from 'kysely';
import type { Database } from '../database/database.ts';

export async function findPatientIdsByNumber(
  database: Database,
  patientNumbers: string[],
): Promise<Map<string, string>> {
  const patients = await database
    .selectFrom('patients')
    .select(['id', 'patientNumber'])
    .where(sql<boolean>`patient_number = any (${patientNumbers})`)
    .execute();
  return new Map(patients.map(({ id, patientNumber }) => [patientNumber, id]));
}
