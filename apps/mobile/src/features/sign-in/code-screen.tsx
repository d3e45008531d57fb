import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import type { Credentials } from '../../session/stored-credentials';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { useCodeForm } from '../../ui/forms/use-code-form';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { StandaloneScreen } from '../../ui/standalone-screen';
import { SignInError } from './sign-in-error';
import {
  useRequestCode,
  useVerifyCode,
  type CodeSentHandler,
  type SignInContact,
} from './sign-in-queries';

interface CodeScreenProps {
  contact: SignInContact;
  challengeId: string;
  onCodeSent: CodeSentHandler;
  onSignedIn: (credentials: Credentials) => void;
  onBack: () => void;
}

/** Sign-in is outside the router, which handles this button on every other screen. */
function useAndroidBackButton(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;

    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}

export function CodeScreen({
  contact,
  challengeId,
  onCodeSent,
  onSignedIn,
  onBack,
}: CodeScreenProps): ReactNode {
  const { t } = useTranslation();
  const [isResent, setIsResent] = useState(false);
  const resendCode = useRequestCode((sentContact, newChallengeId) => {
    setIsResent(true);
    onCodeSent(sentContact, newChallengeId);
  });
  const verifyCode = useVerifyCode(onSignedIn);
  const { codeField, submitForm } = useCodeForm((verificationCode) => {
    setIsResent(false);
    verifyCode.start({ challengeId, verificationCode });
  });
  useAndroidBackButton(onBack);

  return (
    <StandaloneScreen
      footer={
        <Button label={t('signIn.verify')} isLoading={verifyCode.isPending} onPress={submitForm} />
      }
    >
      <AppText variant="title">{t('signIn.codeTitle')}</AppText>
      <AppText color="textSecondary">
        {contact.email
          ? t('signIn.codeSentToEmail', { email: contact.email })
          : t('signIn.codeSentToAccount', { phone: contact.phone })}
      </AppText>

      {codeField}
      {isResent ? (
        <Notice tone="success" message={t('signIn.codeResent')} />
      ) : (
        <SignInError error={verifyCode.error} />
      )}

      <Row isWrapping style={{ justifyContent: 'space-between' }}>
        <Button
          variant="text"
          label={t('signIn.resendCode')}
          isLoading={resendCode.isPending}
          onPress={() => resendCode.start(contact)}
        />
        <Button variant="text" label={t('signIn.changeDetails')} onPress={onBack} />
      </Row>
      <SignInError error={resendCode.error} />
    </StandaloneScreen>
  );
}
