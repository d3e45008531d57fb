import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from './text-field';
import type { FormFieldProps } from './use-form-field';

/** For the user's own address, which the system can fill in. */
export function EmailField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output> & { autoFocus?: boolean; onSubmitEditing: () => void },
): ReactNode {
  const { t } = useTranslation();

  return (
    <TextField
      {...props}
      errorMessage={t('signIn.emailError')}
      keyboardType="email-address"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
    />
  );
}
