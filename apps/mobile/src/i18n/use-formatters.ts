import { getCalendarDate, getClockTime } from '@portal/contract/calendar-dates';
import { LOCALE_BY_LANGUAGE, type Language } from '@portal/contract/fields';
import { formatMoney } from '@portal/contract/money';
import { getFirstDay } from '@portal/contract/partial-dates';
import { useLanguage } from './language-provider';

const DATE_STYLES = {
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  dayAndMonth: { day: 'numeric', month: 'short' },
  monthAndYear: { month: 'long', year: 'numeric' },
  month: { month: 'short' },
  weekday: { weekday: 'short' },
  longWeekday: { weekday: 'long' },
  day: { day: 'numeric' },
  withoutYear: { day: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

/** An instant is shown at the UTC offset that it is written with. */
export interface Formatters {
  locale: string;
  /** Takes a calendar date or an instant. */
  formatDate: (isoValue: string, style?: DateStyle) => string;
  formatDateTime: (instant: string, style?: DateStyle) => string;
  /** Shows only the parts that a `YYYY`, `YYYY-MM` or `YYYY-MM-DD` date has. */
  formatPartialDate: (partialDate: string, style?: DateStyle) => string;
  /** Shows exactly `fractionDigits` decimals when it is given. */
  formatNumber: (value: number, fractionDigits?: number) => string;
  formatMoney: (minorUnits: number, currency: string) => string;
}

function createFormatters(language: Language): Formatters {
  const locale = LOCALE_BY_LANGUAGE[language];

  // Creating a format takes far longer than using it, and a calendar shows 40 dates.
  const formatByStyle: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

  function formatDate(isoValue: string, style: DateStyle = 'long'): string {
    const dateMs = Date.parse(getCalendarDate(isoValue));
    // `format` would throw, and a link can have any text as its date.
    if (Number.isNaN(dateMs)) return isoValue;

    formatByStyle[style] ??= new Intl.DateTimeFormat(locale, {
      ...DATE_STYLES[style],
      timeZone: 'UTC',
    });
    return formatByStyle[style].format(dateMs);
  }

  function formatPartialDate(partialDate: string, style: DateStyle = 'long'): string {
    const [, month, day] = partialDate.split('-');
    return month ? formatDate(getFirstDay(partialDate), day ? style : 'monthAndYear') : partialDate;
  }

  return {
    locale,
    formatDate,
    formatPartialDate,
    formatDateTime: (instant, style) => `${formatDate(instant, style)}, ${getClockTime(instant)}`,
    formatNumber: (value, fractionDigits) =>
      value.toLocaleString(locale, {
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      }),
    formatMoney: (minorUnits, currency) => formatMoney(minorUnits, currency, language),
  };
}

const FORMATTERS_BY_LANGUAGE: Record<Language, Formatters> = {
  en: createFormatters('en'),
  tr: createFormatters('tr'),
};

export function useFormatters(): Formatters {
  return FORMATTERS_BY_LANGUAGE[useLanguage().language];
}
