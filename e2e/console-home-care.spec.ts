import { text } from 'node:stream/consumers';
import { expect } from '@playwright/test';
import { uploadDocument } from '@portal/test-support/documents';
import {
  cancelHomeCareRequest,
  confirmHomeVisit,
  createHomeCareRequest,
  createLabTest,
  createPaidHomeCareRequest,
  createQuotedRequest,
  getHomeCareRequest,
  payHomeCareRequest,
  settleHomeCareRequest,
} from '@portal/test-support/home-care';
import { createPng } from '@portal/test-support/png';
import { createSignedInUser } from '@portal/test-support/users';
import {
  clickButton,
  expectNoAxeViolations,
  performAction,
  signIn,
  submitDialog,
  test,
} from './support/console-fixtures.ts';

test('a photographed form goes from quote to completion, and the patient sees each step', async ({
  page,
  server,
}) => {
  const user = await createSignedInUser(server, { name: 'Fatma Form' });
  const form = await uploadDocument(server, user, { content: createPng({ width: 40 }) });
  const request = await createHomeCareRequest(server, user, {
    type: 'formUpload',
    formDocumentId: form.id,
  });
  await createLabTest(server, { name: 'Ferritin', price: '480.00' });
  const expectRequest = async (expected) =>
    expect(await getHomeCareRequest(user, request)).toMatchObject(expected);

  await signIn(page, 'homeCare');
  await page.getByRole('link', { name: user.name }).click();
  await expect(page.getByRole('img', { name: "doctor's form" })).toHaveJSProperty(
    'naturalWidth',
    40,
  );
  await page.getByRole('combobox', { name: 'Add a test' }).click();
  await page.getByRole('option', { name: 'Ferritin' }).click();
  await clickButton(page, 'Add another item');
  await page.getByLabel('Name of item 2').fill('Home visit');
  await page.getByLabel('Price of item 2').fill('1.020,50');
  await expectNoAxeViolations(page);
  await performAction(page, 'Send quote');
  await expectRequest({ status: 'awaitingPayment', price: 150_050, currency: 'TRY' });

  await performAction(page, 'Record payment', { 'Receipt number': 'R-17' });
  await expectRequest({ status: 'submitted', payment: { reference: 'R-17' } });

  await performAction(page, 'Confirm visit', { 'Latest arrival': '09:30' });
  await expectRequest({
    status: 'confirmed',
    arrival: { startsAt: '2027-01-14T08:00:00+03:00', endsAt: '2027-01-14T09:30:00+03:00' },
  });

  for (const [buttonName, status] of [
    ['Mark as on the way', 'onTheWay'],
    ['Mark as completed', 'completed'],
  ]) {
    await performAction(page, buttonName);
    await expectRequest({ status });
  }
});

test('a corrected quote reaches the patient with its preparation', async ({ page, server }) => {
  const user = await createSignedInUser(server);
  const request = await createQuotedRequest(server, user);

  await signIn(page, 'homeCare', `/home-care/${request.id}`);
  await clickButton(page, 'Correct quote');
  await page.getByLabel('Price of item 1').fill('520');
  await page.getByLabel('Further preparation').fill('Do not eat.');
  await performAction(page, 'Send correction');

  expect(await getHomeCareRequest(user, request)).toMatchObject({
    items: [{ name: 'Ferritin', price: 52_000 }],
    preparation: 'Do not eat.',
  });
});

test('a confirmed visit is moved only to another day or time', async ({ page, server }) => {
  const user = await createSignedInUser(server);
  const request = await createPaidHomeCareRequest(server, user);
  await confirmHomeVisit(server, request, { startTime: '09:00' });

  await signIn(page, 'homeCare', `/home-care/${request.id}`);
  await clickButton(page, 'Move visit');
  await expectNoAxeViolations(page);
  await clickButton(page.getByRole('dialog'), 'Move visit');
  await expect(page.getByText('Choose another date or time.')).toBeVisible();
  await submitDialog(page, 'Move visit', {
    'Date of the visit': '20.01.2027',
    'Note to the patient': 'As agreed by phone.',
  });

  expect(await getHomeCareRequest(user, request)).toMatchObject({
    arrival: { startsAt: '2027-01-20T09:00:00+03:00' },
  });
});

test('a cancelled settlement is refunded from the list of due refunds', async ({
  page,
  server,
}) => {
  const user = await createSignedInUser(server, { name: 'Rıza Refund' });
  const request = await createHomeCareRequest(server, user);
  await settleHomeCareRequest(server, request);

  await signIn(page, 'homeCare', '/home-care?status=submitted');
  await expect(page.getByRole('link', { name: user.name })).toBeVisible();
  await expectNoAxeViolations(page);
  await page.getByRole('link', { name: user.name }).click();
  await performAction(page, 'Cancel request', { Reason: 'No nurse is available.' });
  await page.getByRole('link', { name: 'Refunds due' }).click();
  await clickButton(page.getByRole('row', { name: user.name }), 'Record refund');
  await expectNoAxeViolations(page);
  await submitDialog(page, 'Record refund', { 'Receipt number': 'R-18' });

  expect((await getHomeCareRequest(user, request)).payment).toMatchObject({
    status: 'refunded',
    refundReference: 'R-18',
  });
});

test('a payment for a request that the patient has just cancelled is reported as not saved', async ({
  page,
  server,
}) => {
  const user = await createSignedInUser(server);
  const request = await createHomeCareRequest(server, user);
  await signIn(page, 'homeCare', `/home-care/${request.id}`);
  await clickButton(page, 'Record payment');

  await cancelHomeCareRequest(user, request);
  await submitDialog(page, 'Record payment', { 'Receipt number': 'R-19' });

  await expect(page.getByRole('alert')).toContainText('Your change was not saved');
});

test("a patient's name stays text on the page and in the CSV file", async ({ page, server }) => {
  const user = await createSignedInUser(server, { name: '=1+2 <b>Ayşe</b>' });
  await payHomeCareRequest(user, await createHomeCareRequest(server, user));

  await signIn(page, 'homeCare', '/payments');
  await expect(page.getByRole('link', { name: user.name })).toBeVisible();
  await expectNoAxeViolations(page);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, 'Download CSV'),
  ]);

  expect(await text(await download.createReadStream())).toContain(`,'${user.name},Payment,`);
});
