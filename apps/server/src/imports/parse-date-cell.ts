import { normalizeSearchText } from '@portal/contract/search-text';
import { CellError } from './cell-error.ts';

const MONTH_COUNT = 12;

// English and Turkish, in the form that normalizeSearchText returns.
const MONTH_NAMES = [
  ['january', 'ocak'],
  ['february', 'subat'],
  ['march', 'mart'],
  ['april', 'nisan'],
  ['may', 'mayis'],
  ['june', 'haziran'],
  ['july', 'temmuz'],
  ['august', 'agustos'],
  ['september', 'eylul'],
  ['october', 'ekim'],
  ['november', 'kasim'],
  ['december', 'aralik'],
];

const UNAMBIGUOUS_DATE_PATTERNS = [
  /^(?<year>\d{4})[-/.](?<month>\d{1,2})[-/.](?<day>\d{1,2})$/,
  /^(?<year>(19|20)\d\d)(?<month>\d\d)(?<day>\d\d)$/,
  /^(?<day>\d{1,2})\. ?(?<month>\d{1,2})\. ?(?<year>\d{4})$/,
  /^(?<day>\d{1,2})[-/. ]+(?<month>[a-z]{3,})[-/., ]+(?<year>\d{4})$/,
  /^(?<month>[a-z]{3,})[. ]+(?<day>\d{1,2})[, ]+(?<year>\d{4})$/,
];

/** Slashes and hyphens are written with the day first in some locales and the month first in others. */
const LOCALE_DEPENDENT_DATE_PATTERN = /^(\d{1,2})[-/](\d{1,2})[-/](\d{4})$/;

/** A spreadsheet appends this to a date whose cell has a date-time format. */
const MIDNIGHT_SUFFIX_PATTERN = /[ t]0?0:00(:00)?$/;

const TIME_PATTERN = /^(?<hour>\d{1,2})[:.](?<minute>\d\d)(:00)? ?(?<period>am|pm)?$/;

function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function formatIsoDate(year: number, month: number, day: number): string {
  return `${year}-${formatTwoDigits(month)}-${formatTwoDigits(day)}`;
}

/** Returns 0 for an unknown name, which makes the date invalid. */
function parseMonth(month = ''): number {
  if (/^\d+$/.test(month)) return Number(month);
  return MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(month))) + 1;
}

/** Returns `YYYY-MM-DD`. The field's schema then checks that the date exists. */
export function parseDateCell(text: string): string {
  const normalizedText = normalizeSearchText(text).replace(MIDNIGHT_SUFFIX_PATTERN, '');

  for (const pattern of UNAMBIGUOUS_DATE_PATTERNS) {
    const parts = pattern.exec(normalizedText)?.groups;
    if (parts) return formatIsoDate(Number(parts.year), parseMonth(parts.month), Number(parts.day));
  }

  const [, first, second, year] =
    LOCALE_DEPENDENT_DATE_PATTERN.exec(normalizedText)?.map(Number) ?? [];
  if (!first || !second || !year) {
    throw new CellError(
      text,
      'is not a date with a four-digit year; write YYYY-MM-DD or DD.MM.YYYY',
    );
  }
  if (first > MONTH_COUNT || first === second) return formatIsoDate(year, second, first);
  if (second > MONTH_COUNT) return formatIsoDate(year, first, second);

  throw new CellError(
    text,
    'is ambiguous: it can be day/month or month/day; write YYYY-MM-DD or DD.MM.YYYY',
  );
}

/** Returns `HH:MM`. The field's schema then checks the range. */
export function parseTimeCell(text: string): string {
  const parts = TIME_PATTERN.exec(normalizeSearchText(text))?.groups;
  const hour = Number(parts?.hour);
  if (!parts || (parts.period && hour > 12))
    throw new CellError(text, 'is not a time; write HH:MM');

  if (!parts.period) return `${formatTwoDigits(hour)}:${parts.minute}`;

  const periodStartHour = parts.period === 'pm' ? 12 : 0;
  return `${formatTwoDigits(periodStartHour + (hour % 12))}:${parts.minute}`;
}
