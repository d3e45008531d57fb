import type { LabTrend } from '@portal/contract/lab-results';
import { router, useLocalSearchParams } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { ListScreen } from '../../ui/list-screen';
import { Notice } from '../../ui/notice';
import { getVisibleData } from '../../ui/query-view';
import { useLabTrend } from './lab-result-queries';
import { LabTrendChart } from './lab-trend-chart';
import { TrendValueRow } from './lab-value-row';

function TrendHeader({ trend }: { trend: LabTrend }): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <AppText variant="heading">{trend.name}</AppText>
      <LabTrendChart key={trend.unit} trend={trend} />
      {trend.otherUnits.length > 0 && (
        <Notice message={t('labResults.trend.otherUnits')}>
          {trend.otherUnits.map(({ unit, valueId }) => (
            <Button
              key={valueId}
              variant="text"
              label={
                unit
                  ? t('labResults.trend.showUnit', { unit })
                  : t('labResults.trend.showWithoutUnit')
              }
              onPress={() => router.setParams({ valueId })}
            />
          ))}
        </Notice>
      )}
    </>
  );
}

export function LabTrendScreen(): ReactNode {
  const { t } = useTranslation();
  const { valueId } = useLocalSearchParams<{ valueId: string }>();
  const trendQuery = useLabTrend(valueId);
  const trend = getVisibleData(trendQuery);

  return (
    <ListScreen
      title={t('labResults.trend.title')}
      hasPatientData
      header={trend && <TrendHeader trend={trend} />}
      query={{ data: trend?.values, error: trendQuery.error, refetch: trendQuery.refetch }}
      isGrouped
      renderItem={(labValue) => <TrendValueRow labValue={labValue} />}
      emptyState={{ icon: ChartLine, title: t('labResults.trend.emptyTitle') }}
    />
  );
}
