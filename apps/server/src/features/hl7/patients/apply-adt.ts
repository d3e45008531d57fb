import { routes } from '@portal/contract/route-table';
import { lockImportedRecords } from '../../../imports/lock-imported-records.ts';
import { findPatientIdsByNumber } from '../../../imports/patient-number-repository.ts';
import { importPatients } from '../../patients/import-patients.ts';
import { mergePatients } from '../../patients/merge-patients.ts';
import { applyCurrentCells } from '../apply-current-cells.ts';
import { createHl7Error } from '../hl7-error.ts';
import type { MessageContext, MessageOutcome } from '../message-context.ts';
import { importTranslatedRow, type Cell } from '../translated-row.ts';
import type { TranslatedMerge, TranslatedPatient } from './translate-adt.ts';

async function findPatientId(
  { transaction }: MessageContext,
  { value: patientNumber }: Cell<string>,
): Promise<string | undefined> {
  return (await findPatientIdsByNumber(transaction, [patientNumber])).get(patientNumber);
}

export async function requirePatientId(
  context: MessageContext,
  patientNumber: Cell<string>,
): Promise<string> {
  const patientId = await findPatientId(context, patientNumber);
  if (patientId) return patientId;

  const message = `No published patient has patientNumber=${patientNumber.value}`;
  throw createHl7Error('unknownKey', patientNumber.location, message);
}

function importPatient(
  context: MessageContext,
  { patientNumber, details }: TranslatedPatient,
): Promise<void> {
  return importTranslatedRow(routes.importPatients, { patientNumber, ...details }, (rows) =>
    importPatients(context, rows),
  );
}

export function applyPatient(
  context: MessageContext,
  { patientNumber, details }: TranslatedPatient,
): Promise<MessageOutcome> {
  return applyCurrentCells(context, `patient/${patientNumber.value}`, details, async (cells) => {
    await importPatient(context, { patientNumber, details: cells });
    return findPatientId(context, patientNumber);
  });
}

/** A merge changes identifiers only, so its PID is imported only for an unknown patient. */
export async function applyMerges(
  context: MessageContext,
  merges: TranslatedMerge[],
): Promise<MessageOutcome> {
  for (const { survivor, mergedPatientNumber } of merges) {
    const { patientNumber } = survivor;

    // Two merges into one patient would deadlock if both looked it up before one of them waits.
    await lockImportedRecords(context.transaction, 'patientMerges', [
      { patientNumber: patientNumber.value },
    ]);
    if (!(await findPatientId(context, patientNumber))) await importPatient(context, survivor);

    await importTranslatedRow(
      routes.mergePatients,
      { patientNumber, mergedPatientNumber },
      (rows) => mergePatients(context, rows),
    );
  }
  return 'applied';
}
