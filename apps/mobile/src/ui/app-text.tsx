import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { MAX_FONT_SCALE, TEXT_STYLES, useColors, type ColorName } from './theme';

type TextVariant = keyof typeof TEXT_STYLES;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

const HEADING_VARIANTS: TextVariant[] = ['title', 'heading', 'subheading'];

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();

  return (
    <Text
      role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
