import { findUrgency, type MeasuredType } from '@portal/contract/indicator-rules';
import {
  MAX_ENTRY_NOTE_LENGTH,
  mealContextSchema,
  type EntryInput,
} from '@portal/contract/indicators';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../ports/portal-dependencies';
import type { AsyncAction } from '../../react/use-async-action';
import { getPhoneDate } from '../../time/phone-time';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ChoiceField } from '../../ui/forms/choice-field';
import { DateTimeField } from '../../ui/forms/date-time-field';
import { TextField } from '../../ui/forms/text-field';
import { ErrorNotice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { CorrectionNotice } from './correction-notice';
import { ReadingFields } from './reading-fields';
import { UrgentHint } from './urgent-hint';
import type { EntryForm } from './use-entry-form';

// A field error and the correction under it stay above the keyboard.
const CORRECTION_HEIGHT = 200;

interface EntryFormScreenProps {
  type: MeasuredType;
  form: EntryForm;
  saveAction: AsyncAction<EntryInput>;
  /** Shown above the fields. */
  notice?: ReactNode;
  /** Shown under the fields. */
  children?: ReactNode;
}

export function EntryFormScreen({
  type,
  form,
  saveAction,
  notice,
  children,
}: EntryFormScreenProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const { control, draft, correction } = form;

  // "120" is typed as "1" and "12" first, so a correction or a low value waits until typing ends.
  const [isTyping, setIsTyping] = useState(false);
  const isCorrectionVisible = correction !== null && !isTyping;
  const urgency = findUrgency(draft);
  const isHintDeferred = isTyping && (urgency === 'lowBloodPressure' || urgency === 'lowGlucose');

  function submitForm(): void {
    setIsTyping(false);
    void form.handleSubmit(saveAction.start)();
  }

  return (
    <Screen
      title={t(`indicators.types.${type}`)}
      hasPatientData
      spaceBelowInput={isCorrectionVisible ? CORRECTION_HEIGHT : undefined}
      footer={
        <>
          <ErrorNotice error={saveAction.error} />
          <Button label={t('common.save')} isLoading={saveAction.isPending} onPress={submitForm} />
        </>
      }
    >
      {notice}
      <Card>
        <ReadingFields type={type} form={form} onTypingChange={setIsTyping} />
      </Card>
      {isCorrectionVisible && <CorrectionNotice form={form} />}
      {!correction && !isHintDeferred && <UrgentHint entry={draft} />}

      {type === 'glucose' && (
        <ChoiceField
          control={control}
          name="mealContext"
          label={t('indicators.form.mealContext')}
          options={[
            ...mealContextSchema.options.map((value) => ({
              value,
              label: t(`indicators.mealContexts.${value}`),
            })),
            { value: '', label: t('indicators.form.noMealContext') },
          ]}
        />
      )}
      <DateTimeField
        control={control}
        name="date"
        mode="date"
        label={t('indicators.form.date')}
        maxDate={getPhoneDate(clock)}
      />
      <DateTimeField control={control} name="time" mode="time" label={t('indicators.form.time')} />
      <TextField
        control={control}
        name="note"
        label={t('indicators.form.note')}
        maxLength={MAX_ENTRY_NOTE_LENGTH}
        multiline
      />
      {children}
    </Screen>
  );
}
