import { isFollowUpArranged, type FollowUp } from '@portal/contract/visits';
import type { Transaction } from '../../../database/database.ts';
import type { JobDefinition } from '../../../jobs/job-queue.ts';
import {
  createNotifications,
  notifyVisitReaders,
  type NewNotification,
  type NotificationDependencies,
} from '../../../notifications/create-notification.ts';
import type { ServerDependencies } from '../../../server-dependencies.ts';
import { listUnremindedFollowUps } from './reminder-repository.ts';

const MAX_REMINDER_COUNT_PER_JOB = 2000;

type FollowUpKey = Pick<FollowUp, 'id' | 'visitId' | 'dueDate'>;

export const followUpReminderJob: JobDefinition = {
  name: 'create-follow-up-reminders',
  // By day only, because a hospital often imports at night.
  cron: '0 9-20 * * *',
  // The next run creates whatever a failed run has left.
  queueOptions: { retryLimit: 0 },
};

function buildNotification(
  { id, visitId, dueDate }: FollowUpKey,
  cause: 'added' | 'due',
): NewNotification {
  return {
    type: 'follow-up-reminder',
    subjectKind: 'visit',
    subjectId: visitId,
    parameters: { followUpId: id, dueDate },
    deduplicationKey: `follow-up-${cause}:${id}:${dueDate}`,
  };
}

/** In the week before `dueDate`, this also counts as the reminder. */
export function notifyOfNewFollowUp(
  dependencies: NotificationDependencies,
  transaction: Transaction,
  followUp: FollowUpKey,
): Promise<void> {
  return notifyVisitReaders(dependencies, transaction, buildNotification(followUp, 'added'));
}

/** Staff do not visit for an unpaid request. */
function needsReminder(followUp: FollowUp): boolean {
  return !isFollowUpArranged(followUp) || followUp.request?.status === 'awaitingPayment';
}

/** Returns true when another job should continue. */
async function createDueReminders(dependencies: ServerDependencies): Promise<boolean> {
  const { database, clock } = dependencies;
  const dueItems = (await listUnremindedFollowUps(database, clock.now()))
    .filter(({ followUp }) => needsReminder(followUp))
    .toSorted((first, second) => first.followUp.dueDate.localeCompare(second.followUp.dueDate));
  let createdCount = 0;

  for (const { profileId, followUp } of dueItems.slice(0, MAX_REMINDER_COUNT_PER_JOB)) {
    const notifications = [buildNotification(followUp, 'due')];
    createdCount += await database
      .transaction()
      .execute((transaction) =>
        createNotifications(dependencies, transaction, { profileId }, notifications),
      );
  }
  return dueItems.length > MAX_REMINDER_COUNT_PER_JOB && createdCount > 0;
}

export function registerFollowUpJobs(dependencies: ServerDependencies): void {
  dependencies.jobQueue.registerBatchJob(followUpReminderJob, () =>
    createDueReminders(dependencies),
  );
}
