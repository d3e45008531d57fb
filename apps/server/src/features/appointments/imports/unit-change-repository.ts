import { sql } from 'kysely';
import type { Transaction } from '../../../database/database.ts';

export function lockUpcomingAppointments(
  transaction: Transaction,
  doctorIds: string[],
  now: Date,
): Promise<{ id: string; startsAt: string }[]> {
  return transaction
    .selectFrom('appointments')
    .select(['id', 'startsAt'])
    .where(sql<boolean>`doctor_id = any (${doctorIds})`)
    .where('status', '=', 'booked')
    .where('startsAt', '>', now.toISOString())
    .orderBy('id')
    .forUpdate()
    .execute();
}

/** An appointment that leaves a confidential unit becomes `selfOnly`, so that it stays hidden. */
export async function copyDoctorUnits(
  transaction: Transaction,
  appointmentIds: string[],
): Promise<void> {
  await sql`
    update appointments
    set unit_id = doctors.unit_id, self_only = self_only or previous_units.confidential
    from doctors, units as previous_units
    where appointments.id = any (${appointmentIds})
      and doctors.id = appointments.doctor_id and previous_units.id = appointments.unit_id
  `.execute(transaction);
}

/** An entry of a confidential unit keeps that unit, because it has no `selfOnly` to hide it. */
export async function moveWaitlistEntries(
  transaction: Transaction,
  doctorIds: string[],
): Promise<void> {
  await sql`
    update waitlist_entries set unit_id = doctors.unit_id
    from doctors, units as previous_units
    where doctors.id = any (${doctorIds}) and doctors.id = waitlist_entries.doctor_id
      and previous_units.id = waitlist_entries.unit_id and not previous_units.confidential
      and waitlist_entries.status = 'waiting'
  `.execute(transaction);
}
