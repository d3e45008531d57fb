import { splitIntoBatches } from '../../../imports/import-row.ts';
import {
  createNotifications,
  type NewNotification,
} from '../../../notifications/create-notification.ts';
import type { LeadHours } from '../../../notifications/notification-types.ts';
import type { ServerDependencies } from '../../../server-dependencies.ts';
import {
  listDueAppointmentIds,
  lockDueAppointments,
  type DueAppointment,
  type ReminderWindow,
} from './reminder-repository.ts';

const MAX_APPOINTMENT_COUNT_PER_JOB = 5000;
// A cancellation waits for the transaction, and a request for its share of the event loop.
const MAX_APPOINTMENT_COUNT_PER_TRANSACTION = 250;

function buildReminder({ id, startsAt }: DueAppointment, leadHours: LeadHours): NewNotification {
  return {
    type: 'appointment-reminder',
    subjectKind: 'appointment',
    subjectId: id,
    parameters: { startsAt, leadHours },
    // The key includes startsAt, so a rescheduled appointment gets its reminders again.
    deduplicationKey: `appointment-reminder:${id}:${Date.parse(startsAt)}:${leadHours}`,
  };
}

/**
 * Reminds of the earliest appointments first, and returns true when another job should continue.
 * Safe to run on several processes at once: the deduplication key admits each reminder once.
 */
export async function createDueReminders(
  dependencies: Pick<ServerDependencies, 'database' | 'clock' | 'jobQueue'>,
  reminderWindow: ReminderWindow,
): Promise<boolean> {
  const { database, clock } = dependencies;
  const dueIds = await listDueAppointmentIds(
    database,
    reminderWindow,
    clock.now(),
    MAX_APPOINTMENT_COUNT_PER_JOB,
  );
  let createdCount = 0;

  for (const batch of splitIntoBatches(dueIds, MAX_APPOINTMENT_COUNT_PER_TRANSACTION)) {
    await database.transaction().execute(async (transaction) => {
      const appointments = await lockDueAppointments(
        transaction,
        batch,
        reminderWindow,
        clock.now(),
      );
      const reminders = appointments.map((appointment) =>
        buildReminder(appointment, reminderWindow.leadHours),
      );

      createdCount += await createNotifications(
        dependencies,
        transaction,
        { table: 'appointments' },
        reminders,
      );
    });
  }
  // Without progress, as while an import locks these appointments, the next scheduled job retries.
  return dueIds.length === MAX_APPOINTMENT_COUNT_PER_JOB && createdCount > 0;
}
