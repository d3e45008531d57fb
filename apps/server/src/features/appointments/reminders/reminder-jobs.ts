import type { JobDefinition } from '../../../jobs/job-queue.ts';
import type { ServerDependencies } from '../../../server-dependencies.ts';
import { createDueReminders } from './create-reminders.ts';

export const reminderJob: JobDefinition = {
  name: 'create-appointment-reminders',
  cron: '* * * * *',
  // The next run creates whatever a failed run has left.
  queueOptions: { retryLimit: 0 },
};

export function registerReminderJobs(dependencies: ServerDependencies): void {
  dependencies.jobQueue.registerJob(reminderJob, () => createDueReminders(dependencies));
}
