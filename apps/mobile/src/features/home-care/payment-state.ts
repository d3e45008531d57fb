import type { PatientHomeCareRequest } from '@portal/contract/home-care';

/** Why the form closed with a stored request but without a payment. */
export const PAYMENT_INTERRUPTIONS = ['priceChanged', 'alreadyStored', 'error'] as const;
export type PaymentInterruption = (typeof PAYMENT_INTERRUPTIONS)[number];

export type PaymentState =
  | PaymentInterruption
  | 'awaitingQuote'
  | 'unpaid'
  | 'superseded'
  | 'unavailable'
  | 'datePassed'
  | 'checkoutOpen'
  | 'unknown'
  | 'failed'
  | 'paid'
  | 'cancelledWhilePending'
  | 'refundDue'
  | 'refunded';

function getCorrectionState({
  isTotalCorrected,
  payments,
}: PatientHomeCareRequest): PaymentState | null {
  if (!isTotalCorrected) return null;

  return payments.every(({ status }) => status === 'failed') ? 'priceChanged' : 'superseded';
}

/** Returns null when the request is free, or was cancelled without a charge. */
export function getPaymentState(
  request: PatientHomeCareRequest,
  interruption?: PaymentInterruption,
): PaymentState | null {
  const { status, payment, paymentBlocker } = request;

  if (status === 'awaitingQuote') return 'awaitingQuote';
  if (payment?.status === 'refunded') return 'refunded';
  if (payment?.status === 'succeeded') return payment.isRefundDue ? 'refundDue' : 'paid';
  if (status === 'cancelled' && payment?.status === 'pending') return 'cancelledWhilePending';
  if (status !== 'awaitingPayment') return null;

  if (paymentBlocker) return paymentBlocker;
  if (!payment) return getCorrectionState(request) ?? interruption ?? 'unpaid';
  if (payment.status === 'failed') return 'failed';
  return payment.checkoutUrl ? 'checkoutOpen' : 'unknown';
}
