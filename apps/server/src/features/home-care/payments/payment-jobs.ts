import { SYSTEM_ACTOR } from '@portal/contract/actor';
import type { ServerDependencies } from '../../../server-dependencies.ts';
import {
  enqueueWithBackoff,
  reconciliationJob,
  refundJob,
  type PaymentJob,
} from './payment-job-queue.ts';
import { reconcilePayment } from './reconcile-payment.ts';
import { sendRefund } from './refund-payment.ts';

/**
 * Repeats `job` until `runAttempt` resolves with true. Each attempt enqueues the next one, because
 * the queue's own retries have a limit and a payment must never be abandoned.
 */
function registerRepeatingJob(
  dependencies: ServerDependencies,
  job: PaymentJob,
  runAttempt: (paymentId: string) => Promise<boolean>,
): void {
  const { jobQueue, database, logger } = dependencies;

  jobQueue.registerJob(job, async ({ paymentId, retryCount }) => {
    try {
      if (await runAttempt(paymentId)) return;
    } catch (err) {
      logger.warn({ err, jobName: job.name, paymentId, retryCount }, 'Payment job attempt failed');
    }
    await enqueueWithBackoff(dependencies, database, job, {
      paymentId,
      retryCount: retryCount + 1,
    });
  });
}

export function registerPaymentJobs(dependencies: ServerDependencies): void {
  registerRepeatingJob(dependencies, reconciliationJob, async (paymentId) => {
    const payment = await reconcilePayment(dependencies, SYSTEM_ACTOR, paymentId);
    return payment.status !== 'pending';
  });

  registerRepeatingJob(dependencies, refundJob, async (paymentId) => {
    const payment = await sendRefund(dependencies, paymentId);
    return !payment.isRefundDue;
  });
}
