import { HOUR_MS } from '@portal/contract/durations';
import { sql, type RawBuilder } from 'kysely';
import type { Database, Transaction } from '../../../database/database.ts';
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

function buildDueTime({ leadHours }: ReminderWindow): RawBuilder<string> {
  return sql`appointments.starts_at - make_interval(hours => ${leadHours})`;
}

function buildDueCondition(reminderWindow: ReminderWindow, now: Date): RawBuilder<boolean> {
  return sql`appointments.status = 'booked'
    and appointments.starts_at <= ${addMilliseconds(now, reminderWindow.leadHours * HOUR_MS)}
    and appointments.starts_at > ${addMilliseconds(now, reminderWindow.cutoffHours * HOUR_MS)}
    and appointments.booked_at <= ${buildDueTime(reminderWindow)}`;
}

/** Lists the appointments of which a reader has not been reminded, earliest first. */
export async function listDueAppointmentIds(
  database: Database,
  reminderWindow: ReminderWindow,
  now: Date,
  limit: number,
): Promise<string[]> {
  const rows = await database
    .selectFrom('appointments')
    .innerJoin('profiles', (join) =>
      join.on(buildVisibilityCondition('appointments', buildJoinedProfile(now))),
    )
    .select(['appointments.id', 'appointments.startsAt'])
    .distinct()
    .where(buildDueCondition(reminderWindow, now))
    .where(buildActiveConsentCondition(now))
    .where((eb) => {
      const existingReminder = eb
        .selectFrom('notifications')
        .select('notifications.id')
        .whereRef('notifications.subjectId', '=', 'appointments.id')
        .whereRef('notifications.profileId', '=', 'profiles.id')
        .where('notifications.type', '=', 'appointment-reminder')
        .where(sql<boolean>`(parameters ->> 'startsAt')::timestamptz = appointments.starts_at`)
        .where('notifications.createdAt', '>=', buildDueTime(reminderWindow));
      return eb.not(eb.exists(existingReminder));
    })
    .orderBy('appointments.startsAt')
    .orderBy('appointments.id')
    .limit(limit)
    .execute();

  return rows.map(({ id }) => id);
}

/** Omits an appointment that was cancelled or moved since it was listed, or that an import has locked. */
export function lockDueAppointments(
  transaction: Transaction,
  appointmentIds: string[],
  reminderWindow: ReminderWindow,
  now: Date,
): Promise<DueAppointment[]> {
  return transaction
    .selectFrom('appointments')
    .select(['id', 'startsAt'])
    .where(sql<boolean>`id = any (${appointmentIds})`)
    .where(buildDueCondition(reminderWindow, now))
    .orderBy('startsAt')
    .orderBy('id')
    .forShare()
    .skipLocked()
    .execute();
}
