import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { PAYMENT_MODES, type FakePaymentGateway } from './fake-payment-gateway.ts';

const CHECKOUT_PATH = '/dev/checkout';

const modeSchema = {
  hide: true,
  params: z.object({ mode: z.enum(PAYMENT_MODES) }),
  querystring: z.object({ requestId: z.uuid().optional() }),
};

const checkoutSchema = {
  hide: true,
  params: z.object({ paymentId: z.uuid() }),
  querystring: z.object({ status: z.enum(['succeeded', 'failed']).optional() }),
};

function renderCheckoutPage(status: string): string {
  const content =
    status === 'pending'
      ? '<p><a href="?status=succeeded">Approve</a></p><p><a href="?status=failed">Decline</a></p>'
      : `<p>Charge status: ${status}. Close this page to return to the app.</p>`;

  return `<!doctype html><meta name="viewport" content="width=device-width">
<title>Test card page</title><h1>Test card page</h1>${content}`;
}

/** Adds the route that sets the mode of `paymentGateway`, and the card page of its checkout mode. */
export function registerPaymentControlRoutes(
  server: FastifyInstance,
  paymentGateway: FakePaymentGateway,
): void {
  const typedServer = server.withTypeProvider<ZodTypeProvider>();

  typedServer.put('/dev/payment-mode/:mode', { schema: modeSchema }, (request) => {
    const { mode } = request.params;
    const { requestId } = request.query;

    if (requestId) paymentGateway.setRequestMode(requestId, mode);
    else paymentGateway.defaultMode = mode;
    paymentGateway.checkoutBaseUrl = `${request.protocol}://${request.host}${CHECKOUT_PATH}`;

    return { mode, requestId };
  });

  typedServer.get(
    `${CHECKOUT_PATH}/:paymentId`,
    { schema: checkoutSchema },
    async (request, reply) => {
      const { paymentId } = request.params;
      if (request.query.status) paymentGateway.completeCheckout(paymentId, request.query.status);

      const charge = await paymentGateway.getCharge(paymentId);
      return reply.type('text/html').send(renderCheckoutPage(charge?.status ?? 'unknown'));
    },
  );
}
