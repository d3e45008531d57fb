import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { TONE_COLORS, useColors, type ColorName, type Tint } from './theme';

export type IconComponent = LucideIcon;

/** Decorative: the adjacent text or the enclosing control carries the meaning. */
export const Icon = memo(function Icon({
  icon: Glyph = Circle,
  color = 'brand',
  size = 24,
}: {
  /** Undefined when it was looked up for a value that is newer than this app. */
  icon: IconComponent | undefined;
  color?: ColorName;
  size?: number;
}): ReactNode {
  const colors = useColors();

  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
});

/** An icon on a tinted square. */
export function IconTile({
  icon,
  tone = 'info',
  size = 40,
}: {
  icon: IconComponent;
  tone?: Tint;
  size?: number;
}): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];

  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 4,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[background],
      }}
    >
      <Icon icon={icon} color={foreground} size={size * 0.55} />
    </View>
  );
}
