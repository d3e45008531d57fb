import type { PatientImport, PatientMerge } from '@portal/contract/patients';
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

/** Returns those of `merges` whose `mergedPatientNumber` has been merged. */
export async function listStoredMerges(
  database: Database,
  merges: PatientMerge[],
): Promise<PatientMerge[]> {
  const rows = await database
    .selectFrom('patientMerges')
    .select('mergedPatientNumber')
    .where(
      matchCodes(
        'mergedPatientNumber',
        merges.map((merge) => merge.mergedPatientNumber),
      ),
    )
    .execute();
  const mergedNumbers = new Set(rows.map((row) => row.mergedPatientNumber));

  return merges.filter((merge) => mergedNumbers.has(merge.mergedPatientNumber));
}
