import { expect } from '@playwright/test';
import { cancelAppointmentAsBackOffice } from '@portal/test-support/appointments';
import { uploadDocument } from '@portal/test-support/documents';
import { createRelative, revokeRelative } from '@portal/test-support/family';
import { createIndicatorEntry } from '@portal/test-support/indicators';
import { buildQuantity, listLabReports, publishLabReport } from '@portal/test-support/lab-results';
import { createLinkedPatient } from '@portal/test-support/patients';
import { saveSharingSelection } from '@portal/test-support/sharing';
import { test } from './support/call-fixtures.ts';

const ACCESS_ENDED_PATTERN = /^Access to this patient's details has ended\..*withdrawn\.$/;

test.beforeEach(async ({ server, user, appointment }) => {
  await createIndicatorEntry(server, user, { type: 'pulse', value: 60 });
  await createIndicatorEntry(server, user, { type: 'pulse', value: 75 });
  const document = await uploadDocument(server, user, {
    date: '2024-03-01',
    facility: '<b>City</b> Lab',
  });

  await saveSharingSelection(
    { user, appointment },
    { indicatorTypes: ['pulse'], documentIds: [document.id] },
  );
});

test('shows the count, mean, minimum and maximum of a shared indicator', async ({ page }) => {
  const row = page.getByRole('table', { name: 'Pulse' }).getByRole('row', { name: 'bpm' });

  await expect(row.getByRole('cell')).toHaveText(['2', '67.5', '60', '75']);
});

test('links to the file of a shared document', async ({ page }) => {
  const url = await page
    .getByRole('link', { name: 'Lab report, 1 March 2024' })
    .getAttribute('href');

  expect((await fetch(url)).headers.get('content-type')).toBe('application/pdf');
});

test('links to a shared health summary', async ({ page, user, appointment }) => {
  await saveSharingSelection({ user, appointment }, { summaryPeriod: 'month' });

  const url = await page.getByRole('link', { name: 'Health summary (PDF)' }).getAttribute('href');

  expect((await fetch(url)).headers.get('content-type')).toBe('application/pdf');
});

test("shows the patient's text as text", async ({ page }) => {
  await expect(page.getByText('<b>City</b> Lab')).toBeVisible();
});

test('removes the items from an open page after withdrawal', async ({
  page,
  user,
  appointment,
}) => {
  await expect(page.getByRole('table', { name: 'Pulse' })).toBeVisible();

  await saveSharingSelection({ user, appointment }, {});

  await expect(page.getByText('The patient has not shared anything.')).toBeVisible();
});

test('shows a lab report that is shared while the page is open', async ({
  page,
  server,
  user,
  appointment,
}) => {
  const { patientNumber } = await createLinkedPatient(server, user);
  const referenceRange = [{ low: buildQuantity(70), high: buildQuantity(100) }];
  await publishLabReport(server, patientNumber, [
    { valueQuantity: buildQuantity(126), referenceRange },
  ]);
  const [report] = await listLabReports(user);

  await saveSharingSelection({ user, appointment }, { labReportIds: [report.id] });

  const row = page.getByRole('table', { name: report.name }).getByRole('row', { name: 'Glucose' });
  await expect(row.getByRole('cell')).toHaveText([/^126 mg\/dL\s*High$/, '70 – 100']);
});

test('a file link shows a message after withdrawal', async ({ page, user, appointment }) => {
  const url = await page.getByRole('link').getAttribute('href');
  await saveSharingSelection({ user, appointment }, {});

  await page.goto(url);

  await expect(page.getByRole('heading')).toHaveText('This file is no longer available');
});

test('a message replaces the details and the items after cancellation', async ({
  page,
  server,
  appointment,
}) => {
  await expect(page.getByRole('table', { name: 'Pulse' })).toBeVisible();

  await cancelAppointmentAsBackOffice(server, appointment);

  await expect(page.getByRole('main')).toHaveText(ACCESS_ENDED_PATTERN);
});

const relativeTest = test.extend({
  user: async ({ server, user }, provide) => provide(await createRelative(server, user)),
});

relativeTest(
  'a message replaces the details and the items after revocation',
  async ({ page, user }) => {
    await expect(page.getByRole('heading', { name: user.name })).toBeVisible();

    await revokeRelative(user);

    await expect(page.getByRole('main')).toHaveText(ACCESS_ENDED_PATTERN);
  },
);
