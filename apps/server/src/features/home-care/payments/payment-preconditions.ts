import { ApiError } from '@portal/contract/errors';
import type { HomeCareRequest } from '@portal/contract/home-care';
import { canChangeStatus } from '@portal/contract/home-care-status';
import type { ChargeRequest, PaymentGateway } from '../../../ports/payment-gateway.ts';
import type { ServerDependencies } from '../../../server-dependencies.ts';

export type PaymentDependencies = Pick<
  ServerDependencies,
  'database' | 'clock' | 'jobQueue' | 'logger' | 'paymentGateway'
>;

export function requireGateway({ paymentGateway }: PaymentDependencies): PaymentGateway {
  if (!paymentGateway) throw new ApiError('payment_unavailable', 'PAYMENT_URL is not configured');
  return paymentGateway;
}

export function isPayable(request: HomeCareRequest): boolean {
  return canChangeStatus(request.status, 'submitted', 'payment');
}

/** Returns the stored price of `request`. Throws unless it awaits a payment. */
export function requireAmountDue(request: HomeCareRequest): ChargeRequest {
  const { id: requestId, status, price, currency } = request;

  if (!isPayable(request) || price === null || currency === null) {
    throw new ApiError(
      'invalid_status_transition',
      `requestId=${requestId} has status=${status}; expected awaitingPayment`,
    );
  }
  return { requestId, amount: price, currency };
}
