import type { PaymentGateway } from '../../src/ports/payment-gateway.ts';

export class FakePaymentGateway implements PaymentGateway {}
