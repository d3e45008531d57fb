import { UCUM_SYSTEM, type Quantity, type Range } from './element-schemas.ts';

/** The UCUM unit of a number that has no dimension. It is not shown. */
export const UNITY_UNIT = '1';

export function getNumber(quantity: Quantity | undefined): number | null {
  return quantity?.value === undefined ? null : Number(quantity.value);
}

export function getUnit(quantity: Quantity): string | undefined {
  return quantity.unit ?? quantity.code;
}

export function getUcumCode(quantity: Quantity): string | undefined {
  return quantity.system === UCUM_SYSTEM ? quantity.code : undefined;
}

export function formatQuantity(quantity: Quantity): string {
  const unit = getUnit(quantity);

  return [quantity.comparator, quantity.value, unit === UNITY_UNIT ? undefined : unit]
    .filter((part) => part !== undefined)
    .join(' ');
}

export function formatRange({ low = {}, high = {} }: Range = {}): string | undefined {
  const hasLow = low.value !== undefined;
  const hasHigh = high.value !== undefined;

  if (hasLow && hasHigh) return `${formatQuantity(low)} – ${formatQuantity(high)}`;
  if (hasLow) return low.comparator ? formatQuantity(low) : `≥ ${formatQuantity(low)}`;
  if (hasHigh) return high.comparator ? formatQuantity(high) : `≤ ${formatQuantity(high)}`;
  return undefined;
}
