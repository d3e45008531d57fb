import {
  cancelHomeCareRequest,
  changeHomeCareStatus,
  createHomeCareRequest,
  getHomeCareRequest,
  payHomeCareRequest,
} from '@portal/test-support/home-care';
import { createSignedInUser } from '@portal/test-support/users';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createHttpPaymentGateway } from '../../../../src/adapters/http-payment-gateway.ts';
import { cancelUnconfirmedRequests } from '../../../../src/features/home-care/cancel-request.ts';
import { getPayment } from '../../../../src/features/home-care/payments/payment-repository.ts';
import { startPaymentListener } from '../../../support/payment-listener.ts';
import { createDedicatedServer } from '../../../support/test-server.ts';

const listener = await startPaymentListener();
afterAll(() => listener.stop());
const { gateway } = listener;
const server = await createDedicatedServer({
  overrides: { paymentGateway: createHttpPaymentGateway(listener.environment) },
});

let user;
let request;
beforeEach(async () => {
  user = await createSignedInUser(server);
  request = await createHomeCareRequest(server, user);
});

async function runJobsAfterBackoff() {
  await server.clock.advanceTime({ minutes: 5 });
  await server.runDueJobs();
}

async function expectOneRefundedCharge() {
  const charges = gateway.listCharges(request.id);

  expect(charges).toMatchObject([{ status: 'refunded', amount: 125000 }]);
  expect(await getPayment(server.database, charges[0].paymentId)).toMatchObject({
    status: 'refunded',
  });
}

test('refunds a cancellation by the patient before confirmation', async () => {
  await payHomeCareRequest(user, request);

  await cancelHomeCareRequest(user, request);
  await server.runDueJobs();

  await expectOneRefundedCharge();
});

test('refunds a cancellation by staff while the team is on the way', async () => {
  await payHomeCareRequest(user, request);
  await changeHomeCareStatus(server, request, 'confirmed');
  await changeHomeCareStatus(server, request, 'onTheWay');

  await changeHomeCareStatus(server, request, 'cancelled');
  await server.runDueJobs();

  await expectOneRefundedCharge();
});

test('a staff cancellation that arrives twice sends one refund of 125000 minor units', async () => {
  const payment = await payHomeCareRequest(user, request);

  await Promise.all([
    changeHomeCareStatus(server, request, 'cancelled'),
    changeHomeCareStatus(server, request, 'cancelled'),
  ]);
  await runJobsAfterBackoff();

  expect(
    listener.requests.filter(({ path }) => path === `/charges/${payment.id}/refund`),
  ).toHaveLength(1);
  await expectOneRefundedCharge();
});

test('refunds a charge whose request is cancelled before the gateway responds', async () => {
  listener.interceptNextCharge(() => cancelHomeCareRequest(user, request));

  await payHomeCareRequest(user, request);
  await server.runDueJobs();

  expect(await getHomeCareRequest(user, request)).toMatchObject({ status: 'cancelled' });
  await expectOneRefundedCharge();
});

test('a second payment that races a cancellation during a charge leaves one refunded charge', async () => {
  listener.interceptNextCharge(() =>
    Promise.allSettled([payHomeCareRequest(user, request), cancelHomeCareRequest(user, request)]),
  );

  await payHomeCareRequest(user, request);
  await runJobsAfterBackoff();

  await expectOneRefundedCharge();
});

test('refunds a card page payment that succeeds after the cancellation', async () => {
  gateway.setRequestMode(request.id, 'checkout');
  const payment = await payHomeCareRequest(user, request);
  await cancelHomeCareRequest(user, request);
  await runJobsAfterBackoff();

  gateway.completeCheckout(payment.id, 'succeeded');
  await runJobsAfterBackoff();

  await expectOneRefundedCharge();
});

test("a refund succeeds after more failures than the job queue's retry limit", async () => {
  await payHomeCareRequest(user, request);
  gateway.setRequestMode(request.id, 'unreachable');
  await cancelHomeCareRequest(user, request);
  for (let attemptCount = 0; attemptCount < 25; attemptCount += 1) await runJobsAfterBackoff();

  gateway.setRequestMode(request.id, 'approve');
  await runJobsAfterBackoff();

  await expectOneRefundedCharge();
});

test.each(['pending', 'failed'])(
  'a refund stays due while the gateway reports %s',
  async (status) => {
    await payHomeCareRequest(user, request);
    gateway.listCharges(request.id)[0].status = status;

    await cancelHomeCareRequest(user, request);
    await server.runDueJobs();

    expect(await getHomeCareRequest(user, request)).toMatchObject({
      payment: { isRefundDue: true },
    });
  },
);

test('logs the paymentId of a refund that the gateway reports as failed', async () => {
  const payment = await payHomeCareRequest(user, request);
  gateway.listCharges(request.id)[0].status = 'failed';

  await cancelHomeCareRequest(user, request);
  await server.runDueJobs();

  expect(server.logLines.join('')).toContain(payment.id);
});

describe('cancelUnconfirmedRequests', () => {
  function cancelAndDeleteUser() {
    return server.database.transaction().execute(async (transaction) => {
      await cancelUnconfirmedRequests(server.dependencies, transaction, user.userId);
      await transaction.deleteFrom('users').where('id', '=', user.userId).execute();
    });
  }

  test.each(['approve', 'loseResponse'])(
    'refunds a charge made in mode %s after the user is deleted',
    async (mode) => {
      gateway.setRequestMode(request.id, mode);
      await payHomeCareRequest(user, request);

      await cancelAndDeleteUser();
      await runJobsAfterBackoff();

      await expectOneRefundedCharge();
    },
  );

  test('keeps the payment of a confirmed request, detached from the account', async () => {
    const payment = await payHomeCareRequest(user, request);
    await changeHomeCareStatus(server, request, 'confirmed');

    await cancelAndDeleteUser();
    await runJobsAfterBackoff();

    expect(await getPayment(server.database, payment.id)).toEqual({ ...payment, requestId: null });
  });
});
