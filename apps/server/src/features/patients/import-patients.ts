import type { PatientImport, PatientKey } from '@portal/contract/patients';
import { routes } from '@portal/contract/route-table';
import pg from 'pg';
import type { Transaction } from '../../database/database.ts';
import { completeRows } from '../../imports/complete-rows.ts';
import { addSubjects, type ImportContext } from '../../imports/import-context.ts';
import {
  assertNoImportErrors,
  splitIntoBatches,
  type ImportRow,
  type PartialRow,
} from '../../imports/import-row.ts';
import { findPatientsByNumber } from '../../imports/patient-number-repository.ts';
import { findIdsByCode } from '../../imports/reference-repository.ts';
import { PATIENT_REFERENCE } from '../../imports/references.ts';
import { resolveReferences } from '../../imports/resolve-references.ts';
import { upsertRows } from '../../imports/upsert-rows.ts';
import { endUnlinkedReminders } from '../../notifications/reminder-removal.ts';
import {
  linkConfirmedProfiles,
  publishLinkChanges,
} from '../../profiles/link-confirmed-profiles.ts';
import { clearMismatchedLinks, clearPatientLinks } from '../../profiles/patient-link-repository.ts';
import { listStoredPatients } from './patient-import-repository.ts';
import { deletePatient } from './patient-repository.ts';

const FOREIGN_KEY_VIOLATION = '23503';

/** A row under a merged number describes the duplicate, so it must not change the surviving patient. */
async function omitMergedPatients<Row extends ImportRow<PatientKey>>(
  transaction: Transaction,
  rows: Row[],
): Promise<Row[]> {
  const remainingRows: Row[] = [];

  for (const batch of splitIntoBatches(rows)) {
    const patientNumbers = batch.map(({ item }) => item.patientNumber);
    const patients = await findPatientsByNumber(transaction, patientNumbers);

    for (const row of batch) {
      const patient = patients.get(row.item.patientNumber);
      if (!patient || patient.patientNumber === row.item.patientNumber) remainingRows.push(row);
    }
  }
  return remainingRows;
}

export async function importPatients(
  context: ImportContext,
  partialRows: PartialRow<PatientImport, 'patientNumber'>[],
): Promise<void> {
  const { transaction } = context;
  const patientNumbers = partialRows.map(({ item }) => item.patientNumber);

  const rows = await completeRows(
    transaction,
    'patients',
    routes.importPatients,
    await omitMergedPatients(transaction, partialRows),
    listStoredPatients,
  );
  const patients = rows.map(({ item }) => ({
    ...item,
    identityNumber: item.identityNumber ?? null,
    email: item.email ?? null,
  }));
  await upsertRows(transaction, 'patients', 'patientNumber', patients);

  const idByNumber = await findIdsByCode(transaction, 'patients', 'patientNumber', patientNumbers);
  addSubjects(context, idByNumber.values());

  const unlinkedProfiles = await clearMismatchedLinks(transaction, patientNumbers);
  await publishLinkChanges(transaction, unlinkedProfiles);
  await linkConfirmedProfiles(context, transaction, { patientNumbers });
  await endUnlinkedReminders(context, transaction, unlinkedProfiles);
}

async function retractPatient(
  transaction: Transaction,
  { rowNumber, item: { patientId } }: ImportRow<{ patientId: string }>,
): Promise<void> {
  await publishLinkChanges(transaction, await clearPatientLinks(transaction, patientId));

  try {
    await deletePatient(transaction, patientId);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== FOREIGN_KEY_VIOLATION) throw error;

    const message = `The patient has records in ${error.table}; retract them first`;
    assertNoImportErrors([
      { row: rowNumber, field: 'patientNumber', kind: 'recordInUse', message },
    ]);
  }
}

export async function retractPatients(
  { transaction, subjectIds }: ImportContext,
  rows: ImportRow<PatientKey>[],
): Promise<void> {
  const currentRows = await omitMergedPatients(transaction, rows);

  for (const row of await resolveReferences(transaction, currentRows, PATIENT_REFERENCE)) {
    await retractPatient(transaction, row);
    subjectIds.add(row.item.patientId);
  }
}
