import type { LabValue } from '@portal/contract/lab-results';

// The limits have fixed positions, so the bars of a report line up and their labels never collide.
const LOW_LIMIT_POSITION = 0.25;
const HIGH_LIMIT_POSITION = 0.75;
const OUTER_WIDTH = 0.25;

/** Keeps the marker of a value that is just outside the range clear of the band. */
const MIN_OUTER_OFFSET = 0.03;

/** Each position is a fraction of the bar's width. */
export interface RangeBarLayout {
  bandStart: number;
  bandEnd: number;
  markerPosition: number;
}

/** Maps `distance` from 0 to infinity onto 0 to 1, so that an extreme value stays on the bar. */
function compressDistance(distance: number, scale: number): number {
  return distance / (distance + scale);
}

function computeOuterOffset(distance: number, scale: number): number {
  return MIN_OUTER_OFFSET + (OUTER_WIDTH - MIN_OUTER_OFFSET) * compressDistance(distance, scale);
}

/** Returns null without an exact number, such as for "< 5", or without usable limits. */
export function computeRangeBarLayout({
  value,
  comparator,
  rangeLow,
  rangeHigh,
}: Pick<LabValue, 'value' | 'comparator' | 'rangeLow' | 'rangeHigh'>): RangeBarLayout | null {
  const low = rangeLow ?? -Infinity;
  const high = rangeHigh ?? Infinity;
  const firstLimit = rangeLow ?? rangeHigh;
  if (value === null || comparator !== null || firstLimit === null || low >= high) return null;

  const bandStart = rangeLow === null ? 0 : LOW_LIMIT_POSITION;
  const bandEnd = rangeHigh === null ? 1 : HIGH_LIMIT_POSITION;
  const bandWidth = bandEnd - bandStart;
  const span = Number.isFinite(high - low) ? high - low : Math.abs(firstLimit) || 1;

  function computePosition(amount: number): number {
    if (amount < low) return bandStart - computeOuterOffset(low - amount, span / 2);
    if (amount > high) return bandEnd + computeOuterOffset(amount - high, span / 2);
    if (rangeLow === null) return bandEnd - bandWidth * Math.min((high - amount) / span, 1);
    if (rangeHigh === null) return bandStart + bandWidth * compressDistance(amount - low, span);

    return bandStart + (bandWidth * (amount - low)) / span;
  }

  return { bandStart, bandEnd, markerPosition: computePosition(value) };
}
