import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, TextInput, type TextStyle } from 'react-native';
import {
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  TEXT_STYLES,
  useColors,
  type Colors,
} from '../theme';

export type TextBoxProps = ComponentProps<typeof TextInput>;

export function getInputBoxStyle(
  colors: Colors,
  isInvalid: boolean,
): Pick<
  TextStyle,
  'minHeight' | 'padding' | 'borderWidth' | 'borderRadius' | 'borderColor' | 'backgroundColor'
> {
  return {
    minHeight: MIN_TOUCH_SIZE,
    padding: SPACING.md,
    borderWidth: isInvalid ? 2 : 1,
    borderRadius: RADIUS.control,
    borderColor: isInvalid ? colors.danger : colors.outline,
    backgroundColor: colors.surface,
  };
}

/** A themed `TextInput` without a visible label. */
export function TextBox({
  isInvalid = false,
  style,
  ...inputProps
}: TextBoxProps & { isInvalid?: boolean }): ReactNode {
  const colors = useColors();

  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      style={[
        getInputBoxStyle(colors, isInvalid),
        { color: colors.text, fontSize: TEXT_STYLES.body.fontSize },
        inputProps.multiline && styles.multiline,
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({ multiline: { minHeight: 96, textAlignVertical: 'top' } });
