import { zodResolver } from '@hookform/resolvers/zod';
import { routes } from '@portal/contract/route-table';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import type { Credentials } from '../../session/stored-credentials';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { CodeField } from '../../ui/forms/code-field';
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

const codeFormSchema = routes.createSession.body.pick({ verificationCode: true });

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
  const [firstChallengeId] = useState(challengeId);
  const resendCode = useRequestCode(onCodeSent);
  const verifyCode = useVerifyCode(onSignedIn);
  useAndroidBackButton(onBack);

  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { verificationCode: '' },
  });
  const submitForm = (): void =>
    void handleSubmit((values) => verifyCode.start({ challengeId, ...values }))();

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

      <CodeField
        control={control}
        name="verificationCode"
        label={t('signIn.code')}
        errorMessage={t('signIn.codeError')}
        onSubmitEditing={submitForm}
      />
      <SignInError error={resendCode.error ?? verifyCode.error} />
      {challengeId !== firstChallengeId && (
        <Notice tone="success" message={t('signIn.codeResent')} />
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
    </StandaloneScreen>
  );
}
