import { CANCELLATION_CUTOFF_HOURS } from '@portal/contract/appointments';
import type { Slot } from '@portal/contract/slots';
import { WAITLIST_ENTRY_DAYS, type WaitlistStatus } from '@portal/contract/waitlist';
import { sql, type RawBuilder } from 'kysely';
import type { QueryValue } from '../../database/query-value.ts';
import { buildActiveConsentCondition } from '../../profiles/consent-conditions.ts';
import {
  buildJoinedProfile,
  buildVisibilityCondition,
  type ReadingProfile,
} from '../../profiles/record-visibility.ts';
import { selectOverlappingAppointments } from '../appointments/appointment-repository.ts';
import { buildAvailabilityCondition } from '../slots/availability-conditions.ts';
import { SLOT_COLUMNS } from '../slots/availability-repository.ts';

// Each expression here is for a row of `waitlist_entries`.

const IS_OWN_APPOINTMENT = sql`appointments.id = waitlist_entries.appointment_id`;

// Caregivers read the entry too, so a self_only appointment must not change its status.
const IS_NEW_APPOINTMENT = sql`(
  appointments.booked_at >= waitlist_entries.created_at
  and appointments.id <> all (waitlist_entries.initial_appointment_ids)
  and not appointments.self_only
)`;

/** For the joined row of `profiles`. `offset 0` keeps this an index probe instead of a join. */
function buildBookingCondition(
  condition: RawBuilder<unknown>,
  now: QueryValue<Date>,
): RawBuilder<boolean> {
  return sql`exists (
    select from appointments
    where ${buildVisibilityCondition('appointments', buildJoinedProfile(now))}
      and appointments.status = 'booked' and appointments.kind = waitlist_entries.kind
      and appointments.doctor_id = waitlist_entries.doctor_id and ${condition}
    offset 0
  )`;
}

/** The status at `now`. Reads derive it, so booking need not update entries; the job stores it later. */
export function buildCurrentStatus(now: QueryValue<Date>): RawBuilder<WaitlistStatus> {
  const isMovedEarlier = sql`${IS_OWN_APPOINTMENT} and starts_at < waitlist_entries.initial_starts_at`;
  const isMovable = sql`${IS_OWN_APPOINTMENT}
    and starts_at - make_interval(hours => ${sql.lit(CANCELLATION_CUTOFF_HOURS)}) >= ${now}`;
  const expiresAt = sql`waitlist_entries.created_at + make_interval(days => ${sql.lit(WAITLIST_ENTRY_DAYS)})`;

  return sql`(
    select case
      when waitlist_entries.status <> 'waiting' then waitlist_entries.status
      when not ${buildActiveConsentCondition(now)} then 'consentEnded'
      when waitlist_entries.appointment_id is null then case
        when ${buildBookingCondition(IS_NEW_APPOINTMENT, now)} then 'fulfilled'
        when ${expiresAt} <= ${now} then 'expired'
        else waitlist_entries.status
      end
      when ${buildBookingCondition(isMovedEarlier, now)} then 'fulfilled'
      when not ${buildBookingCondition(isMovable, now)} then 'expired'
      else waitlist_entries.status
    end as current_status
    from profiles where profiles.id = waitlist_entries.profile_id
    limit 1
  )`;
}

export function buildWaitingCondition(now: QueryValue<Date>): RawBuilder<boolean> {
  return sql`(waitlist_entries.status = 'waiting' and ${buildCurrentStatus(now)} = 'waiting')`;
}

export const APPOINTMENT_START = sql<string | null>`(
  select starts_at from appointments where ${IS_OWN_APPOINTMENT}
)`;

/** True for a row of `slots` that precedes the entry's appointment and overlaps no other of `profile`. */
export function buildSuitableTimeCondition(profile: ReadingProfile): RawBuilder<boolean> {
  const overlappingAppointments = selectOverlappingAppointments(
    profile,
    { startsAt: sql.ref('slots.startsAt'), endsAt: sql.ref('slots.endsAt') },
    sql.ref('waitlistEntries.appointmentId'),
  );

  return sql`(
    slots.starts_at < coalesce(${APPOINTMENT_START}, 'infinity')
    and not exists (${overlappingAppointments} offset 0)
  )`;
}

/** The available slots that suit the entry. It ends in a WHERE clause, which the caller can extend. */
export function selectSuitableSlots(profile: ReadingProfile): RawBuilder<Slot> {
  return sql`
    select ${SLOT_COLUMNS} from slots join doctors on doctors.id = slots.doctor_id
    where slots.doctor_id = waitlist_entries.doctor_id and slots.kind = waitlist_entries.kind
      and ${buildAvailabilityCondition(profile.authorizedAt)}
      and ${buildSuitableTimeCondition(profile)}
  `;
}

/** The part of `selectSuitableSlots` that has been offered to the entry. */
export function selectOfferedSlots(
  profile: ReadingProfile,
): RawBuilder<Slot & { offeredAt: string }> {
  return sql`
    select ${SLOT_COLUMNS}, offered_at from waitlist_offers
    cross join lateral (${selectSuitableSlots(profile)} and slots.id = waitlist_offers.slot_id limit 1) as slots
    where entry_id = waitlist_entries.id
  `;
}
