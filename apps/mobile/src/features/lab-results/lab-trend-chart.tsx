import { getCalendarDate } from '@portal/contract/calendar-dates';
import type { LabTrend, LabValue } from '@portal/contract/lab-results';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { AppText } from '../../ui/app-text';
import { Card } from '../../ui/card';
import { LineChart } from '../../ui/charts/line-chart';
import { Notice } from '../../ui/notice';
import { useLabFormat } from './use-lab-format';

const MIN_POINT_COUNT = 2;

/** A result such as "< 5" has no position on the value axis. */
function isExactNumber(labValue: LabValue): labValue is LabValue & { value: number } {
  return labValue.value !== null && labValue.comparator === null;
}

function hasSameLimits(first: LabValue, second: LabValue): boolean {
  return first.rangeLow === second.rangeLow && first.rangeHigh === second.rangeHigh;
}

export function LabTrendChart({ trend }: { trend: LabTrend }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatAmount, formatResult, formatReferenceRange } = useLabFormat();

  const plottedValues = trend.values.filter(isExactNumber).reverse();
  const [oldest] = plottedValues;
  const latest = plottedValues.at(-1);
  if (!oldest || !latest) return null;
  if (plottedValues.length < MIN_POINT_COUNT)
    return <Notice tone="neutral" message={t('labResults.trend.singleResult')} />;

  const { rangeLow: low, rangeHigh: high } = latest;
  // One band across results with different ranges would contradict some of their flags.
  const hasCommonRange = plottedValues.every((labValue) => hasSameLimits(labValue, latest));
  const hasBand = hasCommonRange && (low !== null || high !== null);
  const points = plottedValues.map(({ effectiveAt, hasTime, value }) => ({
    time: hasTime ? effectiveAt : getCalendarDate(effectiveAt),
    value,
  }));

  return (
    <Card>
      <LineChart
        label={t('labResults.trend.chartLabel', { name: trend.name })}
        unit={trend.unit ?? ''}
        series={[
          {
            label: t('labResults.trend.seriesLabel'),
            points,
            band: hasBand ? { low, high } : undefined,
          },
        ]}
        bandLabel={t('labResults.trend.bandLabel')}
        bandDescription={t('labResults.range', { range: formatReferenceRange(latest) })}
        formatValue={formatAmount}
        summary={t('labResults.trend.summary', {
          oldestResult: formatResult(oldest),
          oldestDate: formatDate(oldest.effectiveAt),
          latestResult: formatResult(latest),
          latestDate: formatDate(latest.effectiveAt),
        })}
      />
      {!hasCommonRange && (
        <AppText variant="caption">{t('labResults.trend.differentRanges')}</AppText>
      )}
      {plottedValues.length < trend.values.length && (
        <AppText variant="caption">{t('labResults.trend.omittedResults')}</AppText>
      )}
    </Card>
  );
}
