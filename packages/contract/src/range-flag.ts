import type { LabValue } from './lab-results.ts';

type Measurement = Pick<
  LabValue,
  'value' | 'comparator' | 'rangeLow' | 'rangeHigh' | 'isRangeLowExclusive' | 'isRangeHighExclusive'
>;

/**
 * Compares a value with its range, whose limits count as normal unless they are exclusive. A value
 * with a comparator, such as `< 5`, gets a flag only when every number that it can stand for has
 * that flag.
 */
export function computeRangeFlag({
  value,
  comparator,
  rangeLow,
  rangeHigh,
  isRangeLowExclusive,
  isRangeHighExclusive,
}: Measurement): 'low' | 'normal' | 'high' | null {
  if (value === null || (rangeLow === null && rangeHigh === null)) return null;

  const low = rangeLow ?? -Infinity;
  const high = rangeHigh ?? Infinity;
  if (low > high) return null;

  const isLow = isRangeLowExclusive ? value <= low : value < low;
  const isHigh = isRangeHighExclusive ? value >= high : value > high;

  if (comparator === '<' || comparator === '<=') {
    if (comparator === '<' ? value <= low : isLow) return 'low';

    const canBeHigh = comparator === '<' ? value > high : isHigh;
    // A result under a detection limit is not negative, so it satisfies a lower limit of 0.
    const canBeLow = rangeLow !== null && (rangeLow !== 0 || isRangeLowExclusive);
    return canBeHigh || canBeLow ? null : 'normal';
  }
  if (comparator === '>' || comparator === '>=') {
    if (comparator === '>' ? value >= high : isHigh) return 'high';

    const canBeLow = comparator === '>' ? value < low : isLow;
    return canBeLow || rangeHigh !== null ? null : 'normal';
  }

  if (isLow) return 'low';
  return isHigh ? 'high' : 'normal';
}
