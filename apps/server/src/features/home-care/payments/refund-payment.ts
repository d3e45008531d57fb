import { SYSTEM_ACTOR, type Actor } from '@portal/contract/actor';
import { ApiError } from '@portal/contract/errors';
import type { Payment } from '@portal/contract/payments';
import type { Transaction } from '../../../database/database.ts';
import { publishPaymentOutcome } from './payment-events.ts';
import { refundJob } from './payment-job-queue.ts';
import { requireGateway, type PaymentDependencies } from './payment-preconditions.ts';
import { getPayment, lockPayment, updatePayment } from './payment-repository.ts';

/** A job refunds a gateway payment. The back office refunds a settlement and records that. */
export async function requestRefund(
  { jobQueue }: Pick<PaymentDependencies, 'jobQueue'>,
  transaction: Transaction,
  payment: Payment,
): Promise<Payment> {
  if (payment.method === 'gateway') {
    await jobQueue.enqueueJob(transaction, refundJob, { paymentId: payment.id, retryCount: 0 });
  }
  return updatePayment(transaction, payment.id, { isRefundDue: true });
}

function completeRefund(
  { database, clock }: PaymentDependencies,
  actor: Actor,
  paymentId: string,
  refundReference: string | null,
): Promise<Payment> {
  return database.transaction().execute(async (transaction) => {
    const payment = await lockPayment(transaction, paymentId);
    if (!payment.isRefundDue) return payment;

    const refundedPayment = await updatePayment(transaction, paymentId, {
      status: 'refunded',
      isRefundDue: false,
      refundReference,
      refundedAt: clock.now().toISOString(),
    });
    await publishPaymentOutcome(transaction, actor, refundedPayment, clock.now());
    return refundedPayment;
  });
}

/** Makes one attempt. `isRefundDue` stays true when the gateway has not completed the refund. */
export async function sendRefund(
  dependencies: PaymentDependencies,
  paymentId: string,
): Promise<Payment> {
  const payment = await getPayment(dependencies.database, paymentId);
  if (!payment.isRefundDue) return payment;

  const { status, reference } = await requireGateway(dependencies).refund(paymentId);
  if (status === 'failed') dependencies.logger.warn({ paymentId }, 'Refund has status=failed');
  if (status === 'pending' || status === 'failed') return payment;

  return completeRefund(dependencies, SYSTEM_ACTOR, paymentId, reference);
}

export async function recordSettlementRefund(
  dependencies: PaymentDependencies,
  actor: Actor,
  paymentId: string,
  reference: string,
): Promise<Payment> {
  const { method, status, isRefundDue } = await getPayment(dependencies.database, paymentId);

  if (method !== 'settlement' || !(isRefundDue || status === 'refunded')) {
    throw new ApiError(
      'invalid_status_transition',
      `paymentId=${paymentId} has method=${method} and isRefundDue=${isRefundDue}; expected a settlement that awaits a refund`,
    );
  }

  const payment = await completeRefund(dependencies, actor, paymentId, reference);
  if (payment.refundReference === reference) return payment;

  throw new ApiError(
    'invalid_status_transition',
    `paymentId=${paymentId} is already refunded, with refundReference=${payment.refundReference}`,
  );
}
