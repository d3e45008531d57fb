// The server process of the phone and browser tests. It runs on the system clock, sends its address
// to the parent process, and stops when the parent disconnects.
import { once } from 'node:events';
import { createTemporaryDatabase, dropDatabase } from '../../dev/database-server.ts';
import { FakePaymentGateway } from '../../dev/fakes/fake-payment-gateway.ts';
import { registerPaymentControlRoutes } from '../../dev/fakes/payment-control-routes.ts';
import { systemClock } from '../../src/adapters/system-clock.ts';
import { startTestServer } from './start-test-server.ts';

const databaseUrl = await createTemporaryDatabase();
const paymentGateway = new FakePaymentGateway();

const server = await startTestServer({
  databaseUrl,
  environment: { HELP_PHONE: '+90 850 000 00 00' },
  overrides: { clock: systemClock, paymentGateway },
  extendServer: (fastify) => {
    // Jest blocks its event loop while it transforms modules, and would then reuse a closed socket.
    fastify.server.keepAliveTimeout = 0;
    fastify.server.timeout = 0;

    fastify.get('/test/mail', (request) =>
      server.mailSender.messages.filter((message) => message.to === request.query.address),
    );
    fastify.post('/test/users', (request) => server.registerUser(request.body));
    registerPaymentControlRoutes(fastify, paymentGateway);
  },
});

process.send({ url: server.url, backOfficeApiKey: server.configuration.BACK_OFFICE_API_KEY });
await once(process, 'disconnect');

await server.stop();
await dropDatabase(databaseUrl);
