import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
  type RefCallBack,
} from 'react-hook-form';

export interface FormFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  /** Says how to correct an invalid value. Omit it when the form's errors are translated already. */
  errorMessage?: string;
}

interface FormField {
  value: string;
  error: string | undefined;
  setValue: (value: string) => void;
  /** Lets the form focus the first invalid input. */
  registerInput: RefCallBack;
}

/** Connects a field whose value is a string to react-hook-form. */
export function useFormField<Values extends FieldValues, Output>({
  control,
  name,
  errorMessage,
}: Omit<FormFieldProps<Values, Output>, 'label'>): FormField {
  const { field, fieldState } = useController({ control, name });

  return {
    value: field.value ?? '',
    error: fieldState.error && (errorMessage ?? fieldState.error.message),
    setValue: field.onChange,
    registerInput: field.ref,
  };
}
