import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../app-text';
import { Column, Row } from '../layout';
import { FieldFrame } from './field-frame';
import { TextBox } from './text-box';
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

/** Three labelled inputs, so the order of day and month is never ambiguous. The value is `YYYY-MM-DD`. */
export function BirthDateField<Values extends FieldValues, Output>({
  allowsAutofill,
  ...fieldProps
}: FormFieldProps<Values, Output> & { allowsAutofill: boolean }): ReactNode {
  const { t } = useTranslation();
  const { value, error, setValue, registerInput } = useFormField(fieldProps);
  const [parts, setParts] = useState(() => splitDate(value));

  function updateParts(nextParts: DateParts): void {
    setParts(nextParts);
    setValue(
      `${nextParts.year}-${nextParts.month.padStart(2, '0')}-${nextParts.day.padStart(2, '0')}`,
    );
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
              autoComplete={allowsAutofill ? `birthdate-${name}` : 'off'}
              keyboardType="number-pad"
              maxLength={digitCount}
              isInvalid={Boolean(error)}
              value={parts[name]}
              onChangeText={(text) => updateParts({ ...parts, [name]: text })}
            />
          </Column>
        ))}
      </Row>
    </FieldFrame>
  );
}
