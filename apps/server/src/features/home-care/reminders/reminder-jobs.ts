import type { JobDefinition } from '../../../jobs/job-queue.ts';
import { notifyProfile } from '../../../notifications/create-notification.ts';
import type { ServerDependencies } from '../../../server-dependencies.ts';
import { listDueVisits } from './reminder-repository.ts';

export const homeVisitReminderJob: JobDefinition = {
  name: 'create-home-visit-reminders',
  cron: '*/15 * * * *',
  // The next run creates whatever a failed run has left.
  queueOptions: { retryLimit: 0 },
};

/** It needs no lock: the reminder of a visit that has just been moved is neither listed nor pushed. */
async function createDueReminders(dependencies: ServerDependencies): Promise<void> {
  const { database, clock } = dependencies;

  for (const { id, profileId, startsAt } of await listDueVisits(database, clock.now())) {
    await database.transaction().execute((transaction) =>
      notifyProfile(dependencies, transaction, profileId, {
        type: 'homecare-reminder',
        subjectKind: 'homeCareRequest',
        subjectId: id,
        parameters: { startsAt },
        deduplicationKey: `homecare-reminder:${id}:${Date.parse(startsAt)}`,
      }),
    );
  }
}

export function registerHomeVisitJobs(dependencies: ServerDependencies): void {
  dependencies.jobQueue.registerJob(homeVisitReminderJob, () => createDueReminders(dependencies));
}
