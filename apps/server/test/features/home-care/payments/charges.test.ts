import { routes } from '@portal/contract/route-table';
import {
  checkHomeCarePayment,
  createHomeCareRequest,
  getHomeCareRequest,
  payHomeCareRequest,
} from '@portal/test-support/home-care';
import { createSession, createSignedInUser } from '@portal/test-support/users';
import { beforeEach, describe, expect, test } from 'vitest';
import { getTestServer } from '../../../support/test-server.ts';

const server = await getTestServer();
const gateway = server.paymentGateway;

let user;
let request;
beforeEach(async () => {
  user = await createSignedInUser(server);
  request = await createHomeCareRequest(server, user);
});

function payRequestInMode(mode) {
  gateway.setRequestMode(request.id, mode);
  return payHomeCareRequest(user, request);
}

async function runJobsAfter(duration) {
  await server.clock.advanceTime(duration);
  await server.runDueJobs();
}

async function expectSubmittedWithOneCharge() {
  expect(gateway.listCharges(request.id)).toMatchObject([
    { status: 'succeeded', amount: 125000, currency: 'TRY' },
  ]);
  expect(await getHomeCareRequest(user, request)).toMatchObject({
    status: 'submitted',
    payment: { status: 'succeeded', isRefundDue: false },
  });
}

test('a successful payment submits the request', async () => {
  await payRequestInMode('approve');

  await expectSubmittedWithOneCharge();
});

test('ignores an amount that the client sends', async () => {
  await user.api.callRoute(routes.payHomeCareRequest, {
    params: { profileId: user.profileId, requestId: request.id },
    body: { amount: 1, currency: 'USD' },
  });

  await expectSubmittedWithOneCharge();
});

test('20 concurrent payments from two devices charge once', async () => {
  const devices = [user, { ...user, ...(await createSession(server, user)) }];

  await Promise.all(
    Array.from({ length: 20 }, (_, index) => payHomeCareRequest(devices[index % 2], request)),
  );

  await expectSubmittedWithOneCharge();
});

test('paying a paid request returns the same payment', async () => {
  const expectedPayment = await payHomeCareRequest(user, request);

  expect(await payHomeCareRequest(user, request)).toEqual(expectedPayment);
});

describe('after a declined charge', () => {
  beforeEach(() => payRequestInMode('decline'));

  test('the request stays in awaitingPayment', async () => {
    expect(await getHomeCareRequest(user, request)).toMatchObject({
      status: 'awaitingPayment',
      payment: { status: 'failed' },
    });
  });

  test('a retry is a new charge', async () => {
    await payRequestInMode('approve');

    expect(gateway.listCharges(request.id)).toMatchObject([
      { status: 'failed' },
      { status: 'succeeded' },
    ]);
  });
});

describe('after the gateway charges but its response is lost', () => {
  beforeEach(() => payRequestInMode('loseResponse'));

  test('the payment is pending', async () => {
    expect(await getHomeCareRequest(user, request)).toMatchObject({
      payment: { status: 'pending' },
    });
  });

  test('a retry submits the request without a second charge', async () => {
    await payRequestInMode('approve');

    await expectSubmittedWithOneCharge();
  });

  test('reconciliation submits the request without a retry', async () => {
    await runJobsAfter({ minutes: 1 });

    await expectSubmittedWithOneCharge();
  });

  test('reconciliation continues after a gateway outage of 2 days', async () => {
    gateway.setRequestMode(request.id, 'unreachable');
    await runJobsAfter({ days: 2 });

    gateway.setRequestMode(request.id, 'approve');
    await runJobsAfter({ minutes: 5 });

    await expectSubmittedWithOneCharge();
  });
});

describe('after the charge does not reach the gateway', () => {
  let payment;
  beforeEach(async () => {
    payment = await payRequestInMode('unreachable');
  });

  test('a retry sends the same paymentId', async () => {
    expect(await payRequestInMode('approve')).toMatchObject({
      id: payment.id,
      status: 'succeeded',
    });
  });

  test.each([
    [9, 'pending'],
    [10, 'failed'],
  ])('after %i minutes the payment is %s', async (minutes, status) => {
    await runJobsAfter({ minutes });

    expect(await getHomeCareRequest(user, request)).toMatchObject({ payment: { status } });
  });

  test('a retry restarts the 10-minute timeout', async () => {
    await server.clock.advanceTime({ minutes: 9 });
    await payRequestInMode('unreachable');

    await server.clock.advanceTime({ minutes: 9 });

    expect(await checkHomeCarePayment(user, request)).toMatchObject({ status: 'pending' });
  });

  test('reconciliation never starts the charge', async () => {
    gateway.setRequestMode(request.id, 'approve');

    await runJobsAfter({ minutes: 1 });

    expect(gateway.listCharges(request.id)).toEqual([]);
  });
});

describe('with a hosted card page', () => {
  let payment;
  beforeEach(async () => {
    payment = await payRequestInMode('checkout');
  });

  test('a retry returns the same page', async () => {
    expect(await payHomeCareRequest(user, request)).toMatchObject({
      status: 'pending',
      checkoutUrl: `${gateway.checkoutBaseUrl}/${payment.id}`,
    });
  });

  test('the check after an approval submits the request', async () => {
    gateway.completeCheckout(payment.id, 'succeeded');

    await checkHomeCarePayment(user, request);

    await expectSubmittedWithOneCharge();
  });

  test('the check after a decline starts no other charge', async () => {
    gateway.completeCheckout(payment.id, 'failed');
    await runJobsAfter({ minutes: 1 });

    await checkHomeCarePayment(user, request);

    expect(gateway.listCharges(request.id)).toHaveLength(1);
  });
});
