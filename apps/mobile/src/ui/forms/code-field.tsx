import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { TEXT_STYLES } from '../theme';
import { TextField } from './text-field';
import type { FormFieldProps } from './use-form-field';

// At a larger scale, 10 digits would not fit on a screen that is 360 points wide.
const MAX_CODE_FONT_SCALE = 1.4;

/** Has no `maxLength`, which would cut a pasted code that contains spaces. */
export function CodeField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output> & { autoFocus?: boolean; onSubmitEditing: () => void },
): ReactNode {
  return (
    <TextField
      autoFocus
      {...props}
      maxFontSizeMultiplier={MAX_CODE_FONT_SCALE}
      keyboardType="number-pad"
      autoComplete="one-time-code"
      returnKeyType="done"
      style={styles.code}
    />
  );
}

const styles = StyleSheet.create({
  code: { fontSize: TEXT_STYLES.title.fontSize, letterSpacing: 6, textAlign: 'center' },
});
