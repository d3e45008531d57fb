import {
  cancelHomeCareRequest,
  createHomeCareRequest,
  getHomeCareRequest,
  payHomeCareRequest,
} from '@portal/test-support/home-care';
import { createSignedInUser } from '@portal/test-support/users';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { startProductionServices } from '../../../support/production-services.ts';

const services = await startProductionServices();
afterAll(services.stop);
const { paymentListener } = services;
const { gateway } = paymentListener;

let server = await services.startServer();

describe('after the server is killed between the charge and its commit', () => {
  let user;
  let request;

  beforeEach(async () => {
    user = await createSignedInUser(server);
    request = await createHomeCareRequest(server, user);

    paymentListener.interceptNextCharge(() => server.stop('SIGKILL'));
    await expect(payHomeCareRequest(user, request)).rejects.toMatchObject({
      code: 'network_unavailable',
    });
    server = await services.startServer({ PORT: new URL(server.url).port });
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
