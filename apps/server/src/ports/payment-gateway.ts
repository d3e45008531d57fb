import type { Payment } from '@portal/contract/payments';

export interface ChargeRequest {
  requestId: string;
  /** In minor units. */
  amount: number;
  currency: string;
}

export interface GatewayResult {
  status: Payment['status'];
  reference: string | null;
  /** The hospital's card page, for a `pending` charge that awaits the user. */
  checkoutUrl?: string | null;
}

/**
 * The hospital's payment system. Every operation is idempotent by `paymentId`. A rejection means
 * that the outcome is unknown; a declined charge resolves with the status `failed`.
 */
export interface PaymentGateway {
  charge: (paymentId: string, request: ChargeRequest) => Promise<GatewayResult>;
  /** Resolves with null when the payment system has never received `paymentId`. */
  getCharge: (paymentId: string) => Promise<GatewayResult | null>;
  /** Refunds the whole charge. The status `refunded` or `succeeded` means that it is complete. */
  refund: (paymentId: string) => Promise<GatewayResult>;
}
