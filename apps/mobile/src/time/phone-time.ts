import { getCalendarDate } from '@portal/contract/calendar-dates';
import { MINUTE_MS } from '@portal/contract/durations';
import type { Clock } from '../ports/clock';

function formatUtcOffset(offsetMinutes: number): string {
  const hours = String(Math.floor(Math.abs(offsetMinutes) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(offsetMinutes) % 60).padStart(2, '0');
  return `${offsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

/** Returns `time` as an ISO 8601 instant with the phone's UTC offset at that time. */
export function convertToPhoneTime(time: Date, clock: Clock): string {
  const offsetMinutes = Math.round(clock.getUtcOffsetMinutes(time));
  return new Date(time.getTime() + offsetMinutes * MINUTE_MS)
    .toISOString()
    .replace('Z', formatUtcOffset(offsetMinutes));
}

/** Returns the phone's `YYYY-MM-DD` date at `time`. */
export function getPhoneDate(clock: Clock, time = clock.now()): string {
  return getCalendarDate(convertToPhoneTime(time, clock));
}
