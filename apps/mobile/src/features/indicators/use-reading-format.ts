import {
  INDICATOR_UNITS,
  type IndicatorType,
  type Reading,
} from '@portal/contract/indicator-rules';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';

interface ReadingFormat {
  formatUnit: (type: IndicatorType) => string;
  formatValue: (type: IndicatorType, value: number) => string;
  /** As in `120/80`. */
  formatValues: (reading: Reading) => string;
  /** As in `120/80 mmHg`. */
  formatReading: (reading: Reading) => string;
}

export function useReadingFormat(): ReadingFormat {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  function formatUnit(type: IndicatorType): string {
    const unit = INDICATOR_UNITS[type];
    return unit === 'bpm' || unit === 'steps' ? t(`indicators.units.${unit}`) : unit;
  }

  function formatValue(type: IndicatorType, value: number): string {
    return formatNumber(value, type === 'bmi' ? 1 : undefined);
  }

  function formatValues({ type, value, diastolic }: Reading): string {
    const values = diastolic === null ? [value] : [value, diastolic];
    return values.map((item) => formatValue(type, item)).join('/');
  }

  return {
    formatUnit,
    formatValue,
    formatValues,
    formatReading: (reading) => `${formatValues(reading)} ${formatUnit(reading.type)}`,
  };
}
