import type { NewRelative, Profile, RelativeDetails } from '@portal/contract/family';
import { isSamePerson } from '@portal/contract/identity';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { pickChangedFields } from '../../api/changed-fields';
import { closeScreen } from '../../navigation/open-screen';
import { useDiscardConfirmation } from '../../navigation/use-discard-confirmation';
import { useFirstDefinedValue } from '../../react/use-first-defined-value';
import { useProfiles } from '../../session/profile-context';
import { Button } from '../../ui/button';
import { ErrorNotice, Notice } from '../../ui/notice';
import { QueryFallback } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { ConsentField } from './consent-fields';
import { useRelativeDetails, useUpdateRelative } from './family-queries';
import { RelativeFields, useRelativeForm } from './relative-form';
import { RoutedRelative } from './routed-relative';

function EditForm({
  relative,
  details,
}: {
  relative: Profile;
  details: RelativeDetails;
}): ReactNode {
  const { t } = useTranslation();
  const { selfProfile, selectedProfile, selectProfile } = useProfiles();

  function requiresConsent(values: RelativeDetails): boolean {
    return !isSamePerson(details, values);
  }

  const { form, consentMethod } = useRelativeForm(
    { ...details, email: relative.consentEmail ?? '' },
    requiresConsent,
  );
  const isConsentRequired = useWatch({ control: form.control, compute: requiresConsent });

  const { allowLeaving } = useDiscardConfirmation(
    Object.keys(form.formState.dirtyFields).length > 0,
  );
  const updateRelative = useUpdateRelative(relative.id, ({ id, consentStatus }) => {
    allowLeaving();
    if (isConsentRequired && consentStatus === 'pending') router.replace(`/relative-consent/${id}`);
    else closeScreen();
  });

  function saveChanges(values: NewRelative): void {
    // When the selected profile becomes pending, the app would show Home in place of the code step.
    const becomesPending = isConsentRequired && consentMethod === 'code';
    if (becomesPending && selectedProfile.id === relative.id) selectProfile(selfProfile.id);

    updateRelative.start(pickChangedFields(details, values));
  }

  return (
    <Screen
      title={t('family.edit')}
      footer={
        <>
          <ErrorNotice error={updateRelative.error} />
          <Button
            label={t('common.save')}
            isLoading={updateRelative.isPending}
            onPress={() => void form.handleSubmit(saveChanges)()}
          />
        </>
      }
    >
      <FormProvider {...form}>
        <RelativeFields />
        {isConsentRequired && (
          <>
            <Notice message={t(`family.identityChange.${consentMethod}`)} />
            <ConsentField method={consentMethod} />
          </>
        )}
      </FormProvider>
    </Screen>
  );
}

function DetailsLoader({ relative }: { relative: Profile }): ReactNode {
  const { t } = useTranslation();
  const query = useRelativeDetails(relative.id);
  const details = useFirstDefinedValue(query.data);

  if (details) return <EditForm relative={relative} details={details} />;

  return (
    <Screen title={t('family.edit')}>
      <QueryFallback query={query} />
    </Screen>
  );
}

export function EditRelativeScreen(): ReactNode {
  return <RoutedRelative>{(relative) => <DetailsLoader relative={relative} />}</RoutedRelative>;
}
