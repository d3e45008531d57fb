import { z } from 'zod';
import { calendarDateSchema } from './fields.ts';

/** Returns the first day of a `YYYY`, `YYYY-MM` or `YYYY-MM-DD` date. */
export function getFirstDay(partialDate: string): string {
  return `${partialDate}-01-01`.slice(0, 10);
}

export const partialDateSchema = z
  .string()
  .regex(/^\d{4}(-\d\d){0,2}$/, { error: 'Expected YYYY, YYYY-MM or YYYY-MM-DD', abort: true })
  .refine(
    (date) => calendarDateSchema.safeParse(getFirstDay(date)).success,
    'Expected an existing date',
  )
  .meta({ format: 'partial-date' });

/** True when all of `first` is before all of `second`, so `2027` is not before `2027-03-01`. */
export function isBeforeDate(first: string, second: string): boolean {
  const length = Math.min(first.length, second.length);
  return first.slice(0, length) < second.slice(0, length);
}

export function hasOrderedDates(period: {
  startDate?: string | null;
  endDate?: string | null;
}): boolean {
  const { startDate, endDate } = period;
  return !startDate || !endDate || !isBeforeDate(endDate, startDate);
}
