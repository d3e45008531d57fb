import { normalizeSearchText } from '@portal/contract/search-text';
import { CellError } from './cell-error.ts';

const MONTH_COUNT = 12;

// A two-digit year is in the century that starts here.
const MIN_TWO_DIGIT_YEAR = 1950;

const FORMAT_ADVICE = 'write YYYY-MM-DD or DD.MM.YYYY';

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

// In the order of Date.getUTCDay.
const WEEKDAY_NAMES = [
  ['sunday', 'sun', 'pazar', 'paz'],
  ['monday', 'mon', 'pazartesi', 'pzt'],
  ['tuesday', 'tue', 'sali', 'sal'],
  ['wednesday', 'wed', 'carsamba', 'car'],
  ['thursday', 'thu', 'persembe', 'per'],
  ['friday', 'fri', 'cuma', 'cum'],
  ['saturday', 'sat', 'cumartesi', 'cmt'],
];

const WEEKDAY_PATTERN = new RegExp(`,? ?\\b(${WEEKDAY_NAMES.flat().join('|')})\\b,?`);

const UNAMBIGUOUS_DATE_PATTERNS = [
  /^(?<year>\d{4})[-/.](?<month>\d{1,2})[-/.](?<day>\d{1,2})$/,
  /^(?<year>(19|20)\d\d)(?<month>\d\d)(?<day>\d\d)$/,
  /^(?<day>\d{1,2})\. ?(?<month>\d{1,2})\. ?(?<year>\d\d|\d{4})$/,
  /^(?<day>\d{1,2})[-/. ]+(?<month>[a-z]{3,})[-/., ]+(?<year>\d\d|\d{4})$/,
  /^(?<month>[a-z]{3,})[. ]+(?<day>\d{1,2})[, ]+(?<year>\d\d|\d{4})$/,
];

/** Slashes and hyphens are written with the day first in some locales and the month first in others. */
const LOCALE_DEPENDENT_DATE_PATTERN =
  /^(?<first>\d{1,2})[-/](?<second>\d{1,2})[-/](?<year>\d\d|\d{4})$/;

/** Spreadsheets offer both `DD-MM-YY` and `YY-MM-DD`. */
const SHORT_HYPHENATED_DATE_PATTERN = /^\d\d-\d\d-\d\d$/;

/** A spreadsheet or a database appends this to a date whose column has a date-time type. */
const MIDNIGHT_SUFFIX_PATTERN = /[ t](0?0:00(:00(\.0+)?)?|12:00(:00)? (am|oo))$/;

type DateOrder = 'dayFirst' | 'monthFirst';
type DateParts = Partial<Record<'year' | 'month' | 'day', string>>;

export interface DateOptions {
  /** The result of `findDateOrder` for the cell's column. */
  dateOrder?: DateOrder;
  requiresFullYear?: boolean;
}

function splitDateText(text: string): { dateText: string; weekday: string | undefined } {
  const normalizedText = normalizeSearchText(text).replace(MIDNIGHT_SUFFIX_PATTERN, '');

  return {
    dateText: normalizedText.replace(WEEKDAY_PATTERN, '').trim(),
    weekday: WEEKDAY_PATTERN.exec(normalizedText)?.[1],
  };
}

function findCellDateOrder(dateText: string): DateOrder | undefined {
  const parts = LOCALE_DEPENDENT_DATE_PATTERN.exec(dateText)?.groups;
  if (Number(parts?.first) > MONTH_COUNT) return 'dayFirst';
  if (Number(parts?.second) > MONTH_COUNT) return 'monthFirst';

  return undefined;
}

/** Returns the order that at least one of the `cells` of a column proves and none contradicts. */
export function findDateOrder(cells: string[]): DateOrder | undefined {
  const orders = [...new Set(cells)].flatMap(
    (cell) => findCellDateOrder(splitDateText(cell).dateText) ?? [],
  );

  return new Set(orders).size === 1 ? orders[0] : undefined;
}

function readDateParts(
  text: string,
  dateText: string,
  columnOrder: DateOrder | undefined,
): DateParts {
  for (const pattern of UNAMBIGUOUS_DATE_PATTERNS) {
    const parts = pattern.exec(dateText)?.groups;
    if (parts) return parts;
  }

  const parts = LOCALE_DEPENDENT_DATE_PATTERN.exec(dateText)?.groups;
  if (!parts) {
    throw new CellError(
      'invalidDate',
      text,
      `is not a date; format the column as a date, or ${FORMAT_ADVICE}`,
    );
  }

  const { first, second, year } = parts;
  const order = findCellDateOrder(dateText) ?? columnOrder;
  if (order === 'monthFirst') return { year, month: first, day: second };

  if (SHORT_HYPHENATED_DATE_PATTERN.test(dateText)) {
    throw new CellError(
      'invalidDate',
      text,
      `is ambiguous: the year can be first or last; ${FORMAT_ADVICE}`,
    );
  }
  if (!order && Number(first) !== Number(second)) {
    throw new CellError(
      'invalidDate',
      text,
      `is ambiguous: it can be day/month or month/day; ${FORMAT_ADVICE}`,
    );
  }
  return { year, month: second, day: first };
}

function parseYear(year: string): number {
  if (year.length === 4) return Number(year);

  const earlierYear = Number(`19${year}`);
  return earlierYear >= MIN_TWO_DIGIT_YEAR ? earlierYear : Number(`20${year}`);
}

/** Returns 0 for an unknown name, which makes the date invalid. */
function parseMonth(month: string): number {
  if (/^\d+$/.test(month)) return Number(month);
  return MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(month))) + 1;
}

/** Returns `YYYY-MM-DD`. The field's schema then checks that the date exists. */
export function parseDateCell(
  text: string,
  { dateOrder, requiresFullYear }: DateOptions = {},
): string {
  const { dateText, weekday } = splitDateText(text);
  const { year = '', month = '', day = '' } = readDateParts(text, dateText, dateOrder);
  if (requiresFullYear && year.length < 4) {
    throw new CellError(
      'invalidDate',
      text,
      `is not a date with a four-digit year; ${FORMAT_ADVICE}`,
    );
  }

  const date = [parseYear(year), parseMonth(month), day]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
  if (weekday && !WEEKDAY_NAMES[new Date(date).getUTCDay()]?.includes(weekday)) {
    throw new CellError('invalidDate', text, `has a weekday that ${date} does not fall on`);
  }
  return date;
}
