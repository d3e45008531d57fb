import { getCalendarDate, getClockTime } from '@portal/contract/calendar-dates';
import { isFutureMeasurement } from '@portal/contract/indicator-rules';
import type { Clock } from '../../ports/clock';
import { convertToPhoneTime } from '../../time/phone-time';
import { resolveLocalTime } from '../../time/resolve-local-time';

export interface EntryTimeContext {
  initialMeasuredAt: string;
  clock: Clock;
  /** How far `clock` is ahead of the server's clock. */
  clockLeadMs: number;
}

/** Returns the server's current time with the phone's UTC offset. */
export function getServerTime(clock: Clock, clockLeadMs: number): string {
  return convertToPhoneTime(new Date(clock.now().getTime() - clockLeadMs), clock);
}

function getUtcOffset(instant: string): string {
  return instant.endsWith('Z') ? '+00:00' : instant.slice(-'+00:00'.length);
}

function resolveSelectedTime(
  date: string,
  time: string,
  { initialMeasuredAt, clock }: EntryTimeContext,
): string {
  if (date === getCalendarDate(initialMeasuredAt) && time === getClockTime(initialMeasuredAt))
    return initialMeasuredAt;

  // The form shows an entry from another time zone at its own offset, so an edit keeps that offset.
  const entryOffset = getUtcOffset(initialMeasuredAt);
  const phoneOffset = getUtcOffset(convertToPhoneTime(new Date(initialMeasuredAt), clock));
  if (entryOffset !== phoneOffset) return `${date}T${time}:00.000${entryOffset}`;

  return convertToPhoneTime(resolveLocalTime(date, time, clock), clock);
}

/** A time that has passed only on a fast phone clock becomes the server's current time. */
export function resolveMeasuredAt(
  { date, time }: { date: string; time: string },
  context: EntryTimeContext,
): string {
  const { clock, clockLeadMs } = context;
  const selectedTime = resolveSelectedTime(date, time, context);
  if (isFutureMeasurement(selectedTime, clock.now())) return selectedTime;

  const serverTime = getServerTime(clock, clockLeadMs);
  return isFutureMeasurement(selectedTime, new Date(serverTime)) ? serverTime : selectedTime;
}
