import { personalDetailsSchema, type PersonalDetails } from '@portal/contract/account';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../session/session-context';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { createSchemaResolver } from '../../ui/forms/schema-resolver';
import { ErrorNotice } from '../../ui/notice';
import { StandaloneScreen } from '../../ui/standalone-screen';
import { useSavePersonalDetails } from './account-queries';
import { PersonalDetailsFields } from './personal-details-fields';

export function FirstLaunchScreen(): ReactNode {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const saveDetails = useSavePersonalDetails();
  const form = useForm<PersonalDetails>({
    resolver: createSchemaResolver(personalDetailsSchema),
    defaultValues: { identityType: 'nationalId' },
  });

  return (
    <StandaloneScreen
      footer={
        <>
          <ErrorNotice error={saveDetails.error} />
          <Button
            label={t('common.continue')}
            isLoading={saveDetails.isPending}
            onPress={() => void form.handleSubmit(saveDetails.start)()}
          />
        </>
      }
    >
      <AppText variant="title">{t('account.firstLaunchTitle')}</AppText>
      <AppText color="textSecondary">{t('account.firstLaunchIntroduction')}</AppText>
      <PersonalDetailsFields form={form} />
      <Button
        variant="text"
        label={t('account.useAnotherAccount')}
        onPress={() => void signOut()}
      />
    </StandaloneScreen>
  );
}
