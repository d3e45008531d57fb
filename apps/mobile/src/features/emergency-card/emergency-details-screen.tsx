import { bloodGroupSchema, type EmergencyCard } from '@portal/contract/emergency-card';
import { createTextSchema } from '@portal/contract/fields';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { pickChangedFields } from '../../api/changed-fields';
import { closeScreen } from '../../navigation/open-screen';
import { useDiscardConfirmation } from '../../navigation/use-discard-confirmation';
import { useFirstDefinedValue } from '../../react/use-first-defined-value';
import { useSelectedProfile } from '../../session/profile-context';
import { Button } from '../../ui/button';
import { ChoiceField } from '../../ui/forms/choice-field';
import { createSchemaResolver } from '../../ui/forms/schema-resolver';
import { TextField } from '../../ui/forms/text-field';
import { ErrorNotice } from '../../ui/notice';
import { QueryFallback } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import {
  useEmergencyCard,
  useUpdateEmergencyDetails,
} from '../clinical-lists/clinical-list-queries';
import { formatBloodGroup } from './format-blood-group';

const MAX_NAME_LENGTH = 200;
const MAX_PHONE_LENGTH = 40;

const formSchema = z
  .object({
    bloodGroup: bloodGroupSchema.or(z.literal('')),
    name: createTextSchema(MAX_NAME_LENGTH),
    phone: createTextSchema(MAX_PHONE_LENGTH),
  })
  .refine(({ name, phone }) => name !== '' || phone === '', { path: ['name'] })
  .refine(({ name, phone }) => phone !== '' || name === '', { path: ['phone'] })
  .transform(({ bloodGroup, name, phone }) => ({
    bloodGroup: bloodGroup || null,
    contact: name ? { name, phone } : null,
  }));

function EmergencyDetailsForm({ card }: { card: EmergencyCard }): ReactNode {
  const { t } = useTranslation();
  const defaultValues: z.input<typeof formSchema> = {
    bloodGroup: card.bloodGroup ?? '',
    name: card.contact?.name ?? '',
    phone: card.contact?.formattedPhone ?? '',
  };
  const { control, formState, handleSubmit } = useForm({
    resolver: createSchemaResolver(formSchema),
    defaultValues,
  });
  const { allowLeaving } = useDiscardConfirmation(formState.isDirty);
  const update = useUpdateEmergencyDetails(() => {
    allowLeaving();
    closeScreen();
  });
  const submitForm = handleSubmit((details) =>
    update.start(pickChangedFields(formSchema.parse(defaultValues), details)),
  );

  return (
    <Screen
      title={t('emergencyCard.editTitle')}
      hasPatientData
      footer={
        <>
          <ErrorNotice error={update.error} />
          <Button
            label={t('common.save')}
            isLoading={update.isPending}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <ChoiceField
        control={control}
        name="bloodGroup"
        label={t('emergencyCard.bloodGroup')}
        options={[
          ...bloodGroupSchema.options.map((value) => ({
            value,
            label: formatBloodGroup(value, t),
          })),
          { value: '', label: t('emergencyCard.unknownBloodGroup') },
        ]}
      />
      <TextField
        control={control}
        name="name"
        label={t('emergencyCard.contactName')}
        hint={t('emergencyCard.contactNameHint')}
        errorMessage={t('emergencyCard.contactNameError')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
      />
      <TextField
        control={control}
        name="phone"
        label={t('emergencyCard.contactPhone')}
        errorMessage={t('errors.invalid_phone')}
        maxLength={MAX_PHONE_LENGTH}
        keyboardType="phone-pad"
        autoComplete="off"
      />
    </Screen>
  );
}

function EmergencyDetailsEditor(): ReactNode {
  const { t } = useTranslation();
  const cardQuery = useEmergencyCard();
  const card = useFirstDefinedValue(cardQuery.data);

  if (card) return <EmergencyDetailsForm card={card} />;

  return (
    <Screen title={t('emergencyCard.editTitle')} hasPatientData>
      <QueryFallback query={cardQuery} />
    </Screen>
  );
}

export function EmergencyDetailsScreen(): ReactNode {
  // A link can select another profile. The key keeps this one's input from being saved to that one.
  return <EmergencyDetailsEditor key={useSelectedProfile().id} />;
}
