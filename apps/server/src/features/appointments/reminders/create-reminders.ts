import { HOUR_MS } from '@portal/contract/durations';
import { sql } from 'kysely';
import { notifyProfile } from '../../../notifications/create-notification.ts';
import { buildActiveConsentCondition } from '../../../profiles/consent-conditions.ts';
import type { ServerDependencies } from '../../../server-dependencies.ts';
import { addMilliseconds } from '../../../time/instants.ts';
import { lockAnyAppointment } from '../appointment-repository.ts';
import { buildReminder, type LeadHours } from './reminder-messages.ts';

type Dependencies = Pick<ServerDependencies, 'database' | 'clock' | 'jobQueue'>;

interface ReminderWindow {
  leadHours: LeadHours;
  /** A reminder that an outage delays until this many hours before the start is skipped. */
  cutoffHours: number;
}

interface DueAppointment {
  id: string;
  startsAt: string;
}

const REMINDER_WINDOWS: ReminderWindow[] = [
  { leadHours: 1, cutoffHours: 0 },
  { leadHours: 24, cutoffHours: 1 },
];

function listDueAppointments(
  { database, clock }: Dependencies,
  { leadHours, cutoffHours }: ReminderWindow,
): Promise<DueAppointment[]> {
  const now = clock.now();
  const dueAt = sql<string>`appointments.starts_at - make_interval(hours => ${leadHours})`;

  return database
    .selectFrom('appointments')
    .innerJoin('profiles', 'profiles.id', 'appointments.profileId')
    .select(['appointments.id', 'appointments.startsAt'])
    .where('appointments.status', '=', sql.lit('booked'))
    .where('appointments.startsAt', '<=', addMilliseconds(now, leadHours * HOUR_MS))
    .where('appointments.startsAt', '>', addMilliseconds(now, cutoffHours * HOUR_MS))
    .where('appointments.bookedAt', '<=', dueAt)
    .where(buildActiveConsentCondition(now))
    .where((eb) => {
      const existingReminder = eb
        .selectFrom('notifications')
        .select('notifications.id')
        .whereRef('notifications.appointmentId', '=', 'appointments.id')
        .whereRef('notifications.appointmentStartsAt', '=', 'appointments.startsAt')
        .where('notifications.createdAt', '>=', dueAt);
      return eb.not(eb.exists(existingReminder));
    })
    .orderBy('appointments.startsAt')
    .execute();
}

async function createReminder(
  dependencies: Dependencies,
  { id, startsAt }: DueAppointment,
  leadHours: LeadHours,
): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    // The appointment may have been cancelled or rescheduled since it was listed.
    const appointment = await lockAnyAppointment(transaction, id);
    if (appointment.status !== 'booked' || appointment.startsAt !== startsAt) return;

    const reminder = buildReminder(appointment, leadHours);
    await notifyProfile(dependencies, transaction, appointment.profileId, reminder);
  });
}

/** Safe to run on several processes at once: the deduplication key admits each reminder once. */
export async function createDueReminders(dependencies: Dependencies): Promise<void> {
  for (const reminderWindow of REMINDER_WINDOWS) {
    for (const appointment of await listDueAppointments(dependencies, reminderWindow))
      await createReminder(dependencies, appointment, reminderWindow.leadHours);
  }
}
