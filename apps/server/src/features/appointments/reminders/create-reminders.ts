import { notifyAppointmentReaders } from '../../../notifications/create-notification.ts';
import type { LeadHours } from '../../../notifications/notification-types.ts';
import type { ServerDependencies } from '../../../server-dependencies.ts';
import { lockAnyAppointment } from '../appointment-repository.ts';
import {
  listDueAppointments,
  type DueAppointment,
  type ReminderWindow,
} from './reminder-repository.ts';

type Dependencies = Pick<ServerDependencies, 'database' | 'clock' | 'jobQueue'>;

const REMINDER_WINDOWS: ReminderWindow[] = [
  { leadHours: 1, cutoffHours: 0 },
  { leadHours: 24, cutoffHours: 1 },
];

async function createReminder(
  dependencies: Dependencies,
  { id, startsAt }: DueAppointment,
  leadHours: LeadHours,
): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    // The appointment may have been cancelled or rescheduled since it was listed.
    const appointment = await lockAnyAppointment(transaction, id);
    if (appointment.status !== 'booked' || appointment.startsAt !== startsAt) return;

    await notifyAppointmentReaders(dependencies, transaction, {
      type: 'appointment-reminder',
      subjectKind: 'appointment',
      subjectId: id,
      parameters: { startsAt, leadHours },
      // The key includes startsAt, so a rescheduled appointment gets its reminders again.
      deduplicationKey: `appointment-reminder:${id}:${Date.parse(startsAt)}:${leadHours}`,
    });
  });
}

/** Safe to run on several processes at once: the deduplication key admits each reminder once. */
export async function createDueReminders(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;

  for (const reminderWindow of REMINDER_WINDOWS) {
    for (const appointment of await listDueAppointments(database, reminderWindow, clock.now()))
      await createReminder(dependencies, appointment, reminderWindow.leadHours);
  }
}
