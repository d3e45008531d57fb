import { text } from 'node:stream/consumers';
import { expect } from '@playwright/test';
import { routes } from '@portal/contract/route-table';
import { createLinkedUser } from '@portal/test-support/access-log';
import { createCaregiver } from '@portal/test-support/family';
import { listVisits } from '@portal/test-support/visits';
import {
  buildSheet,
  buildWorkbook,
  XLSX_MEDIA_TYPE,
} from '../apps/server/test/support/xlsx-files.ts';
import {
  chooseOption,
  clickButton,
  expectNoAxeViolations,
  performAction,
  signIn,
  test,
} from './support/console-fixtures.ts';

function chooseFile(page, name: string, mimeType: string, content) {
  return page
    .getByLabel('File to import')
    .setInputFiles({ name, mimeType, buffer: Buffer.from(content) });
}

test('a filled template is checked, corrected and only then applied', async ({ page, server }) => {
  const findPatients = async () =>
    (await server.backOffice.callRoute(routes.searchPatients, { body: { search: 'IMP-1' } })).items;

  await signIn(page, 'administrator', '/import');
  await chooseOption(page, 'What the file contains', 'Patients');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, 'Download template'),
  ]);
  const header = await text(await download.createReadStream());

  // Windows gives a CSV file this type when Excel is installed.
  await chooseFile(
    page,
    'patients.csv',
    'application/vnd.ms-excel',
    `${header}IMP-1,İpek Import,31.02.1980,12345678901,`,
  );
  await expect(page.getByRole('table', { name: 'Errors' })).toContainText('birthDate');
  await expectNoAxeViolations(page);

  const rows = [header.trim().split(','), ['IMP-1', 'İpek Import', '28.02.1980', '12345678901']];
  await chooseFile(page, 'patients.xlsx', XLSX_MEDIA_TYPE, buildWorkbook([buildSheet(rows)]));
  await expect(page.getByRole('table', { name: 'Changes' })).toContainText('IMP-1');
  expect(await findPatients()).toEqual([]);

  await performAction(page, 'Apply changes');
  expect(await findPatients()).toMatchObject([{ name: 'İpek Import', birthDate: '1980-02-28' }]);
});

test("the audit log finds who read a patient's records, with names as text", async ({
  page,
  server,
}) => {
  const patient = await createLinkedUser(server);
  const caregiver = await createCaregiver(server, patient);
  await caregiver.api.callRoute(routes.updatePersonalDetails, { body: { name: '<i>Emre</i>' } });
  await listVisits(caregiver);
  await signIn(page, 'administrator', '/audit-log');

  await page.getByLabel('Patient number').fill(patient.patientNumber);
  await chooseOption(page, 'Who', 'Relatives');

  await expect(page.getByRole('row')).toHaveText([/Time/, /<i>Emre<\/i>.*Read.*Visits/]);
  await expectNoAxeViolations(page);
});

test('the issued review code signs in', async ({ page, server }) => {
  await signIn(page, 'administrator', '/store-review');

  await performAction(page, 'Issue a code');

  const body = { reviewerCode: await page.getByRole('code').first().textContent() };
  expect(await server.publicApi.callRoute(routes.createReviewerSession, { body })).toHaveProperty(
    'token',
  );
  await expectNoAxeViolations(page);
});
