import { getCalendarDate } from '@portal/contract/calendar-dates';
import type { IndicatorType } from '@portal/contract/indicator-rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { openScreen } from '../../navigation/open-screen';
import { useRelativeTime } from '../../time/use-relative-time';
import { AppText } from '../../ui/app-text';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { SPACING, TEXT_STYLES } from '../../ui/theme';
import { EntryBadges } from './entry-badges';
import { INDICATOR_ICONS } from './indicator-icons';
import { IndicatorSparkline } from './indicator-sparkline';
import { useReadingFormat } from './use-reading-format';
import type { VisibleEntry } from './visible-entries';

interface IndicatorTileProps {
  type: IndicatorType;
  entry: VisibleEntry | undefined;
  /** Shown when there is no `entry`. */
  placeholder?: string;
  /** Daily means, oldest first. */
  trend?: number[];
}

/** A cell of a `TileGrid`. */
export function IndicatorTile({
  type,
  entry,
  placeholder,
  trend = [],
}: IndicatorTileProps): ReactNode {
  const { t } = useTranslation();
  const { formatAge, formatRelativeDate } = useRelativeTime();
  const { formatValues, formatUnit } = useReadingFormat();

  function formatReadingAge(measuredAt: string): string {
    // A step total covers its whole day.
    return type === 'steps'
      ? formatRelativeDate(getCalendarDate(measuredAt))
      : formatAge(measuredAt);
  }

  return (
    <Card style={styles.tile} onPress={() => openScreen(`/indicators/${type}`)}>
      <Row gap="sm">
        <Icon icon={INDICATOR_ICONS[type]} size={18} />
        <AppText variant="captionStrong">{t(`indicators.types.${type}`)}</AppText>
      </Row>
      {entry ? (
        <AppText variant="caption" color="textSecondary" style={styles.reading}>
          <AppText style={TEXT_STYLES.heading}>{formatValues(entry)}</AppText> {formatUnit(type)}
        </AppText>
      ) : (
        <AppText aria-hidden color="outline" style={TEXT_STYLES.heading}>
          –
        </AppText>
      )}
      <IndicatorSparkline type={type} trend={trend} />
      <AppText variant="caption" color="textSecondary">
        {entry ? formatReadingAge(entry.measuredAt) : placeholder}
      </AppText>
      {entry && <EntryBadges entry={entry} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, justifyContent: 'flex-start', padding: SPACING.md, gap: 2 },
  reading: { lineHeight: TEXT_STYLES.heading.lineHeight },
});
