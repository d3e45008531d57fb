import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../i18n/use-formatters';
import { AppText } from './app-text';
import { RADIUS, TONE_COLORS, useColors, type Tone } from './theme';

/** Decorative: the adjacent text gives the date. Takes a calendar date or an instant. */
export function DateTile({ date, tone = 'info' }: { date: string; tone?: Tone }): ReactNode {
  const { locale, formatDate } = useFormatters();
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  const textProps = { color: foreground, allowFontScaling: false };

  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors[background] }]}>
      <AppText {...textProps} style={styles.label}>
        {formatDate(date, 'weekday').toLocaleUpperCase(locale)}
      </AppText>
      <AppText {...textProps} style={styles.day}>
        {formatDate(date, 'day')}
      </AppText>
      <AppText {...textProps} style={styles.label}>
        {formatDate(date, 'month').toLocaleUpperCase(locale)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 54, paddingVertical: 6, alignItems: 'center', borderRadius: RADIUS.control },
  label: { fontSize: 12, lineHeight: 14, fontWeight: '600' },
  day: { fontSize: 24, lineHeight: 28, fontWeight: '700' },
});
