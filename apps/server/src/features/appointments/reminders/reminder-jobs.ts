import type { JobDefinition } from '../../../jobs/job-queue.ts';
import type { ServerDependencies } from '../../../server-dependencies.ts';
import { createDueReminders } from './create-reminders.ts';

export const reminderJob: JobDefinition = {
  name: 'create-appointment-reminders',
  cron: '* * * * *',
  // The next run creates whatever a failed run has left.
  queueOptions: { retryLimit: 0 },
};

/** It has its own worker, so that its backlog delays no 1-hour reminder. */
const dayReminderJob: JobDefinition = {
  name: 'create-24-hour-reminders',
  queueOptions: reminderJob.queueOptions,
};

export function registerReminderJobs(dependencies: ServerDependencies): void {
  const { jobQueue, database } = dependencies;

  jobQueue.registerBatchJob(reminderJob, async () => {
    const hasMore = await createDueReminders(dependencies, { leadHours: 1, cutoffHours: 0 });
    if (!hasMore) await jobQueue.enqueueJob(database, dayReminderJob, {});
    return hasMore;
  });

  jobQueue.registerBatchJob(dayReminderJob, () =>
    createDueReminders(dependencies, { leadHours: 24, cutoffHours: 1 }),
  );
}
