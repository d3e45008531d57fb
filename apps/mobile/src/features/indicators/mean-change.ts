import type { Reading } from '@portal/contract/indicator-rules';
import type { Means } from '@portal/contract/indicator-statistics';
import { convertToUnit } from '@portal/contract/indicator-units';

interface ChangeDescription {
  /** `mixed` is a blood pressure whose two values moved in opposite directions. */
  direction: 'lower' | 'higher' | 'same' | 'mixed';
  /** As in `6/4`, or `+6/−4` when `direction` is `mixed`. */
  amount: string;
}

export function describeChange(
  { type, value, diastolic }: Reading,
  change: Means,
  unit: string,
  formatNumber: (value: number) => string,
): ChangeDescription {
  // °F has an offset, so the two means are converted rather than their difference.
  function convertDifference(mean: number, difference: number): number {
    return convertToUnit(type, mean, unit) - convertToUnit(type, mean - difference, unit);
  }

  const differences = [convertDifference(value, change.mean)];
  if (diastolic !== null && change.diastolicMean !== null)
    differences.push(convertDifference(diastolic, change.diastolicMean));

  const isLower = differences.some((difference) => difference < 0);
  const isHigher = differences.some((difference) => difference > 0);

  if (isLower && isHigher) {
    const signedAmounts = differences.map(
      (difference) => `${difference < 0 ? '−' : '+'}${formatNumber(Math.abs(difference))}`,
    );
    return { direction: 'mixed', amount: signedAmounts.join('/') };
  }

  const amount = differences.map((difference) => formatNumber(Math.abs(difference))).join('/');
  if (isLower) return { direction: 'lower', amount };
  return { direction: isHigher ? 'higher' : 'same', amount };
}
