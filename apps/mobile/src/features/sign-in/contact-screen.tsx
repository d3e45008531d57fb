import { hasErrorCode } from '@portal/contract/errors';
import { routes } from '@portal/contract/route-table';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { createSchemaResolver } from '../../ui/forms/schema-resolver';
import { TextField } from '../../ui/forms/text-field';
import { Notice } from '../../ui/notice';
import { StandaloneScreen } from '../../ui/standalone-screen';
import { PrivacyPolicyButton } from '../privacy-policy/privacy-policy-links';
import { SignInError } from './sign-in-error';
import { useRequestCode, type CodeSentHandler, type SignInContact } from './sign-in-queries';

const contactSchema = routes.requestSignInCode.body.pick({ phone: true, email: true });

interface ContactScreenProps {
  initialContact: SignInContact;
  hasSessionExpired: boolean;
  onCodeSent: CodeSentHandler;
}

export function ContactScreen({
  initialContact,
  hasSessionExpired,
  onCodeSent,
}: ContactScreenProps): ReactNode {
  const { t } = useTranslation();
  const requestCode = useRequestCode(onCodeSent);
  const [isRegistering, setIsRegistering] = useState(initialContact.email !== undefined);
  const mode = isRegistering ? 'register' : 'signIn';

  const { control, handleSubmit, setError } = useForm<SignInContact>({
    resolver: createSchemaResolver(
      isRegistering ? contactSchema.required() : contactSchema.omit({ email: true }),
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
      footer={
        <Button
          label={t('signIn.sendCode')}
          isLoading={requestCode.isPending}
          onPress={submitForm}
        />
      }
    >
      {hasSessionExpired && <Notice message={t('errors.unauthenticated')} />}
      <AppText variant="title">{t(`signIn.${mode}.title`)}</AppText>
      <AppText color="textSecondary">{t(`signIn.${mode}.introduction`)}</AppText>

      <TextField
        control={control}
        name="phone"
        label={t('signIn.phone')}
        errorMessage={t('errors.invalid_phone')}
        keyboardType="phone-pad"
        autoComplete="tel"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      {isRegistering && (
        <TextField
          control={control}
          name="email"
          label={t('signIn.email')}
          hint={t('signIn.emailHint')}
          errorMessage={t('signIn.emailError')}
          keyboardType="email-address"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
      )}
      {!isPhoneRefused && <SignInError error={requestCode.error} />}

      <Button
        variant="text"
        label={t(`signIn.${mode}.switchMode`)}
        style={{ alignSelf: 'flex-start' }}
        onPress={() => setIsRegistering(!isRegistering)}
      />
      <PrivacyPolicyButton />
    </StandaloneScreen>
  );
}
