import type { AppointmentImport } from '@portal/contract/appointment-imports';
import { routes } from '@portal/contract/route-table';
import type { Transaction } from '../../../database/database.ts';
import { completeRows } from '../../../imports/complete-rows.ts';
import {
  assertNoImportErrors,
  splitIntoBatches,
  type PartialRow,
} from '../../../imports/import-row.ts';
import { ImportTimeConverter } from '../../../imports/import-time-converter.ts';
import { DOCTOR_REFERENCE, PATIENT_REFERENCE } from '../../../imports/references.ts';
import { resolveReferences } from '../../../imports/resolve-references.ts';
import { convertToPeriod } from '../../slots/publish-slots.ts';
import {
  findUnitIdsByDoctor,
  listLastImports,
  listStoredAppointments,
} from './import-repository.ts';
import { SCHEDULE_FIELDS, type HospitalRow } from './import-types.ts';

const IMPORTED_FIELDS = [
  ...SCHEDULE_FIELDS,
  'status',
  'selfOnly',
  'withheld',
  'appointmentId',
] as const;

async function omitUnchangedRows(
  transaction: Transaction,
  rows: HospitalRow[],
): Promise<HospitalRow[]> {
  const lastImports = await listLastImports(transaction, rows);
  const lastImportByCode = new Map(lastImports.map((row) => [row.code, row]));

  return rows.filter((row) => {
    const lastImport = lastImportByCode.get(row.code);
    return (
      lastImport?.patientId !== row.patientId ||
      lastImport.instructions !== row.instructions ||
      IMPORTED_FIELDS.some((field) => lastImport.importedRow[field] !== row.importedRow[field])
    );
  });
}

/** Completes and resolves `partialRows`, and returns those that differ from their last import. */
export async function resolveChangedRows(
  transaction: Transaction,
  partialRows: PartialRow<AppointmentImport, 'code'>[],
  timeZone: string,
): Promise<HospitalRow[]> {
  const rows = await completeRows(
    transaction,
    'appointments',
    routes.importAppointments,
    partialRows,
    listStoredAppointments,
  );
  const rowNumbersWithoutSchedule = new Set(
    partialRows
      .filter(({ omittedFields }) =>
        SCHEDULE_FIELDS.every((field) => omittedFields.includes(field)),
      )
      .map(({ rowNumber }) => rowNumber),
  );
  const converter = new ImportTimeConverter(timeZone);
  const changedRows: HospitalRow[] = [];

  for (const batch of splitIntoBatches(rows)) {
    const sentRows = batch.map(({ rowNumber, item }) => {
      const { code, patientNumber, instructions, ...importedRow } = item;
      const { doctorCode, kind, status } = item;
      return {
        rowNumber,
        item: { code, patientNumber, instructions, doctorCode, kind, status, importedRow },
      };
    });
    const rowsWithPatient = await resolveReferences(transaction, sentRows, PATIENT_REFERENCE);
    const resolvedRows = await resolveReferences(transaction, rowsWithPatient, DOCTOR_REFERENCE);

    const doctorIds = resolvedRows.map(({ item }) => item.doctorId);
    const unitIdByDoctorId = await findUnitIdsByDoctor(transaction, doctorIds);

    const hospitalRows = resolvedRows.map(({ rowNumber, item }) => ({
      ...item,
      ...convertToPeriod(converter, rowNumber, item.importedRow),
      rowNumber,
      hasSchedule: !rowNumbersWithoutSchedule.has(rowNumber),
      unitId: unitIdByDoctorId.get(item.doctorId) ?? '',
    }));
    changedRows.push(...(await omitUnchangedRows(transaction, hospitalRows)));
  }
  assertNoImportErrors(converter.errors);

  return changedRows;
}
