import { MINUTE_MS, SECOND_MS } from '@portal/contract/durations';
import { PushServiceError } from '../ports/push-sender.ts';
import { addMilliseconds } from '../time/instants.ts';

const MAX_RETRY_COUNT = 20;

// FCM asks for at least 10 seconds before a retry, exponential backoff and jitter.
const MIN_DELAY_MS = 10 * SECOND_MS;
const MAX_BACKOFF_MS = 15 * MINUTE_MS;
const MAX_JITTER_RATIO = 0.2;

/** Returns null when `error` is permanent or `retryCount` has reached its limit. */
export function getPushRetryTime(error: unknown, retryCount: number, now: Date): Date | null {
  const retryAfterMs = error instanceof PushServiceError ? error.retryAfterMs : 0;
  if (retryAfterMs === null || retryCount >= MAX_RETRY_COUNT) return null;

  const initialDelayMs = Math.max(retryAfterMs, MIN_DELAY_MS);
  const backoffMs = Math.min(initialDelayMs * 2 ** retryCount, MAX_BACKOFF_MS);
  const delayMs = Math.max(retryAfterMs, backoffMs);

  return new Date(addMilliseconds(now, delayMs * (1 + Math.random() * MAX_JITTER_RATIO)));
}
