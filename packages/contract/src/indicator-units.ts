import { INDICATOR_UNITS, roundIndicatorValue, type IndicatorType } from './indicator-rules.ts';
import { unitPreferencesSchema, type UnitPreferences } from './unit-preferences.ts';

export const INCHES_PER_FOOT = 12;

/**
 * A value in the API's unit is `(value - offset) * factor`. These units are typed and shown with one
 * decimal. The API's precision is finer than that, so a value reads back as typed.
 */
const UNIT_CONVERSIONS: Record<string, { factor: number; offset: number }> = {
  'mmol/L': { factor: 18, offset: 0 },
  lb: { factor: 0.45359237, offset: 0 },
  in: { factor: 2.54, offset: 0 },
  '°C': { factor: 1, offset: 0 },
  '°F': { factor: 5 / 9, offset: 32 },
};

function roundToOneDecimal(value: number): number {
  return Math.round(value * 10) / 10;
}

function hasUnitPreference(type: IndicatorType): type is keyof UnitPreferences {
  return type in unitPreferencesSchema.shape;
}

export function listUnits(type: IndicatorType): string[] {
  return hasUnitPreference(type)
    ? unitPreferencesSchema.shape[type].options
    : [INDICATOR_UNITS[type]];
}

export function getPreferredUnit(type: IndicatorType, preferences: UnitPreferences): string {
  return hasUnitPreference(type) ? preferences[type] : INDICATOR_UNITS[type];
}

/** Rounds `value` to the precision of `unit`, and converts it to `INDICATOR_UNITS[type]`. */
export function convertFromUnit(type: IndicatorType, value: number, unit: string): number {
  const conversion = UNIT_CONVERSIONS[unit];
  if (!conversion) return roundIndicatorValue(type, value);

  return roundIndicatorValue(
    type,
    (roundToOneDecimal(value) - conversion.offset) * conversion.factor,
  );
}

/** Converts `value` from `INDICATOR_UNITS[type]`, and rounds it to the precision of `unit`. */
export function convertToUnit(type: IndicatorType, value: number, unit: string): number {
  const conversion = UNIT_CONVERSIONS[unit];
  if (!conversion) return roundIndicatorValue(type, value);

  return roundToOneDecimal(value / conversion.factor + conversion.offset);
}

export function splitInches(totalInches: number): { feet: number; inches: number } {
  return {
    feet: Math.floor(totalInches / INCHES_PER_FOOT),
    inches: roundToOneDecimal(totalInches % INCHES_PER_FOOT),
  };
}
