import { DAY_MS } from './durations.ts';

/** Returns the `YYYY-MM-DD` date that is `dayCount` days after `date`. */
export function addDays(date: string, dayCount: number): string {
  return getCalendarDate(new Date(Date.parse(date) + dayCount * DAY_MS).toISOString());
}

/** Returns the `YYYY-MM-DD` date of `instant` at the UTC offset that `instant` is written with. */
export function getCalendarDate(instant: string): string {
  return instant.slice(0, 10);
}

/** Returns the `YYYY-MM` month of a calendar date or an instant. */
export function getCalendarMonth(isoValue: string): string {
  return isoValue.slice(0, 7);
}

/** Returns the `HH:MM` time of `instant` at the UTC offset that `instant` is written with. */
export function getClockTime(instant: string): string {
  return instant.slice(11, 16);
}
