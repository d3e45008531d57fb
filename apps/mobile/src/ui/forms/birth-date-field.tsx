import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { DatePartsField } from './date-parts-field';
import type { FormFieldProps } from './use-form-field';

export function BirthDateField<Values extends FieldValues, Output>({
  allowsAutofill,
  ...fieldProps
}: FormFieldProps<Values, Output> & { allowsAutofill: boolean }): ReactNode {
  return (
    <DatePartsField
      {...fieldProps}
      getInputProps={(name) => ({ autoComplete: allowsAutofill ? `birthdate-${name}` : 'off' })}
    />
  );
}
