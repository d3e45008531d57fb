import { relativeRelationSchema, type NewRelative } from '@portal/contract/family';
import { identitySchema } from '@portal/contract/identity';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useDiscardConfirmation } from '../../navigation/use-discard-confirmation';
import { useDependencies } from '../../ports/portal-dependencies';
import { ChoiceField } from '../../ui/forms/choice-field';
import { createSchemaResolver } from '../../ui/forms/schema-resolver';
import { Screen } from '../../ui/screen';
import { IdentityFields } from '../account/identity-fields';
import {
  CONSENT_SCHEMAS,
  ConsentField,
  getConsentMethod,
  type ConsentMethod,
} from './consent-fields';
import { ConsentFooter } from './consent-footer';
import { useAddRelative } from './family-queries';

function buildFormSchema(method: ConsentMethod): z.ZodType<NewRelative, NewRelative> {
  return identitySchema.extend({ relation: relativeRelationSchema }).and(CONSENT_SCHEMAS[method]);
}

export function AddRelativeScreen(): ReactNode {
  const { t } = useTranslation();
  const { clock } = useDependencies();

  const form = useForm<NewRelative>({
    resolver: (values, context, options) =>
      createSchemaResolver(buildFormSchema(getConsentMethod(values.birthDate, clock)))(
        values,
        context,
        options,
      ),
    defaultValues: {
      name: '',
      birthDate: '',
      identityType: 'nationalId',
      identityNumber: '',
      email: '',
    },
  });
  const method = getConsentMethod(useWatch({ control: form.control, name: 'birthDate' }), clock);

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
          method={method}
          action={addRelative}
          onSubmit={() => void form.handleSubmit(addRelative.start)()}
        />
      }
    >
      <FormProvider {...form}>
        <ChoiceField
          control={form.control}
          name="relation"
          label={t('family.relation')}
          errorMessage={t('family.relationError')}
          options={relativeRelationSchema.options.map((value) => ({
            value,
            label: t(`family.relations.${value}`),
          }))}
        />
        <IdentityFields />
        <ConsentField method={method} />
      </FormProvider>
    </Screen>
  );
}
