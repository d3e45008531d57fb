import { isFollowUpArranged, type FollowUp } from '@portal/contract/visits';
import type { Transaction } from '../../../database/database.ts';
import type { JobDefinition } from '../../../jobs/job-queue.ts';
import {
  notifyProfile,
  notifyVisitReaders,
  type NewNotification,
  type NotificationDependencies,
} from '../../../notifications/create-notification.ts';
import type { ServerDependencies } from '../../../server-dependencies.ts';
import { listUnremindedFollowUps } from './reminder-repository.ts';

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

async function createDueReminders(dependencies: ServerDependencies): Promise<void> {
  const { database, clock } = dependencies;

  for (const { profileId, followUp } of await listUnremindedFollowUps(database, clock.now())) {
    if (isFollowUpArranged(followUp)) continue;

    const notification = buildNotification(followUp, 'due');
    await database
      .transaction()
      .execute((transaction) => notifyProfile(dependencies, transaction, profileId, notification));
  }
}

export function registerFollowUpJobs(dependencies: ServerDependencies): void {
  dependencies.jobQueue.registerJob(followUpReminderJob, () => createDueReminders(dependencies));
}
