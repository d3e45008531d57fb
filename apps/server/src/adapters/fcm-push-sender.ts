import { MINUTE_MS, SECOND_MS } from '@portal/contract/durations';
import { ANDROID_CHANNEL_ID } from '@portal/contract/notifications';
import { z } from 'zod';
import type { Clock } from '../ports/clock.ts';
import { PushServiceError, type PushMessage, type PushSender } from '../ports/push-sender.ts';

export const FCM_TIMEOUT_MS = 10 * SECOND_MS;

const errorResponseSchema = z.object({ error: z.object({ details: z.array(z.unknown()) }) });

// INVALID_ARGUMENT alone does not identify the token as the cause. The field violation does.
const invalidTokenDetailSchema = z.union([
  z.object({ errorCode: z.enum(['UNREGISTERED', 'SENDER_ID_MISMATCH']) }),
  z.object({ fieldViolations: z.tuple([z.object({ field: z.literal('message.token') })]) }),
]);

interface FcmOptions {
  baseUrl: string;
  projectId: string;
  getAuthorizationHeaders: () => Promise<Headers>;
  clock: Clock;
}

/** Builds a data message with the keys from which expo-notifications presents a notification. */
function buildDataMessage(token: string, message: PushMessage, now: Date): object {
  const { id, title, body, link, expiresAt } = message;
  const ttlSeconds = Math.max(0, Math.floor((expiresAt.getTime() - now.getTime()) / SECOND_MS));

  return {
    token,
    data: {
      title,
      message: body,
      body: JSON.stringify({ link }),
      channelId: ANDROID_CHANNEL_ID,
      tag: id,
    },
    android: { priority: 'HIGH', ttl: `${ttlSeconds}s` },
  };
}

function isInvalidTokenError(responseBody: unknown): boolean {
  const details = errorResponseSchema.safeParse(responseBody).data?.error.details ?? [];
  return details.some((detail) => invalidTokenDetailSchema.safeParse(detail).success);
}

/** `Retry-After` is a number of seconds or an HTTP date. Returns null when it is neither. */
function parseRetryAfterMs(value: string, now: Date): number | null {
  if (/^\d+$/.test(value)) return Number(value) * SECOND_MS;

  const retryTimeMs = Date.parse(value);
  return Number.isNaN(retryTimeMs) ? null : retryTimeMs - now.getTime();
}

/** Follows Google's "Best practices when sending FCM messages at scale". */
function getRetryAfterMs({ status, headers }: Response, now: Date): number | null {
  const requestedDelayMs = parseRetryAfterMs(headers.get('retry-after') ?? '', now);

  if (status >= 500) return requestedDelayMs ?? 0;
  if (status === 429) return requestedDelayMs ?? MINUTE_MS;
  return null;
}

/** Sends through the FCM HTTP v1 API. */
export function createFcmPushSender(options: FcmOptions): PushSender {
  const { baseUrl, projectId, getAuthorizationHeaders, clock } = options;

  return {
    sendPush: async ({ token }, message) => {
      const headers = await getAuthorizationHeaders();
      headers.set('content-type', 'application/json');

      const response = await fetch(`${baseUrl}/v1/projects/${projectId}/messages:send`, {
        method: 'POST',
        headers,
        body: JSON.stringify({ message: buildDataMessage(token, message, clock.now()) }),
        signal: AbortSignal.timeout(FCM_TIMEOUT_MS),
      });
      const responseBody: unknown = await response.json().catch(() => null);

      if (response.ok) return 'sent';
      if (isInvalidTokenError(responseBody)) return 'invalidToken';

      throw new PushServiceError(`HTTP_${response.status}`, getRetryAfterMs(response, clock.now()));
    },
  };
}
