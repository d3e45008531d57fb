import type { LabValue } from '@portal/contract/lab-results';
import {
  getConceptText,
  listConceptCodes,
  type Quantity,
  type ReferenceRange,
} from './fhir-schemas.ts';
import { formatRange, getUnit } from './quantities.ts';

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

/**
 * Returns numeric limits only for a single normal range in the unit of `quantity`. Other ranges,
 * such as one per age group, become text: choosing or converting one could give a wrong flag.
 */
export function convertReferenceRanges(
  ranges: ReferenceRange[],
  quantity: Quantity,
): Pick<LabValue, 'rangeLow' | 'rangeHigh' | 'rangeText'> {
  const [range, ...otherRanges] = ranges.filter(isNormalRange);
  const isComparable =
    range &&
    otherRanges.length === 0 &&
    hasSameUnit(range.low, quantity) &&
    hasSameUnit(range.high, quantity);

  if (!isComparable) {
    const rangeText = ranges.map(describeRange).filter(Boolean).join('\n');
    return { rangeLow: null, rangeHigh: null, rangeText: rangeText || null };
  }
  return {
    rangeLow: range.low?.value ?? null,
    rangeHigh: range.high?.value ?? null,
    rangeText: describeConditions(range) || null,
  };
}
