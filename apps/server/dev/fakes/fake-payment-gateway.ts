import type {
  ChargeRequest,
  GatewayResult,
  PaymentGateway,
} from '../../src/ports/payment-gateway.ts';

export const PAYMENT_MODES = [
  'approve',
  'decline',
  'checkout',
  'loseResponse',
  'unreachable',
] as const;
type PaymentMode = (typeof PAYMENT_MODES)[number];

const CHARGE_STATUS_BY_MODE = {
  approve: 'succeeded',
  decline: 'failed',
  checkout: 'pending',
  loseResponse: 'succeeded',
} as const;

type FakeCharge = ChargeRequest & GatewayResult & { paymentId: string };

/** An in-memory payment system. The mode at the time of a new charge decides its outcome. */
export class FakePaymentGateway implements PaymentGateway {
  defaultMode: PaymentMode = 'approve';
  /** The card page of a charge is this URL followed by `/<paymentId>`. */
  checkoutBaseUrl = 'https://payments.hospital.example/checkout';

  readonly #modeByRequestId = new Map<string, PaymentMode>();
  readonly #chargeByPaymentId = new Map<string, FakeCharge>();

  /** Overrides `defaultMode` for one home care request. */
  setRequestMode(requestId: string, mode: PaymentMode): void {
    this.#modeByRequestId.set(requestId, mode);
  }

  /** Returns every charge of `requestId`, including failed and refunded ones. */
  listCharges(requestId: string): FakeCharge[] {
    return [...this.#chargeByPaymentId.values()].filter((charge) => charge.requestId === requestId);
  }

  /** Acts as the user on the card page. */
  completeCheckout(paymentId: string, status: 'succeeded' | 'failed'): void {
    const charge = this.#chargeByPaymentId.get(paymentId);
    if (charge?.status === 'pending') Object.assign(charge, { status, checkoutUrl: null });
  }

  async charge(paymentId: string, request: ChargeRequest): Promise<GatewayResult> {
    const mode = this.#requireReachableMode(request.requestId);

    const charge = this.#chargeByPaymentId.get(paymentId) ?? {
      ...request,
      paymentId,
      status: CHARGE_STATUS_BY_MODE[mode],
      reference: `TEST-${paymentId.slice(0, 8).toUpperCase()}`,
      checkoutUrl: mode === 'checkout' ? `${this.checkoutBaseUrl}/${paymentId}` : null,
    };
    this.#chargeByPaymentId.set(paymentId, charge);

    if (mode === 'loseResponse') throw new Error('FakePaymentGateway has mode=loseResponse');
    return { ...charge };
  }

  async getCharge(paymentId: string): Promise<GatewayResult | null> {
    const charge = this.#findCharge(paymentId);
    return charge ? { ...charge } : null;
  }

  async refund(paymentId: string): Promise<GatewayResult> {
    const charge = this.#findCharge(paymentId);
    if (charge?.status === 'succeeded') charge.status = 'refunded';

    // The dev database outlives this process, so an unknown charge is one from an earlier run.
    return {
      status: charge?.status ?? 'refunded',
      reference: `REFUND-${paymentId.slice(0, 8).toUpperCase()}`,
    };
  }

  #findCharge(paymentId: string): FakeCharge | undefined {
    const charge = this.#chargeByPaymentId.get(paymentId);
    this.#requireReachableMode(charge?.requestId);
    return charge;
  }

  #requireReachableMode(requestId = ''): Exclude<PaymentMode, 'unreachable'> {
    const mode = this.#modeByRequestId.get(requestId) ?? this.defaultMode;
    if (mode === 'unreachable') throw new Error('FakePaymentGateway has mode=unreachable');
    return mode;
  }
}
