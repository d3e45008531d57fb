import type { ServerDependencies } from '../server-dependencies.ts';
import { bulkPushJob, standardPushJob, urgentPushJob } from './push-jobs.ts';
import { announceReleasedRecords, releaseJob } from './record-changes.ts';
import { sendPush } from './send-push.ts';

export function registerNotificationJobs(dependencies: ServerDependencies): void {
  for (const job of [urgentPushJob, standardPushJob, bulkPushJob])
    dependencies.jobQueue.registerJob(job, (delivery) => sendPush(dependencies, job, delivery));

  dependencies.jobQueue.registerBatchJob(releaseJob, () => announceReleasedRecords(dependencies));
}
