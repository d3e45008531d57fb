import { hasErrorCode } from '@portal/contract/errors';
import { routes } from '@portal/contract/route-table';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDiscardConfirmation } from '../../navigation/use-discard-confirmation';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { HospitalCallButton } from '../../ui/contact-buttons';
import { DetailRow } from '../../ui/detail-row';
import { EmailField } from '../../ui/forms/email-field';
import { createSchemaResolver } from '../../ui/forms/schema-resolver';
import { ErrorNotice, Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { useAccount } from '../account/account-queries';
import { ChangedStep } from './changed-step';
import { useRequestEmailChange, type EmailChallenge } from './contact-change-queries';
import { EmailCodesStep } from './email-codes-step';

function AddressStep({
  initialEmail,
  onRequested,
}: {
  initialEmail: string;
  onRequested: (challenge: EmailChallenge) => void;
}): ReactNode {
  const { t } = useTranslation();
  const account = useAccount().data;
  const requestChange = useRequestEmailChange(onRequested);

  const { control, handleSubmit, formState } = useForm({
    resolver: createSchemaResolver(routes.requestEmailChange.body),
    defaultValues: { email: initialEmail },
  });
  const submitForm = (): void => void handleSubmit(({ email }) => requestChange.start(email))();
  useDiscardConfirmation(formState.isDirty);

  return (
    <Screen
      title={t('accountSecurity.email.title')}
      footer={
        <Button
          label={t('accountSecurity.email.sendCodes')}
          isLoading={requestChange.isPending}
          onPress={submitForm}
        />
      }
    >
      <AppText color="textSecondary">{t('accountSecurity.email.introduction')}</AppText>
      <EmailField
        control={control}
        name="email"
        label={t('accountSecurity.email.newValue')}
        onSubmitEditing={submitForm}
      />
      {hasErrorCode(requestChange.error, 'relative_email_is_own') ? (
        <Notice tone="danger" message={t('accountSecurity.email.relativeAddress')} />
      ) : (
        <ErrorNotice error={requestChange.error} />
      )}
      <Card>
        {account && (
          <DetailRow label={t('accountSecurity.email.currentValue')} value={account.email} />
        )}
        <AppText variant="caption" color="textSecondary">
          {t('accountSecurity.email.lostAccess')}
        </AppText>
        <HospitalCallButton />
      </Card>
    </Screen>
  );
}

export function ChangeEmailScreen(): ReactNode {
  const [challenge, setChallenge] = useState<EmailChallenge>();
  const [step, setStep] = useState<'address' | 'codes' | 'changed'>('address');

  if (!challenge || step === 'address') {
    return (
      <AddressStep
        initialEmail={challenge?.email ?? ''}
        onRequested={(newChallenge) => {
          setChallenge(newChallenge);
          setStep('codes');
        }}
      />
    );
  }
  if (step === 'changed') return <ChangedStep field="email" newValue={challenge.email} />;

  return (
    <EmailCodesStep
      challenge={challenge}
      onResent={setChallenge}
      onCorrect={() => setStep('address')}
      onChanged={() => setStep('changed')}
    />
  );
}
