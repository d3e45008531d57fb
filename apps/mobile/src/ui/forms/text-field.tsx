import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FieldFrame } from './field-frame';
import { TextBox, type TextBoxProps } from './text-box';
import { useFormField, type FormFieldProps } from './use-form-field';

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  errorMessage,
  ...inputProps
}: FormFieldProps<Values, Output> & TextBoxProps): ReactNode {
  const { value, error, setValue, registerInput } = useFormField({ control, name, errorMessage });

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextBox
        ref={registerInput}
        aria-label={label}
        accessibilityHint={error ?? hint}
        value={value}
        onChangeText={setValue}
        isInvalid={Boolean(error)}
        {...inputProps}
      />
    </FieldFrame>
  );
}
