import { MINUTE_MS, SECOND_MS } from '@portal/contract/durations';
import type { Database } from '../../../database/database.ts';
import type { JobDefinition } from '../../../jobs/job-queue.ts';
import type { ServerDependencies } from '../../../server-dependencies.ts';

const FIRST_DELAY_MS = 2 * SECOND_MS;
const MAX_DELAY_MS = 5 * MINUTE_MS;
const BACKOFF_FACTOR = 1.5;

interface PaymentJobData {
  paymentId: string;
  retryCount: number;
}

export type PaymentJob = JobDefinition<PaymentJobData>;

export const reconciliationJob: PaymentJob = { name: 'reconcile-payment', concurrency: 2 };
export const refundJob: PaymentJob = { name: 'refund-payment', concurrency: 2 };

/** Enqueues `job` with a delay that grows with `data.retryCount`. */
export async function enqueueWithBackoff(
  { jobQueue, clock }: Pick<ServerDependencies, 'jobQueue' | 'clock'>,
  database: Database,
  job: PaymentJob,
  data: PaymentJobData,
): Promise<void> {
  const delayMs = Math.min(FIRST_DELAY_MS * BACKOFF_FACTOR ** data.retryCount, MAX_DELAY_MS);
  const startAfter = new Date(clock.now().getTime() + delayMs);

  await jobQueue.enqueueJob(database, job, data, { startAfter });
}
