import type { JobDefinition } from '../../jobs/job-queue.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { closeExpiredReviewerAccount } from './reviewer-codes.ts';

export const reviewerExpiryJob: JobDefinition = {
  name: 'close-expired-reviewer-account',
  cron: '23 * * * *',
};

export function registerStoreReviewJobs(dependencies: ServerDependencies): void {
  dependencies.jobQueue.registerJob(reviewerExpiryJob, () =>
    closeExpiredReviewerAccount(dependencies),
  );
}
