import type { JobDefinition } from '../../jobs/job-queue.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { createDueReminders } from './create-reminders.ts';
import { pushJob, sendPush } from './send-push.ts';

export const reminderJob: JobDefinition = {
  name: 'create-appointment-reminders',
  cron: '* * * * *',
  // The next run creates whatever a failed run has left.
  queueOptions: { retryLimit: 0 },
};

export function registerNotificationJobs(dependencies: ServerDependencies): void {
  const { jobQueue } = dependencies;

  jobQueue.registerJob(pushJob, (delivery) => sendPush(dependencies, delivery));
  jobQueue.registerJob(reminderJob, () => createDueReminders(dependencies));
}
