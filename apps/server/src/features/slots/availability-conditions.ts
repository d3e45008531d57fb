import { MAX_SLOT_MINUTES } from '@portal/contract/slots';
import { sql, type RawBuilder } from 'kysely';
import type { QueryValue } from '../../database/query-value.ts';
import { IS_ACTIVE_DOCTOR } from '../directory/active-conditions.ts';

/** No slot or appointment is longer, which bounds the index range of an overlap query. */
export const MAX_DURATION = sql`interval ${sql.lit(`${MAX_SLOT_MINUTES} minutes`)}`;

// `offset 0` keeps this one probe of appointments_blocking_slots per slot, instead of a join.
const IS_BLOCKED_BY_APPOINTMENT = sql`exists (
  select from appointments
  where appointments.doctor_id = slots.doctor_id
    and appointments.slot_id is null and appointments.status <> 'cancelled'
    and appointments.ends_at > slots.starts_at and appointments.starts_at < slots.ends_at
    and appointments.ends_at < slots.ends_at + ${MAX_DURATION}
  offset 0
)`;

/** True for a row of `table` that overlaps an absence of its doctor. */
export function buildAbsenceCondition(table: 'slots' | 'appointments'): RawBuilder<boolean> {
  return sql`exists (
    select from doctor_absences as absences
    where absences.doctor_id = ${sql.id(table, 'doctorId')} and not absences.withdrawn
      and absences.ends_at > ${sql.id(table, 'startsAt')}
      and absences.starts_at < ${sql.id(table, 'endsAt')}
  )`;
}

/** The one definition of "available", for a query that joins `slots` and `doctors`. */
export function buildAvailabilityCondition(now: QueryValue<Date>): RawBuilder<boolean> {
  return sql`(
    not slots.taken and not slots.withdrawn and slots.starts_at > ${now}
    and (slots.kind = 'inPerson' or doctors.video_enabled)
    and ${IS_ACTIVE_DOCTOR}
    and not ${buildAbsenceCondition('slots')}
    and not ${IS_BLOCKED_BY_APPOINTMENT}
  )`;
}
