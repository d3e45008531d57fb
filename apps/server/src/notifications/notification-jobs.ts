import type { ServerDependencies } from '../server-dependencies.ts';
import { announceReleasedRecords, releaseJob } from './record-changes.ts';
import { pushJob, sendPush } from './send-push.ts';

export function registerNotificationJobs(dependencies: ServerDependencies): void {
  dependencies.jobQueue.registerJob(pushJob, (delivery) => sendPush(dependencies, delivery));
  dependencies.jobQueue.registerJob(releaseJob, () => announceReleasedRecords(dependencies));
}
