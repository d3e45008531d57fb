import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTestClient, type ReceivedMail } from '@portal/test-support/test-backend';
import { createTemporaryDatabase, dropDatabase } from '../../dev/database-server.ts';
import { LOCAL_ENVIRONMENT } from '../../dev/local-environment.ts';
import { startSmtpListener } from '../../dev/smtp-listener.ts';
import { systemClock } from '../../src/adapters/system-clock.ts';
import { startPaymentListener } from './payment-listener.ts';
import { startProductionProcess, type ProductionProcess } from './production-process.ts';

/** `stop` and `start` keep the port and the messages. */
async function startMailRelay() {
  const messages: ReceivedMail[] = [];
  const storeMessage = (message: ReceivedMail) => messages.push(message);
  let listener = await startSmtpListener(storeMessage);
  const { url } = listener;

  return {
    url,
    messages,
    start: async () => {
      listener = await startSmtpListener(storeMessage, Number(new URL(url).port));
    },
    stop: () => listener.stop(),
  };
}

/** Creates an empty database, a storage directory, and loopback SMTP and payment listeners. */
export async function startProductionServices() {
  const mailRelay = await startMailRelay();
  const paymentListener = await startPaymentListener();
  const environment = {
    ...paymentListener.environment,
    DATABASE_URL: await createTemporaryDatabase(),
    STORAGE_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'portal-files-')),
    SMTP_URL: mailRelay.url,
  };
  const serverProcesses: ProductionProcess[] = [];

  return {
    environment,
    mailRelay,
    paymentListener,

    /** Starts a production process on these services. The result is also a `TestBackend`. */
    startServer: async (overrides: NodeJS.ProcessEnv = {}, onOutput?: (text: string) => void) => {
      const serverProcess = await startProductionProcess(
        { ...environment, ...overrides },
        onOutput,
      );
      serverProcesses.push(serverProcess);

      return {
        ...serverProcess,
        backOffice: createTestClient(serverProcess.url, LOCAL_ENVIRONMENT.BACK_OFFICE_API_KEY),
        clock: systemClock,
        listMail: async (address: string) => mailRelay.messages.filter(({ to }) => to === address),
      };
    },

    /** Also stops each process that `startServer` started. */
    stop: async () => {
      await Promise.all(serverProcesses.map((serverProcess) => serverProcess.stop()));
      await Promise.all([
        mailRelay.stop(),
        paymentListener.stop(),
        dropDatabase(environment.DATABASE_URL),
        rm(environment.STORAGE_DIRECTORY, { recursive: true }),
      ]);
    },
  };
}
