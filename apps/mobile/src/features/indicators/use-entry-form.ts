import { getCalendarDate, getClockTime } from '@portal/contract/calendar-dates';
import type { MeasuredType, Reading } from '@portal/contract/indicator-rules';
import type { EntryInput } from '@portal/contract/indicators';
import { useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAppConfiguration } from '../../api/app-configuration-provider';
import { useFormatters } from '../../i18n/use-formatters';
import { closeScreen } from '../../navigation/open-screen';
import { useDiscardConfirmation } from '../../navigation/use-discard-confirmation';
import { useDependencies } from '../../ports/portal-dependencies';
import {
  isReadingUnchanged,
  resolveReading,
  validateEntryForm,
  type EntryFormValues,
} from './entry-form-values';
import { getServerTime, resolveMeasuredAt } from './entry-time';
import { findCorrection, type Correction } from './reading-correction';
import { formatTypedReading, type TypedReading } from './typed-reading';
import { useUnitPreferences } from './unit-preferences-provider';
import type { VisibleEntry } from './visible-entries';

export interface EntryForm extends UseFormReturn<EntryFormValues, unknown, EntryInput> {
  unit: string;
  /** The current input, which can be invalid. */
  draft: Reading & { measuredAt: string };
  correction: Correction | null;
  /** Keeps typed text, and converts a saved value that the user has not edited. */
  selectUnit: (unit: string) => void;
  /** Fills the number fields with the user's answer to `correction`. */
  confirmReading: (reading: Reading, unit: string) => void;
}

/** Without `entry`, the form is empty and has the current time. */
export function useEntryForm(
  type: MeasuredType,
  entry?: VisibleEntry,
): { form: EntryForm; closeForm: () => void } {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { clock } = useDependencies();
  const { clockLeadMs } = useAppConfiguration();
  const { getUnit, saveUnit } = useUnitPreferences();
  const [savedReading] = useState(entry);
  const [initialMeasuredAt] = useState(
    () => entry?.measuredAt ?? getServerTime(clock, clockLeadMs),
  );

  const context = { type, savedReading, initialMeasuredAt, clock, clockLeadMs, formatNumber, t };
  const initialReading = formatTypedReading(entry, getUnit(type), formatNumber);
  const form = useForm<EntryFormValues, unknown, EntryInput>({
    resolver: (values) => validateEntryForm(values, context),
    defaultValues: {
      ...initialReading,
      isUnitSelected: false,
      confirmedValue: initialReading.value,
      date: getCalendarDate(initialMeasuredAt),
      time: getClockTime(initialMeasuredAt),
      note: entry?.note ?? '',
      mealContext: entry?.mealContext ?? '',
    },
  });
  const values = useWatch({ control: form.control }) as EntryFormValues;
  const { dirtyFields, isSubmitted } = form.formState;

  const isReadingEdited = !isReadingUnchanged(values, context);
  const { allowLeaving } = useDiscardConfirmation(
    [
      isReadingEdited,
      dirtyFields.date,
      dirtyFields.time,
      dirtyFields.note,
      dirtyFields.mealContext,
    ].some(Boolean),
  );

  function fillReadingFields(typedReading: TypedReading, confirmedValue: string): void {
    // The entry is converted from the form's own unit, so it does not depend on this write.
    if (typedReading.unit !== getUnit(type))
      saveUnit(type, typedReading.unit).catch(() => undefined);

    for (const name of ['unit', 'value', 'diastolic', 'inches'] as const)
      form.setValue(name, typedReading[name]);
    form.setValue('confirmedValue', confirmedValue);
    form.setValue('isUnitSelected', true);

    if (isSubmitted) void form.trigger();
  }

  function selectUnit(unit: string): void {
    const inches = unit === 'in' ? values.inches : '';
    const typedReading = isReadingEdited
      ? { ...values, unit, inches }
      : formatTypedReading(savedReading, unit, formatNumber);

    fillReadingFields(typedReading, '');
  }

  function confirmReading(reading: Reading, unit: string): void {
    const typedReading = formatTypedReading(reading, unit, formatNumber);
    fillReadingFields(typedReading, typedReading.value);
  }

  function closeForm(): void {
    allowLeaving();
    closeScreen();
  }

  return {
    form: {
      ...form,
      unit: values.unit,
      draft: { ...resolveReading(values, context), measuredAt: resolveMeasuredAt(values, context) },
      correction: findCorrection(type, values),
      selectUnit,
      confirmReading,
    },
    closeForm,
  };
}
