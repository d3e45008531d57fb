import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../app-text';
import { Column, Row } from '../layout';
import { FieldFrame } from './field-frame';
import { TextBox, type TextBoxProps } from './text-box';
import { useFormField, type FormFieldProps } from './use-form-field';

const DATE_PARTS = [
  { name: 'day', digitCount: 2 },
  { name: 'month', digitCount: 2 },
  { name: 'year', digitCount: 4 },
] as const;

type DateParts = Record<'day' | 'month' | 'year', string>;

function splitDate(date: string): DateParts {
  const [year = '', month = '', day = ''] = date.split('-');
  return { day, month, year };
}

/** Leaves out the empty parts at the end, so a year alone gives `YYYY`. */
function joinDateParts({ year, month, day }: DateParts): string {
  return [year, month, day]
    .map((part) => part && part.padStart(2, '0'))
    .join('-')
    .replace(/-+$/, '');
}

/** Three labelled inputs, so the order of day and month is never ambiguous. */
export function DatePartsField<Values extends FieldValues, Output>({
  getInputProps,
  ...fieldProps
}: FormFieldProps<Values, Output> & {
  getInputProps?: (partName: keyof DateParts) => TextBoxProps;
}): ReactNode {
  const { t } = useTranslation();
  const { value, error, setValue, registerInput } = useFormField(fieldProps);
  const [parts, setParts] = useState(() => splitDate(value));

  function updateParts(nextParts: DateParts): void {
    setParts(nextParts);
    setValue(joinDateParts(nextParts));
  }

  return (
    <FieldFrame label={fieldProps.label} hint={fieldProps.hint} error={error}>
      <Row>
        {DATE_PARTS.map(({ name, digitCount }) => (
          <Column key={name} gap="xs" style={{ flex: digitCount + 2 }}>
            <AppText aria-hidden variant="caption" color="textSecondary">
              {t(`common.dateParts.${name}`)}
            </AppText>
            <TextBox
              ref={name === 'day' ? registerInput : undefined}
              aria-label={t(`common.dateParts.${name}`)}
              accessibilityHint={fieldProps.label}
              autoComplete="off"
              keyboardType="number-pad"
              maxLength={digitCount}
              isInvalid={Boolean(error)}
              value={parts[name]}
              onChangeText={(text) => updateParts({ ...parts, [name]: text })}
              {...getInputProps?.(name)}
            />
          </Column>
        ))}
      </Row>
    </FieldFrame>
  );
}
