import { routes } from '@portal/contract/route-table';
import { createRelative, revokeRelative } from '@portal/test-support/family';
import { createSignedInUser } from '@portal/test-support/users';
import { requestPatientCredentials } from '@portal/test-support/video-calls';
import { describe, expect, test } from 'vitest';
import { appointmentOutcomeJob } from '../../../src/features/appointments/attendance/attendance-jobs.ts';
import { getTestServer } from '../../support/test-server.ts';
import { createOpenCall, setClockTime } from './call-fixtures.ts';

const server = await getTestServer();

async function createRelativeCall() {
  return createOpenCall(server, await createRelative(server, await createSignedInUser(server)));
}

describe.each(['patient', 'clinician'])('the %s', (role) => {
  test.each(['09:50:00', '10:49:59'])('joins a 10:00-10:20 call at %s', async (time) => {
    const call = await createOpenCall(server);
    await setClockTime(server, time);

    const socket = await call.joinRoom(role);

    expect(socket.messages).toEqual([{ type: 'ready' }]);
  });

  test('gets no token for a 10:00 call at 09:49:59', async () => {
    const call = await createOpenCall(server);
    await setClockTime(server, '09:49:59');

    await expect(call.requestCredentials(role)).rejects.toMatchObject({ code: 'call_not_open' });
  });

  test('gets no token for a cancelled appointment', async () => {
    const call = await createOpenCall(server);
    await call.cancelAppointment();

    await expect(call.requestCredentials(role)).rejects.toMatchObject({ code: 'call_not_open' });
  });

  test('gets no token for a revoked profile', async () => {
    const call = await createRelativeCall();
    await revokeRelative(call.user);

    await expect(call.requestCredentials(role)).rejects.toMatchObject({ code: 'not_found' });
  });

  test('is refused with a token for another appointment', async () => {
    const call = await createOpenCall(server);
    const otherCall = await createOpenCall(server);

    const socket = await call.openSocket(await otherCall.requestCredentials(role));

    expect(await socket.closeEvent).toEqual({ code: 4401, reason: 'unauthenticated' });
  });

  test('is refused with a token that is a minute old', async () => {
    const call = await createOpenCall(server);
    const credentials = await call.requestCredentials(role);
    await server.clock.advanceTime({ minutes: 1 });

    const socket = await call.openSocket(credentials);

    expect(await socket.closeEvent).toEqual({ code: 4401, reason: 'unauthenticated' });
  });

  test.each([
    { event: 'the cancellation', endAccess: (call) => call.cancelAppointment() },
    { event: 'the revocation', endAccess: (call) => revokeRelative(call.user) },
    { event: 'the end of the window', endAccess: () => setClockTime(server, '10:50:00') },
  ])('is refused with a token from before $event', async ({ endAccess }) => {
    const call = await createRelativeCall();
    await setClockTime(server, '10:49:50');
    const credentials = await call.requestCredentials(role);
    await endAccess(call);

    const socket = await call.openSocket(credentials);

    expect(socket.messages).toEqual([]);
    expect(await socket.closeEvent).toMatchObject({ code: 4401 });
  });

  test('is disconnected when the profile is revoked during the call', async () => {
    const call = await createRelativeCall();
    const socket = await call.joinRoom(role);

    await revokeRelative(call.user);

    expect(await socket.closeEvent).toEqual({ code: 4401, reason: 'not_found' });
  });
});

test("issues no token for another user's room", async () => {
  const { appointment } = await createOpenCall(server);
  const otherUser = await createSignedInUser(server);

  await expect(requestPatientCredentials(otherUser, appointment)).rejects.toMatchObject({
    code: 'not_found',
  });
});

test.each([
  { tokenName: 'a session token', getToken: (call) => call.user.token },
  { tokenName: 'a link token', getToken: (call) => call.clinician.linkToken },
])('refuses $tokenName as a room token', async ({ getToken }) => {
  const call = await createOpenCall(server);

  const socket = await call.openSocket({ roomToken: getToken(call) });

  expect(await socket.closeEvent).toEqual({ code: 4401, reason: 'unauthenticated' });
});

test('disconnects the patient on sign-out', async () => {
  const call = await createOpenCall(server);
  const socket = await call.joinRoom('patient');

  await call.user.api.callRoute(routes.deleteSession, {});

  expect(await socket.closeEvent).toEqual({ code: 4401, reason: 'unauthenticated' });
});

describe('a 10:00-10:20 call that was opened at 10:05 and dropped', () => {
  async function createDroppedCall() {
    const call = await createOpenCall(server);
    await setClockTime(server, '10:05:00');
    await call.joinRoom('clinician');
    const socket = await call.joinRoom('patient');
    expect(socket.messages).toEqual([{ type: 'ready' }]);
    socket.close();

    await setClockTime(server, '10:08:00');
    await server.runJob(appointmentOutcomeJob);
    return call;
  }

  test('is under Upcoming at 10:08', async () => {
    const { user, appointment } = await createDroppedCall();

    const { items } = await user.api.callRoute(routes.listAppointments, {
      params: { profileId: user.profileId },
      query: { period: 'upcoming' },
    });

    expect(items).toMatchObject([{ id: appointment.id, status: 'booked' }]);
  });

  test('can be joined again at 10:08', async () => {
    const call = await createDroppedCall();

    const socket = await call.joinRoom('patient');

    expect(socket.messages).toEqual([{ type: 'ready' }]);
  });
});
