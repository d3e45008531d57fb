import { languageSchema } from '@portal/contract/fields';
import { normalizeSearchText } from '@portal/contract/search-text';

const MIN_MONTH_PREFIX_LENGTH = 3;

/** The normalized names of each month, in every language. */
const MONTH_NAMES = Array.from({ length: 12 }, (_value, monthIndex) =>
  languageSchema.options.map((language) =>
    normalizeSearchText(new Date(2000, monthIndex).toLocaleDateString(language, { month: 'long' })),
  ),
);

interface DatePart {
  field: 'day' | 'month' | 'year';
  value: number;
}

function parseDatePart(word: string): DatePart | undefined {
  if (/^\d{4}$/.test(word)) return { field: 'year', value: Number(word) };
  if (/^\d{1,2}$/.test(word)) return { field: 'day', value: Number(word) };
  if (word.length < MIN_MONTH_PREFIX_LENGTH) return undefined;

  const monthIndex = MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(word)));
  return monthIndex === -1 ? undefined : { field: 'month', value: monthIndex + 1 };
}

/** Splits `search` into words, each with the part of a date that it can also mean. */
export function parseSearchWords(search: string): { word: string; datePart?: DatePart }[] {
  const words = normalizeSearchText(search)
    .split(/,? /)
    .map((word) => ({ word, datePart: parseDatePart(word) }));
  if (words.some(({ datePart }) => datePart?.field === 'month')) return words;

  // Without a month, the 2 of "type 2" is not a day.
  return words.map(({ word, datePart }) =>
    datePart?.field === 'day' ? { word } : { word, datePart },
  );
}
