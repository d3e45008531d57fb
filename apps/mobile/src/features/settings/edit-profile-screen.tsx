import {
  personalDetailsSchema,
  type Account,
  type PersonalDetails,
} from '@portal/contract/account';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { closeScreen } from '../../navigation/open-screen';
import { useDiscardConfirmation } from '../../navigation/use-discard-confirmation';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { DetailRow } from '../../ui/detail-row';
import { createSchemaResolver } from '../../ui/forms/schema-resolver';
import { ErrorNotice, Notice } from '../../ui/notice';
import { QueryFallback } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { useSavePersonalDetails } from '../account/account-queries';
import { PersonalDetailsFields } from '../account/personal-details-fields';
import { useAccount } from './settings-queries';

function ProfileForm({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation();
  const form = useForm<PersonalDetails>({
    resolver: createSchemaResolver(personalDetailsSchema),
    defaultValues: account.personalDetails ?? undefined,
  });
  const { isDirty, dirtyFields } = form.formState;
  const isIdentityChanged =
    dirtyFields.birthDate || dirtyFields.identityType || dirtyFields.identityNumber;

  const { allowLeaving } = useDiscardConfirmation(isDirty);
  const saveDetails = useSavePersonalDetails(() => {
    allowLeaving();
    closeScreen();
  });

  return (
    <Screen
      title={t('settings.profile')}
      footer={
        <>
          <ErrorNotice error={saveDetails.error} />
          <Button
            label={t('common.save')}
            isLoading={saveDetails.isPending}
            onPress={() => void form.handleSubmit(saveDetails.start)()}
          />
        </>
      }
    >
      <PersonalDetailsFields form={form} />
      {isIdentityChanged && <Notice tone="warning" message={t('settings.identityWarning')} />}
      <Card>
        <DetailRow label={t('signIn.phone')} value={account.phone} />
        <DetailRow label={t('signIn.email')} value={account.email} />
        <AppText variant="caption" color="textSecondary">
          {t('settings.contactHint')}
        </AppText>
      </Card>
    </Screen>
  );
}

export function EditProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const accountQuery = useAccount();

  if (accountQuery.data) return <ProfileForm account={accountQuery.data} />;

  return (
    <Screen title={t('settings.profile')}>
      <QueryFallback query={accountQuery} />
    </Screen>
  );
}
