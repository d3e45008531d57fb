import { UCUM_SYSTEM, type Quantity, type Range } from './fhir-schemas.ts';

export function getUnit(quantity: Quantity): string | undefined {
  return quantity.unit ?? quantity.code;
}

export function getUcumCode(quantity: Quantity): string | undefined {
  return quantity.system === UCUM_SYSTEM ? quantity.code : undefined;
}

export function formatQuantity(quantity: Quantity): string {
  return [quantity.comparator, quantity.value, getUnit(quantity)]
    .filter((part) => part !== undefined)
    .join(' ');
}

export function formatRange({ low = {}, high = {} }: Range = {}): string | undefined {
  const hasLow = low.value !== undefined;
  const hasHigh = high.value !== undefined;

  if (hasLow && hasHigh) return `${formatQuantity(low)} – ${formatQuantity(high)}`;
  if (hasLow) return `≥ ${formatQuantity(low)}`;
  return hasHigh ? `≤ ${formatQuantity(high)}` : undefined;
}
