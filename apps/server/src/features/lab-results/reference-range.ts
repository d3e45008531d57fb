import type { LabValue } from '@portal/contract/lab-results';
import {
  getConceptText,
  listConceptCodes,
  type Quantity,
  type Range,
} from '../../fhir/element-schemas.ts';
import { formatRange, getNumber, getUnit } from '../../fhir/quantities.ts';
import type { ReferenceRange } from './lab-schemas.ts';
import { parseRangeText } from './parse-range-text.ts';

// 4.000 and 4,000 can each be four or four thousand.
const AMBIGUOUS_DIGITS_PATTERN = /^[1-9]\d{0,2}\.\d{3}$/;
const THREE_DECIMALS_PATTERN = /\.\d{3}$/;

type RangeColumns = Pick<
  LabValue,
  | 'rangeLow'
  | 'rangeHigh'
  | 'rangeLowDigits'
  | 'rangeHighDigits'
  | 'isRangeLowExclusive'
  | 'isRangeHighExclusive'
  | 'rangeText'
  | 'otherRanges'
>;

/** A limit that names no unit has the unit of the value. */
function hasSameUnit(limit: Quantity | undefined, quantity: Quantity): boolean {
  if (!limit || !getUnit(limit)) return true;
  if (limit.code && quantity.code) return limit.code === quantity.code;
  return getUnit(limit) === getUnit(quantity);
}

function isNormalRange({ type }: ReferenceRange): boolean {
  return !type || listConceptCodes(type).includes('normal');
}

function describeConditions({ appliesTo, age, text }: ReferenceRange): string {
  return [...appliesTo.map(getConceptText), formatRange(age), text].filter(Boolean).join(', ');
}

function describeRange(range: ReferenceRange): string {
  const label = [getConceptText(range.type), describeConditions(range)].filter(Boolean).join(', ');

  return [label, formatRange(range)].filter(Boolean).join(': ');
}

/** True when a limit may have a thousands separator, and nothing shows that it is a decimal one. */
function hasAmbiguousSeparator({ low, high }: Range, valueDigits: string): boolean {
  const limitDigits = [low, high].flatMap((limit) => limit?.value ?? []);
  const unambiguousDigits = limitDigits.filter((digits) => !AMBIGUOUS_DIGITS_PATTERN.test(digits));
  if (unambiguousDigits.length === limitDigits.length) return false;

  // A value of 1.035, or a limit of 0.350, shows that the test is reported with three decimals.
  if ([valueDigits, ...unambiguousDigits].some((digits) => THREE_DECIMALS_PATTERN.test(digits)))
    return false;

  // A sender can drop the last zero, as in 1.02 with the range 1.005 - 1.030.
  const value = Number(valueDigits);
  const isNearLimits = limitDigits.every((digits) => Math.abs(Number(digits) - value) < 1);
  return Number.isInteger(value) || !isNearLimits;
}

/** Returns the limits in `text` when it has nothing else but the unit of `quantity`. */
function findTextLimits(text: string | undefined, quantity: Quantity): Range | undefined {
  const limits = parseRangeText(text);
  if (!limits || quantity.value === undefined) return undefined;

  const units = ['', quantity.unit?.toLowerCase(), quantity.code?.toLowerCase()];
  if (!units.includes(limits.suffix.toLowerCase())) return undefined;

  return hasAmbiguousSeparator(limits, quantity.value) ? undefined : limits;
}

/** `low` and `high` are inclusive in FHIR, so a laboratory sends `>59` as 59 with that text. */
function addTextComparator(
  limit: Quantity | undefined,
  textLimit: Quantity | undefined,
): Quantity | undefined {
  const isSameLimit = Number(limit?.value) === Number(textLimit?.value);
  return isSameLimit ? { comparator: textLimit?.comparator, ...limit } : limit;
}

function findComparableLimits(
  { low, high, text }: ReferenceRange,
  quantity: Quantity,
): Range | undefined {
  if (low?.value === undefined && high?.value === undefined) {
    return findTextLimits(text, quantity) ?? {};
  }
  if (!hasSameUnit(low, quantity) || !hasSameUnit(high, quantity)) return undefined;

  const textLimits = parseRangeText(text);
  return {
    low: addTextComparator(low, textLimits?.low),
    high: addTextComparator(high, textLimits?.high),
  };
}

function buildRangeColumns(
  { low, high }: Range,
  text: string,
  otherRanges: ReferenceRange[],
): RangeColumns {
  return {
    rangeLow: getNumber(low),
    rangeHigh: getNumber(high),
    rangeLowDigits: low?.value ?? null,
    rangeHighDigits: high?.value ?? null,
    isRangeLowExclusive: low?.comparator === '>',
    isRangeHighExclusive: high?.comparator === '<',
    rangeText: text || null,
    otherRanges: otherRanges.map(describeRange).filter(Boolean),
  };
}

/**
 * Returns numeric limits only for a single normal range in the unit of `quantity`. Other ranges,
 * such as one per age group, become text: choosing or converting one could give a wrong flag.
 */
export function convertReferenceRanges(ranges: ReferenceRange[], quantity: Quantity): RangeColumns {
  const normalRanges = ranges.filter(isNormalRange);
  const range = normalRanges.length === 1 ? normalRanges[0] : undefined;
  const limits = range && findComparableLimits(range, quantity);

  if (!range || !limits) {
    return buildRangeColumns({}, ranges.map(describeRange).filter(Boolean).join('\n'), []);
  }

  const otherRanges = ranges.filter((otherRange) => otherRange !== range);
  return buildRangeColumns(limits, describeConditions(range), otherRanges);
}
