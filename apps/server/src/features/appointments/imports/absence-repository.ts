import type { DoctorAbsenceImport } from '@portal/contract/appointment-imports';
import { sql } from 'kysely';
import type { Transaction } from '../../../database/database.ts';
import { matchCodes } from '../../../imports/reference-repository.ts';

export function listStoredAbsences(
  transaction: Transaction,
  keys: { code: string }[],
): Promise<DoctorAbsenceImport[]> {
  const codes = keys.map((key) => key.code);

  return transaction
    .selectFrom('doctorAbsences')
    .innerJoin('doctors', 'doctors.id', 'doctorAbsences.doctorId')
    .select(['doctorAbsences.code', 'doctors.code as doctorCode', 'reason', 'withdrawn'])
    .select(sql<string>`starts_at::date`.as('startDate'))
    .select(sql<string>`ends_at::date - 1`.as('endDate'))
    .where(matchCodes('doctorAbsences.code', codes))
    .execute();
}

/** Locks the booked appointments that start after `now` in one of the absences, with its `reason`. */
export async function lockAppointmentsInAbsences(
  transaction: Transaction,
  absenceCodes: string[],
  now: Date,
): Promise<{ id: string; slotId: string | null; reason: string }[]> {
  const rows = await transaction
    .selectFrom('doctorAbsences')
    .innerJoin('appointments', 'appointments.doctorId', 'doctorAbsences.doctorId')
    .select(['appointments.id', 'appointments.slotId', 'doctorAbsences.reason'])
    .where(matchCodes('doctorAbsences.code', absenceCodes))
    .where('appointments.status', '=', 'booked')
    .where('appointments.startsAt', '>', now.toISOString())
    .whereRef('appointments.startsAt', '<', 'doctorAbsences.endsAt')
    .whereRef('appointments.endsAt', '>', 'doctorAbsences.startsAt')
    .orderBy('appointments.id')
    .forUpdate('appointments')
    .execute();

  // Absences can overlap.
  return [...new Map(rows.map((row) => [row.id, row])).values()];
}
