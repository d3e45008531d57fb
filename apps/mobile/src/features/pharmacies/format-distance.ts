import type { Formatters } from '../../i18n/use-formatters';

const METERS_PER_KILOMETER = 1000;
const RESOLUTION_METERS = 10;
const MIN_WHOLE_KILOMETERS = 10;

export function formatDistance(meters: number, formatNumber: Formatters['formatNumber']): string {
  const roundedMeters = Math.round(meters / RESOLUTION_METERS) * RESOLUTION_METERS;
  if (roundedMeters < METERS_PER_KILOMETER) return `${roundedMeters} m`;

  const kilometers = meters / METERS_PER_KILOMETER;
  return `${formatNumber(kilometers, kilometers < MIN_WHOLE_KILOMETERS ? 1 : 0)} km`;
}
