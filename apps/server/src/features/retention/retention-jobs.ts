import { DAY_MS } from '@portal/contract/durations';
import { FEED_RETENTION_DAYS } from '@portal/contract/event-feed';
import { assignSequenceNumbers } from '../../events/event-feed-repository.ts';
import type { JobDefinition } from '../../jobs/job-queue.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { addMilliseconds } from '../../time/instants.ts';
import {
  deleteFeedEvents,
  deleteReadNotifications,
  deleteUnbookedSlots,
  deleteUnusedRecordLocks,
} from './retention-repository.ts';

const READ_NOTIFICATION_RETENTION_DAYS = 180;
const UNBOOKED_SLOT_RETENTION_DAYS = 30;
const BATCH_ROW_COUNT = 5000;

export const retentionJob: JobDefinition = { name: 'delete-expired-rows', cron: '10 3 * * *' };

/** Returns true when a table may have more expired rows. */
async function deleteExpiredBatch({ database, clock }: ServerDependencies): Promise<boolean> {
  const getCutoff = (dayCount: number): string => addMilliseconds(clock.now(), -dayCount * DAY_MS);

  const rowCounts = [
    await deleteReadNotifications(
      database,
      getCutoff(READ_NOTIFICATION_RETENTION_DAYS),
      BATCH_ROW_COUNT,
    ),
    await deleteUnbookedSlots(database, getCutoff(UNBOOKED_SLOT_RETENTION_DAYS), BATCH_ROW_COUNT),
    // An event that nobody has read needs a number too, so that a reader notices its deletion.
    await assignSequenceNumbers(database, BATCH_ROW_COUNT),
    await deleteFeedEvents(database, getCutoff(FEED_RETENTION_DAYS), BATCH_ROW_COUNT),
    await deleteUnusedRecordLocks(database, BATCH_ROW_COUNT),
  ];
  return rowCounts.includes(BATCH_ROW_COUNT);
}

export function registerRetentionJobs(dependencies: ServerDependencies): void {
  dependencies.jobQueue.registerBatchJob(retentionJob, () => deleteExpiredBatch(dependencies));
}
