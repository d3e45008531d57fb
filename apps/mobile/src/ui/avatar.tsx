import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { AppText } from './app-text';
import { RADIUS, TONE_COLORS, useColors, type Tint } from './theme';

function getInitials(name: string): string {
  const initials = name.split(/\s+/).map((word) => [...word][0]);
  return (initials.length > 1 ? [initials[0], initials.at(-1)] : initials).join('').toUpperCase();
}

/** Shows the initials of `name` until `photoUrl` has loaded, and when there is no photo. */
export function Avatar({
  name,
  photoUrl,
  tone = 'purple',
  size = 44,
}: {
  name: string;
  photoUrl?: string | null;
  tone?: Tint;
  size?: number;
}): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];

  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <AppText
        variant="bodyStrong"
        color={foreground}
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </AppText>
      {photoUrl ? <Image source={{ uri: photoUrl }} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
