import type { PatientImport } from '@portal/contract/patients';
import type { Database } from '../../database/database.ts';
import type { StoredItem } from '../../imports/import-row.ts';
import { matchCodes } from '../../imports/reference-repository.ts';

export function listStoredPatients(
  database: Database,
  keys: { patientNumber: string }[],
): Promise<StoredItem<PatientImport>[]> {
  const patientNumbers = keys.map((key) => key.patientNumber);

  return database
    .selectFrom('patients')
    .select(['patientNumber', 'name', 'birthDate', 'identityNumber', 'email'])
    .where(matchCodes('patients.patientNumber', patientNumbers))
    .execute();
}
