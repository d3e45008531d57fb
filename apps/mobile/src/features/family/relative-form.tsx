import {
  isPlausibleRelation,
  relativeDetailsSchema,
  relativeRelationSchema,
  type NewRelative,
  type RelativeDetails,
} from '@portal/contract/family';
import { calendarDateSchema } from '@portal/contract/fields';
import { useEffect, type ReactNode } from 'react';
import {
  useForm,
  useFormContext,
  useWatch,
  type DefaultValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useDependencies } from '../../ports/portal-dependencies';
import { useProfiles } from '../../session/profile-context';
import { getPhoneDate } from '../../time/phone-time';
import { ChoiceField } from '../../ui/forms/choice-field';
import { createSchemaResolver } from '../../ui/forms/schema-resolver';
import { IdentityFields } from '../account/identity-fields';
import { CONSENT_SCHEMAS, getConsentMethod, type ConsentMethod } from './consent-fields';

interface RelativeForm {
  form: UseFormReturn<NewRelative>;
  /** Follows the typed birth date. */
  consentMethod: ConsentMethod;
}

/** The consent field is validated only for values for which `requiresConsent` is true. */
export function useRelativeForm(
  defaultValues: DefaultValues<NewRelative>,
  requiresConsent: (values: RelativeDetails) => boolean = () => true,
): RelativeForm {
  const { clock } = useDependencies();
  const { selfProfile } = useProfiles();

  function buildSchema(values: NewRelative): z.ZodType<NewRelative, NewRelative> {
    const today = getPhoneDate(clock);
    const detailsSchema = relativeDetailsSchema.extend({
      birthDate: calendarDateSchema.refine((birthDate) =>
        isPlausibleRelation({ relation: values.relation, birthDate }, selfProfile.birthDate, today),
      ),
    });

    return requiresConsent(values)
      ? detailsSchema.and(CONSENT_SCHEMAS[getConsentMethod(values.birthDate, clock)])
      : detailsSchema;
  }

  const form = useForm<NewRelative>({
    resolver: (values, context, options) =>
      createSchemaResolver(buildSchema(values))(values, context, options),
    defaultValues,
  });
  const birthDate = useWatch({ control: form.control, name: 'birthDate' });

  return { form, consentMethod: getConsentMethod(birthDate, clock) };
}

/** The fields of `relativeDetailsSchema`. Render it inside a `FormProvider`. */
export function RelativeFields(): ReactNode {
  const { t } = useTranslation();
  const { control, getFieldState, trigger } = useFormContext<NewRelative>();
  const [relation, birthDate] = useWatch({ control, name: ['relation', 'birthDate'] });
  const isCalendarDate = calendarDateSchema.safeParse(birthDate).success;

  // Another relation can resolve the error of birthDate.
  useEffect(() => {
    if (getFieldState('birthDate').invalid) void trigger('birthDate');
  }, [relation, getFieldState, trigger]);

  return (
    <>
      <ChoiceField
        control={control}
        name="relation"
        label={t('family.relation')}
        errorMessage={t('family.relationError')}
        options={relativeRelationSchema.options.map((value) => ({
          value,
          label: t(`family.relations.${value}`),
        }))}
      />
      <IdentityFields
        birthDateError={isCalendarDate ? t('errors.implausible_relation') : undefined}
      />
    </>
  );
}
