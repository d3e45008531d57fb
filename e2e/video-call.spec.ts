import { expect } from '@playwright/test';
import { HOUR_MS } from '@portal/contract/durations';
import { cancelAppointmentAsBackOffice } from '@portal/test-support/appointments';
import { test } from './support/call-fixtures.ts';
import {
  expectIncomingMedia,
  getMediaStatistics,
  measureAudioEnergy,
  SILENCE_ENERGY,
} from './support/media-statistics.ts';

function getCallStatus(patientPage) {
  return patientPage.evaluate(() => window.callStatus);
}

test('exchanges audio and video when the clinician joins first', async ({ page, patientPage }) => {
  await expectIncomingMedia(page);
  await expectIncomingMedia(patientPage);
});

test('exchanges audio and video when the patient joins first', async ({ page, joinAsPatient }) => {
  const patientPage = await joinAsPatient();
  await expect.poll(() => getCallStatus(patientPage)).toBe('waiting');

  await page.getByRole('button', { name: 'Join call' }).click();

  await expectIncomingMedia(page);
  await expectIncomingMedia(patientPage);
});

test('sends silence after Mute', async ({ page, patientPage }) => {
  await expectIncomingMedia(patientPage);

  await page.getByRole('button', { name: 'Mute' }).click();

  await expect.poll(() => measureAudioEnergy(patientPage)).toBeLessThan(SILENCE_ENERGY);
});

test("tells the clinician when the patient's camera is off", async ({ page, patientPage }) => {
  await patientPage.evaluate(() => window.callSession.setCameraOff(true));

  await expect(page.getByText("The patient's camera is off")).toBeVisible();
});

test('resumes media when the patient rejoins after a drop', async ({
  page,
  patientPage,
  joinAsPatient,
}) => {
  await patientPage.close();

  const rejoinedPage = await joinAsPatient();

  await expectIncomingMedia(rejoinedPage);
  await expectIncomingMedia(page);
});

test('restarts ICE on the same connection after the signalling socket drops', async ({
  page,
  patientPage,
}) => {
  const { iceUsernameFragment } = await getMediaStatistics(page);

  await patientPage.evaluate(() => window.signallingSocket.close());

  await expect.poll(() => getMediaStatistics(page)).not.toMatchObject({ iceUsernameFragment });
  await expectIncomingMedia(page);
  expect(await page.evaluate(() => window.peerConnections.length)).toBe(1);
});

test('tells the patient when the clinician ends the call', async ({ page, patientPage }) => {
  await page.getByRole('button', { name: 'End call' }).click();

  await expect.poll(() => getCallStatus(patientPage)).toBe('peerLeft');
});

test('closes the media connection when the appointment is cancelled', async ({
  server,
  appointment,
  patientPage,
}) => {
  await cancelAppointmentAsBackOffice(server, appointment);

  await expect
    .poll(() => patientPage.evaluate(() => window.peerConnections[0].connectionState))
    .toBe('closed');
});

test("hides the patient's details when the call window closes during an outage", async ({
  page,
  user,
  appointment,
}) => {
  await expect(page.getByRole('heading', { name: user.name })).toBeVisible();
  await page.route('**/v1/**', (route) => route.abort());

  await page.clock.setFixedTime(Date.parse(appointment.endsAt) + HOUR_MS);

  await expect(page.getByRole('heading', { name: user.name })).toBeHidden();
});

test("continues the call without the patient's details after the link expires", async ({
  page,
  user,
  appointment,
  patientPage,
}) => {
  await page.route(`**/v1/call-rooms/${appointment.callRoomId}`, (route) =>
    route.continue({ headers: { authorization: 'Bearer expired' } }),
  );

  await expect(page.getByRole('heading', { name: user.name })).toBeHidden();
  await expectIncomingMedia(patientPage);
});

test('explains a link that is not valid', async ({ page }) => {
  await page.goto(`${page.url()}x`);

  await expect(page.getByText('This link has expired or is no longer valid.')).toBeVisible();
});
