import { MINUTE_MS } from '@portal/contract/durations';
import type { ImportContext } from '../imports/import-context.ts';
import type { JobDefinition } from '../jobs/job-queue.ts';
import { listConfidentialOrigins } from './record-origin-repository.ts';

/** Makes the stored records of confidential origins `selfOnly`: of all, or of those with `codes`. */
export const originRestrictionJob: JobDefinition<{ codes?: string[] }> = {
  name: 'restrict-records-by-origin',
};

/**
 * The job runs twice, because an HL7 message in progress has not seen the caller's change, and can
 * commit after the first run.
 */
export async function enqueueOriginRestriction(
  { transaction, jobQueue, clock }: ImportContext,
  codes?: string[],
): Promise<void> {
  const startAfter = new Date(clock.now().getTime() + MINUTE_MS);

  await jobQueue.enqueueJob(transaction, originRestrictionJob, { codes });
  await jobQueue.enqueueJob(transaction, originRestrictionJob, { codes }, { startAfter });
}

/** Call it after saving units, doctors or visits, whose records can have arrived first. */
export async function restrictEarlierRecords(
  context: ImportContext,
  savedRows: { code: string }[],
): Promise<void> {
  const codes = savedRows.map(({ code }) => code);
  const origins = await listConfidentialOrigins(context.transaction, codes);
  if (origins.length === 0) return;

  await enqueueOriginRestriction(
    context,
    origins.map(({ code }) => code),
  );
}
