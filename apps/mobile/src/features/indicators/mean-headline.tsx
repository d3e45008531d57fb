import type { Reading } from '@portal/contract/indicator-rules';
import type { IndicatorStatistics, Means } from '@portal/contract/indicator-statistics';
import type { ChartRange } from '@portal/contract/indicators';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { ChartHeadline } from '../../ui/charts/chart-headline';
import { IconLine } from '../../ui/icon-line';
import { describeChange } from './mean-change';
import { useUnitPreferences } from './unit-preferences-provider';
import { useReadingFormat } from './use-reading-format';

const ICON_BY_DIRECTION = {
  lower: TrendingDown,
  higher: TrendingUp,
  same: MoveRight,
  mixed: ArrowUpDown,
};

function ChangeLine({
  mean,
  change,
  range,
}: {
  mean: Reading;
  change: Means;
  range: ChartRange;
}): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { formatUnit } = useReadingFormat();
  const { getUnit } = useUnitPreferences();

  const { direction, amount } = describeChange(mean, change, getUnit(mean.type), formatNumber);
  const text = t(`indicators.change.${direction}`, {
    amount: mean.type === 'bloodPressure' ? amount : `${amount} ${formatUnit(mean.type)}`,
    period: t(`indicators.change.periods.${range}`),
  });

  return <IconLine icon={ICON_BY_DIRECTION[direction]} text={text} />;
}

export function MeanHeadline({
  mean,
  statistics: { count, change },
  range,
}: {
  mean: Reading;
  statistics: IndicatorStatistics;
  range: ChartRange;
}): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { formatValues, formatUnit } = useReadingFormat();
  const captionKey = mean.type === 'steps' ? 'meanOfDays' : 'meanOfReadings';

  return (
    <ChartHeadline
      caption={t(`indicators.statistics.${captionKey}`, { count, countText: formatNumber(count) })}
      value={formatValues(mean)}
      unit={formatUnit(mean.type)}
    >
      {change && <ChangeLine mean={mean} change={change} range={range} />}
    </ChartHeadline>
  );
}
