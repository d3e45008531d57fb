import type { JobDefinition } from '../../jobs/job-queue.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { deleteEndedDuties } from './pharmacy-repository.ts';
import { refreshPharmacyFeed } from './refresh-pharmacy-feed.ts';

export const pharmacyFeedJob: JobDefinition = {
  name: 'refresh-pharmacy-feed',
  cron: '*/15 * * * *',
  runsAtStartup: true,
  // The next occurrence retries, so an outage does not accumulate jobs.
  queueOptions: { retryLimit: 0 },
};

export const dutyCleanupJob: JobDefinition = {
  name: 'delete-ended-pharmacy-duties',
  cron: '40 12 * * *',
};

export function registerPharmacyJobs(dependencies: ServerDependencies): void {
  const { jobQueue, database, clock } = dependencies;

  jobQueue.registerJob(pharmacyFeedJob, () => refreshPharmacyFeed(dependencies));
  jobQueue.registerJob(dutyCleanupJob, () => deleteEndedDuties(database, clock.now()));
}
