import { buildRoutePath } from '@portal/contract/api-client';
import { routes } from '@portal/contract/route-table';
import { createRelative, revokeRelative } from '@portal/test-support/family';
import {
  cancelHomeCareRequest,
  checkHomeCarePayment,
  createHomeCareRequest,
  createLabTest,
  createPaidHomeCareRequest,
  createQuotedRequest,
  payHomeCareRequest,
} from '@portal/test-support/home-care';
import { createSignedInUser } from '@portal/test-support/users';
import { beforeEach, expect, test } from 'vitest';
import { readPdfPages } from '../../../support/pdf-text.ts';
import { getTestServer } from '../../../support/test-server.ts';

const server = await getTestServer();

let user;
beforeEach(async () => {
  user = await createSignedInUser(server);
});

function fetchConfirmation({ id: requestId, profileId }) {
  const params = { profileId, requestId };

  return fetch(server.url + buildRoutePath(routes.downloadPaymentConfirmation, { params }), {
    headers: { authorization: `Bearer ${user.token}` },
  });
}

async function readConfirmation(request) {
  const response = await fetchConfirmation(request);
  return readPdfPages(Buffer.from(await response.arrayBuffer())).join(' ');
}

test('states the amount that was paid', async () => {
  const request = await createPaidHomeCareRequest(server, user);

  expect(await readConfirmation(request)).toContain('Net amount paid ₺1,250.00');
});

test('names the patient, who need not be the payer', async () => {
  const relative = await createRelative(server, user, { name: 'Şükrü Işık' });
  const request = await createPaidHomeCareRequest(server, relative);

  expect(await readConfirmation(request)).toContain('Patient Şükrü Işık');
});

test("lists the items in the account's language", async () => {
  const { code } = await createLabTest(server, { turkishName: 'Açlık şekeri', price: '120.50' });
  const selection = { type: 'customPackage', testCodes: [code] };
  const request = await createPaidHomeCareRequest(server, user, selection);

  await user.api.callRoute(routes.saveLanguage, { body: { language: 'tr' } });

  expect(await readConfirmation(request)).toContain('Açlık şekeri ₺120,50');
});

test('subtracts a refund as soon as it is due', async () => {
  const request = await createPaidHomeCareRequest(server, user);

  await cancelHomeCareRequest(user, request);

  expect(await readConfirmation(request)).toContain('Net amount paid ₺0.00');
});

test("keeps each amount in its own currency after a quote's currency is corrected", async () => {
  const request = await createQuotedRequest(server, user);
  server.paymentGateway.setRequestMode(request.id, 'checkout');
  const payment = await payHomeCareRequest(user, request);
  await server.backOffice.callRoute(routes.correctHomeCareQuote, {
    params: { requestId: request.id },
    body: { currency: 'EUR', items: [{ name: 'Ferritin', price: '12.00' }] },
  });

  server.paymentGateway.completeCheckout(payment.id, 'succeeded');
  await checkHomeCarePayment(user, request);

  expect(await readConfirmation(request)).toMatch(/Ferritin €12\.00.*₺480\.00/);
});

test.each(['decline', 'checkout'])('does not exist after a charge with mode=%s', async (mode) => {
  const request = await createHomeCareRequest(server, user);
  server.paymentGateway.setRequestMode(request.id, mode);

  await payHomeCareRequest(user, request);

  expect(await fetchConfirmation(request)).toMatchObject({ status: 404 });
});

test('is not found after the consent is revoked', async () => {
  const relative = await createRelative(server, user);
  const request = await createPaidHomeCareRequest(server, relative);

  await revokeRelative(relative);

  expect(await fetchConfirmation(request)).toMatchObject({ status: 404 });
});
