import type { Actor } from '@portal/contract/actor';
import type { Payment, Settlement } from '@portal/contract/payments';
import { lockAnyRequest } from '../request-repository.ts';
import { applyStatusTransition, type RequestDependencies } from '../status-transitions.ts';
import { publishPaymentOutcome } from './payment-events.ts';
import { assertExpectedTotal, requireAmountDue } from './payment-preconditions.ts';
import { insertPayment } from './payment-repository.ts';

/**
 * Records a payment that the hospital took outside the app. A pending charge does not prevent it,
 * because a gateway outage leaves one behind. If that charge succeeds later, it is refunded.
 */
export function settleRequest(
  dependencies: RequestDependencies,
  actor: Actor,
  requestId: string,
  { reference, expectedTotal }: Settlement,
): Promise<Payment> {
  const now = dependencies.clock.now();

  return dependencies.database.transaction().execute(async (transaction) => {
    const request = await lockAnyRequest(transaction, requestId);

    // The back office may deliver the same settlement twice.
    if (request.payment?.method === 'settlement' && request.payment.reference === reference) {
      return request.payment;
    }

    const amountDue = requireAmountDue(request);
    assertExpectedTotal(request, expectedTotal);

    const payment = await insertPayment(transaction, {
      ...amountDue,
      method: 'settlement',
      status: 'succeeded',
      reference,
      attemptedAt: now.toISOString(),
      collectedAt: now.toISOString(),
    });
    await publishPaymentOutcome(transaction, actor, payment, now);
    await applyStatusTransition(dependencies, transaction, request, {
      status: 'submitted',
      trigger: 'payment',
      actor,
    });
    return payment;
  });
}
