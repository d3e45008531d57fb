import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createHttpPaymentGateway } from '../../src/adapters/http-payment-gateway.ts';
import { startPaymentListener } from '../support/payment-listener.ts';

const listener = await startPaymentListener();
afterAll(() => listener.stop());
const adapter = createHttpPaymentGateway(listener.environment);

let paymentId;
let chargeRequest;
beforeEach(() => {
  paymentId = randomUUID();
  chargeRequest = { requestId: randomUUID(), amount: 125000, currency: 'TRY' };
  listener.requests.length = 0;
});

test('there is no gateway without PAYMENT_URL', () => {
  expect(createHttpPaymentGateway({})).toBeNull();
});

test('sends the documented requests', async () => {
  await adapter.charge(paymentId, chargeRequest);
  await adapter.getCharge(paymentId);
  await adapter.refund(paymentId);

  expect(listener.requests).toEqual([
    { method: 'PUT', path: `/charges/${paymentId}`, body: chargeRequest },
    { method: 'GET', path: `/charges/${paymentId}` },
    { method: 'PUT', path: `/charges/${paymentId}/refund` },
  ]);
});

test.each([
  ['approve', { status: 'succeeded', reference: expect.stringMatching(/^TEST-/) }],
  ['decline', { status: 'failed' }],
  ['checkout', { status: 'pending', checkoutUrl: expect.stringMatching(/^https:/) }],
])('reads the result of a charge in mode %s', async (mode, expectedResult) => {
  listener.gateway.setRequestMode(chargeRequest.requestId, mode);

  expect(await adapter.charge(paymentId, chargeRequest)).toMatchObject(expectedResult);
});

test('getCharge returns null for an unknown paymentId', async () => {
  expect(await adapter.getCharge(paymentId)).toBeNull();
});

test('getCharge rejects an error status instead of reporting no charge', async () => {
  const unauthorizedAdapter = createHttpPaymentGateway({
    ...listener.environment,
    PAYMENT_API_KEY: 'incorrect',
  });

  await expect(unauthorizedAdapter.getCharge(paymentId)).rejects.toMatchObject({
    code: 'HTTP_401',
  });
});

test.each([{ status: 'paid' }, { checkoutUrl: 'tel:+905550000001' }])(
  'rejects a response with %o',
  async (invalidFields) => {
    await adapter.charge(paymentId, chargeRequest);
    Object.assign(listener.gateway.listCharges(chargeRequest.requestId)[0], invalidFields);

    await expect(adapter.getCharge(paymentId)).rejects.toMatchObject({ name: 'ZodError' });
  },
);

test('rejects when no response arrives within timeoutMs', async () => {
  const stalledListener = await startPaymentListener();
  stalledListener.interceptNextCharge(() => new Promise(() => {}));

  const charge = createHttpPaymentGateway(stalledListener.environment, 100).charge(
    paymentId,
    chargeRequest,
  );

  await expect(charge.finally(stalledListener.stop)).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});
