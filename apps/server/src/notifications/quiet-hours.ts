import { Temporal } from 'temporal-polyfill';

const START_HOUR = 22;
const END_HOUR = 8;

/** Returns null when `now` is outside the quiet hours of `timeZone`. */
export function findQuietHoursEnd(now: Date, timeZone: string): Date | null {
  const time = Temporal.Instant.fromEpochMilliseconds(now.getTime()).toZonedDateTimeISO(timeZone);
  if (time.hour >= END_HOUR && time.hour < START_HOUR) return null;

  const endDay = time.hour < END_HOUR ? time : time.add({ days: 1 });
  return new Date(endDay.withPlainTime({ hour: END_HOUR }).epochMilliseconds);
}
