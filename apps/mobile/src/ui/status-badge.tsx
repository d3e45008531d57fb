import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './app-text';
import { SPACING, TONE_COLORS, useColors, type Tone } from './theme';

interface StatusBadgeProps {
  label: string;
  /** Undefined when it was looked up for a status that is newer than this app. */
  tone: Tone | undefined;
  /** For a status that needs action now, such as a critical result. */
  isSolid?: boolean;
}

export function StatusBadge({ label, tone = 'neutral', isSolid }: StatusBadgeProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[isSolid ? foreground : background] }]}>
      <AppText variant="captionStrong" color={isSolid ? 'surface' : foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: 6,
  },
});
