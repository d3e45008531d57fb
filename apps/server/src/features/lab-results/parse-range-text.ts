import type { Range } from '../../fhir/element-schemas.ts';
import { collapseWhitespace } from '../../text/collapse-whitespace.ts';

const NUMBER = String.raw`[+-]?\d{1,15}(?:[.,]\d{1,15})?`;
const INTERVAL_PATTERN = new RegExp(`^(${NUMBER}) ?(?:[-–—]|to) ?(${NUMBER}) ?(.*)$`, 'i');
const LIMIT_PATTERN = new RegExp(`^([<>≤≥])( ?(?:or ?)?=)? ?(${NUMBER}) ?(.*)$`, 'i');

export interface ParsedRange extends Range {
  /** The text after the numbers, which is usually a unit. */
  suffix: string;
}

function normalizeDigits(digits = ''): string {
  return digits.replace('+', '').replace(',', '.');
}

/** Reads a text that starts with an interval, such as `70 - 100`, or a limit, such as `>59`. */
export function parseRangeText(rangeText = ''): ParsedRange | undefined {
  const text = collapseWhitespace(rangeText);

  const interval = INTERVAL_PATTERN.exec(text);
  if (interval) {
    const [, low, high, suffix = ''] = interval;
    return { low: { value: normalizeDigits(low) }, high: { value: normalizeDigits(high) }, suffix };
  }

  const limit = LIMIT_PATTERN.exec(text);
  if (!limit) return undefined;

  const [, symbol, equalsSign, digits, suffix = ''] = limit;
  const comparator = !equalsSign && (symbol === '<' || symbol === '>') ? symbol : undefined;
  const value = normalizeDigits(digits);

  return symbol === '>' || symbol === '≥'
    ? { low: { value, comparator }, suffix }
    : { high: { value, comparator }, suffix };
}
