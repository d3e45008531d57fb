import { once } from 'node:events';
import { createServer } from 'node:net';
import { routes } from '@portal/contract/route-table';
import { createTestClient } from '@portal/test-support/test-backend';
import { createContact } from '@portal/test-support/users';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { startProductionServices } from '../support/production-services.ts';

// pg-boss looks for a missed heartbeat about once a minute.
const JOB_RETRY_TIMEOUT_MS = 150_000;

/** Replaces the wait of 2 minutes until a job's heartbeat counts as missed. */
async function backdateHeartbeats(databaseUrl: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query("update pgboss.job set heartbeat_on = heartbeat_on - interval '2 minutes'");
  await client.end();
}

test(
  'another process sends the email that a killed process was sending',
  { timeout: 2 * JOB_RETRY_TIMEOUT_MS },
  async () => {
    const services = await startProductionServices();
    onTestFinished(services.stop);
    await using unresponsiveRelay = createServer().listen(0, '127.0.0.1');
    await once(unresponsiveRelay, 'listening');
    const server = await services.startServer({
      SMTP_URL: `smtp://127.0.0.1:${unresponsiveRelay.address().port}`,
    });
    const contact = createContact();
    await Promise.all([
      once(unresponsiveRelay, 'connection'),
      createTestClient(server.url).callRoute(routes.requestSignInCode, { body: contact }),
    ]);

    await server.stop('SIGKILL');
    await backdateHeartbeats(services.environment.DATABASE_URL);
    const otherServer = await services.startServer();

    await expect
      .poll(() => otherServer.listMail(contact.email), { timeout: JOB_RETRY_TIMEOUT_MS })
      .toHaveLength(1);
  },
);
