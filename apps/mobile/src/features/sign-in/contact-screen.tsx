import { hasErrorCode } from '@portal/contract/errors';
import { routes } from '@portal/contract/route-table';
import type { SignInChallenge } from '@portal/contract/sign-in';
import { useEffect, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../react/use-async-action';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { EmailField } from '../../ui/forms/email-field';
import { PhoneField } from '../../ui/forms/phone-field';
import { createSchemaResolver } from '../../ui/forms/schema-resolver';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { StandaloneScreen } from '../../ui/standalone-screen';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { PrivacyPolicyButton } from '../privacy-policy/privacy-policy-links';
import { SignInError } from './sign-in-error';
import { isEmailNeeded, useSendCode, type SignInContact, type SignInMode } from './sign-in-queries';
import { WelcomeBanner } from './welcome-banner';

const contactSchema = routes.requestSignInCode.body.pick({ phone: true, email: true });

interface ContactScreenProps {
  mode: SignInMode;
  headerAction: ReactNode;
  initialContact: SignInContact;
  hasSessionExpired: boolean;
  onModeChange: (mode: SignInMode) => void;
  onCodeSent: (contact: SignInContact, challenge: SignInChallenge) => void;
  onReviewerSignIn: () => void;
}

export function ContactScreen({
  mode,
  headerAction,
  initialContact,
  hasSessionExpired,
  onModeChange,
  onCodeSent,
  onReviewerSignIn,
}: ContactScreenProps): ReactNode {
  const { t } = useTranslation();
  const sendCode = useSendCode(mode);
  const requestCode = useAsyncAction(async (contact: SignInContact) => {
    try {
      onCodeSent(contact, await sendCode(contact));
    } catch (error) {
      if (!isEmailNeeded(mode, error)) throw error;
      onModeChange('confirmEmail');
    }
  });

  const { control, handleSubmit, setError } = useForm<SignInContact>({
    resolver: createSchemaResolver(
      mode === 'signIn' ? contactSchema.omit({ email: true }) : contactSchema.required(),
    ),
    defaultValues: initialContact,
  });
  const submitForm = (): void => void handleSubmit(requestCode.start)();

  const isPhoneRefused = hasErrorCode(requestCode.error, 'invalid_phone');
  useEffect(() => {
    if (isPhoneRefused) setError('phone', { type: 'server' });
  }, [isPhoneRefused, setError]);

  return (
    <StandaloneScreen
      headerAction={headerAction}
      footer={
        <Button
          label={t('signIn.sendCode')}
          isLoading={requestCode.isPending}
          onPress={submitForm}
        />
      }
    >
      {mode === 'signIn' && <WelcomeBanner />}
      {hasSessionExpired && <Notice message={t('errors.unauthenticated')} />}
      <AppText variant="title">{t(`signIn.${mode}.title`)}</AppText>
      {mode === 'register' && (
        <AppText color="textSecondary">{t('signIn.register.introduction')}</AppText>
      )}
      {mode === 'confirmEmail' && <Notice tone="warning" message={t('signIn.emailNeeded')} />}

      <PhoneField
        control={control}
        name="phone"
        label={t('signIn.phone')}
        onSubmitEditing={submitForm}
      />
      {mode !== 'signIn' && (
        <EmailField
          control={control}
          name="email"
          label={t('signIn.email')}
          hint={t(`signIn.${mode}.emailHint`)}
          autoFocus={mode === 'confirmEmail'}
          onSubmitEditing={submitForm}
        />
      )}
      {!isPhoneRefused && <SignInError error={requestCode.error} />}

      <Column>
        {mode === 'signIn' ? (
          <Row isWrapping style={{ columnGap: SPACING.sm, rowGap: 0 }}>
            <AppText color="textSecondary">{t('signIn.newUserPrompt')}</AppText>
            <Button
              variant="text"
              label={t('signIn.createAccount')}
              onPress={() => onModeChange('register')}
            />
          </Row>
        ) : (
          <Button
            variant="text"
            label={t(`signIn.${mode}.switchMode`)}
            style={{ alignSelf: 'flex-start' }}
            onPress={() => onModeChange('signIn')}
          />
        )}
        <PrivacyPolicyButton />
        {mode === 'signIn' && (
          <Touchable style={{ alignSelf: 'flex-start' }} onPress={onReviewerSignIn}>
            <AppText variant="caption" color="textSecondary">
              {t('signIn.reviewer.title')}
            </AppText>
          </Touchable>
        )}
      </Column>
    </StandaloneScreen>
  );
}
