import { sexSchema, type PersonalDetails } from '@portal/contract/account';
import type { ReactNode } from 'react';
import { FormProvider, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../ui/forms/choice-field';
import { IdentityFields } from './identity-fields';

export function PersonalDetailsFields({
  form,
}: {
  form: UseFormReturn<PersonalDetails>;
}): ReactNode {
  const { t } = useTranslation();

  return (
    <FormProvider {...form}>
      <IdentityFields isAccountHolder />
      <ChoiceField
        control={form.control}
        name="sex"
        label={t('account.sex')}
        errorMessage={t('account.sexError')}
        options={sexSchema.options.map((value) => ({ value, label: t(`account.sexes.${value}`) }))}
      />
    </FormProvider>
  );
}
