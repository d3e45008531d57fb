import { getCalendarDate, getClockTime } from '@portal/contract/calendar-dates';
import { LOCALE_BY_LANGUAGE, type Language } from '@portal/contract/fields';
import { Temporal } from 'temporal-polyfill';
import type { ServerDependencies } from '../server-dependencies.ts';

/** Returns the current `YYYY-MM-DD` date in `TIME_ZONE`. */
export function getToday({
  clock,
  configuration,
}: Pick<ServerDependencies, 'clock' | 'configuration'>): string {
  return Temporal.Instant.fromEpochMilliseconds(clock.now().getTime())
    .toZonedDateTimeISO(configuration.TIME_ZONE)
    .toPlainDate()
    .toString();
}

/** Returns null when a daylight saving transition skips or repeats `time` on `date`. */
export function convertToInstant(date: string, time: string, timeZone: string): string | null {
  const dateTime = Temporal.PlainDateTime.from(`${date}T${time}`);

  try {
    return dateTime
      .toZonedDateTime(timeZone, { disambiguation: 'reject' })
      .toString({ timeZoneName: 'never' });
  } catch {
    return null;
  }
}

/** Returns `instant` with the offset of `timeZone`. */
export function convertToTimeZone(instant: string, timeZone: string): string {
  return Temporal.Instant.fromEpochMilliseconds(Date.parse(instant)).toString({ timeZone });
}

/** Formats a `YYYY-MM-DD` date for an email or a notification. */
export function formatDate(date: string, language: Language): string {
  return new Date(date).toLocaleDateString(LOCALE_BY_LANGUAGE[language], {
    dateStyle: 'full',
    timeZone: 'UTC',
  });
}

/** `instant` must have the offset of `TIME_ZONE`, as every instant from the database does. */
export function formatDateTime(instant: string, language: Language): string {
  return `${formatDate(getCalendarDate(instant), language)}, ${getClockTime(instant)}`;
}

/** `isoTime` is an instant, or a date without a time, which has no time zone to convert. */
export function getHospitalDate(isoTime: string, timeZone: string): string {
  return isoTime.includes('T') ? getCalendarDate(convertToTimeZone(isoTime, timeZone)) : isoTime;
}
