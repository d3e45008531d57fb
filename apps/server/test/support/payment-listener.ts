import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { FakePaymentGateway } from '../../dev/fakes/fake-payment-gateway.ts';

const API_KEY = 'test-payment-api-key';

/**
 * Serves the payment protocol on a loopback port, backed by a `FakePaymentGateway`. When the gateway
 * throws, the connection closes without a response. `stop` and `start` keep the port and the charges.
 */
export async function startPaymentListener() {
  const gateway = new FakePaymentGateway();
  const requests: { method: string; path: string; body: unknown }[] = [];
  let nextChargeHook: (() => Promise<unknown>) | undefined;

  async function handleRequest(request: IncomingMessage) {
    const { method = '', url: path = '' } = request;
    const bodyText = await text(request);
    const body = bodyText ? JSON.parse(bodyText) : undefined;
    requests.push({ method, path, body });

    if (request.headers.authorization !== `Bearer ${API_KEY}`) return { statusCode: 401 };

    const [, paymentId, refundSuffix] = /^\/charges\/([\w-]+)(\/refund)?$/.exec(path) ?? [];
    if (!paymentId) return { statusCode: 400 };

    if (method === 'GET') {
      const result = await gateway.getCharge(paymentId);
      return { statusCode: result ? 200 : 404, result };
    }
    if (refundSuffix) return { statusCode: 200, result: await gateway.refund(paymentId) };

    const chargeHook = nextChargeHook;
    nextChargeHook = undefined;
    const result = await gateway.charge(paymentId, body);
    await chargeHook?.();
    return { statusCode: 200, result };
  }

  const server = createServer(async (request, response) => {
    try {
      const { statusCode, result } = await handleRequest(request);
      const { status, reference, checkoutUrl } = result ?? {};
      response.writeHead(statusCode, { 'content-type': 'application/json' });
      response.end(JSON.stringify({ status, reference, checkoutUrl }));
    } catch {
      response.destroy();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    gateway,
    requests,
    /** The variables that point a server at this listener. */
    environment: { PAYMENT_URL: `http://127.0.0.1:${port}`, PAYMENT_API_KEY: API_KEY },

    /** Runs `hook` after the next charge is recorded and before its response is sent. */
    interceptNextCharge: (hook: () => Promise<unknown>) => {
      nextChargeHook = hook;
    },

    start: async () => {
      await once(server.listen(port, '127.0.0.1'), 'listening');
    },

    stop: async () => {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}
