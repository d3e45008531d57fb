import { ACCESS_LOG_RETENTION_YEARS } from '@portal/contract/access-log';
import { DAY_MS, MINUTE_MS } from '@portal/contract/durations';
import { deleteEntriesBefore } from '../../access/log/entry-repository.ts';
import {
  listPendingChangesBefore,
  movePendingChangeToLog,
} from '../../access/log/pending-change-repository.ts';
import type { JobDefinition } from '../../jobs/job-queue.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { addMilliseconds } from '../../time/instants.ts';

// A shorter period needs a migration, because the trigger refuse_early_deletion enforces this one.
const RETENTION_MS = ACCESS_LOG_RETENTION_YEARS * 366 * DAY_MS;
const DELETION_BATCH_SIZE = 50_000;
const PENDING_CHANGE_TIMEOUT_MS = 10 * MINUTE_MS;

export const accessLogRetentionJob: JobDefinition = {
  name: 'delete-expired-access-log-entries',
  cron: '37 3 * * *',
};

export const interruptedChangeJob: JobDefinition = {
  name: 'log-interrupted-changes',
  cron: '*/10 * * * *',
};

export function registerAccessLogJobs({ jobQueue, database, clock }: ServerDependencies): void {
  jobQueue.registerJob(interruptedChangeJob, async () => {
    const cutoff = addMilliseconds(clock.now(), -PENDING_CHANGE_TIMEOUT_MS);

    for (const { id } of await listPendingChangesBefore(database, cutoff))
      await movePendingChangeToLog(database, id);
  });

  jobQueue.registerBatchJob(accessLogRetentionJob, async () => {
    const cutoff = addMilliseconds(clock.now(), -RETENTION_MS);
    const deletedCount = await deleteEntriesBefore(database, cutoff, DELETION_BATCH_SIZE);
    return deletedCount === DELETION_BATCH_SIZE;
  });
}
