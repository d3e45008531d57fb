import { hasErrorCode } from '@portal/contract/errors';
import { routes } from '@portal/contract/route-table';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAndroidBackButton } from '../../react/use-android-back-button';
import type { Credentials } from '../../session/stored-credentials';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { createSchemaResolver } from '../../ui/forms/schema-resolver';
import { TextField } from '../../ui/forms/text-field';
import { Notice } from '../../ui/notice';
import { StandaloneScreen } from '../../ui/standalone-screen';
import { SignInError } from './sign-in-error';
import { useReviewerSignIn } from './sign-in-queries';

const reviewerFormSchema = routes.createReviewerSession.body.pick({ reviewerCode: true });

interface ReviewerScreenProps {
  headerAction: ReactNode;
  onSignedIn: (credentials: Credentials) => void;
  onBack: () => void;
}

export function ReviewerScreen({
  headerAction,
  onSignedIn,
  onBack,
}: ReviewerScreenProps): ReactNode {
  const { t } = useTranslation();
  const signIn = useReviewerSignIn(onSignedIn);
  const { control, handleSubmit } = useForm({ resolver: createSchemaResolver(reviewerFormSchema) });
  const submitForm = (): void => void handleSubmit(signIn.start)();
  useAndroidBackButton(onBack);

  return (
    <StandaloneScreen
      headerAction={headerAction}
      footer={
        <Button label={t('signIn.verify')} isLoading={signIn.isPending} onPress={submitForm} />
      }
    >
      <AppText variant="title">{t('signIn.reviewer.title')}</AppText>
      <AppText color="textSecondary">{t('signIn.reviewer.introduction')}</AppText>
      <TextField
        control={control}
        name="reviewerCode"
        label={t('signIn.reviewer.code')}
        errorMessage={t('signIn.reviewer.codeError')}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      {hasErrorCode(signIn.error, 'invalid_code') ? (
        <Notice tone="danger" message={t('signIn.reviewer.invalidCode')} />
      ) : (
        <SignInError error={signIn.error} />
      )}
      <Button
        variant="text"
        label={t('signIn.reviewer.back')}
        style={{ alignSelf: 'flex-start' }}
        onPress={onBack}
      />
    </StandaloneScreen>
  );
}
