import { getCalendarDate, getClockTime } from '@portal/contract/calendar-dates';
import type { MeasuredType } from '@portal/contract/indicator-rules';
import type { EntryInput } from '@portal/contract/indicators';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { closeScreen } from '../../navigation/open-screen';
import { useDiscardConfirmation } from '../../navigation/use-discard-confirmation';
import { useDependencies } from '../../ports/portal-dependencies';
import { convertToPhoneTime } from '../../time/phone-time';
import { validateEntryForm, type EntryFormValues } from './entry-form-values';
import type { VisibleEntry } from './visible-entries';

export type EntryForm = UseFormReturn<EntryFormValues, unknown, EntryInput>;

/** Without `entry`, the form is empty and has the current time. */
export function useEntryForm(
  type: MeasuredType,
  entry?: VisibleEntry,
): { form: EntryForm; closeForm: () => void } {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { clock } = useDependencies();
  const [initialMeasuredAt] = useState(
    () => entry?.measuredAt ?? convertToPhoneTime(clock.now(), clock),
  );

  const form = useForm<EntryFormValues, unknown, EntryInput>({
    resolver: (values) => validateEntryForm(values, { type, initialMeasuredAt, clock, t }),
    defaultValues: {
      value: entry ? formatNumber(entry.value) : '',
      diastolic: entry?.diastolic ? formatNumber(entry.diastolic) : '',
      date: getCalendarDate(initialMeasuredAt),
      time: getClockTime(initialMeasuredAt),
      note: entry?.note ?? '',
    },
  });
  const { allowLeaving } = useDiscardConfirmation(form.formState.isDirty);

  function closeForm(): void {
    allowLeaving();
    closeScreen();
  }

  return { form, closeForm };
}
