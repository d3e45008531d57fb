import { DAY_MS, MINUTE_MS } from '@portal/contract/durations';
import { createHospitalCancellation, registerDevice } from '@portal/test-support/notifications';
import { createSignedInUser } from '@portal/test-support/users';
import { beforeEach, expect, test, vi } from 'vitest';
import { PushServiceError } from '../../src/ports/push-sender.ts';
import { getTestServer } from '../support/test-server.ts';

const server = await getTestServer();
const sendPush = vi.spyOn(server.pushSender, 'sendPush');

let user;
beforeEach(async () => {
  sendPush.mockClear();
  user = await createSignedInUser(server);
  await registerDevice(user);
});

async function sendNotification() {
  await createHospitalCancellation(server, user);
  await server.runDueJobs();
}

async function countAttemptsAfter(duration) {
  await server.clock.advanceTime(duration);
  await server.runDueJobs();
  return sendPush.mock.calls.length;
}

test('waits for the delay that the push service requires', async () => {
  sendPush.mockRejectedValueOnce(new PushServiceError('HTTP_503', 30 * MINUTE_MS));

  await sendNotification();

  expect(await countAttemptsAfter({ minutes: 29 })).toBe(1);
  expect(await countAttemptsAfter({ minutes: 8 })).toBe(2);
});

test('retries after 10 seconds and then doubles the delay', async () => {
  const error = new Error('Connection reset');
  sendPush.mockRejectedValueOnce(error).mockRejectedValueOnce(error);

  await sendNotification();

  expect(await countAttemptsAfter({ seconds: 9 })).toBe(1);
  expect(await countAttemptsAfter({ seconds: 4 })).toBe(2);
  expect(await countAttemptsAfter({ seconds: 16 })).toBe(2);
  expect(await countAttemptsAfter({ seconds: 9 })).toBe(3);
});

test('does not retry a permanent error', async () => {
  sendPush.mockRejectedValueOnce(new PushServiceError('Forbidden', null));

  await sendNotification();

  expect(await countAttemptsAfter({ minutes: 30 })).toBe(1);
});

test('keeps the device token after a permanent error', async () => {
  sendPush.mockRejectedValueOnce(new PushServiceError('Forbidden', null));
  await sendNotification();

  await sendNotification();

  expect(sendPush).toHaveBeenCalledTimes(2);
});

test('does not retry a push after its expiry', async () => {
  sendPush.mockRejectedValueOnce(new PushServiceError('HTTP_503', 3 * DAY_MS));

  await sendNotification();

  expect(await countAttemptsAfter({ days: 4 })).toBe(1);
});
