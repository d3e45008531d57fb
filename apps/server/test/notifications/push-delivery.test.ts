import { routes } from '@portal/contract/route-table';
import { createRelative, revokeRelative } from '@portal/test-support/family';
import {
  createHospitalCancellation,
  listInboxItems,
  registerDevice,
} from '@portal/test-support/notifications';
import { createSession, createSignedInUser } from '@portal/test-support/users';
import { beforeEach, expect, test } from 'vitest';
import { countOutcomes } from '../support/request-outcomes.ts';
import { getTestServer } from '../support/test-server.ts';

const server = await getTestServer();
const { pushSender } = server;

let user;
let device;
beforeEach(async () => {
  user = await createSignedInUser(server);
  device = await registerDevice(user);
});

async function sendNotification(profile = user, reason?: string) {
  const appointment = await createHospitalCancellation(server, profile, reason);
  await server.runDueJobs();
  return appointment;
}

async function retryFailedPushes() {
  pushSender.failingTokens.clear();
  await server.clock.advanceTime({ minutes: 2 });
  await server.runDueJobs();
}

function savePreferences(changes) {
  return user.api.callRoute(routes.saveNotificationPreferences, {
    body: { mutedTypes: [], showsDetails: false, ...changes },
  });
}

test('by default a push names the time, but no patient, doctor or unit', async () => {
  const appointment = await sendNotification();

  expect(pushSender.listMessages(device)).toMatchObject([
    {
      title: 'The hospital cancelled your appointment',
      body: expect.stringMatching(
        /^The appointment on Thursday,? 14 January 2027, 09:00 \(hospital time\) is cancelled\.$/,
      ),
      link: `/appointments/${appointment.id}?profileId=${user.profileId}`,
    },
  ]);
});

test('showsDetails puts the inbox text in the push', async () => {
  await savePreferences({ showsDetails: true });

  await sendNotification();

  const [{ body }] = await listInboxItems(user);
  expect(pushSender.listMessages(device)).toMatchObject([{ body }]);
});

test('truncates a long body to 500 characters', async () => {
  await savePreferences({ showsDetails: true });

  await sendNotification(user, 'ğ'.repeat(500));

  expect(pushSender.listMessages(device)[0].body).toMatch(/^.{499}…$/s);
});

test('sends no push for a muted type', async () => {
  await savePreferences({ mutedTypes: ['appointment-cancelled'] });

  await sendNotification();

  expect(pushSender.listMessages(device)).toEqual([]);
});

test('creates the inbox item for a muted type', async () => {
  await savePreferences({ mutedTypes: ['appointment-cancelled'] });

  await sendNotification();

  expect(await listInboxItems(user)).toHaveLength(1);
});

test('muting one type leaves the other types on', async () => {
  await savePreferences({ mutedTypes: ['result-ready'] });

  await sendNotification();

  expect(pushSender.listMessages(device)).toHaveLength(1);
});

test('a failed push does not lose the inbox item', async () => {
  pushSender.failingTokens.add(device.token);

  await sendNotification();

  expect(await listInboxItems(user)).toHaveLength(1);
});

test('a retry reaches the device that failed and no other', async () => {
  const secondDevice = await registerDevice(await createSession(server, user));
  pushSender.failingTokens.add(secondDevice.token);
  await sendNotification();

  await retryFailedPushes();

  expect(pushSender.listMessages(device)).toHaveLength(1);
  expect(pushSender.listMessages(secondDevice)).toHaveLength(1);
});

test("does not retry a relative's push after revocation", async () => {
  const relative = await createRelative(server, user);
  pushSender.failingTokens.add(device.token);
  await sendNotification(relative);

  await revokeRelative(relative);
  await retryFailedPushes();

  expect(pushSender.listMessages(device)).toEqual([]);
});

test('removes a token that the push service reports as invalid', async () => {
  pushSender.invalidTokens.add(device.token);
  await sendNotification();
  pushSender.invalidTokens.clear();

  await sendNotification();

  expect(pushSender.listMessages(device)).toEqual([]);
});

test('sends no push to a device that has signed out', async () => {
  const secondSession = await createSession(server, user);
  const secondDevice = await registerDevice(secondSession);
  await secondSession.api.callRoute(routes.deleteSession, {});

  await sendNotification();

  expect(pushSender.listMessages(secondDevice)).toEqual([]);
});

test('a device removes its token without a session', async () => {
  await server.publicApi.callRoute(routes.removeDeviceToken, { body: device });

  await sendNotification();

  expect(pushSender.listMessages(device)).toEqual([]);
});

test("a new token replaces the session's previous token", async () => {
  const newDevice = await registerDevice(user);

  await sendNotification();

  expect(pushSender.listMessages(device)).toEqual([]);
  expect(pushSender.listMessages(newDevice)).toHaveLength(1);
});

test("a phone that another account registers stops receiving the first account's pushes", async () => {
  const otherUser = await createSignedInUser(server);
  await otherUser.api.callRoute(routes.saveDeviceToken, { body: device });

  await sendNotification();

  expect(pushSender.listMessages(device)).toEqual([]);
});

test('concurrent registrations of one token all succeed', async () => {
  const otherUser = await createSignedInUser(server);

  const requests = [user, otherUser, user, otherUser].map(({ api }) =>
    api.callRoute(routes.saveDeviceToken, { body: device }),
  );

  expect(await countOutcomes(requests)).toEqual({ success: 4 });
});

test.each(['', 'a/b', 'a b', 'a'.repeat(1025)])('refuses malformed token %#', async (token) => {
  await expect(
    user.api.callRoute(routes.saveDeviceToken, { body: { platform: 'ios', token } }),
  ).rejects.toMatchObject({ code: 'invalid_request' });
});
