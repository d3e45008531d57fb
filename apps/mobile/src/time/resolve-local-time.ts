import { DAY_MS, MINUTE_MS } from '@portal/contract/durations';
import type { Clock } from '../ports/clock';

/**
 * Returns the instant at which the phone's clock shows `time` (`HH:MM`) on `date`. At a daylight
 * saving transition, a repeated time is its first occurrence and a skipped time moves forward.
 */
export function resolveLocalTime(date: string, time: string, clock: Clock): Date {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);

  function getOffsetMs(timeMs: number): number {
    return clock.getUtcOffsetMinutes(new Date(timeMs)) * MINUTE_MS;
  }

  const previousOffsetMs = getOffsetMs(wallClockMs - DAY_MS);
  const validOffsetMs = [previousOffsetMs, getOffsetMs(wallClockMs + DAY_MS)].find(
    (offsetMs) => getOffsetMs(wallClockMs - offsetMs) === offsetMs,
  );

  return new Date(wallClockMs - (validOffsetMs ?? previousOffsetMs));
}
