import { getCalendarDate, getClockTime } from '@portal/contract/calendar-dates';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@portal/contract/durations';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../i18n/use-formatters';
import { useDependencies } from '../ports/portal-dependencies';
import { convertToPhoneTime, getPhoneDate } from './phone-time';
import { useNow } from './use-now';

const DAYS_PER_WEEK = 7;

/** A date this close to today is unambiguous without its year. */
const NEARBY_DAY_COUNT = 90;

interface RelativeTimeFormatters {
  /** Negative for a past date. Takes a calendar date or an instant. */
  countDaysUntil: (isoValue: string) => number;
  /** True for a date that would be ambiguous without its year. */
  needsYear: (isoValue: string) => boolean;
  /** "Tomorrow", "Friday" or "3 days ago" within a week, and otherwise the date. */
  formatRelativeDate: (isoValue: string) => string;
  /** "Tomorrow, 10:30" */
  formatRelativeDateTime: (instant: string) => string;
  /** "2 hours ago" for an instant of today, and otherwise its relative date on the phone. */
  formatAge: (instant: string) => string;
}

/** Days are counted on the phone's calendar. The caller renders again every minute. */
export function useRelativeTime(): RelativeTimeFormatters {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const { formatDate } = useFormatters();
  const now = useNow(MINUTE_MS);
  const today = getPhoneDate(clock, now);

  function countDaysUntil(isoValue: string): number {
    return (Date.parse(getCalendarDate(isoValue)) - Date.parse(today)) / DAY_MS;
  }

  function needsYear(isoValue: string): boolean {
    const isThisYear = isoValue.slice(0, 4) === today.slice(0, 4);
    return !isThisYear && Math.abs(countDaysUntil(isoValue)) > NEARBY_DAY_COUNT;
  }

  /** "Today" would be ambiguous for an instant whose own date differs from its date on the phone. */
  function hasOtherDateOnPhone(isoValue: string): boolean {
    const date = getCalendarDate(isoValue);
    return isoValue !== date && !convertToPhoneTime(new Date(isoValue), clock).startsWith(date);
  }

  function formatRelativeDate(isoValue: string): string {
    const dayCount = countDaysUntil(isoValue);

    if (Math.abs(dayCount) >= DAYS_PER_WEEK || hasOtherDateOnPhone(isoValue))
      return formatDate(isoValue, needsYear(isoValue) ? 'long' : 'withoutYear');
    if (dayCount > 1) return formatDate(isoValue, 'longWeekday');
    if (dayCount === 1) return t('relativeTime.tomorrow');
    if (dayCount === 0) return t('relativeTime.today');
    if (dayCount === -1) return t('relativeTime.yesterday');
    return t('relativeTime.daysAgo', { dayCount: -dayCount });
  }

  function formatAge(instant: string): string {
    const phoneInstant = convertToPhoneTime(new Date(instant), clock);
    const ageMs = now.getTime() - Date.parse(instant);

    if (ageMs < MINUTE_MS) return t('relativeTime.justNow');
    if (ageMs < HOUR_MS)
      return t('relativeTime.minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) });
    if (countDaysUntil(phoneInstant) < 0) return formatRelativeDate(phoneInstant);
    return t('relativeTime.hoursAgo', { count: Math.floor(ageMs / HOUR_MS) });
  }

  return {
    countDaysUntil,
    needsYear,
    formatRelativeDate,
    formatRelativeDateTime: (instant) => `${formatRelativeDate(instant)}, ${getClockTime(instant)}`,
    formatAge,
  };
}
