import {
  personalDetailsSchema,
  type Account,
  type PersonalDetails,
} from '@portal/contract/account';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { pickChangedFields } from '../../api/changed-fields';
import { closeScreen } from '../../navigation/open-screen';
import { useDiscardConfirmation } from '../../navigation/use-discard-confirmation';
import { useFirstDefinedValue } from '../../react/use-first-defined-value';
import { Button } from '../../ui/button';
import { createSchemaResolver } from '../../ui/forms/schema-resolver';
import { ErrorNotice, Notice } from '../../ui/notice';
import { QueryFallback } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { useAccount, useUpdatePersonalDetails } from '../account/account-queries';
import { PersonalDetailsFields } from '../account/personal-details-fields';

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
  const saveDetails = useUpdatePersonalDetails(() => {
    allowLeaving();
    closeScreen();
  });
  const submitForm = form.handleSubmit((details) =>
    saveDetails.start(pickChangedFields(account.personalDetails ?? {}, details)),
  );

  return (
    <Screen
      title={t('settings.profile')}
      footer={
        <>
          <ErrorNotice error={saveDetails.error} />
          <Button
            label={t('common.save')}
            isLoading={saveDetails.isPending}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <PersonalDetailsFields form={form} />
      {isIdentityChanged && <Notice tone="warning" message={t('settings.identityWarning')} />}
    </Screen>
  );
}

export function EditProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const accountQuery = useAccount();
  const account = useFirstDefinedValue(accountQuery.data);

  if (account) return <ProfileForm account={account} />;

  return (
    <Screen title={t('settings.profile')}>
      <QueryFallback query={accountQuery} />
    </Screen>
  );
}
