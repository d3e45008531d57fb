import { once } from 'node:events';
import { createServer } from 'node:net';
import { routes } from '@portal/contract/route-table';
import { createTestClient } from '@portal/test-support/test-backend';
import { createContact } from '@portal/test-support/users';
import { expect, onTestFinished, test } from 'vitest';
import { startProductionServices } from '../support/production-services.ts';

// An active job expires after 2 minutes, and pg-boss checks for that about once a minute.
const JOB_RETRY_TIMEOUT_MS = 270_000;

test('another process sends the email that a killed process was sending', async () => {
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
  const otherServer = await services.startServer();

  await expect
    .poll(() => otherServer.listMail(contact.email), { timeout: JOB_RETRY_TIMEOUT_MS })
    .toHaveLength(1);
});
