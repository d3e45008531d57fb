import { expect, test } from 'vitest';
import { createPlatformPushSender } from '../../src/adapters/platform-push-sender.ts';

test.each(['ios', 'android'])('reports %s as unavailable without credentials', async (platform) => {
  const sender = await createPlatformPushSender({});

  expect(await sender.sendPush({ platform, token: 'a1b2c3' }, {})).toBe('unavailable');
});

test('fails at startup when FCM_SERVICE_ACCOUNT_FILE is not a service account', async () => {
  await expect(
    createPlatformPushSender({ FCM_SERVICE_ACCOUNT_FILE: import.meta.filename }),
  ).rejects.toThrow('FCM_SERVICE_ACCOUNT_FILE: Expected JSON');
});
