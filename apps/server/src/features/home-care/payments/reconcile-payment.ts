import type { Actor } from '@portal/contract/actor';
import { MINUTE_MS } from '@portal/contract/durations';
import { isCollectedPayment, type Payment } from '@portal/contract/payments';
import type { GatewayResult } from '../../../ports/payment-gateway.ts';
import { lockAnyRequest } from '../request-repository.ts';
import { applyStatusTransition } from '../status-transitions.ts';
import { publishPaymentOutcome } from './payment-events.ts';
import { isPayable, requireGateway, type PaymentDependencies } from './payment-preconditions.ts';
import { getPayment, lockPayment, updatePayment } from './payment-repository.ts';
import { requestRefund } from './refund-payment.ts';

// Until this long after an attempt, a charge that the gateway does not know may still be in transit.
const CHARGE_DELIVERY_TIMEOUT_MS = 10 * MINUTE_MS;

/** Stores `result` on a pending payment. A success submits the request, or else is refunded. */
export function applyChargeResult(
  dependencies: PaymentDependencies,
  actor: Actor,
  paymentId: string,
  { status, reference, checkoutUrl = null }: GatewayResult,
): Promise<Payment> {
  return dependencies.database.transaction().execute(async (transaction) => {
    const { requestId } = await getPayment(transaction, paymentId);
    const request = requestId ? await lockAnyRequest(transaction, requestId) : null;

    const storedPayment = await lockPayment(transaction, paymentId);
    if (storedPayment.status !== 'pending') return storedPayment;

    const now = dependencies.clock.now();
    const canContinue = status === 'pending' && !storedPayment.isSuperseded;
    const payment = await updatePayment(transaction, paymentId, {
      status,
      reference,
      checkoutUrl: canContinue ? (checkoutUrl ?? storedPayment.checkoutUrl) : null,
      collectedAt: isCollectedPayment({ status }) ? now.toISOString() : null,
    });
    await publishPaymentOutcome(transaction, actor, payment, now);
    if (status !== 'succeeded') return payment;

    // The request was cancelled, settled, corrected or deleted while the charge was pending.
    if (!request || !isPayable(request) || payment.isSuperseded) {
      return requestRefund(dependencies, transaction, payment);
    }

    await applyStatusTransition(dependencies, transaction, request, {
      status: 'submitted',
      trigger: 'payment',
      actor,
    });
    return payment;
  });
}

/** `lookupTime` is when the lookup that found no charge began. */
function failIfUndelivered(
  { database, clock }: PaymentDependencies,
  actor: Actor,
  paymentId: string,
  lookupTime: Date,
): Promise<Payment> {
  return database.transaction().execute(async (transaction) => {
    // The user may have tried again since the lookup, which updates attemptedAt.
    const payment = await lockPayment(transaction, paymentId);
    const elapsedMs = lookupTime.getTime() - Date.parse(payment.attemptedAt);
    if (payment.status !== 'pending' || elapsedMs < CHARGE_DELIVERY_TIMEOUT_MS) return payment;

    const failedPayment = await updatePayment(transaction, paymentId, {
      status: 'failed',
      checkoutUrl: null,
    });
    await publishPaymentOutcome(transaction, actor, failedPayment, clock.now());
    return failedPayment;
  });
}

/** Asks the gateway for the outcome of a pending payment. It never starts a charge. */
export async function reconcilePayment(
  dependencies: PaymentDependencies,
  actor: Actor,
  paymentId: string,
): Promise<Payment> {
  const payment = await getPayment(dependencies.database, paymentId);
  if (payment.status !== 'pending') return payment;

  const lookupTime = dependencies.clock.now();
  let result: GatewayResult | null;
  try {
    result = await requireGateway(dependencies).getCharge(paymentId);
  } catch (err) {
    dependencies.logger.warn({ err, paymentId }, 'Charge lookup failed');
    return payment;
  }

  return result
    ? applyChargeResult(dependencies, actor, paymentId, result)
    : failIfUndelivered(dependencies, actor, paymentId, lookupTime);
}
