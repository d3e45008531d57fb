import type { ClinicalItem } from '@portal/contract/clinical-lists';
import type { MedicationReminder } from '@portal/contract/medication-reminders';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDosageFormat } from '../../../i18n/use-dosage-format';
import { closeScreen } from '../../../navigation/open-screen';
import { useDiscardConfirmation } from '../../../navigation/use-discard-confirmation';
import { useFirstDefinedValue } from '../../../react/use-first-defined-value';
import { useSelectedProfile } from '../../../session/profile-context';
import { usePhoneDate } from '../../../time/use-phone-date';
import { AppText } from '../../../ui/app-text';
import { Button } from '../../../ui/button';
import { DestructiveButton } from '../../../ui/destructive-button';
import { createSchemaResolver } from '../../../ui/forms/schema-resolver';
import { Column } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { OutcomeNotice } from '../../../ui/outcome-notice';
import { QueryFallback } from '../../../ui/query-view';
import { Screen } from '../../../ui/screen';
import {
  usePushPermission,
  useRequestPushPermission,
} from '../../notifications/use-push-permission';
import { useMedication, useReminder, useSaveReminder } from '../reminder-queries';
import { EndDateFields, TimeFields, WeekdayFields } from './reminder-fields';
import {
  convertToFormValues,
  convertToSettings,
  createReminderFormSchema,
} from './reminder-form-values';

function RemoveButton({
  medication,
  onRemoved,
}: {
  medication: ClinicalItem;
  onRemoved: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { name: patientName } = useSelectedProfile();
  const removal = useSaveReminder(medication.id, onRemoved);

  return (
    <>
      <OutcomeNotice action={removal} />
      <DestructiveButton
        label={t('reminders.remove')}
        confirmation={{
          title: t('reminders.removeQuestion'),
          message: t('reminders.removeMessage', { name: medication.name, patientName }),
        }}
        isLoading={removal.isPending}
        onConfirm={() => removal.start(null)}
      />
    </>
  );
}

interface ReminderFormProps {
  medication: ClinicalItem;
  reminder: MedicationReminder | null;
}

function ReminderForm({ medication, reminder }: ReminderFormProps): ReactNode {
  const { t } = useTranslation();
  const today = usePhoneDate();
  const formatDosage = useDosageFormat();
  const dosage = formatDosage(medication);
  const permission = usePushPermission();
  const permissionRequest = useRequestPushPermission();
  const { control, formState, handleSubmit } = useForm({
    resolver: createSchemaResolver(createReminderFormSchema(today)),
    defaultValues: convertToFormValues(reminder),
  });
  const { allowLeaving } = useDiscardConfirmation(formState.isDirty);

  function closeForm(): void {
    allowLeaving();
    closeScreen();
  }

  const save = useSaveReminder(medication.id, () => {
    if (permission === 'requestable') permissionRequest.start();
    closeForm();
  });
  const submitForm = handleSubmit((values) => save.start(convertToSettings(values)));

  return (
    <Screen
      title={t('reminders.title')}
      hasPatientData
      footer={
        <>
          <OutcomeNotice action={save} />
          <Button
            label={t('common.save')}
            isLoading={save.isPending}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <Column gap="xs">
        <AppText variant="heading">{medication.name}</AppText>
        {dosage ? <AppText>{dosage}</AppText> : null}
        <AppText variant="caption" color="textSecondary">
          {t('reminders.timesHint')}
        </AppText>
      </Column>
      <TimeFields control={control} />
      <WeekdayFields control={control} />
      <EndDateFields control={control} />
      {medication.source === 'facility' && (
        <Notice tone="neutral" message={t('reminders.sharingHint')} />
      )}
      {reminder && <RemoveButton medication={medication} onRemoved={closeForm} />}
    </Screen>
  );
}

export function ReminderScreen(): ReactNode {
  const { t } = useTranslation();
  const { medicationId } = useLocalSearchParams<{ medicationId: string }>();
  const medicationQuery = useMedication(medicationId);
  const reminderQuery = useReminder(medicationId);
  const medication = useFirstDefinedValue(medicationQuery.data);
  const reminder = useFirstDefinedValue(reminderQuery.data);

  if (medication && reminder !== undefined)
    return <ReminderForm medication={medication} reminder={reminder} />;

  return (
    <Screen title={t('reminders.title')} hasPatientData>
      <QueryFallback query={medication ? reminderQuery : medicationQuery} />
    </Screen>
  );
}
