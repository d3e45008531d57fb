import apn, { type Provider, type ProviderOptions, type ResponseFailure } from '@parse/node-apn';
import { MINUTE_MS, SECOND_MS } from '@portal/contract/durations';
import { PushServiceError, type PushSender } from '../ports/push-sender.ts';

const INVALID_TOKEN_REASONS = [
  'BadDeviceToken',
  'DeviceTokenNotForTopic',
  'ExpiredToken',
  'Unregistered',
];

// The next request has a new provider token or connection.
const TRANSIENT_REASONS = ['ExpiredProviderToken', 'IdleTimeout'];

/** Follows Apple's "Handling notification responses from APNs". */
function getRetryAfterMs(status: number, reason: string): number | null {
  if (status >= 500) return 15 * MINUTE_MS;
  if (status === 429) return MINUTE_MS;
  return TRANSIENT_REASONS.includes(reason) ? 0 : null;
}

function getReason({ status, response, error }: ResponseFailure): string {
  // node-apn reports ExpiredProviderToken and InternalServerError as `error`, without `response`.
  return response?.reason ?? error?.message ?? `HTTP_${status}`;
}

function createProvider(options: ProviderOptions): Provider {
  // By default, node-apn repeats a request three times at once after a 429 or 5xx response.
  return new apn.Provider({ ...options, connectionRetryLimit: 0 });
}

export function createApnsPushSender(options: ProviderOptions, bundleId: string): PushSender {
  let currentProvider = createProvider(options);

  function replaceProvider(failedProvider: Provider): void {
    // A concurrent request may have replaced it already.
    if (failedProvider !== currentProvider) return;

    currentProvider = createProvider(options);
    void failedProvider.shutdown();
  }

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

      const provider = currentProvider;
      const [failure] = (await provider.send(notification, token)).failed;
      if (!failure) return 'sent';

      if (typeof failure.status !== 'number') {
        // node-apn keeps a session whose requests and pings time out.
        replaceProvider(provider);
        throw new Error('APNs request failed', { cause: failure.error });
      }

      const reason = getReason(failure);
      if (INVALID_TOKEN_REASONS.includes(reason)) return 'invalidToken';

      throw new PushServiceError(reason, getRetryAfterMs(failure.status, reason));
    },
  };
}
