import { networkInterfaces } from 'node:os';
import cors from '@fastify/cors';
import { CONSOLE_PATH } from '@portal/contract/staff-sessions';
import { createConfiguredFileStorage } from '../src/adapters/configured-file-storage.ts';
import { createOidcIdentityProvider } from '../src/adapters/oidc-identity-provider.ts';
import { createSmtpMailSender } from '../src/adapters/smtp-mail-sender.ts';
import { systemClock } from '../src/adapters/system-clock.ts';
import { createTurnMediaRelay } from '../src/adapters/turn-media-relay.ts';
import { getStaffUrl, loadConfiguration, type Configuration } from '../src/configuration.ts';
import { createLogger } from '../src/logger.ts';
import type { MailMessage } from '../src/ports/mail-sender.ts';
import { runUntilSignal } from '../src/process-lifecycle.ts';
import { startServer } from '../src/start-server.ts';
import { createDatabaseIfMissing } from './database-server.ts';
import { directMediaRelay } from './fakes/direct-media-relay.ts';
import { FakePaymentGateway } from './fakes/fake-payment-gateway.ts';
import { loggingPushSender } from './fakes/logging-push-sender.ts';
import { registerPaymentControlRoutes } from './fakes/payment-control-routes.ts';
import { registerPrivacyPolicyRoute } from './fakes/privacy-policy-route.ts';
import { startIdentityProvider } from './identity-provider/start-identity-provider.ts';
import { LOCAL_ENVIRONMENT } from './local-environment.ts';
import { DEMO_PHONE } from './seed/seed-demo-account.ts';
import { seedSampleData } from './seed/seed-sample-data.ts';
import { startHomeCareSimulator } from './simulators/home-care-simulator.ts';
import { startVideoAppointmentSimulator } from './simulators/video-appointment-simulator.ts';
import { startSmtpListener } from './smtp-listener.ts';
import { prepareStorageDirectory } from './storage-directory.ts';

const { HOST, PORT = '3000', STORAGE_DIRECTORY } = process.env;

/** A phone opens links to this server, so `PUBLIC_URL` needs the local network address. */
function findLocalNetworkAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal)?.address;
}

async function loadDevConfiguration(
  smtpUrl: string,
  providerEnvironment: NodeJS.ProcessEnv,
): Promise<Configuration> {
  const databaseUrl = await createDatabaseIfMissing('patient_portal_dev');

  return loadConfiguration({
    ...LOCAL_ENVIRONMENT,
    ...providerEnvironment,
    HOST: '0.0.0.0',
    ORGANIZATION_NAME: 'Sample Hospital Group',
    HELP_PHONE: '+90 850 000 00 00',
    PUBLIC_URL: `http://${HOST ?? findLocalNetworkAddress() ?? 'localhost'}:${PORT}`,
    ...process.env,
    DATABASE_URL: databaseUrl,
    STORAGE_DIRECTORY: STORAGE_DIRECTORY ?? (await prepareStorageDirectory(databaseUrl)),
    SMTP_URL: smtpUrl,
  });
}

function printMail({ to, subject, text }: MailMessage): void {
  console.log(`\nEmail to ${to}: ${subject}\n${text.trim().replace(/^/gm, '  ')}\n`);
}

await runUntilSignal(async () => {
  const smtpListener = await startSmtpListener(printMail);
  // Over HTTP, a browser grants the camera to localhost only, and a clinician joins calls.
  const localProvider = await startIdentityProvider(`http://localhost:${PORT}`);
  const configuration = await loadDevConfiguration(smtpListener.url, localProvider.environment);
  const paymentGateway = new FakePaymentGateway();

  const server = await startServer(
    {
      configuration,
      logger: createLogger('warn'),
      clock: systemClock,
      mailSender: createSmtpMailSender(configuration),
      fileStorage: await createConfiguredFileStorage(configuration),
      paymentGateway,
      pushSender: loggingPushSender,
      mediaRelay: createTurnMediaRelay(configuration) ?? directMediaRelay,
      identityProvider: await createOidcIdentityProvider(configuration),
    },
    {
      extendServer: async (fastify) => {
        // The browser preview has another origin than the API.
        await fastify.register(cors, {
          origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
          methods: '*',
        });
        registerPaymentControlRoutes(fastify, paymentGateway);
        registerPrivacyPolicyRoute(fastify);
      },
    },
  );

  await seedSampleData(server);
  const simulators = [startHomeCareSimulator(server), startVideoAppointmentSimulator(server)];

  console.log(`
Browser preview   http://localhost:${process.env.RCT_METRO_PORT ?? 8081}
Staff console     ${getStaffUrl(configuration)}${CONSOLE_PATH} (one sample user per role)
API docs          http://localhost:${configuration.PORT}/docs
Back office key   ${configuration.BACK_OFFICE_API_KEY}
Decline payments  curl -X PUT http://localhost:${configuration.PORT}/dev/payment-mode/decline
Demo account      ${DEMO_PHONE} (sample data; emailed codes are printed here)
`);

  return {
    stop: async () => {
      await Promise.all(simulators.map((simulator) => simulator.stop()));
      await server.stop();
      await Promise.all([smtpListener.stop(), localProvider.stop()]);
    },
  };
});
