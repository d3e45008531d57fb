import { ACCESS_LOG_RETENTION_YEARS } from '@portal/contract/access-log';
import { DAY_MS } from '@portal/contract/durations';
import { deleteEntriesBefore } from '../../access/log/entry-repository.ts';
import type { JobDefinition } from '../../jobs/job-queue.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { addMilliseconds } from '../../time/instants.ts';

// A shorter period needs a migration, because the trigger refuse_early_deletion enforces this one.
const RETENTION_MS = ACCESS_LOG_RETENTION_YEARS * 366 * DAY_MS;
const DELETION_BATCH_SIZE = 50_000;

export const accessLogRetentionJob: JobDefinition = {
  name: 'delete-expired-access-log-entries',
  cron: '37 3 * * *',
};

export function registerAccessLogJobs({ jobQueue, database, clock }: ServerDependencies): void {
  jobQueue.registerJob(accessLogRetentionJob, async () => {
    const cutoff = addMilliseconds(clock.now(), -RETENTION_MS);
    const deletedCount = await deleteEntriesBefore(database, cutoff, DELETION_BATCH_SIZE);

    if (deletedCount === DELETION_BATCH_SIZE)
      await jobQueue.enqueueJob(database, accessLogRetentionJob, {});
  });
}
