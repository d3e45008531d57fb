import type { IndicatorType } from '@portal/contract/indicator-rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import { openScreen } from '../../navigation/open-screen';
import { AppText } from '../../ui/app-text';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { SPACING, TEXT_STYLES } from '../../ui/theme';
import { EntryBadges } from './entry-badges';
import { INDICATOR_ICONS } from './indicator-icons';
import { useReadingFormat } from './use-reading-format';
import type { VisibleEntry } from './visible-entries';

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

interface IndicatorTileProps {
  type: IndicatorType;
  entry: VisibleEntry | undefined;
  /** Shown when there is no `entry`. */
  placeholder?: string;
}

/** A cell of a wrapping `Row`. It takes half the width, or all of it when the text is large. */
export function IndicatorTile({ type, entry, placeholder }: IndicatorTileProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatValues, formatUnit } = useReadingFormat();
  const { fontScale } = useWindowDimensions();

  return (
    <Card
      style={[styles.tile, { flexBasis: fontScale > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '45%' }]}
      onPress={() => openScreen(`/indicators/${type}`)}
    >
      <Row gap="sm">
        <Icon icon={INDICATOR_ICONS[type]} size={20} />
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
      <AppText variant="caption" color="textSecondary">
        {entry ? formatDate(entry.measuredAt) : placeholder}
      </AppText>
      {entry && <EntryBadges entry={entry} />}
    </Card>
  );
}

export function IndicatorGrid({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row gap="sm" isWrapping style={styles.grid}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: { flexGrow: 1, justifyContent: 'flex-start', padding: SPACING.md, gap: SPACING.xs },
  reading: { lineHeight: TEXT_STYLES.heading.lineHeight },
});
