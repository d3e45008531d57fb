import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findFreePort } from '@portal/test-support/free-port';
import { createTestClient } from '@portal/test-support/test-backend';
import pg from 'pg';
import { createTemporaryDatabase, dropDatabase } from '../../dev/database-server.ts';
import { LOCAL_ENVIRONMENT } from '../../dev/local-environment.ts';
import { startSmtpListener } from '../../dev/smtp-listener.ts';
import { startPaymentListener } from '../support/payment-listener.ts';
import { startProductionProcess } from '../support/production-process.ts';

async function startMailRelay() {
  const messages = [];
  const port = await findFreePort();
  let listener;

  const relay = {
    url: `smtp://127.0.0.1:${port}`,
    messages,
    start: async () => {
      listener = await startSmtpListener((message) => messages.push(message), port);
    },
    stop: () => listener.stop(),
  };
  await relay.start();
  return relay;
}

async function terminateConnections(databaseUrl: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
  );
  await client.end();
}

/**
 * Starts two production processes at the same time on one new database, with loopback SMTP and
 * payment listeners. `prepareStorage` runs first and receives their environment.
 */
export async function startCluster(
  prepareStorage?: (environment: NodeJS.ProcessEnv) => Promise<void>,
) {
  const mailRelay = await startMailRelay();
  const paymentListener = await startPaymentListener();
  const environment = {
    ...paymentListener.environment,
    DATABASE_URL: await createTemporaryDatabase(),
    STORAGE_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'portal-files-')),
    SMTP_URL: mailRelay.url,
  };
  await prepareStorage?.(environment);

  const logChunks: string[] = [];
  const startProcess = async () => {
    const serverProcess = await startProductionProcess(environment, (text) => logChunks.push(text));
    return {
      ...serverProcess,
      backOffice: createTestClient(serverProcess.url, LOCAL_ENVIRONMENT.BACK_OFFICE_API_KEY),
      clock: { now: () => new Date() },
      listMail: async (address: string) => mailRelay.messages.filter(({ to }) => to === address),
    };
  };
  const servers = await Promise.all([startProcess(), startProcess()]);

  return {
    servers,
    environment,
    mailRelay,
    paymentListener,
    readLog: () => logChunks.join(''),
    terminateDatabaseConnections: () => terminateConnections(environment.DATABASE_URL),

    stop: async () => {
      await Promise.all(servers.map((server) => server.stop()));
      await Promise.all([
        mailRelay.stop(),
        paymentListener.stop(),
        dropDatabase(environment.DATABASE_URL),
        rm(environment.STORAGE_DIRECTORY, { recursive: true }),
      ]);
    },
  };
}
