import CircleCheck from 'lucide-react-native/icons/circle-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { closeScreen } from '../../navigation/open-screen';
import { useSelectedProfile } from '../../session/profile-context';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { useCodeForm } from '../../ui/forms/use-code-form';
import { ErrorNotice, Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/state-views';
import {
  useConfirmRecordsCode,
  useRequestRecordsCode,
  type CodeRequestHandler,
} from './patient-queries';

function IntroductionStep({
  name,
  onRequested,
}: {
  name: string;
  onRequested: CodeRequestHandler;
}): ReactNode {
  const { t } = useTranslation();
  const requestCode = useRequestRecordsCode(onRequested);

  return (
    <Screen
      title={t('patients.connect')}
      hasPatientData
      footer={
        <Button
          label={t('patients.sendCode')}
          isLoading={requestCode.isPending}
          onPress={requestCode.start}
        />
      }
    >
      <EmptyState
        icon={ShieldCheck}
        title={t('patients.introductionTitle')}
        message={t('patients.introduction', { name })}
      />
      <ErrorNotice error={requestCode.error} />
    </Screen>
  );
}

function CodeStep({
  name,
  codeLength,
  onRequested,
}: {
  name: string;
  codeLength: number;
  onRequested: CodeRequestHandler;
}): ReactNode {
  const { t } = useTranslation();
  const [isResent, setIsResent] = useState(false);
  const resendCode = useRequestRecordsCode((response) => {
    setIsResent(true);
    onRequested(response);
  });
  const confirmCode = useConfirmRecordsCode();
  const { codeField, submitForm } = useCodeForm(codeLength, (verificationCode) => {
    setIsResent(false);
    confirmCode.start(verificationCode);
  });

  return (
    <Screen
      title={t('patients.connect')}
      hasPatientData
      footer={
        <Button
          label={t('patients.confirm')}
          isLoading={confirmCode.isPending}
          onPress={submitForm}
        />
      }
    >
      <AppText variant="heading">{t('signIn.codeTitle')}</AppText>
      <AppText color="textSecondary">{t('patients.codeSent', { name })}</AppText>
      {codeField}
      {isResent ? (
        <Notice isResult tone="success" message={t('patients.codeResent')} />
      ) : (
        <ErrorNotice error={confirmCode.error} />
      )}
      <Button
        variant="text"
        label={t('signIn.resendCode')}
        isLoading={resendCode.isPending}
        onPress={resendCode.start}
      />
      <ErrorNotice error={resendCode.error} />
      <Notice tone="neutral" title={t('patients.helpTitle')} message={t('patients.help')} />
    </Screen>
  );
}

export function ConnectRecordsScreen(): ReactNode {
  const { t } = useTranslation();
  const { name, isLinked } = useSelectedProfile();
  const [requestedCode, setRequestedCode] = useState<{ codeLength: number }>();

  if (isLinked) {
    return (
      <Screen
        title={t('patients.connect')}
        hasPatientData
        footer={<Button label={t('common.done')} onPress={closeScreen} />}
      >
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title={t('patients.connectedTitle')}
          message={t('patients.connected', { name })}
        />
      </Screen>
    );
  }

  if (requestedCode) {
    return (
      <CodeStep name={name} codeLength={requestedCode.codeLength} onRequested={setRequestedCode} />
    );
  }
  return <IntroductionStep name={name} onRequested={setRequestedCode} />;
}
