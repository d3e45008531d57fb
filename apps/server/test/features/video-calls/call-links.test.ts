import { routes } from '@portal/contract/route-table';
import {
  createAppointment,
  createSlot,
  rescheduleAppointment,
} from '@portal/test-support/appointments';
import { createDoctor } from '@portal/test-support/directory';
import { createRelative } from '@portal/test-support/family';
import { createTestClient } from '@portal/test-support/test-backend';
import { createSignedInUser } from '@portal/test-support/users';
import { createClinician } from '@portal/test-support/video-calls';
import { describe, expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';
import { createOpenCall, setClockTime } from './call-fixtures.ts';

const server = await getTestServer();

function getCallDetails({ clinician }, token = clinician.linkToken) {
  return createTestClient(server.url, token).callRoute(routes.getCallDetails, {
    params: clinician.params,
  });
}

test('keeps the token of a link in the URL fragment', async () => {
  const { clinician, appointment } = await createOpenCall(server);

  expect(clinician.link.url).toBe(
    `${server.url}/call/#room=${appointment.callRoomId}&token=${clinician.linkToken}`,
  );
});

test('names the patient to the holder of the link', async () => {
  const user = await createSignedInUser(server, { name: 'Ayşe Kaya', birthDate: '1950-03-01' });
  const call = await createOpenCall(server, user);

  expect(await getCallDetails(call)).toMatchObject({
    patient: { name: 'Ayşe Kaya', birthDate: '1950-03-01', patientNumber: null },
    caller: null,
  });
});

test('names the account holder who calls for a relative', async () => {
  const user = await createSignedInUser(server, { name: 'Ayşe Kaya' });
  const relative = await createRelative(server, user, { name: 'Ali Kaya', relation: 'parent' });
  const call = await createOpenCall(server, relative);

  expect(await getCallDetails(call)).toMatchObject({
    patient: { name: 'Ali Kaya' },
    caller: { name: 'Ayşe Kaya', patientRelation: 'parent' },
  });
});

test.each([
  { tokenName: 'no token', getToken: () => '' },
  { tokenName: "the patient's session token", getToken: (call) => call.user.token },
  {
    tokenName: "the patient's room token",
    getToken: async (call) => (await call.requestCredentials('patient')).roomToken,
  },
  {
    tokenName: "another appointment's link token",
    getToken: async () => (await createOpenCall(server)).clinician.linkToken,
  },
])('refuses the call details with $tokenName', async ({ getToken }) => {
  const call = await createOpenCall(server);

  await expect(getCallDetails(call, await getToken(call))).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('expires a link 30 minutes after the end of the appointment', async () => {
  const call = await createOpenCall(server);

  await setClockTime(server, '10:50:00');

  await expect(getCallDetails(call)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test.each([
  { description: 'is cancelled', closeCall: (call) => call.cancelAppointment() },
  { description: 'has closed', closeCall: () => setClockTime(server, '10:50:00') },
])('creates no link for a call that $description', async ({ closeCall }) => {
  const call = await createOpenCall(server);

  await closeCall(call);

  await expect(createClinician(server, call.appointment)).rejects.toMatchObject({
    code: 'call_not_open',
  });
});

test('creates no link for an in-person appointment', async () => {
  const appointment = await createAppointment(server, await createSignedInUser(server));

  await expect(createClinician(server, appointment)).rejects.toMatchObject({
    code: 'call_not_open',
  });
});

describe('a 15:00 call that is rescheduled', () => {
  async function createRescheduledCall(newStartTime: string) {
    const user = await createSignedInUser(server);
    const slotOptions = { doctor: await createDoctor(server), kind: 'video' };
    const appointment = await createAppointment(server, user, {
      ...slotOptions,
      startsAt: '2027-01-11T15:00:00+03:00',
    });
    const clinician = await createClinician(server, appointment);

    const slot = await createSlot(server, user, {
      ...slotOptions,
      startsAt: `2027-01-11T${newStartTime}+03:00`,
    });
    await rescheduleAppointment(user, appointment, slot.id);
    return { appointment, clinician };
  }

  test('to 18:00 can be joined with a new link', async () => {
    const { appointment } = await createRescheduledCall('18:00:00');
    const clinician = await createClinician(server, appointment);

    await setClockTime(server, '18:00:00');

    expect(await clinician.requestCredentials()).toHaveProperty('roomToken');
  });

  test('to 12:00 refuses the earlier link once the new window has closed', async () => {
    const call = await createRescheduledCall('12:00:00');

    await setClockTime(server, '13:00:00');

    await expect(getCallDetails(call)).rejects.toMatchObject({ code: 'call_not_open' });
  });
});
