import { SHORT_CODE_LENGTH, verificationCodeSchema } from '@portal/contract/fields';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { CodeField } from './code-field';
import { createSchemaResolver } from './schema-resolver';

const codeFormSchema = z.object({ verificationCode: verificationCodeSchema });

/** A form of one emailed code. The screen places `codeField`, and its footer calls `submitForm`. */
export function useCodeForm(
  codeLength: number | null,
  onSubmit: (verificationCode: string) => void,
): {
  codeField: ReactNode;
  submitForm: () => void;
} {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ resolver: createSchemaResolver(codeFormSchema) });
  const submitForm = (): void => void handleSubmit((values) => onSubmit(values.verificationCode))();

  // The schema accepts either length, because it can change between the response and the email.
  const digitCount = codeLength ?? SHORT_CODE_LENGTH;
  const codeField = (
    <CodeField
      control={control}
      name="verificationCode"
      label={t('signIn.code', { digitCount })}
      errorMessage={t('signIn.codeError', { digitCount })}
      onSubmitEditing={submitForm}
    />
  );
  return { codeField, submitForm };
}
