import { getCalendarDate } from '@portal/contract/calendar-dates';
import type { InputError } from '@portal/contract/errors';
import type { Database } from '../../database/database.ts';
import { assertNoImportErrors, type ImportRow } from '../../imports/import-row.ts';
import { listAppointmentPatients } from './visit-import-repository.ts';

/**
 * Returns the appointment ids of `rows` that exist. A missing one is no error, because account
 * deletion removes appointments. One of another patient, or after `today`, rejects the import.
 */
export async function resolveAppointments(
  database: Database,
  rows: ImportRow<{ patientId: string; appointmentId?: string }>[],
  today: string,
): Promise<Set<string>> {
  const appointmentIds = rows.flatMap(({ item }) => item.appointmentId ?? []);
  const appointments = await listAppointmentPatients(database, appointmentIds);
  const appointmentById = new Map(appointments.map((appointment) => [appointment.id, appointment]));

  const errors: InputError[] = [];
  for (const { rowNumber, item } of rows) {
    const appointment = item.appointmentId && appointmentById.get(item.appointmentId);
    if (!appointment) continue;

    const cell = { row: rowNumber, field: 'appointmentId' };
    const date = getCalendarDate(appointment.startsAt);
    if (appointment.patientId && appointment.patientId !== item.patientId) {
      errors.push({
        ...cell,
        kind: 'otherPatient',
        message: 'The appointment belongs to another patientNumber',
      });
    } else if (date > today) {
      errors.push({ ...cell, message: `The appointment is on a later day, ${date}` });
    }
  }
  assertNoImportErrors(errors);

  return new Set(appointmentById.keys());
}
