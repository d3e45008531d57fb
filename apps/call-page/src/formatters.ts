import { getCalendarDate, getClockTime } from '@portal/contract/calendar-dates';
import { LOCALE_BY_LANGUAGE } from '@portal/contract/fields';
import { language } from './messages.ts';

const locale = LOCALE_BY_LANGUAGE[language];

/** Takes a calendar date, or an instant, which is shown at the offset that it is written with. */
export function formatDate(isoValue: string): string {
  return new Date(getCalendarDate(isoValue)).toLocaleDateString(locale, {
    dateStyle: 'long',
    timeZone: 'UTC',
  });
}

export function formatDateTime(instant: string): string {
  return `${formatDate(instant)}, ${getClockTime(instant)}`;
}

export function formatNumber(value: number, maximumFractionDigits?: number): string {
  return value.toLocaleString(locale, { maximumFractionDigits });
}
