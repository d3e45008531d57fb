import { routes } from '@portal/contract/route-table';
import { lockImportedRecords } from '../../../imports/lock-imported-records.ts';
import { findPatientIdsByNumber } from '../../../imports/patient-number-repository.ts';
import { importPatients } from '../../patients/import-patients.ts';
import { mergePatients } from '../../patients/merge-patients.ts';
import { listStoredPatients } from '../../patients/patient-import-repository.ts';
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

/** The patient only gets a new number, so the details that the PID omits stay. */
async function createSurvivor(
  context: MessageContext,
  { survivor, mergedPatientNumber }: TranslatedMerge,
): Promise<void> {
  const keys = [{ patientNumber: mergedPatientNumber.value }];
  const [stored] = await listStoredPatients(context.transaction, keys);
  const storedValues: Partial<Record<string, string | null>> = stored ?? {};

  const cells = Object.entries(survivor.details).map(([field, cell]): [string, Cell] => [
    field,
    { ...cell, value: cell.value ?? storedValues[field] ?? undefined },
  ]);
  await importPatient(context, { ...survivor, details: Object.fromEntries(cells) });
}

/** A merge changes identifiers only, so its PID is imported only for an unknown patient. */
export async function applyMerges(
  context: MessageContext,
  merges: TranslatedMerge[],
): Promise<MessageOutcome> {
  for (const merge of merges) {
    const { mergedPatientNumber } = merge;
    const { patientNumber } = merge.survivor;

    // Two merges into one patient would deadlock if both looked it up before one of them waits.
    await lockImportedRecords(context.transaction, 'patientMerges', [
      { patientNumber: patientNumber.value },
    ]);
    if (!(await findPatientId(context, patientNumber))) await createSurvivor(context, merge);

    await importTranslatedRow(
      routes.mergePatients,
      { patientNumber, mergedPatientNumber },
      (rows) => mergePatients(context, rows),
    );
  }
  return 'applied';
}
