import { addDays, getCalendarMonth } from '@portal/contract/calendar-dates';
import { timeWindowSchema, type HomeCareFormDefaults } from '@portal/contract/home-care';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { ChoiceField } from '../../../ui/forms/choice-field';
import { FieldFrame } from '../../../ui/forms/field-frame';
import { useFormField } from '../../../ui/forms/use-form-field';
import { Column } from '../../../ui/layout';
import { MonthCalendar } from '../../../ui/month-calendar';
import { QueryView } from '../../../ui/query-view';
import { Screen } from '../../../ui/screen';
import { useFormDefaults } from '../home-care-queries';
import { useRequestForm } from './request-draft';
import { useRequestStep } from './use-request-step';

function listDates({ minDate, maxDate }: HomeCareFormDefaults): string[] {
  const dates: string[] = [];
  for (let date = minDate; date <= maxDate; date = addDays(date, 1)) dates.push(date);

  return dates;
}

function PreferredDateField({ defaults }: { defaults: HomeCareFormDefaults }): ReactNode {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField({
    control: useRequestForm().form.control,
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

export function ScheduleStepScreen(): ReactNode {
  const { t } = useTranslation();
  const { form } = useRequestForm();
  const { screenProps, header, submitStep } = useRequestStep('schedule');
  const defaultsQuery = useFormDefaults();

  return (
    <Screen
      {...screenProps}
      footer={
        <Button
          label={t('common.continue')}
          onPress={() => submitStep(['timeWindow', 'preferredDate'])}
        />
      }
    >
      {header}
      <ChoiceField
        control={form.control}
        name="timeWindow"
        label={t('homeCare.form.timeWindow')}
        errorMessage={t('homeCare.form.timeWindowError')}
        options={timeWindowSchema.options.map((value) => ({
          value,
          label: t(`homeCare.timeWindows.${value}`),
        }))}
      />
      <QueryView query={defaultsQuery}>
        {(defaults) => <PreferredDateField defaults={defaults} />}
      </QueryView>
    </Screen>
  );
}
