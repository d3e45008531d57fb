import type { DoctorAbsenceImport } from '@portal/contract/appointment-imports';
import type { AbsencePeriod } from '@portal/contract/staff-schedule';
import { sql, type RawBuilder } from 'kysely';
import type { Database, Transaction } from '../../../database/database.ts';
import { matchCodes } from '../../../imports/reference-repository.ts';

export type StoredAbsence = DoctorAbsenceImport & { isWithdrawnByStaff: boolean };

export function listStoredAbsences(
  transaction: Transaction,
  keys: { code: string }[],
): Promise<StoredAbsence[]> {
  const codes = keys.map((key) => key.code);

  return transaction
    .selectFrom('doctorAbsences')
    .innerJoin('doctors', 'doctors.id', 'doctorAbsences.doctorId')
    .select(['doctorAbsences.code', 'doctors.code as doctorCode', 'reason', 'withdrawn'])
    .select('isWithdrawnByStaff')
    .select(sql<string>`starts_at::date`.as('startDate'))
    .select(sql<string>`ends_at::date - 1`.as('endDate'))
    .where(matchCodes('doctorAbsences.code', codes))
    .execute();
}

/** True for a row of `appointments` that an absence of its doctor in this period cancels. */
function buildCancellationCondition(
  startsAt: RawBuilder<unknown>,
  endsAt: RawBuilder<unknown>,
  now: Date,
): RawBuilder<boolean> {
  return sql`(
    appointments.status = 'booked' and appointments.starts_at > ${now}
    and appointments.starts_at < ${endsAt} and appointments.ends_at > ${startsAt}
  )`;
}

export function countAppointmentsInAbsence(
  database: Database,
  { doctorCode, startDate, endDate }: AbsencePeriod,
  now: Date,
): Promise<{ appointmentCount: number }> {
  return database
    .selectFrom('appointments')
    .innerJoin('doctors', 'doctors.id', 'appointments.doctorId')
    .select(sql<number>`count(*)::integer`.as('appointmentCount'))
    .where('doctors.code', '=', doctorCode)
    .where(buildCancellationCondition(sql`${startDate}::date`, sql`${endDate}::date + 1`, now))
    .executeTakeFirstOrThrow();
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
    .where('doctorAbsences.withdrawn', '=', false)
    .where(
      buildCancellationCondition(
        sql.ref('doctorAbsences.startsAt'),
        sql.ref('doctorAbsences.endsAt'),
        now,
      ),
    )
    .orderBy('appointments.id')
    .forUpdate('appointments')
    .execute();

  // Absences can overlap.
  return [...new Map(rows.map((row) => [row.id, row])).values()];
}
