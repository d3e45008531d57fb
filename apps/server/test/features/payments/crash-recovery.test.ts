import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findFreePort } from '@portal/test-support/free-port';
import {
  cancelHomeCareRequest,
  createHomeCareRequest,
  getHomeCareRequest,
  payHomeCareRequest,
} from '@portal/test-support/home-care';
import { createTestClient } from '@portal/test-support/test-backend';
import { createSignedInUser } from '@portal/test-support/users';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../../dev/database-server.ts';
import { LOCAL_ENVIRONMENT } from '../../../dev/local-environment.ts';
import { startSmtpListener } from '../../../dev/smtp-listener.ts';
import { systemClock } from '../../../src/adapters/system-clock.ts';
import { startPaymentListener } from '../../support/payment-listener.ts';
import { startProductionProcess } from '../../support/production-process.ts';

const messages = [];
const smtpListener = await startSmtpListener((message) => messages.push(message));
const paymentListener = await startPaymentListener();
const { gateway } = paymentListener;
const environment = {
  ...paymentListener.environment,
  PORT: String(await findFreePort()),
  DATABASE_URL: await createTemporaryDatabase(),
  SMTP_URL: smtpListener.url,
  STORAGE_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'portal-files-')),
};

let serverProcess = await startProductionProcess(environment);
const server = {
  url: serverProcess.url,
  clock: systemClock,
  backOffice: createTestClient(serverProcess.url, LOCAL_ENVIRONMENT.BACK_OFFICE_API_KEY),
  listMail: async (address) => messages.filter(({ to }) => to === address),
};

afterAll(async () => {
  await serverProcess.stop();
  await Promise.all([
    smtpListener.stop(),
    paymentListener.stop(),
    dropDatabase(environment.DATABASE_URL),
    rm(environment.STORAGE_DIRECTORY, { recursive: true }),
  ]);
});

describe('after the server is killed between the charge and its commit', () => {
  let user;
  let request;

  beforeEach(async () => {
    user = await createSignedInUser(server);
    request = await createHomeCareRequest(server, user);

    paymentListener.interceptNextCharge(() => serverProcess.stop('SIGKILL'));
    await expect(payHomeCareRequest(user, request)).rejects.toMatchObject({
      code: 'network_unavailable',
    });
    serverProcess = await startProductionProcess(environment);
  });

  test('the restarted server submits the request with one charge', async () => {
    await expect
      .poll(() => getHomeCareRequest(user, request))
      .toMatchObject({ status: 'submitted' });

    expect(gateway.listCharges(request.id)).toMatchObject([{ status: 'succeeded' }]);
  });

  test('a cancellation refunds the one charge', async () => {
    await cancelHomeCareRequest(user, request);

    await expect
      .poll(() => gateway.listCharges(request.id))
      .toMatchObject([{ status: 'refunded' }]);
  });
});
