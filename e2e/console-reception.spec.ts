import { expect } from '@playwright/test';
import { routes } from '@portal/contract/route-table';
import { createAppointment, getAppointment } from '@portal/test-support/appointments';
import { createDoctor } from '@portal/test-support/directory';
import { createLinkedPatient, publishPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import {
  chooseOption,
  clickButton,
  expectNoAxeViolations,
  performAction,
  signIn,
  submitDialog,
  test,
} from './support/console-fixtures.ts';

async function listProfiles({ api }) {
  return (await api.callRoute(routes.listProfiles, {})).items;
}

test("reception records an arrival and a cancellation in the day's list", async ({
  page,
  server,
}) => {
  const user = await createSignedInUser(server, { name: 'Gül Arrival' });
  const first = await createAppointment(server, user, { startsAt: '2027-01-11T10:00:00+03:00' });
  const second = await createAppointment(server, user, { startsAt: '2027-01-11T15:00:00+03:00' });

  await signIn(page, 'reception');
  await clickButton(page.getByRole('row', { name: /^10:00.*Gül Arrival/ }), 'Arrived');
  await submitDialog(page, 'Record attendance');
  await expectNoAxeViolations(page);
  await clickButton(page.getByRole('row', { name: /^15:00.*Gül Arrival/ }), 'Cancel');
  await submitDialog(page, 'Cancel appointment', { Reason: 'The scanner is out of order.' });

  expect(await getAppointment(user, first)).toMatchObject({ status: 'completed' });
  expect(await getAppointment(user, second)).toMatchObject({
    cancellationReason: 'The scanner is out of order.',
  });
});

async function fillAbsence(page, doctor) {
  await clickButton(page, 'Add absence');
  await chooseOption(page, 'Doctor', doctor.name);
  await page.getByLabel('First day').fill('3.2.2027');
  await page.getByLabel('Last day').fill('04/02/2027');
  await page.getByLabel('Reason').fill('The doctor is ill.');
}

test('an absence cancels the appointments that its dialog announced', async ({ page, server }) => {
  const user = await createSignedInUser(server);
  const doctor = await createDoctor(server, { name: 'Işıl İzinli' });
  const appointment = await createAppointment(server, user, {
    doctor,
    startsAt: '2027-02-03T10:00:00+03:00',
  });

  await signIn(page, 'reception', '/absences');
  await fillAbsence(page, doctor);
  await expect(page.getByText('Appointments that will be cancelled: 1')).toBeVisible();
  await expectNoAxeViolations(page);
  await submitDialog(page, 'Save absence');

  expect(await getAppointment(user, appointment)).toMatchObject({ status: 'cancelled' });
});

test('a relative who consents in person is added and linked', async ({ page, server }) => {
  const user = await createSignedInUser(server, { name: 'Cem Caregiver' });
  const { identityNumber } = await publishPatient(server, { birthDate: '1945-03-01' });

  await signIn(page, 'reception', '/accounts');
  await page.getByRole('searchbox').fill(user.phone);
  await page.getByRole('link', { name: user.name }).click();
  await clickButton(page, 'Add an adult relative');
  await chooseOption(page, 'Relation', 'Parent');
  await submitDialog(page, 'Record consent', {
    'Date of birth': '01.03.1945',
    Name: 'Kemal Parent',
    'Identity number': identityNumber,
  });
  await clickButton(page, 'Link');
  await submitDialog(page, 'Link records');
  await expectNoAxeViolations(page);

  expect((await listProfiles(user))[1]).toMatchObject({ consentStatus: 'active', isLinked: true });
});

test("reception unlinks a profile from the patient's page", async ({ page, server }) => {
  const user = await createSignedInUser(server, { name: 'Ümit Unlink' });
  await createLinkedPatient(server, user);

  await signIn(page, 'reception', '/patients');
  await page.getByRole('searchbox').fill('umit');
  await expect(page.getByRole('link', { name: user.name })).toBeVisible();
  await expectNoAxeViolations(page);
  await page.getByRole('link', { name: user.name }).click();
  await clickButton(page, 'Unlink');
  await submitDialog(page, 'Unlink records');

  expect(await listProfiles(user)).toMatchObject([{ isLinked: false }]);
});

test("reception changes an account's email, and deletes it on request", async ({
  page,
  server,
}) => {
  const user = await createSignedInUser(server);

  await signIn(page, 'reception', `/accounts/${user.userId}`);
  await performAction(page, 'Change email', { 'New email address': 'new@hospital.example' });
  await expect(page.getByText('new@hospital.example')).toBeVisible();
  await performAction(page, 'Delete account');

  await expect(listProfiles(user)).rejects.toMatchObject({ code: 'account_deleted' });
});

test('an absence whose response was lost is not replaced by the next one', async ({
  page,
  server,
}) => {
  const doctors = [await createDoctor(server), await createDoctor(server)];
  await signIn(page, 'reception', '/absences');
  await page.route('**/doctor-absences', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await fillAbsence(page, doctors[0]);
  await clickButton(page, 'Save absence');
  await expect(page.getByText('The server did not answer')).toBeVisible();
  await clickButton(page, 'Not now');

  await fillAbsence(page, doctors[1]);
  await submitDialog(page, 'Save absence');

  await expect(page.getByRole('cell', { name: doctors[1].name })).toBeVisible();
  await expect(page.getByRole('cell', { name: doctors[0].name })).toBeVisible();
});

test('the absence form says when it cannot count the appointments', async ({ page, server }) => {
  const doctor = await createDoctor(server);
  await signIn(page, 'reception', '/absences');
  await page.route(`**${routes.previewDoctorAbsence.path}?*`, (route) => route.abort());

  await fillAbsence(page, doctor);

  await expect(page.getByRole('dialog').getByText('The server did not answer')).toBeVisible();
});
