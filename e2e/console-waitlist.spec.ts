import { expect } from '@playwright/test';
import { createAppointment } from '@portal/test-support/appointments';
import { createDoctor } from '@portal/test-support/directory';
import { createSignedInUser } from '@portal/test-support/users';
import { getWaitlistEntry, joinWaitlist, requestEarlierTime } from '@portal/test-support/waitlist';
import {
  chooseOption,
  clickButton,
  expectNoAxeViolations,
  signIn,
  submitDialog,
  test,
} from './support/console-fixtures.ts';

test('reception sees who waits for a doctor, longest first', async ({ page, server }) => {
  const doctor = await createDoctor(server);
  const firstUser = await createSignedInUser(server, { name: 'Gül Earlier' });
  const secondUser = await createSignedInUser(server, { name: 'Can Anytime' });
  const appointment = await createAppointment(server, firstUser, {
    doctor,
    startsAt: '2027-02-03T10:00:00+03:00',
  });
  await requestEarlierTime(firstUser, appointment);
  await joinWaitlist(secondUser, doctor);
  await joinWaitlist(secondUser, await createDoctor(server));

  await signIn(page, 'reception', '/waitlist');
  await chooseOption(page, 'Doctor', doctor.name);

  await expect(page.getByRole('row', { name: /Position/ })).toHaveText([
    /Gül Earlier.*Before 3 Feb 2027, 10:00.*Position 1/,
    /Can Anytime.*Any time.*Position 2/,
  ]);
  await expectNoAxeViolations(page);
});

test('reception removes a patient from the waitlist', async ({ page, server }) => {
  const user = await createSignedInUser(server, { name: 'Ela Removal' });
  const entry = await joinWaitlist(user, await createDoctor(server));

  await signIn(page, 'reception', '/waitlist');
  await clickButton(page.getByRole('row', { name: /Ela Removal/ }), 'Remove');
  await submitDialog(page, 'Remove from waitlist');

  expect(await getWaitlistEntry(user, entry)).toMatchObject({ status: 'withdrawn' });
});

test('a list says that it may be outdated when its refresh is rate limited', async ({
  page,
  server,
}) => {
  const doctor = await createDoctor(server);
  const user = await createSignedInUser(server, { name: 'Rana Limited' });
  await joinWaitlist(user, doctor);
  await signIn(page, 'reception', '/waitlist');
  await expect(page.getByRole('row', { name: user.name })).toBeVisible();

  const json = { code: 'rate_limited', message: 'Too many requests' };
  await page.route('**/waitlist-entries*', (route) => route.fulfill({ status: 429, json }));
  await page.evaluate(() => window.dispatchEvent(new Event('visibilitychange')));

  await expect(page.getByText('This could not be refreshed')).toBeVisible();
});
