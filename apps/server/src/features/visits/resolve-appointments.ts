import type { InputError } from '@portal/contract/errors';
import type { Database } from '../../database/database.ts';
import { assertNoImportErrors, type ImportRow } from '../../imports/import-row.ts';
import { listAppointmentPatients } from './visit-import-repository.ts';

/**
 * Returns the appointment ids of `rows` that exist. A missing one is no error, because account
 * deletion removes appointments. One whose profile is linked to another patient rejects the import.
 */
export async function resolveAppointments(
  database: Database,
  rows: ImportRow<{ patientId: string; appointmentId?: string }>[],
): Promise<Set<string>> {
  const appointmentIds = rows.flatMap(({ item }) => item.appointmentId ?? []);
  const appointments = await listAppointmentPatients(database, appointmentIds);
  const patientIdByAppointmentId = new Map(
    appointments.map(({ id, patientId }) => [id, patientId]),
  );

  const errors: InputError[] = [];
  for (const { rowNumber, item } of rows) {
    const bookedPatientId = item.appointmentId && patientIdByAppointmentId.get(item.appointmentId);
    if (!bookedPatientId || bookedPatientId === item.patientId) continue;

    errors.push({
      row: rowNumber,
      field: 'appointmentId',
      message: 'The appointment belongs to another patientNumber',
    });
  }
  assertNoImportErrors(errors);

  return new Set(patientIdByAppointmentId.keys());
}
