import type { ServerDependencies } from '../server-dependencies.ts';
import { pushJob, sendPush } from './send-push.ts';

export function registerNotificationJobs(dependencies: ServerDependencies): void {
  dependencies.jobQueue.registerJob(pushJob, (delivery) => sendPush(dependencies, delivery));
}
