import type { Configuration } from '../configuration.ts';
import type { PaymentGateway } from '../ports/payment-gateway.ts';

export function createHttpPaymentGateway(_configuration: Configuration): PaymentGateway | null {
  return null;
}
