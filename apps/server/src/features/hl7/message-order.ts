import { DAY_MS } from '@portal/contract/durations';
import { hasClockTime } from './parsing/times.ts';

const MAX_CLOCK_ERROR_MS = 30 * DAY_MS;
const DATE_LENGTH = 'YYYY-MM-DD'.length;

/** Positive when `incomingTime` is later than `storedTime`, and 0 when their order is unknown. */
export function compareWithStoredTime(
  incomingTime: string | undefined,
  storedTime: string | undefined,
  now: Date,
): number {
  if (!incomingTime || !storedTime) return 0;

  // One message with a wrong year must not make all later messages outdated.
  const maxPlausibleMs = now.getTime() + MAX_CLOCK_ERROR_MS;
  if (Date.parse(storedTime) > maxPlausibleMs && Date.parse(incomingTime) <= maxPlausibleMs)
    return 1;

  const length = hasClockTime(incomingTime) && hasClockTime(storedTime) ? undefined : DATE_LENGTH;
  return Date.parse(incomingTime.slice(0, length)) - Date.parse(storedTime.slice(0, length));
}
