import { ApiError } from '@portal/contract/errors';
import { routes } from '@portal/contract/route-table';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDiscardConfirmation } from '../../navigation/use-discard-confirmation';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { CodeField } from '../../ui/forms/code-field';
import { createSchemaResolver } from '../../ui/forms/schema-resolver';
import { OutcomeNotice } from '../../ui/outcome-notice';
import { Screen } from '../../ui/screen';
import { useAccount } from '../account/account-queries';
import { CodeHelp } from './code-help';
import {
  useConfirmEmailChange,
  useRequestEmailChange,
  type EmailChallenge,
} from './contact-change-queries';

const codesSchema = routes.confirmEmailChange.body.omit({ email: true });
const CODE_FIELDS = ['currentAddressCode', 'newAddressCode'] as const;

interface EmailCodesStepProps {
  challenge: EmailChallenge;
  onResent: (challenge: EmailChallenge) => void;
  onCorrect: () => void;
  onChanged: () => void;
}

function findRefusedField(error: unknown): (typeof CODE_FIELDS)[number] | undefined {
  const refusedField = error instanceof ApiError ? error.errors?.[0]?.field : undefined;
  return CODE_FIELDS.find((field) => field === refusedField);
}

export function EmailCodesStep({
  challenge,
  onResent,
  onCorrect,
  onChanged,
}: EmailCodesStepProps): ReactNode {
  const { t } = useTranslation();
  const addressByField = {
    currentAddressCode: useAccount().data?.email,
    newAddressCode: challenge.email,
  };
  useDiscardConfirmation(true);

  const [isResent, setIsResent] = useState(false);
  const resend = useRequestEmailChange((newChallenge) => {
    setIsResent(true);
    onResent(newChallenge);
  });

  const confirmChange = useConfirmEmailChange(challenge.email, onChanged);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: createSchemaResolver(codesSchema),
  });
  const submitForm = (): void => void handleSubmit(confirmChange.start)();

  const refusedField = findRefusedField(confirmChange.error);
  useEffect(() => {
    if (refusedField) setError(refusedField, { type: 'server' }, { shouldFocus: true });
  }, [refusedField, setError]);

  return (
    <Screen
      title={t('accountSecurity.email.title')}
      footer={
        <Button
          label={t('accountSecurity.email.confirm')}
          isLoading={confirmChange.isPending}
          onPress={submitForm}
        />
      }
    >
      <AppText variant="heading">{t('accountSecurity.email.codesTitle')}</AppText>
      {CODE_FIELDS.map((field, index) => (
        <CodeField
          key={field}
          control={control}
          name={field}
          label={t(`accountSecurity.email.${field}`)}
          hint={addressByField[field]}
          errorMessage={
            formState.errors[field]?.type === 'server'
              ? t('errors.invalid_code')
              : t('signIn.codeError', { digitCount: challenge[`${field}Length`] })
          }
          autoFocus={index === 0}
          onSubmitEditing={submitForm}
        />
      ))}
      {!refusedField && <OutcomeNotice action={confirmChange} />}
      <CodeHelp
        field="email"
        newValue={challenge.email}
        resend={resend}
        isResent={isResent}
        onCorrect={onCorrect}
      />
    </Screen>
  );
}
