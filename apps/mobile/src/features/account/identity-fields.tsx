import { identityTypeSchema, type Identity } from '@portal/contract/identity';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BirthDateField } from '../../ui/forms/birth-date-field';
import { ChoiceField } from '../../ui/forms/choice-field';
import { TextField } from '../../ui/forms/text-field';

/** The fields of `identitySchema`. Render it inside a `FormProvider`. */
export function IdentityFields({
  isAccountHolder = false,
  birthDateError,
}: {
  isAccountHolder?: boolean;
  /** Replaces the message for an invalid birth date. */
  birthDateError?: string;
}): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<Identity>();
  const identityType = useWatch({ control, name: 'identityType' });

  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('account.name')}
        errorMessage={t('account.nameError')}
        autoComplete={isAccountHolder ? 'name' : 'off'}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <BirthDateField
        control={control}
        name="birthDate"
        allowsAutofill={isAccountHolder}
        label={t('account.birthDate')}
        errorMessage={birthDateError ?? t('account.birthDateError')}
      />
      <ChoiceField
        control={control}
        name="identityType"
        label={t('account.identityType')}
        options={identityTypeSchema.options.map((value) => ({
          value,
          label: t(`account.identityTypes.${value}`),
        }))}
      />
      {/* National IDs of some countries contain letters, so the keyboard is not numeric. */}
      <TextField
        control={control}
        name="identityNumber"
        label={t(`account.identityNumbers.${identityType}`)}
        errorMessage={t('account.identityNumberError')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </>
  );
}
