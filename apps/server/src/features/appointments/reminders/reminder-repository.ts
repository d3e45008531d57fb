import { HOUR_MS } from '@portal/contract/durations';
import { sql } from 'kysely';
import type { Database } from '../../../database/database.ts';
import type { LeadHours } from '../../../notifications/notification-types.ts';
import { buildActiveConsentCondition } from '../../../profiles/consent-conditions.ts';
import {
  buildJoinedProfile,
  buildVisibilityCondition,
} from '../../../profiles/record-visibility.ts';
import { addMilliseconds } from '../../../time/instants.ts';

export interface ReminderWindow {
  leadHours: LeadHours;
  /** A reminder that an outage delays until this many hours before the start is skipped. */
  cutoffHours: number;
}

export interface DueAppointment {
  id: string;
  startsAt: string;
}

export function listDueAppointments(
  database: Database,
  { leadHours, cutoffHours }: ReminderWindow,
  now: Date,
): Promise<DueAppointment[]> {
  const dueAt = sql<string>`appointments.starts_at - make_interval(hours => ${leadHours})`;

  return database
    .selectFrom('appointments')
    .innerJoin('profiles', (join) =>
      join.on(buildVisibilityCondition('appointments', buildJoinedProfile(now))),
    )
    .select(['appointments.id', 'appointments.startsAt'])
    .distinct()
    .where('appointments.status', '=', sql.lit('booked'))
    .where('appointments.startsAt', '<=', addMilliseconds(now, leadHours * HOUR_MS))
    .where('appointments.startsAt', '>', addMilliseconds(now, cutoffHours * HOUR_MS))
    .where('appointments.bookedAt', '<=', dueAt)
    .where(buildActiveConsentCondition(now))
    .where((eb) => {
      const existingReminder = eb
        .selectFrom('notifications')
        .select('notifications.id')
        .whereRef('notifications.subjectId', '=', 'appointments.id')
        .whereRef('notifications.profileId', '=', 'profiles.id')
        .where('notifications.type', '=', 'appointment-reminder')
        .where(sql<boolean>`(parameters ->> 'startsAt')::timestamptz = appointments.starts_at`)
        .where('notifications.createdAt', '>=', dueAt);
      return eb.not(eb.exists(existingReminder));
    })
    .orderBy('appointments.startsAt')
    .execute();
}
