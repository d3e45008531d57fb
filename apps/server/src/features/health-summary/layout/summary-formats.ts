import { getCalendarDate } from '@portal/contract/calendar-dates';
import { LOCALE_BY_LANGUAGE, type Language } from '@portal/contract/fields';

interface Formats {
  day: Intl.DateTimeFormat;
  month: Intl.DateTimeFormat;
  number: Intl.NumberFormat;
}

function createFormats(locale: string): Formats {
  const monthOptions = { year: 'numeric', month: 'short', timeZone: 'UTC' } as const;

  return {
    day: new Intl.DateTimeFormat(locale, { ...monthOptions, day: 'numeric' }),
    month: new Intl.DateTimeFormat(locale, monthOptions),
    // Lab values keep their decimal point, so a Turkish "7.500" would be ambiguous.
    number: new Intl.NumberFormat(locale, { useGrouping: false }),
  };
}

// A summary has hundreds of values, and creating a format for each would block the event loop.
const formatsByLanguage: Partial<Record<Language, Formats>> = {};

function getFormats(language: Language): Formats {
  return (formatsByLanguage[language] ??= createFormats(LOCALE_BY_LANGUAGE[language]));
}

/** Takes `YYYY`, `YYYY-MM`, `YYYY-MM-DD` or an instant. */
export function formatShortDate(isoValue: string, language: Language): string {
  if (isoValue.length === 'YYYY'.length) return isoValue;

  const precision = isoValue.length === 'YYYY-MM'.length ? 'month' : 'day';
  return getFormats(language)[precision].format(new Date(getCalendarDate(isoValue)));
}

export function formatNumber(value: number, language: Language): string {
  return getFormats(language).number.format(value);
}
