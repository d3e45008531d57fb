import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDiscardConfirmation } from '../../navigation/use-discard-confirmation';
import { Screen } from '../../ui/screen';
import { ConsentField } from './consent-fields';
import { ConsentFooter } from './consent-footer';
import { useAddRelative } from './family-queries';
import { RelativeFields, useRelativeForm } from './relative-form';

export function AddRelativeScreen(): ReactNode {
  const { t } = useTranslation();
  const { form, consentMethod } = useRelativeForm({
    name: '',
    birthDate: '',
    identityType: 'nationalId',
    identityNumber: '',
    email: '',
  });

  const { allowLeaving } = useDiscardConfirmation(
    Object.keys(form.formState.dirtyFields).length > 0,
  );
  const addRelative = useAddRelative(({ id }) => {
    allowLeaving();
    router.replace(`/relative-consent/${id}`);
  });

  return (
    <Screen
      title={t('family.add')}
      footer={
        <ConsentFooter
          method={consentMethod}
          action={addRelative}
          onSubmit={() => void form.handleSubmit(addRelative.start)()}
        />
      }
    >
      <FormProvider {...form}>
        <RelativeFields />
        <ConsentField method={consentMethod} />
      </FormProvider>
    </Screen>
  );
}
