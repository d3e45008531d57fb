import type { PhoneChallenge } from '@portal/contract/contact-changes';
import { routes } from '@portal/contract/route-table';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDiscardConfirmation } from '../../navigation/use-discard-confirmation';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { DetailRow } from '../../ui/detail-row';
import { PhoneField } from '../../ui/forms/phone-field';
import { createSchemaResolver } from '../../ui/forms/schema-resolver';
import { useCodeForm } from '../../ui/forms/use-code-form';
import { ErrorNotice } from '../../ui/notice';
import { OutcomeNotice } from '../../ui/outcome-notice';
import { Screen } from '../../ui/screen';
import { useAccount } from '../account/account-queries';
import { ChangedStep } from './changed-step';
import { CodeHelp } from './code-help';
import { useConfirmPhoneChange, useRequestPhoneChange } from './contact-change-queries';

function NumberStep({
  initialPhone,
  onRequested,
}: {
  initialPhone: string;
  onRequested: (challenge: PhoneChallenge) => void;
}): ReactNode {
  const { t } = useTranslation();
  const account = useAccount().data;
  const requestChange = useRequestPhoneChange(onRequested);

  const { control, handleSubmit, formState } = useForm({
    resolver: createSchemaResolver(routes.requestPhoneChange.body),
    defaultValues: { phone: initialPhone },
  });
  const submitForm = (): void => void handleSubmit(({ phone }) => requestChange.start(phone))();
  useDiscardConfirmation(formState.isDirty);

  return (
    <Screen
      title={t('accountSecurity.phone.title')}
      footer={
        <Button
          label={t('signIn.sendCode')}
          isLoading={requestChange.isPending}
          onPress={submitForm}
        />
      }
    >
      <AppText color="textSecondary">{t('accountSecurity.phone.introduction')}</AppText>
      <PhoneField
        control={control}
        name="phone"
        label={t('accountSecurity.phone.newValue')}
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={requestChange.error} />
      {account && (
        <Card>
          <DetailRow
            label={t('accountSecurity.phone.currentValue')}
            value={account.formattedPhone}
          />
        </Card>
      )}
    </Screen>
  );
}

interface CodeStepProps {
  challenge: PhoneChallenge;
  onResent: (challenge: PhoneChallenge) => void;
  onCorrect: () => void;
  onChanged: () => void;
}

function CodeStep({ challenge, onResent, onCorrect, onChanged }: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const { codeLength, formattedPhone } = challenge;
  useDiscardConfirmation(true);

  const [isResent, setIsResent] = useState(false);
  const resend = useRequestPhoneChange((newChallenge) => {
    setIsResent(true);
    onResent(newChallenge);
  });

  const confirmChange = useConfirmPhoneChange(formattedPhone, onChanged);
  const { codeField, submitForm } = useCodeForm(codeLength, confirmChange.start);

  return (
    <Screen
      title={t('accountSecurity.phone.title')}
      footer={
        <Button
          label={t('accountSecurity.phone.confirm')}
          isLoading={confirmChange.isPending}
          onPress={submitForm}
        />
      }
    >
      <AppText variant="heading">{t('signIn.codeTitle')}</AppText>
      <Card>
        <DetailRow label={t('accountSecurity.phone.newValue')} value={formattedPhone} />
      </Card>
      {codeField}
      <OutcomeNotice action={confirmChange} />
      <CodeHelp
        field="phone"
        newValue={formattedPhone}
        resend={resend}
        isResent={isResent}
        onCorrect={onCorrect}
      />
    </Screen>
  );
}

export function ChangePhoneScreen(): ReactNode {
  const [challenge, setChallenge] = useState<PhoneChallenge>();
  const [step, setStep] = useState<'number' | 'code' | 'changed'>('number');

  if (!challenge || step === 'number') {
    return (
      <NumberStep
        initialPhone={challenge?.formattedPhone ?? ''}
        onRequested={(newChallenge) => {
          setChallenge(newChallenge);
          setStep('code');
        }}
      />
    );
  }
  if (step === 'changed') return <ChangedStep field="phone" newValue={challenge.formattedPhone} />;

  return (
    <CodeStep
      challenge={challenge}
      onResent={setChallenge}
      onCorrect={() => setStep('number')}
      onChanged={() => setStep('changed')}
    />
  );
}
