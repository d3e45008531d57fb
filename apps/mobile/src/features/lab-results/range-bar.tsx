import type { LabValue } from '@portal/contract/lab-results';
import { computeRangeFlag } from '@portal/contract/range-flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { AppText } from '../../ui/app-text';
import { RADIUS, SPACING, TONE_COLORS, useColors } from '../../ui/theme';
import { getFlagTone } from './lab-badges';
import type { RangeBarLayout } from './range-bar-layout';
import { useLabFormat } from './use-lab-format';

const TRACK_HEIGHT = 8;
const MARKER_SIZE = 18;

function formatPercentage(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}

/** A screen reader reads its label with the enclosing row. */
export function RangeBar({
  labValue,
  layout,
}: {
  labValue: LabValue;
  layout: RangeBarLayout;
}): ReactNode {
  const { t } = useTranslation();
  const { formatLimits, formatReferenceRange } = useLabFormat();
  const colors = useColors();
  const { low, high } = formatLimits(labValue);
  const rangeFlag = computeRangeFlag(labValue) ?? 'normal';

  const bandStyle = {
    left: formatPercentage(layout.bandStart),
    width: formatPercentage(layout.bandEnd - layout.bandStart),
    backgroundColor: colors.rangeBand,
  };
  const markerStyle = {
    left: formatPercentage(layout.markerPosition),
    backgroundColor: colors[TONE_COLORS[getFlagTone(labValue.flag)].foreground],
    borderColor: colors.surface,
  };

  return (
    <View
      role="img"
      aria-label={t(`labResults.rangeBar.${rangeFlag}`, { range: formatReferenceRange(labValue) })}
    >
      <View style={[styles.track, { backgroundColor: colors.divider }]}>
        <View style={[styles.band, bandStyle]} />
        <View style={[styles.marker, markerStyle]} />
      </View>
      <View aria-hidden style={styles.limits}>
        {[low, high].map((limit, index) => (
          <AppText
            key={index}
            variant="caption"
            color="textSecondary"
            isCentered
            style={styles.limit}
          >
            {limit}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: TRACK_HEIGHT, marginVertical: SPACING.xs, borderRadius: RADIUS.full },
  band: { position: 'absolute', height: TRACK_HEIGHT, borderRadius: RADIUS.full },
  marker: {
    position: 'absolute',
    top: (TRACK_HEIGHT - MARKER_SIZE) / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 2,
    borderRadius: RADIUS.full,
  },
  limits: { flexDirection: 'row' },
  // The centre of each half is the position of its limit.
  limit: { width: '50%' },
});
