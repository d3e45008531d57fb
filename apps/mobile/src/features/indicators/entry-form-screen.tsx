import { getCalendarDate } from '@portal/contract/calendar-dates';
import { findUrgency, type MeasuredType } from '@portal/contract/indicator-rules';
import { MAX_ENTRY_NOTE_LENGTH, type EntryInput } from '@portal/contract/indicators';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../ports/portal-dependencies';
import type { AsyncAction } from '../../react/use-async-action';
import { convertToPhoneTime } from '../../time/phone-time';
import { Button } from '../../ui/button';
import { DateTimeField } from '../../ui/forms/date-time-field';
import { TextField } from '../../ui/forms/text-field';
import { ErrorNotice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { parseReading } from './entry-form-values';
import { UrgentHint } from './urgent-hint';
import type { EntryForm } from './use-entry-form';
import { useReadingFormat } from './use-reading-format';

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
  form: { control, handleSubmit, setFocus },
  saveAction,
  notice,
  children,
}: EntryFormScreenProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const unit = useReadingFormat().formatUnit(type);
  const typeName = t(`indicators.types.${type}`);

  // "120" is typed as "1" and "12" first, so a hint about a low value waits until typing ends.
  const [isTyping, setIsTyping] = useState(false);
  const [value, diastolic] = useWatch({ control, name: ['value', 'diastolic'] });
  const urgency = findUrgency(parseReading(type, { value, diastolic }));
  const isHintDeferred = isTyping && (urgency === 'lowBloodPressure' || urgency === 'lowGlucose');

  const numberFieldProps = {
    control,
    keyboardType: type === 'bloodPressure' || type === 'steps' ? 'number-pad' : 'decimal-pad',
    onChange: () => setIsTyping(true),
    onBlur: () => setIsTyping(false),
  } as const;

  function submitForm(): void {
    setIsTyping(false);
    void handleSubmit(saveAction.start)();
  }

  return (
    <Screen
      title={typeName}
      hasPatientData
      footer={
        <>
          <ErrorNotice error={saveAction.error} />
          <Button label={t('common.save')} isLoading={saveAction.isPending} onPress={submitForm} />
        </>
      }
    >
      {notice}
      {type === 'bloodPressure' ? (
        <>
          <TextField
            {...numberFieldProps}
            name="value"
            label={`${t('indicators.systolic')} (${unit})`}
            hint={t('indicators.form.systolicHint')}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('diastolic')}
          />
          <TextField
            {...numberFieldProps}
            name="diastolic"
            label={`${t('indicators.diastolic')} (${unit})`}
            hint={t('indicators.form.diastolicHint')}
          />
        </>
      ) : (
        <TextField
          {...numberFieldProps}
          name="value"
          label={type === 'steps' ? typeName : `${typeName} (${unit})`}
          hint={type === 'steps' ? t('indicators.form.stepsHint') : undefined}
        />
      )}
      {!isHintDeferred && <UrgentHint urgency={urgency} />}

      <DateTimeField
        control={control}
        name="date"
        mode="date"
        label={t('indicators.form.date')}
        maxDate={getCalendarDate(convertToPhoneTime(clock.now(), clock))}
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
