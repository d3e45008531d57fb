import type { JobDefinition } from '../../jobs/job-queue.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { settleWaitlistEntries } from './end-entries.ts';
import { announceOffers, offerAnnouncementJob, offerFreedSlots } from './offer-slots.ts';

export const waitlistJob: JobDefinition = {
  name: 'update-waitlists',
  cron: '*/5 * * * * *',
  // The next run does whatever a failed run has left.
  queueOptions: { retryLimit: 0, deleteAfterSeconds: 3600 },
};

export function registerWaitlistJobs(dependencies: ServerDependencies): void {
  const { jobQueue, database, clock } = dependencies;

  jobQueue.registerJob(waitlistJob, async () => {
    await database
      .transaction()
      .execute((transaction) => offerFreedSlots(dependencies, transaction));
    await database
      .transaction()
      .execute((transaction) => settleWaitlistEntries(transaction, clock.now()));
  });

  jobQueue.registerJob(offerAnnouncementJob, ({ offers }) =>
    database
      .transaction()
      .execute((transaction) => announceOffers(dependencies, transaction, offers)),
  );
}
