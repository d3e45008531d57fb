import { SECOND_MS } from '@portal/contract/durations';
import { createTextSchema } from '@portal/contract/fields';
import { paymentSchema } from '@portal/contract/payments';
import { z } from 'zod';
import type { Configuration } from '../configuration.ts';
import type { GatewayResult, PaymentGateway } from '../ports/payment-gateway.ts';
import { HttpStatusError } from './http-status-error.ts';

// Shorter than the app's request timeout, so that the app learns that the payment is pending.
const DEFAULT_TIMEOUT_MS = 8 * SECOND_MS;

const gatewayResultSchema = z.object({
  status: paymentSchema.shape.status,
  reference: createTextSchema(500).nullable().default(null),
  checkoutUrl: createTextSchema(4000)
    .check(z.url({ protocol: /^https?$/ }))
    .nullish(),
});

async function readResult(response: Response): Promise<GatewayResult> {
  if (response.ok) return gatewayResultSchema.parse(await response.json());

  await response.body?.cancel();
  throw new HttpStatusError('PAYMENT_URL', response.status);
}

export function createHttpPaymentGateway(
  { PAYMENT_URL, PAYMENT_API_KEY }: Pick<Configuration, 'PAYMENT_URL' | 'PAYMENT_API_KEY'>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): PaymentGateway | null {
  if (!PAYMENT_URL) return null;

  function sendRequest(method: 'GET' | 'PUT', path: string, body?: object): Promise<Response> {
    return fetch(`${PAYMENT_URL}${path}`, {
      method,
      headers: {
        authorization: `Bearer ${PAYMENT_API_KEY}`,
        ...(body && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
  }

  return {
    charge: async (paymentId, request) =>
      readResult(await sendRequest('PUT', `/charges/${paymentId}`, request)),

    getCharge: async (paymentId) => {
      const response = await sendRequest('GET', `/charges/${paymentId}`);
      if (response.status !== 404) return readResult(response);

      await response.body?.cancel();
      return null;
    },

    refund: async (paymentId) =>
      readResult(await sendRequest('PUT', `/charges/${paymentId}/refund`)),
  };
}
