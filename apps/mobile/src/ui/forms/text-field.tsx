import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../layout';
import { FieldFrame } from './field-frame';
import { TextBox, type TextBoxProps } from './text-box';
import { useFormField, type FormFieldProps } from './use-form-field';

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  errorMessage,
  accessory,
  ...inputProps
}: FormFieldProps<Values, Output> &
  TextBoxProps & {
    /** A control beside the input. It wraps under the input when the text is large. */
    accessory?: ReactNode;
  }): ReactNode {
  const { value, error, setValue, registerInput } = useFormField({ control, name, errorMessage });

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Row gap="sm" isWrapping>
        <Column style={styles.input}>
          <TextBox
            ref={registerInput}
            aria-label={label}
            accessibilityHint={error ?? hint}
            value={value}
            onChangeText={setValue}
            isInvalid={Boolean(error)}
            {...inputProps}
          />
        </Column>
        {accessory ? <Column style={styles.accessory}>{accessory}</Column> : null}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { flexGrow: 1, flexBasis: 96 },
  accessory: { maxWidth: '100%' },
});
