import { MINUTE_MS } from '@portal/contract/durations';
import type { ImportContext } from '../imports/import-context.ts';
import { splitIntoBatches } from '../imports/import-row.ts';
import type { JobDefinition } from '../jobs/job-queue.ts';
import { listConfidentialOrigins } from './record-origin-repository.ts';

/** Sets `selfOnly` on the stored records that name a confidential origin with one of `codes`. */
export const originRestrictionJob: JobDefinition<{ codes: string[] }> = {
  name: 'restrict-records-by-origin',
};

/** Call it after saving units, doctors or visits, whose records can have arrived first. */
export async function restrictEarlierRecords(
  { transaction, jobQueue, clock }: ImportContext,
  savedRows: { code: string }[],
): Promise<void> {
  const startAfter = new Date(clock.now().getTime() + MINUTE_MS);

  for (const batch of splitIntoBatches(savedRows.map(({ code }) => code))) {
    const codes = (await listConfidentialOrigins(transaction, batch)).map(({ code }) => code);
    if (codes.length === 0) continue;

    await jobQueue.enqueueJob(transaction, originRestrictionJob, { codes });
    // An HL7 message in progress has not seen the change, and can commit after the first job.
    await jobQueue.enqueueJob(transaction, originRestrictionJob, { codes }, { startAfter });
  }
}
