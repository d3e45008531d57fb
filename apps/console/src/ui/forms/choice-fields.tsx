import { Checkbox, TextInput, type ComboboxItem } from '@mantine/core';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useMessages } from '../../i18n/language-context.tsx';
import { commonMessages } from '../../i18n/messages/common.ts';
import { CalendarDateInput, parseTypedDate } from '../calendar-date-input.tsx';
import { SearchableSelect } from '../searchable-select.tsx';

interface FieldProps {
  name: string;
  label: string;
}

/** A choice is required. */
export function SelectField({
  name,
  label,
  options,
}: FieldProps & { options: ComboboxItem[] }): ReactNode {
  const { required } = useMessages(commonMessages);
  const { field, fieldState } = useController<Record<string, string>>({
    name,
    rules: { required },
  });

  return (
    <SearchableSelect
      {...field}
      value={field.value || null}
      label={label}
      data={options}
      allowDeselect={false}
      error={fieldState.error?.message}
    />
  );
}

interface ValidatedFieldProps extends FieldProps {
  /** Returns the error text for a complete value, if it has one. */
  validate?: (value: string, values: Record<string, string>) => string | undefined;
}

/** A date is required. */
export function DateField({ name, label, validate }: ValidatedFieldProps): ReactNode {
  const { dates } = useMessages(commonMessages);
  const { field, fieldState } = useController<Record<string, string>>({
    name,
    rules: { required: dates.invalid, validate },
  });

  return (
    <CalendarDateInput
      {...field}
      value={field.value || null}
      label={label}
      error={fieldState.error?.message}
      // By default, a mistyped date would be replaced by the previous one, and that would be submitted.
      fixOnBlur={false}
      onInput={({ currentTarget }) => field.onChange(parseTypedDate(currentTarget.value) ?? '')}
    />
  );
}

/** A time is required. Its value is `HH:MM`. */
export function TimeField({
  name,
  label,
  validate,
  hasInitialFocus,
}: ValidatedFieldProps & { hasInitialFocus?: true }): ReactNode {
  const { required } = useMessages(commonMessages);
  const { field, fieldState } = useController<Record<string, string>>({
    name,
    rules: { required, validate },
  });

  return (
    <TextInput
      {...field}
      type="time"
      data-autofocus={hasInitialFocus}
      label={label}
      error={fieldState.error?.message}
    />
  );
}

export function CheckboxField({ name, label }: FieldProps): ReactNode {
  const { register } = useFormContext();

  return <Checkbox label={label} {...register(name)} />;
}
