import { expect } from '@playwright/test';
import { createAppointment } from '@portal/test-support/appointments';
import { createDoctor } from '@portal/test-support/directory';
import { createLabTest } from '@portal/test-support/home-care';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { createClinician } from '@portal/test-support/video-calls';
import { listPlannedFollowUps } from '@portal/test-support/visits';
import { SAMPLE_CLINICIAN_EMAIL } from '../apps/server/dev/identity-provider/sample-staff.ts';
import {
  clickButton,
  expectNoAxeViolations,
  fillDialog,
  performAction,
  signIn,
  submitDialog,
  test,
} from './support/console-fixtures.ts';

const EXPECTED_FOLLOW_UP = {
  description: 'Thyroid check',
  dueDate: '2027-01-25',
  tests: [{ code: 'TSH' }],
  canOrderTests: true,
};

const CONSOLE_FIELDS = { 'Due date': '25.01.2027', 'What is it for?': 'Thyroid check' };

async function createOpenCall(server, name: string, doctorFields = {}) {
  const user = await createSignedInUser(server, { name });
  await createLinkedPatient(server, user);
  await createLabTest(server, { code: 'TSH', name: 'Thyrotropin' });

  const doctor = await createDoctor(server, doctorFields);
  const options = { doctor, kind: 'video', startsInMinutes: 5 };
  return { user, appointment: await createAppointment(server, user, options) };
}

test('a clinician adds and removes a follow-up on the call page', async ({ page, server }) => {
  const { user, appointment } = await createOpenCall(server, 'Lale Link');
  await page.goto((await createClinician(server, appointment)).link.url);

  await clickButton(page, 'Add a follow-up');
  await page.getByLabel('What is it for?').fill('Thyroid check');
  await page.getByLabel('Due date').fill('2027-01-25');
  await page.getByLabel('Search tests').fill('thyro');
  await page.getByLabel('Thyrotropin').check();
  await expectNoAxeViolations(page);
  await clickButton(page, 'Add follow-up');
  await expect.poll(() => listPlannedFollowUps(user)).toMatchObject([EXPECTED_FOLLOW_UP]);

  page.once('dialog', (dialog) => dialog.accept());
  await clickButton(page, 'Remove');
  await expect.poll(() => listPlannedFollowUps(user)).toEqual([]);
});

test('the call page offers no form while it cannot list the follow-ups', async ({
  page,
  server,
}) => {
  const { appointment } = await createOpenCall(server, 'Feride Failure');
  await page.route('**/follow-ups', (route) => route.abort());

  await page.goto((await createClinician(server, appointment)).link.url);

  await expect(page.getByText('The server cannot be reached')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add a follow-up' })).toBeHidden();
});

test('a clinician adds and removes a follow-up in the console', async ({ page, server }) => {
  const { user } = await createOpenCall(server, 'Canan Console', { email: SAMPLE_CLINICIAN_EMAIL });
  const row = page.getByRole('row', { name: user.name });
  await signIn(page, 'clinician');

  await clickButton(row, 'Add follow-up');
  await page.getByRole('combobox', { name: 'Add a test' }).fill('thyro');
  await expect(page.getByRole('option', { name: 'Thyrotropin' })).toHaveAttribute(
    'data-combobox-selected',
  );
  await page.keyboard.press('Enter');
  await expectNoAxeViolations(page);
  await submitDialog(page, 'Add follow-up', CONSOLE_FIELDS);
  expect(await listPlannedFollowUps(user)).toMatchObject([EXPECTED_FOLLOW_UP]);

  await performAction(page, 'Remove', {}, row);
  expect(await listPlannedFollowUps(user)).toEqual([]);
});

test('the console adds one follow-up when the first response is lost', async ({ page, server }) => {
  const { user } = await createOpenCall(server, 'Lerzan Lost', { email: SAMPLE_CLINICIAN_EMAIL });
  await signIn(page, 'clinician');
  await clickButton(page.getByRole('row', { name: user.name }), 'Add follow-up');
  const dropResponse = (route) => route.fetch().then(() => route.abort());
  await page.route('**/follow-ups', dropResponse, { times: 1 });

  await fillDialog(page, CONSOLE_FIELDS);
  await clickButton(page.getByRole('dialog'), 'Add follow-up');
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await submitDialog(page, 'Add follow-up');

  expect(await listPlannedFollowUps(user)).toHaveLength(1);
});
