import type { Language } from '@portal/contract/fields';
import type { IndicatorType } from '@portal/contract/indicator-rules';
import { convertToUnit, getPreferredUnit, splitInches } from '@portal/contract/indicator-units';
import type { UnitPreferences } from '@portal/contract/unit-preferences';
import { formatNumber } from './summary-formats.ts';
import { SUMMARY_MESSAGES } from './summary-messages.ts';

/** Each function takes values in the API's unit, and returns them in the account's. */
export interface IndicatorFormat {
  unitLabel: string;
  formatValue: (value: number) => string;
  /** As in `72` or `120/80`. */
  formatReading: (value: number | null, diastolic: number | null) => string;
  /** As in `70 – 180` or `≤ 135`. Empty without a limit. */
  formatRange: (min: number | null, max: number | null) => string;
}

function getUnitLabel(unit: string, language: Language): string {
  if (unit === 'bpm' || unit === 'steps') return SUMMARY_MESSAGES[language].units[unit];
  return unit === 'in' ? 'ft, in' : unit;
}

export function createIndicatorFormat(
  type: IndicatorType,
  units: UnitPreferences,
  language: Language,
): IndicatorFormat {
  const unit = getPreferredUnit(type, units);

  function formatValue(value: number): string {
    const convertedValue = convertToUnit(type, value, unit);
    if (unit !== 'in') return formatNumber(convertedValue, language);

    const { feet, inches } = splitInches(convertedValue);
    return `${feet}′${formatNumber(inches, language)}″`;
  }

  function formatRange(min: number | null, max: number | null): string {
    if (min === null) return max === null ? '' : `≤ ${formatValue(max)}`;
    return max === null ? `≥ ${formatValue(min)}` : `${formatValue(min)} – ${formatValue(max)}`;
  }

  return {
    unitLabel: getUnitLabel(unit, language),
    formatValue,
    formatReading: (...values) =>
      values
        .filter((value) => value !== null)
        .map(formatValue)
        .join('/'),
    formatRange,
  };
}
