import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ChipGroup, type ChoiceOption } from '../choices';
import { FieldFrame } from './field-frame';
import { useFormField, type FormFieldProps } from './use-form-field';

export function ChoiceField<Values extends FieldValues, Output>({
  options,
  ...fieldProps
}: FormFieldProps<Values, Output> & { options: ChoiceOption<string>[] }): ReactNode {
  const { value, error, setValue } = useFormField(fieldProps);

  return (
    <FieldFrame label={fieldProps.label} hint={fieldProps.hint} error={error}>
      <ChipGroup options={options} value={value} onChange={setValue} />
    </FieldFrame>
  );
}
