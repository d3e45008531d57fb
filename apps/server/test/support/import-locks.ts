import { acquireImportLock } from '../../src/database/advisory-lock.ts';
import { lockImportedRecords } from '../../src/imports/lock-imported-records.ts';
import { findPatientIdsByNumber } from '../../src/imports/patient-number-repository.ts';

const TABLES = ['appointments', 'documents', 'patientMerges', 'patients'];

/** Holds the locks of bulk imports that have the patient, and records with its number as their code. */
export function runDuringBulkImports({ database }, { patientNumber }, action) {
  return database.transaction().execute(async (transaction) => {
    await findPatientIdsByNumber(transaction, [patientNumber]);
    await acquireImportLock(transaction, 'labReports', 'import:fhirBundles');

    const item = { patientNumber, code: patientNumber };
    for (const table of TABLES) await lockImportedRecords(transaction, table, [item, item]);
    return action();
  });
}
