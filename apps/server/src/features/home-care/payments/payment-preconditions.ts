import { ApiError } from '@portal/contract/errors';
import type { HomeCareRequest, PatientHomeCareRequest } from '@portal/contract/home-care';
import { canChangeStatus } from '@portal/contract/home-care-status';
import type { Total } from '@portal/contract/payments';
import type { ChargeRequest, PaymentGateway } from '../../../ports/payment-gateway.ts';
import type { ServerDependencies } from '../../../server-dependencies.ts';
import { getToday } from '../../../time/hospital-time.ts';

export type PaymentDependencies = Pick<
  ServerDependencies,
  'database' | 'clock' | 'configuration' | 'jobQueue' | 'logger' | 'paymentGateway'
>;

export function requireGateway({ paymentGateway }: PaymentDependencies): PaymentGateway {
  if (!paymentGateway) throw new ApiError('payment_unavailable', 'PAYMENT_URL is not configured');
  return paymentGateway;
}

export function isPayable(request: HomeCareRequest): boolean {
  return canChangeStatus(request.status, 'submitted', 'payment');
}

function hasDatePassed(dependencies: PaymentDependencies, request: HomeCareRequest): boolean {
  return request.preferredDate < getToday(dependencies);
}

export function assertDateNotPassed(
  dependencies: PaymentDependencies,
  request: HomeCareRequest,
): void {
  if (!hasDatePassed(dependencies, request)) return;

  throw new ApiError(
    'invalid_preferred_date',
    `preferredDate=${request.preferredDate} has passed; change the schedule of requestId=${request.id} first`,
  );
}

export function addPaymentBlocker(
  dependencies: PaymentDependencies,
  request: HomeCareRequest,
): PatientHomeCareRequest {
  if (!isPayable(request)) return request;
  if (!dependencies.paymentGateway) return { ...request, paymentBlocker: 'unavailable' };
  if (hasDatePassed(dependencies, request)) return { ...request, paymentBlocker: 'datePassed' };

  return request;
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

export function assertExpectedTotal(
  { id, price, currency, isTotalCorrected }: HomeCareRequest,
  expectedTotal: Total | undefined,
): void {
  // A total that was never corrected is the only one that a client can have shown.
  if (!expectedTotal && !isTotalCorrected) return;
  if (expectedTotal?.price === price && expectedTotal.currency === currency) return;

  throw new ApiError(
    'price_changed',
    `requestId=${id} has price=${price} and currency=${currency}; show that total and send it as expectedTotal`,
  );
}
