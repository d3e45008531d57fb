import { routes } from '@portal/contract/route-table';
import {
  cancelHomeCareRequest,
  createHomeCareRequest,
  getHomeCareRequest,
  payHomeCareRequest,
  settleHomeCareRequest,
} from '@portal/test-support/home-care';
import { createSignedInUser } from '@portal/test-support/users';
import { beforeEach, describe, expect, test } from 'vitest';
import { createDedicatedServer } from '../../../support/test-server.ts';

const serverWithoutGateway = await createDedicatedServer({ overrides: { paymentGateway: null } });
const serverWithGateway = await createDedicatedServer();
const TRANSITION_ERROR = { code: 'invalid_status_transition' };

let server;
let user;
let request;

async function createRequestOnServer(selectedServer) {
  server = selectedServer;
  user = await createSignedInUser(server);
  request = await createHomeCareRequest(server, user);
}

function recordRefund(payment, reference = 'REFUND-1') {
  return server.backOffice.callRoute(routes.recordSettlementRefund, {
    params: { paymentId: payment.id },
    body: { reference },
  });
}

describe('without a payment gateway', () => {
  beforeEach(() => createRequestOnServer(serverWithoutGateway));

  test('payment is unavailable and the request keeps waiting', async () => {
    await expect(payHomeCareRequest(user, request)).rejects.toMatchObject({
      code: 'payment_unavailable',
    });
    expect(await getHomeCareRequest(user, request)).toMatchObject({
      status: 'awaitingPayment',
      payment: null,
    });
  });

  test('the request has paymentBlocker=unavailable', async () => {
    expect(await getHomeCareRequest(user, request)).toMatchObject({
      paymentBlocker: 'unavailable',
    });
  });

  test('a settlement submits the request', async () => {
    await settleHomeCareRequest(server, request, 'RECEIPT-7');

    expect(await getHomeCareRequest(user, request)).toMatchObject({
      status: 'submitted',
      payment: {
        method: 'settlement',
        status: 'succeeded',
        amount: 125000,
        reference: 'RECEIPT-7',
      },
    });
  });

  test('a repeated settlement returns the same payment', async () => {
    const expectedPayment = await settleHomeCareRequest(server, request);

    expect(await settleHomeCareRequest(server, request)).toEqual(expectedPayment);
  });

  test('refuses a second settlement with another reference', async () => {
    await settleHomeCareRequest(server, request, 'RECEIPT-1');

    await expect(settleHomeCareRequest(server, request, 'RECEIPT-2')).rejects.toMatchObject(
      TRANSITION_ERROR,
    );
  });

  test('the settlement of a cancelled request is listed as a due refund', async () => {
    const payment = await settleHomeCareRequest(server, request);
    await cancelHomeCareRequest(user, request);

    const { items } = await server.backOffice.callRoute(routes.listDueRefunds, { query: {} });

    expect(items).toContainEqual({ ...payment, isRefundDue: true, patientName: user.name });
  });

  test('the back office records the refund of a settlement', async () => {
    const payment = await settleHomeCareRequest(server, request);
    await cancelHomeCareRequest(user, request);

    expect(await recordRefund(payment)).toMatchObject({ status: 'refunded', isRefundDue: false });
  });

  test('refuses a second refund with another reference', async () => {
    const payment = await settleHomeCareRequest(server, request);
    await cancelHomeCareRequest(user, request);
    await recordRefund(payment);

    await expect(recordRefund(payment, 'REFUND-2')).rejects.toMatchObject(TRANSITION_ERROR);
  });

  test('refuses to record a refund that is not due', async () => {
    const payment = await settleHomeCareRequest(server, request);

    await expect(recordRefund(payment)).rejects.toMatchObject(TRANSITION_ERROR);
  });
});

describe('with a payment gateway', () => {
  beforeEach(() => createRequestOnServer(serverWithGateway));

  test('refunds a pending charge that proves successful after a settlement', async () => {
    server.paymentGateway.setRequestMode(request.id, 'loseResponse');
    await payHomeCareRequest(user, request);
    const settlement = await settleHomeCareRequest(server, request);

    await server.clock.advanceTime({ minutes: 1 });
    await server.runDueJobs();

    expect(server.paymentGateway.listCharges(request.id)).toMatchObject([{ status: 'refunded' }]);
    expect(await getHomeCareRequest(user, request)).toMatchObject({
      status: 'submitted',
      payment: settlement,
      payments: [
        { method: 'gateway', status: 'refunded', refundedAt: expect.any(String) },
        settlement,
      ],
    });
  });

  test('refuses to record the refund of a gateway payment', async () => {
    const payment = await payHomeCareRequest(user, request);
    await cancelHomeCareRequest(user, request);

    await expect(recordRefund(payment)).rejects.toMatchObject(TRANSITION_ERROR);
  });
});
