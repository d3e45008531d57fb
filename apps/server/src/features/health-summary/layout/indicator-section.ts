import type { Language } from '@portal/contract/fields';
import type { DayPart } from '@portal/contract/indicator-statistics';
import type { UnitPreferences } from '@portal/contract/unit-preferences';
import type { TableCell } from 'pdfmake/interfaces.js';
import { MAX_POINT_COUNT } from '../../indicators/chart-repository.ts';
import { INDICATOR_LABELS } from '../../record-export/indicator-labels.ts';
import type { SummaryData, SummaryIndicator } from '../read-summary-data.ts';
import { CHART_WIDTH_POINTS, drawChart } from './draw-chart.ts';
import { createIndicatorFormat, type IndicatorFormat } from './indicator-format.ts';
import { buildDetailedCell, buildSectionTable, type LimitedSection } from './section-table.ts';
import { formatShortDate } from './summary-formats.ts';
import { SUMMARY_MESSAGES, USER_SOURCE_MARK } from './summary-messages.ts';

const COLUMN_POINTS = [114, 52, 68, 65, CHART_WIDTH_POINTS];
const LINES_PER_ROW = 3;

interface RowContext extends IndicatorFormat, Pick<SummaryData, 'startDate' | 'today'> {
  language: Language;
}

function buildChartCell(
  { points, statistics, latest }: SummaryIndicator,
  { startDate, today, language, formatValue }: RowContext,
): TableCell {
  const firstDate = points.at(0)?.date ?? today;
  const lastDate = points.at(-1)?.date ?? today;
  if (firstDate === lastDate) return '';

  const days = points.map(({ date, value, min, max }) => ({ date, mean: value, min, max }));
  const diastolicDays = points.flatMap(({ date, diastolic }) => {
    if (!diastolic) return [];

    const [mean, min, max] = diastolic;
    return { date, mean, min, max };
  });

  return {
    svg: drawChart({
      series: diastolicDays.length > 0 ? [days, diastolicDays] : [days],
      // `points` has only the latest days of a longer period.
      startDate: points.length === MAX_POINT_COUNT ? firstDate : startDate,
      // An entry that was measured east of the hospital can be dated after `today`.
      endDate: lastDate > today ? lastDate : today,
      minValue: statistics.diastolicMin ?? statistics.min ?? latest.value,
      maxValue: statistics.max ?? latest.value,
      formatValue,
      formatDate: (date) => formatShortDate(date, language),
    }),
  };
}

function describeTarget(
  { target, statistics }: SummaryIndicator,
  { language, formatRange }: RowContext,
): string[] {
  if (!target) return [];

  const messages = SUMMARY_MESSAGES[language];
  const range = formatRange(target.min, target.max) || '–';
  const diastolicRange = formatRange(target.diastolicMin, target.diastolicMax);

  return [
    `${messages.target}: ${diastolicRange ? `${range} / ${diastolicRange}` : range}`,
    `${messages.inTarget}: ${statistics.inTargetCount}`,
  ];
}

function describeDayParts(
  { latest, statistics }: SummaryIndicator,
  { language, formatReading }: RowContext,
): string[] {
  if (latest.type !== 'bloodPressure' && latest.type !== 'glucose') return [];

  const dayParts: DayPart[] = ['morning', 'evening'];
  return dayParts.flatMap((dayPart) => {
    const means = statistics[dayPart];
    return means
      ? `${SUMMARY_MESSAGES[language][dayPart]} ${formatReading(means.mean, means.diastolicMean)}`
      : [];
  });
}

function buildIndicatorRow(indicator: SummaryIndicator, context: RowContext): TableCell[] {
  const { latest, statistics } = indicator;
  const { language, unitLabel, formatReading, formatRange } = context;
  const messages = SUMMARY_MESSAGES[language];
  const countLabel = latest.type === 'steps' ? messages.dayCount : messages.readingCount;
  const ranges = [
    formatRange(statistics.min, statistics.max),
    formatRange(statistics.diastolicMin, statistics.diastolicMax),
  ];

  return [
    buildDetailedCell(
      { text: [{ text: INDICATOR_LABELS[latest.type][language], bold: true }, ` ${unitLabel}`] },
      `${countLabel}: ${statistics.count}`,
      ...describeTarget(indicator, context),
    ),
    buildDetailedCell(
      { text: formatReading(latest.value, latest.diastolic), bold: true },
      formatShortDate(latest.measuredAt, language),
    ),
    buildDetailedCell(
      formatReading(statistics.mean, statistics.diastolicMean),
      ...describeDayParts(indicator, context),
    ),
    ranges.filter(Boolean).join(' /\n'),
    buildChartCell(indicator, context),
  ];
}

export function createIndicatorSection(
  { indicators, startDate, today }: SummaryData,
  units: UnitPreferences,
  language: Language,
): LimitedSection {
  const messages = SUMMARY_MESSAGES[language];
  const rows = indicators.map((indicator) => {
    const format = createIndicatorFormat(indicator.latest.type, units, language);
    return buildIndicatorRow(indicator, { ...format, startDate, today, language });
  });

  return (lineCount) => {
    const rowCount = Math.ceil(lineCount / LINES_PER_ROW);
    const omittedNames = indicators
      .slice(rowCount)
      .map(({ latest }) => INDICATOR_LABELS[latest.type][language]);

    return buildSectionTable({
      title: `${messages.indicators} ${USER_SOURCE_MARK}`,
      itemCount: rows.length,
      columnLabels: [messages.latest, messages.mean, messages.range, ''],
      columnPoints: COLUMN_POINTS,
      rows: rows.slice(0, rowCount),
      emptyText: messages.noIndicators,
      omissionText:
        omittedNames.length > 0
          ? `${messages.describeOmitted(omittedNames.length)} (${omittedNames.join(', ')})`
          : '',
    });
  };
}
