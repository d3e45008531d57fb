import type { Language } from '@portal/contract/fields';
import type { SignInChallenge } from '@portal/contract/sign-in';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAndroidBackButton } from '../../react/use-android-back-button';
import { useAsyncAction } from '../../react/use-async-action';
import type { Credentials } from '../../session/stored-credentials';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { DetailRow } from '../../ui/detail-row';
import { useCodeForm } from '../../ui/forms/use-code-form';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { StandaloneScreen } from '../../ui/standalone-screen';
import { SPACING } from '../../ui/theme';
import { SignInError } from './sign-in-error';
import {
  isEmailNeeded,
  useSendCode,
  useVerifyCode,
  type Challenges,
  type SignInContact,
  type SignInMode,
} from './sign-in-queries';

interface CodeScreenProps {
  mode: SignInMode;
  headerAction: ReactNode;
  contact: SignInContact;
  challenges: Challenges;
  /** Undefined unless the user has switched the language, which then applies to the account. */
  chosenLanguage: Language | undefined;
  onCodeResent: (challenge: SignInChallenge) => void;
  onSignedIn: (credentials: Credentials) => void;
  /** Returns to the contact form in `mode`. */
  onBack: (mode: SignInMode) => void;
}

export function CodeScreen({
  mode,
  headerAction,
  contact,
  challenges,
  chosenLanguage,
  onCodeResent,
  onSignedIn,
  onBack,
}: CodeScreenProps): ReactNode {
  const { t } = useTranslation();
  const [{ codeLength, formattedPhone }] = challenges;
  const [isResent, setIsResent] = useState(false);

  const sendCode = useSendCode(mode);
  const resendCode = useAsyncAction(async () => {
    onCodeResent(await sendCode(contact));
    setIsResent(true);
  });

  const verifyCode = useVerifyCode(challenges, onSignedIn);
  const { codeField, submitForm } = useCodeForm(codeLength, (verificationCode) => {
    setIsResent(false);
    verifyCode.start({ verificationCode, language: chosenLanguage });
  });
  useAndroidBackButton(() => onBack(mode));

  return (
    <StandaloneScreen
      headerAction={headerAction}
      footer={
        <Button label={t('signIn.verify')} isLoading={verifyCode.isPending} onPress={submitForm} />
      }
    >
      <AppText variant="title">{t('signIn.codeTitle')}</AppText>
      <AppText color="textSecondary">
        {mode === 'register'
          ? t('signIn.codeSentToEmail', { email: contact.email })
          : t(`signIn.${mode}.codeSent`, { email: contact.email })}
      </AppText>
      <Card style={{ paddingVertical: SPACING.sm }}>
        <Row isWrapping style={{ justifyContent: 'space-between' }}>
          <DetailRow label={t('signIn.yourNumber')} value={formattedPhone} />
          <Button
            variant="text"
            label={t('signIn.change')}
            accessibilityLabel={t('signIn.changeDetails')}
            onPress={() => onBack(mode)}
          />
        </Row>
      </Card>

      {codeField}
      {!isResent && <SignInError error={verifyCode.error} />}
      {isResent && !resendCode.error && (
        <Notice isResult tone="success" message={t('signIn.codeResent')} />
      )}
      {isEmailNeeded(mode, resendCode.error) ? (
        <Notice tone="warning" message={t('signIn.emailNeeded')}>
          <Button label={t('signIn.enterEmail')} onPress={() => onBack('confirmEmail')} />
        </Notice>
      ) : (
        <SignInError error={resendCode.error} />
      )}

      <Card>
        <Column>
          <AppText variant="bodyStrong">{t('signIn.helpTitle')}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t(mode === 'register' ? 'signIn.registrationHelp' : 'signIn.help')}
          </AppText>
        </Column>
        <Button
          variant="secondary"
          label={t('signIn.resendCode')}
          isLoading={resendCode.isPending}
          onPress={resendCode.start}
        />
        {mode !== 'register' && (
          <Button
            variant="secondary"
            label={t('signIn.createAccount')}
            onPress={() => onBack('register')}
          />
        )}
      </Card>
    </StandaloneScreen>
  );
}
