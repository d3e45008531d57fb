import { addDays } from '@portal/contract/calendar-dates';

const WEEKEND_DAYS = [0, 6];

/** Returns the last weekday on or before the day that is `dayOffset` days after `date`. */
export function getClinicDate(date: string, dayOffset: number): string {
  const candidate = addDays(date, dayOffset);
  return WEEKEND_DAYS.includes(new Date(candidate).getUTCDay())
    ? getClinicDate(candidate, -1)
    : candidate;
}
