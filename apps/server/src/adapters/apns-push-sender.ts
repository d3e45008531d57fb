import apn, { type Provider } from '@parse/node-apn';
import { SECOND_MS } from '@portal/contract/durations';
import type { PushSender } from '../ports/push-sender.ts';
import { HttpStatusError } from './http-status-error.ts';

const INVALID_TOKEN_REASONS = [
  'BadDeviceToken',
  'DeviceTokenNotForTopic',
  'ExpiredToken',
  'Unregistered',
];

export function createApnsPushSender(provider: Provider, bundleId: string): PushSender {
  return {
    sendPush: async ({ token }, { id, title, body, link, expiresAt }) => {
      const notification = new apn.Notification({
        topic: bundleId,
        pushType: 'alert',
        collapseId: id,
        expiry: Math.floor(expiresAt.getTime() / SECOND_MS),
        alert: { title, body },
        sound: 'default',
        // expo-notifications reads the data of an iOS push from the top-level `body` object.
        payload: { body: { link } },
      });

      const [failure] = (await provider.send(notification, token)).failed;
      if (!failure) return 'sent';

      const reason = failure.response?.reason;
      if (reason && INVALID_TOKEN_REASONS.includes(reason)) return 'invalidToken';

      if (failure.error) throw new Error('APNs request failed', { cause: failure.error });
      throw new HttpStatusError('APNs', Number(failure.status), reason);
    },
  };
}
