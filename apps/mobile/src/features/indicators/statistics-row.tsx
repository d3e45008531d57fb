import type { DayPart } from '@portal/contract/indicator-statistics';
import type { TargetType } from '@portal/contract/indicator-targets';
import type { ChartRange, IndicatorChart } from '@portal/contract/indicators';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import { openScreen } from '../../navigation/open-screen';
import { AppText } from '../../ui/app-text';
import { Icon, type IconComponent } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useReadingFormat } from './use-reading-format';

const ICON_BY_DAY_PART = { morning: Sunrise, evening: Moon };

interface StatisticsRowProps {
  type: TargetType;
  range: ChartRange;
  chart: IndicatorChart;
}

function CellLabel({ icon, text }: { icon: IconComponent; text: string }): ReactNode {
  return (
    <Row gap="xs">
      <Icon icon={icon} size={16} color="textSecondary" />
      <AppText variant="caption" color="textSecondary">
        {text}
      </AppText>
    </Row>
  );
}

function DayPartCell({
  type,
  chart: { statistics },
  dayPart,
}: StatisticsRowProps & { dayPart: DayPart }): ReactNode {
  const { t } = useTranslation();
  const { formatValues } = useReadingFormat();
  const means = statistics?.[dayPart];
  // The mean of a single entry would repeat the headline.
  if (!means || statistics.count === 1) return null;

  return (
    <Column accessible style={styles.cell}>
      <CellLabel icon={ICON_BY_DAY_PART[dayPart]} text={t(`indicators.statistics.${dayPart}`)} />
      <AppText variant="bodyStrong">
        {formatValues({ type, value: means.mean, diastolic: means.diastolicMean })}
      </AppText>
    </Column>
  );
}

function TargetCell({ type, range, chart: { statistics, target } }: StatisticsRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  return (
    <Touchable
      style={styles.cell}
      onPress={() => openScreen(`/indicator-targets/${type}?range=${range}`)}
    >
      <CellLabel
        icon={Target}
        text={t(target ? 'indicators.statistics.inTarget' : 'indicators.target.name')}
      />
      <Row style={styles.targetValue}>
        <AppText variant="bodyStrong" color="brand">
          {target && statistics
            ? t('indicators.statistics.inTargetCount', {
                inTargetCount: formatNumber(statistics.inTargetCount ?? 0),
                totalCount: formatNumber(statistics.count),
              })
            : t('indicators.target.set')}
        </AppText>
        <Icon icon={ChevronRight} size={18} />
      </Row>
    </Touchable>
  );
}

export function StatisticsRow(props: StatisticsRowProps): ReactNode {
  const colors = useColors();

  return (
    <Row isWrapping style={[styles.row, { borderTopColor: colors.divider }]}>
      <DayPartCell {...props} dayPart="morning" />
      <DayPartCell {...props} dayPart="evening" />
      <TargetCell {...props} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, paddingTop: SPACING.sm, marginBottom: -SPACING.xs },
  cell: { flexGrow: 1, maxWidth: '100%' },
  targetValue: { gap: 0 },
});
