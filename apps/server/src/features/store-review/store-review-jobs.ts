import type { JobDefinition } from '../../jobs/job-queue.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { cancelIdleReviewerBookings } from './cancel-reviewer-bookings.ts';
import { closeExpiredReviewerAccount } from './reviewer-codes.ts';

export const reviewerExpiryJob: JobDefinition = {
  name: 'close-expired-reviewer-account',
  cron: '23 * * * *',
};

export const reviewerBookingsJob: JobDefinition = {
  name: 'cancel-idle-reviewer-bookings',
  cron: '*/15 * * * *',
};

export function registerStoreReviewJobs(dependencies: ServerDependencies): void {
  dependencies.jobQueue.registerJob(reviewerExpiryJob, () =>
    closeExpiredReviewerAccount(dependencies),
  );
  dependencies.jobQueue.registerJob(reviewerBookingsJob, () =>
    cancelIdleReviewerBookings(dependencies),
  );
}
