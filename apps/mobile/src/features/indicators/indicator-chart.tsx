import type { IndicatorType } from '@portal/contract/indicator-rules';
import type { IndicatorChart, IndicatorChartPoint } from '@portal/contract/indicators';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/app-text';
import type { ChartPoint } from '../../ui/charts/chart-scales';
import { LineChart } from '../../ui/charts/line-chart';
import { useReadingFormat } from './use-reading-format';

interface IndicatorSeries {
  label: string;
  points: Required<ChartPoint>[];
}

export function IndicatorLineChart({
  type,
  chart: { startDate, endDate, points },
}: {
  type: IndicatorType;
  chart: IndicatorChart;
}): ReactNode {
  const { t } = useTranslation();
  const { formatUnit, convertValue, formatConvertedValue } = useReadingFormat();
  const name = t(`indicators.types.${type}`);

  if (points.length === 0) {
    return (
      <AppText color="textSecondary" isCentered>
        {t('indicators.chart.empty')}
      </AppText>
    );
  }

  function convertValuePoint({
    date,
    time,
    value,
    min,
    max,
  }: IndicatorChartPoint): Required<ChartPoint> {
    return {
      time: time ? `${date}T${time}` : date,
      value: convertValue(type, value),
      min: convertValue(type, min),
      max: convertValue(type, max),
    };
  }

  function convertDiastolicPoint(point: IndicatorChartPoint): Required<ChartPoint>[] {
    if (!point.diastolic) return [];

    const [value, min, max] = point.diastolic;
    return [convertValuePoint({ ...point, value, min, max })];
  }

  const series: IndicatorSeries[] =
    type === 'bloodPressure'
      ? [
          { label: t('indicators.systolic'), points: points.map(convertValuePoint) },
          { label: t('indicators.diastolic'), points: points.flatMap(convertDiastolicPoint) },
        ]
      : [{ label: name, points: points.map(convertValuePoint) }];

  function summarizeSeries(item: IndicatorSeries): string {
    return t('indicators.chart.summary', {
      name: item.label,
      min: formatConvertedValue(type, Math.min(...item.points.map((point) => point.min))),
      max: formatConvertedValue(type, Math.max(...item.points.map((point) => point.max))),
      unit: formatUnit(type),
    });
  }

  return (
    <LineChart
      label={t('indicators.chart.label', { name })}
      unit={formatUnit(type)}
      summary={series.map(summarizeSeries).join('\n')}
      series={series}
      timeRange={[startDate, endDate]}
      formatValue={(value) => formatConvertedValue(type, value)}
    />
  );
}
