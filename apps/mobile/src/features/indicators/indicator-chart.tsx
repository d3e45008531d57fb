import type { IndicatorType } from '@portal/contract/indicator-rules';
import type { ChartRange, IndicatorChart, IndicatorChartPoint } from '@portal/contract/indicators';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/app-text';
import type { ChartPoint, ChartSeries, ReferenceBand } from '../../ui/charts/chart-scales';
import { LineChart } from '../../ui/charts/line-chart';
import { MeanHeadline } from './mean-headline';
import { useReadingFormat } from './use-reading-format';

interface IndicatorSeries extends ChartSeries {
  points: Required<ChartPoint>[];
}

/** Returns the lines and their target bands in the account's unit. */
function useSeries(type: IndicatorType, { points, target }: IndicatorChart): IndicatorSeries[] {
  const { t } = useTranslation();
  const { convertValue } = useReadingFormat();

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

  function convertLimits(
    min: number | null = null,
    max: number | null = null,
  ): ReferenceBand | undefined {
    if (min === null && max === null) return undefined;

    return {
      low: min === null ? null : convertValue(type, min),
      high: max === null ? null : convertValue(type, max),
    };
  }

  const valueSeries = {
    points: points.map(convertValuePoint),
    band: convertLimits(target?.min, target?.max),
  };
  if (type !== 'bloodPressure') return [{ ...valueSeries, label: t(`indicators.types.${type}`) }];

  return [
    { ...valueSeries, label: t('indicators.systolic') },
    {
      label: t('indicators.diastolic'),
      points: points.flatMap(convertDiastolicPoint),
      band: convertLimits(target?.diastolicMin, target?.diastolicMax),
    },
  ];
}

/** States the extremes and the target of each series. */
function useTextEquivalent(
  type: IndicatorType,
  series: IndicatorSeries[],
): { summary: string; bandDescription: string } {
  const { t } = useTranslation();
  const { formatUnit, formatConvertedValue } = useReadingFormat();
  const unit = formatUnit(type);
  const formatValue = (value: number): string => formatConvertedValue(type, value);

  function describeBand({ label: name, band }: IndicatorSeries): string {
    if (!band) return '';

    const min = band.low === null ? null : formatValue(band.low);
    const max = band.high === null ? null : formatValue(band.high);

    if (min === null) return t('indicators.target.atMost', { name, max, unit });
    if (max === null) return t('indicators.target.atLeast', { name, min, unit });
    return t('indicators.target.between', { name, min, max, unit });
  }

  function describeExtremes({ label: name, points }: IndicatorSeries): string {
    const min = formatValue(Math.min(...points.map((point) => point.min)));
    const max = formatValue(Math.max(...points.map((point) => point.max)));

    return t('indicators.chart.summary', { name, min, max, unit });
  }

  return {
    summary: series.map(describeExtremes).join('\n'),
    bandDescription: series.map(describeBand).join(' ').trim(),
  };
}

interface IndicatorLineChartProps {
  type: IndicatorType;
  range: ChartRange;
  chart: IndicatorChart;
}

function PopulatedChart({ type, range, chart }: IndicatorLineChartProps): ReactNode {
  const { t } = useTranslation();
  const { formatUnit, formatConvertedValue, formatAxisValue } = useReadingFormat();
  const series = useSeries(type, chart);
  const { summary, bandDescription } = useTextEquivalent(type, series);
  const { startDate, endDate, statistics } = chart;

  const headline = statistics && statistics.mean !== null && (
    <MeanHeadline
      mean={{ type, value: statistics.mean, diastolic: statistics.diastolicMean }}
      statistics={statistics}
      range={range}
    />
  );

  return (
    <LineChart
      label={t('indicators.chart.label', { name: t(`indicators.types.${type}`) })}
      unit={formatUnit(type)}
      headline={headline}
      summary={summary}
      series={series}
      bandLabel={t('indicators.target.legend')}
      bandDescription={bandDescription}
      timeRange={[startDate, endDate]}
      formatValue={(value) => formatConvertedValue(type, value)}
      formatAxisValue={(value) => formatAxisValue(type, value)}
    />
  );
}

export function IndicatorLineChart(props: IndicatorLineChartProps): ReactNode {
  const { t } = useTranslation();
  if (props.chart.points.length > 0) return <PopulatedChart {...props} />;

  return (
    <AppText color="textSecondary" isCentered>
      {t('indicators.chart.empty')}
    </AppText>
  );
}
