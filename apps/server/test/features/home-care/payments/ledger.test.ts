import { buildRoutePath } from '@portal/contract/api-client';
import { routes } from '@portal/contract/route-table';
import {
  cancelHomeCareRequest,
  createHomeCareRequest,
  createPaidHomeCareRequest,
  payHomeCareRequest,
  settleHomeCareRequest,
} from '@portal/test-support/home-care';
import { createSignedInUser } from '@portal/test-support/users';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { getTestServer } from '../../../support/test-server.ts';

const server = await getTestServer();

/** Each test has a day of its own. */
async function signInOn(date: string, overrides = {}) {
  await server.clock.setTime(`${date}T23:30:00+03:00`);
  return createSignedInUser(server, overrides);
}

function listEntries(date: string, query = {}) {
  return server.backOffice.callRoute(routes.listLedgerEntries, { query: { date, ...query } });
}

async function downloadCsv(query) {
  const response = await fetch(server.url + buildRoutePath(routes.exportLedger, { query }), {
    headers: { authorization: `Bearer ${server.configuration.BACK_OFFICE_API_KEY}` },
  });
  return response.text();
}

test("lists a payment and its refund on the hospital's days on which they happened", async () => {
  const user = await signInOn('2027-02-01');
  const request = await createPaidHomeCareRequest(server, user);
  await server.clock.advanceTime({ hours: 1 });
  await cancelHomeCareRequest(user, request);
  await server.runDueJobs();

  expect(await listEntries('2027-02-01')).toMatchObject({
    items: [{ kind: 'payment', amount: 125_000, patientName: user.name }],
    totals: [{ currency: 'TRY', paidAmount: 125_000, refundedAmount: 0 }],
  });
  expect(await listEntries('2027-02-02')).toMatchObject({
    items: [{ kind: 'refund', amount: -125_000 }],
    totals: [{ currency: 'TRY', paidAmount: 0, refundedAmount: 125_000 }],
  });
});

test('omits a declined charge', async () => {
  const user = await signInOn('2027-02-03');
  const request = await createHomeCareRequest(server, user);
  server.paymentGateway.setRequestMode(request.id, 'decline');
  await payHomeCareRequest(user, request);

  expect(await listEntries('2027-02-03')).toMatchObject({ items: [], totals: [] });
});

test('a later page has the remaining entries and the totals of the whole day', async () => {
  const user = await signInOn('2027-02-04');
  const earlierRequest = await createPaidHomeCareRequest(server, user);
  await server.clock.advanceTime({ minutes: 1 });
  await createPaidHomeCareRequest(server, user);

  const { nextCursor } = await listEntries('2027-02-04', { limit: 1 });

  expect(await listEntries('2027-02-04', { cursor: nextCursor })).toMatchObject({
    items: [{ requestId: earlierRequest.id }],
    totals: [{ paidAmount: 250_000 }],
  });
});

test('the CSV file keeps a name and a reference that look like formulas as text', async () => {
  const user = await signInOn('2027-02-05', { name: '=1+2;@SUM(A1), "Ayşe"' });
  await settleHomeCareRequest(server, await createHomeCareRequest(server, user), '-7');

  const { data } = Papa.parse(await downloadCsv({ date: '2027-02-05' }), { header: true });

  expect(data[0]).toMatchObject({ Patient: `'=1+2;'@SUM(A1), "Ayşe"`, Reference: "'-7" });
});

test('the Turkish CSV file has semicolons and decimal commas', async () => {
  await createPaidHomeCareRequest(server, await signInOn('2027-02-06'));

  expect(await downloadCsv({ date: '2027-02-06', language: 'tr' })).toContain(
    '2027-02-06;23:30;Ayşe Test;Ödeme;Uygulamada kartla;1250,00;TRY;',
  );
});

test('lists a charge that succeeds after midnight on the later day', async () => {
  const user = await signInOn('2027-03-01');
  const request = await createHomeCareRequest(server, user);
  server.paymentGateway.setRequestMode(request.id, 'checkout');
  const payment = await payHomeCareRequest(user, request);
  await server.clock.advanceTime({ hours: 1 });
  await server.runDueJobs();

  server.paymentGateway.completeCheckout(payment.id, 'succeeded');
  await server.clock.advanceTime({ hours: 1 });
  await server.runDueJobs();

  expect(await listEntries('2027-03-02')).toMatchObject({ items: [{ paymentId: payment.id }] });
});
