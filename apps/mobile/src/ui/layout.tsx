import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { SPACING } from './theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible, style, ...viewProps }: ColumnProps): ReactNode {
  return (
    <View style={[gap && { gap: SPACING[gap] }, isFlexible && { flex: 1 }, style]} {...viewProps} />
  );
}

export function Row({
  gap = 'md',
  isWrapping,
  style,
  ...columnProps
}: ColumnProps & { isWrapping?: boolean }): ReactNode {
  return (
    <Column
      gap={gap}
      style={[
        { flexDirection: 'row', alignItems: 'center' },
        isWrapping && { flexWrap: 'wrap' },
        style,
      ]}
      {...columnProps}
    />
  );
}
