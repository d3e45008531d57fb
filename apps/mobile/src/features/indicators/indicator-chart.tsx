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

/** The text equivalent of the chart: one line per series, with its extremes and its target. */
function useSummary(type: IndicatorType, series: IndicatorSeries[]): string {
  const { t } = useTranslation();
  const { formatUnit, formatConvertedValue } = useReadingFormat();
  const formatValue = (value: number): string => formatConvertedValue(type, value);

  function describeBand({ low, high }: ReferenceBand): string {
    const min = low === null ? '' : formatValue(low);
    const max = high === null ? '' : formatValue(high);

    if (low === null) return t('indicators.target.atMost', { max });
    if (high === null) return t('indicators.target.atLeast', { min });
    return t('indicators.target.between', { min, max });
  }

  function describeSeries({ label, points, band }: IndicatorSeries): string {
    const extremes = t('indicators.chart.summary', {
      name: label,
      min: formatValue(Math.min(...points.map((point) => point.min))),
      max: formatValue(Math.max(...points.map((point) => point.max))),
      unit: formatUnit(type),
    });
    return band ? `${extremes} ${describeBand(band)}` : extremes;
  }

  return series.map(describeSeries).join('\n');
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
  const summary = useSummary(type, series);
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
