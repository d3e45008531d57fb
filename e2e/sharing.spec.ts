import { expect } from '@playwright/test';
import { cancelAppointmentAsBackOffice } from '@portal/test-support/appointments';
import { uploadDocument } from '@portal/test-support/documents';
import { createIndicatorEntry } from '@portal/test-support/indicators';
import { saveSharingSelection } from '@portal/test-support/sharing';
import { test } from './support/call-fixtures.ts';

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

test('removes the items from an open page after cancellation', async ({
  page,
  server,
  appointment,
}) => {
  await expect(page.getByRole('table', { name: 'Pulse' })).toBeVisible();

  await cancelAppointmentAsBackOffice(server, appointment);

  await expect(page.getByText('Access to the shared items has ended.')).toBeVisible();
});
