import { addDays, getCalendarMonth } from '@portal/contract/calendar-dates';
import type { HomeCareFormDefaults, HomeVisitSchedule } from '@portal/contract/home-care';
import { useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../ui/forms/field-frame';
import { useFormField } from '../../ui/forms/use-form-field';
import { Column } from '../../ui/layout';
import { MonthCalendar } from '../../ui/month-calendar';
import { QueryView } from '../../ui/query-view';
import { useFormDefaults } from './home-care-queries';
import { TimeWindowField } from './time-window-field';

function listDates({ minDate, maxDate }: HomeCareFormDefaults): string[] {
  const dates: string[] = [];
  for (let date = minDate; date <= maxDate; date = addDays(date, 1)) dates.push(date);

  return dates;
}

function PreferredDateField({ defaults }: { defaults: HomeCareFormDefaults }): ReactNode {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField({
    control: useFormContext<HomeVisitSchedule>().control,
    name: 'preferredDate',
    errorMessage: t('errors.invalid_preferred_date'),
  });
  const [month, setMonth] = useState(getCalendarMonth(value || defaults.minDate));

  // The error is above the calendar, because a small screen ends before the calendar does.
  return (
    <Column gap="xs">
      <FieldFrame label={t('homeCare.form.date')} error={error}>
        {null}
      </FieldFrame>
      <MonthCalendar
        month={month}
        minMonth={getCalendarMonth(defaults.minDate)}
        availableDates={listDates(defaults)}
        selectedDate={value}
        onChangeMonth={setMonth}
        onSelectDate={setValue}
      />
    </Column>
  );
}

/** Edits `timeWindow` and `preferredDate` of the enclosing `FormProvider`. */
export function ScheduleFields(): ReactNode {
  const defaultsQuery = useFormDefaults();

  return (
    <>
      <TimeWindowField />
      <QueryView query={defaultsQuery}>
        {(defaults) => <PreferredDateField defaults={defaults} />}
      </QueryView>
    </>
  );
}
