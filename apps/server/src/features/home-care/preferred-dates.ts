import { addDays } from '@portal/contract/calendar-dates';
import { ApiError } from '@portal/contract/errors';

const MIN_DAYS_AHEAD = 1;
const MAX_DAYS_AHEAD = 30;

export function getPreferredDateRange(today: string): { minDate: string; maxDate: string } {
  return { minDate: addDays(today, MIN_DAYS_AHEAD), maxDate: addDays(today, MAX_DAYS_AHEAD) };
}

/** Returns the valid preferred date that is nearest to `date`. */
export function clampPreferredDate(date: string, today: string): string {
  const { minDate, maxDate } = getPreferredDateRange(today);
  if (date < minDate) return minDate;

  return date > maxDate ? maxDate : date;
}

export function assertPreferredDate(preferredDate: string, today: string): void {
  const { minDate, maxDate } = getPreferredDateRange(today);
  if (preferredDate >= minDate && preferredDate <= maxDate) return;

  throw new ApiError(
    'invalid_preferred_date',
    `preferredDate=${preferredDate} is not from ${minDate} to ${maxDate}`,
  );
}
