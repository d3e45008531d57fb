import type { IndicatorType } from '@portal/contract/indicator-rules';
import type { ChartRange, IndicatorChart } from '@portal/contract/indicators';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../../offline/connection-provider';
import { AppText } from '../../ui/app-text';
import { Card } from '../../ui/card';
import { QueryView, type ViewableQuery } from '../../ui/query-view';
import { IndicatorLineChart } from './indicator-chart';
import { StatisticsRow } from './statistics-row';

export function ChartCard({
  type,
  range,
  query,
}: {
  type: IndicatorType;
  range: ChartRange;
  query: ViewableQuery<IndicatorChart>;
}): ReactNode {
  const { t } = useTranslation();
  const { isOnline } = useConnection();

  if (!isOnline && !query.data) {
    return (
      <Card>
        <AppText color="textSecondary" isCentered>
          {t('indicators.chart.offline')}
        </AppText>
      </Card>
    );
  }

  return (
    <QueryView query={query}>
      {(chart) => (
        <Card>
          <IndicatorLineChart key={`${type}/${range}`} type={type} range={range} chart={chart} />
          {type !== 'height' && <StatisticsRow type={type} range={range} chart={chart} />}
        </Card>
      )}
    </QueryView>
  );
}
