import { createConfiguredFileStorage } from './adapters/configured-file-storage.ts';
import { createHttpPaymentGateway } from './adapters/http-payment-gateway.ts';
import { createOidcIdentityProvider } from './adapters/oidc-identity-provider.ts';
import { createPlatformPushSender } from './adapters/platform-push-sender.ts';
import { createSmtpMailSender } from './adapters/smtp-mail-sender.ts';
import { systemClock } from './adapters/system-clock.ts';
import { createTurnMediaRelay } from './adapters/turn-media-relay.ts';
import { loadConfiguration } from './configuration.ts';
import { createLogger } from './logger.ts';
import { runUntilSignal } from './process-lifecycle.ts';
import { startServer } from './start-server.ts';

await runUntilSignal(async () => {
  const configuration = loadConfiguration(process.env);

  return startServer({
    configuration,
    logger: createLogger('info'),
    clock: systemClock,
    mailSender: createSmtpMailSender(configuration),
    fileStorage: await createConfiguredFileStorage(configuration),
    paymentGateway: createHttpPaymentGateway(configuration),
    pushSender: await createPlatformPushSender(configuration),
    mediaRelay: createTurnMediaRelay(configuration),
    identityProvider: await createOidcIdentityProvider(configuration),
  });
});
