import type { IndicatorType, Reading } from '@portal/contract/indicator-rules';
import { convertToUnit, INCHES_PER_FOOT, splitInches } from '@portal/contract/indicator-units';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { useUnitPreferences } from './unit-preferences-provider';

/** `unit` defaults to the account's unit for the type. */
interface ReadingFormat {
  formatUnit: (type: IndicatorType, unit?: string) => string;
  /** Converts a value of the API to the account's unit. */
  convertValue: (type: IndicatorType, value: number) => number;
  /** Takes a result of `convertValue`. */
  formatConvertedValue: (type: IndicatorType, convertedValue: number) => string;
  /** Takes a value in the account's unit, and returns an axis label such as `120` or `5′ 11″`. */
  formatAxisValue: (type: IndicatorType, convertedValue: number) => string;
  /** The text before the unit, as in `120/80` or `5 ft 11`. */
  formatValues: (reading: Reading) => string;
  /** As in `120/80 mmHg` or `5 ft 11 in`. */
  formatReading: (reading: Reading, unit?: string) => string;
}

export function useReadingFormat(): ReadingFormat {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { getUnit } = useUnitPreferences();

  function formatUnit(type: IndicatorType, unit = getUnit(type)): string {
    return unit === 'bpm' || unit === 'steps' ? t(`indicators.units.${unit}`) : unit;
  }

  function formatConvertedValue(
    type: IndicatorType,
    convertedValue: number,
    unit = getUnit(type),
  ): string {
    if (unit !== 'in') return formatNumber(convertedValue, type === 'bmi' ? 1 : undefined);

    const { feet, inches } = splitInches(convertedValue);
    return `${feet} ft ${formatNumber(inches)}`;
  }

  function formatAxisValue(type: IndicatorType, convertedValue: number): string {
    if (getUnit(type) !== 'in') return formatNumber(convertedValue);

    const feet = Math.floor(convertedValue / INCHES_PER_FOOT);
    return `${feet}′ ${formatNumber(convertedValue % INCHES_PER_FOOT)}″`;
  }

  function formatValues({ type, value, diastolic }: Reading, unit = getUnit(type)): string {
    const values = diastolic === null ? [value] : [value, diastolic];
    return values
      .map((item) => formatConvertedValue(type, convertToUnit(type, item, unit), unit))
      .join('/');
  }

  return {
    formatUnit,
    convertValue: (type, value) => convertToUnit(type, value, getUnit(type)),
    formatConvertedValue,
    formatAxisValue,
    formatValues,
    formatReading: (reading, unit) =>
      `${formatValues(reading, unit)} ${formatUnit(reading.type, unit)}`,
  };
}
