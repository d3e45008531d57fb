import type { AppointmentClash } from '@portal/contract/appointment-imports';
import { sql } from 'kysely';
import type { Transaction } from '../../../database/database.ts';
import { buildAbsenceCondition, MAX_DURATION } from '../../slots/availability-conditions.ts';

export type StoredClash = Omit<AppointmentClash, 'row' | 'code'>;

/** Lists the absences, and the times chosen in the app, that each of `appointmentIds` overlaps. */
export async function listClashes(
  transaction: Transaction,
  appointmentIds: string[],
): Promise<StoredClash[]> {
  const overlappingBookings = sql`
    appointments as other
    where other.id <> appointments.id and other.status = 'booked'
      and (other.slot_id is not null or not other.is_hospital_booked)
      and other.starts_at > appointments.starts_at - ${MAX_DURATION}
      and other.starts_at < appointments.ends_at and other.ends_at > appointments.starts_at
  `;

  const { rows } = await sql<StoredClash>`
    select appointments.id as appointment_id, cause, other_appointment_id
    from appointments, lateral (
      select 'doctorOverlap' as cause, other.id as other_appointment_id
      from ${overlappingBookings} and other.doctor_id = appointments.doctor_id

      union all
      select 'patientOverlap', other.id
      from ${overlappingBookings} and other.doctor_id <> appointments.doctor_id
        and other.patient_id = appointments.patient_id

      union all
      select 'doctorAbsent', null where ${buildAbsenceCondition('appointments')}
    ) as clashes
    where appointments.id = any (${appointmentIds})
    order by cause, other_appointment_id
  `.execute(transaction);
  return rows;
}
