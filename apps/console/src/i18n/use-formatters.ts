import { getCalendarDate, getClockTime } from '@portal/contract/calendar-dates';
import { LOCALE_BY_LANGUAGE } from '@portal/contract/fields';
import { formatMoney } from '@portal/contract/money';
import { useLanguage } from './language-context.tsx';

/** An instant is shown at the offset that it is written with, which is the hospital's. */
interface Formatters {
  formatDate: (isoValue: string) => string;
  /** Includes the weekday. */
  formatDay: (isoValue: string) => string;
  formatDateTime: (instant: string) => string;
  formatMoney: (minorUnits: number, currency: string) => string;
  formatNumber: (value: number) => string;
}

export function useFormatters(): Formatters {
  const { language } = useLanguage();
  const locale = LOCALE_BY_LANGUAGE[language];

  const formatDate = (isoValue: string, weekday?: 'short'): string =>
    new Date(getCalendarDate(isoValue)).toLocaleDateString(locale, {
      weekday,
      day: 'numeric',
      month: 'short',
      year: 'numeric',
      timeZone: 'UTC',
    });

  return {
    formatDate: (isoValue) => formatDate(isoValue),
    formatDay: (isoValue) => formatDate(isoValue, 'short'),
    formatDateTime: (instant) => `${formatDate(instant)}, ${getClockTime(instant)}`,
    formatMoney: (minorUnits, currency) => formatMoney(minorUnits, currency, language),
    formatNumber: (value) => value.toLocaleString(locale),
  };
}
