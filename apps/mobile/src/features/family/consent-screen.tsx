import type { ConsentRequest, Profile } from '@portal/contract/family';
import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { closeScreen } from '../../navigation/open-screen';
import { useDependencies } from '../../ports/portal-dependencies';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { createSchemaResolver } from '../../ui/forms/schema-resolver';
import { useCodeForm } from '../../ui/forms/use-code-form';
import { Row } from '../../ui/layout';
import { ErrorNotice, Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/state-views';
import { CONSENT_SCHEMAS, ConsentField, getConsentMethod } from './consent-fields';
import { ConsentFooter } from './consent-footer';
import { useConfirmConsent, useRequestConsent } from './family-queries';
import { RoutedRelative } from './routed-relative';
import { SwitchProfileButton } from './switch-profile-button';

interface StepProps {
  relative: Profile;
}

function RequestStep({
  relative,
  onRequested,
}: StepProps & { onRequested: () => void }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const method = getConsentMethod(relative.birthDate, clock);
  const schema: z.ZodType<ConsentRequest, ConsentRequest> = CONSENT_SCHEMAS[method];

  const form = useForm<ConsentRequest>({
    resolver: createSchemaResolver(schema),
    defaultValues: { email: relative.consentEmail ?? '' },
  });
  const requestConsent = useRequestConsent(relative.id, ({ id }) => {
    router.setParams({ relativeId: id });
    onRequested();
  });

  return (
    <Screen
      title={t('family.consentTitle')}
      footer={
        <ConsentFooter
          method={method}
          action={requestConsent}
          onSubmit={() => void form.handleSubmit(requestConsent.start)()}
        />
      }
    >
      <AppText variant="heading">{t('family.requestTitle', { name: relative.name })}</AppText>
      <FormProvider {...form}>
        <ConsentField method={method} />
      </FormProvider>
    </Screen>
  );
}

function CodeStep({
  relative,
  onChangeEmail,
}: StepProps & { onChangeEmail: () => void }): ReactNode {
  const { t } = useTranslation();
  const [isResent, setIsResent] = useState(false);
  const resendCode = useRequestConsent(relative.id, () => setIsResent(true));
  const confirmConsent = useConfirmConsent(relative.id);
  const { codeField, submitForm } = useCodeForm(relative.codeLength, (verificationCode) => {
    setIsResent(false);
    confirmConsent.start(verificationCode);
  });

  return (
    <Screen
      title={t('family.consentTitle')}
      footer={
        <Button
          label={t('family.confirmCode')}
          isLoading={confirmConsent.isPending}
          onPress={submitForm}
        />
      }
    >
      <AppText variant="heading">{t('family.codeTitle', { name: relative.name })}</AppText>
      <AppText color="textSecondary">
        {t('family.codeSent', { email: relative.consentEmail })}
      </AppText>
      {codeField}
      {isResent ? (
        <Notice isResult tone="success" message={t('signIn.codeResent')} />
      ) : (
        <ErrorNotice error={confirmConsent.error} />
      )}

      <Row isWrapping style={{ justifyContent: 'space-between' }}>
        <Button
          variant="text"
          label={t('signIn.resendCode')}
          isLoading={resendCode.isPending}
          onPress={() => resendCode.start({})}
        />
        <Button variant="text" label={t('family.changeEmail')} onPress={onChangeEmail} />
      </Row>
      <ErrorNotice error={resendCode.error} />
    </Screen>
  );
}

function ActiveStep({ relative, onDone }: StepProps & { onDone: () => void }): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen
      title={t('family.consentTitle')}
      footer={
        <>
          <SwitchProfileButton relative={relative} />
          <Button variant="text" label={t('common.done')} onPress={onDone} />
        </>
      }
    >
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title={t('family.activeTitle')}
        message={t('family.activeMessage', { name: relative.name })}
      />
    </Screen>
  );
}

function ConsentSteps({ relative, onDone }: StepProps & { onDone: () => void }): ReactNode {
  const [isChangingEmail, setIsChangingEmail] = useState(false);

  if (relative.consentStatus === 'active') {
    return <ActiveStep relative={relative} onDone={onDone} />;
  }
  if (relative.consentStatus === 'revoked' || isChangingEmail) {
    return <RequestStep relative={relative} onRequested={() => setIsChangingEmail(false)} />;
  }
  return <CodeStep relative={relative} onChangeEmail={() => setIsChangingEmail(true)} />;
}

/** Takes a link from revoked through pending to active. The link's status selects the step. */
export function ConsentScreen(): ReactNode {
  const { relativeId } = useLocalSearchParams<{ relativeId: string }>();
  const [initialRelativeId] = useState(relativeId);

  function closeSteps(): void {
    closeScreen();
    // A renewal can replace the profile, and the previous screen still has initialRelativeId.
    if (relativeId !== initialRelativeId) router.replace(`/family/${relativeId}`);
  }

  return (
    <RoutedRelative>
      {(relative) => <ConsentSteps relative={relative} onDone={closeSteps} />}
    </RoutedRelative>
  );
}
