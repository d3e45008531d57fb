import type { IndicatorType } from '@portal/contract/indicator-rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sparkline } from '../../ui/charts/sparkline';
import { useReadingFormat } from './use-reading-format';

/** Renders nothing until `trend` has the means of two days. */
export function IndicatorSparkline({
  type,
  trend,
}: {
  type: IndicatorType;
  trend: number[];
}): ReactNode {
  const { t } = useTranslation();
  const { formatReading } = useReadingFormat();
  if (trend.length < 2) return null;

  const [first, last] = [...trend.slice(0, 1), ...trend.slice(-1)].map((value) =>
    formatReading({ type, value, diastolic: null }),
  );
  const labelKey = type === 'bloodPressure' ? 'home.systolicTrend' : 'home.trend';

  return <Sparkline values={trend} label={t(labelKey, { first, last, dayCount: trend.length })} />;
}
