import { ALL_WEEKDAYS, MAX_REMINDER_TIME_COUNT } from '@portal/contract/medication-reminders';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController, useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePhoneDate } from '../../../time/use-phone-date';
import { Button, IconButton } from '../../../ui/button';
import { DateTimeField } from '../../../ui/forms/date-time-field';
import { FieldFrame } from '../../../ui/forms/field-frame';
import { Column, Row } from '../../../ui/layout';
import { ListGroup, SwitchRow } from '../../../ui/list-row';
import { Notice } from '../../../ui/notice';
import { useWeekdayName } from '../use-weekday-name';
import type { ReminderFormValues } from './reminder-form-values';

/** The picker of a further time starts at the first of these that is not in use. */
const PICKER_START_TIMES = ['08:00', '20:00', '14:00', '22:00'];

interface ReminderFieldsProps {
  control: Control<ReminderFormValues>;
}

export function TimeFields({ control }: ReminderFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'times' });
  const nextTime = PICKER_START_TIMES.find((time) => !fields.some((field) => field.time === time));

  return (
    <Column gap="md">
      {fields.map(({ id }, index) => (
        <Row key={id} gap="xs" style={styles.timeRow}>
          <Column isFlexible>
            <DateTimeField
              control={control}
              mode="time"
              name={`times.${index}.time`}
              label={t('reminders.time', { timeNumber: index + 1 })}
            />
          </Column>
          {fields.length > 1 && (
            <IconButton
              icon={X}
              label={t('reminders.removeTime', { timeNumber: index + 1 })}
              onPress={() => remove(index)}
            />
          )}
        </Row>
      ))}
      {fields.length < MAX_REMINDER_TIME_COUNT && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('reminders.addTime')}
          onPress={() => append({ time: nextTime ?? '12:00' })}
        />
      )}
    </Column>
  );
}

export function WeekdayFields({ control }: ReminderFieldsProps): ReactNode {
  const { t } = useTranslation();
  const getWeekdayName = useWeekdayName();
  const { field, fieldState } = useController({ control, name: 'weekdays' });
  const weekdays = field.value;
  const isDaily = weekdays.length === ALL_WEEKDAYS.length;

  function setWeekday(weekday: number, isSelected: boolean): void {
    field.onChange(
      ALL_WEEKDAYS.filter((day) => (day === weekday ? isSelected : weekdays.includes(day))),
    );
  }

  return (
    <FieldFrame label={t('reminders.days')}>
      {fieldState.error && <Notice isResult tone="danger" message={t('reminders.daysError')} />}
      <ListGroup>
        <SwitchRow
          title={t('reminders.everyDay')}
          value={isDaily}
          onChange={(value) => field.onChange(value ? ALL_WEEKDAYS : [])}
        />
        {!isDaily &&
          ALL_WEEKDAYS.map((weekday) => (
            <SwitchRow
              key={weekday}
              title={getWeekdayName(weekday)}
              value={weekdays.includes(weekday)}
              onChange={(value) => setWeekday(weekday, value)}
            />
          ))}
      </ListGroup>
    </FieldFrame>
  );
}

export function EndDateFields({ control }: ReminderFieldsProps): ReactNode {
  const { t } = useTranslation();
  const today = usePhoneDate();
  const { value: endDate, onChange } = useController({ control, name: 'endDate' }).field;

  return (
    <>
      <ListGroup>
        <SwitchRow
          title={t('reminders.hasEndDate')}
          value={endDate !== null}
          onChange={(hasEndDate) => onChange(hasEndDate ? today : null)}
        />
      </ListGroup>
      {endDate !== null && (
        <DateTimeField
          control={control}
          mode="date"
          name="endDate"
          minDate={today}
          label={t('clinicalLists.fields.endDate')}
          errorMessage={t('reminders.endDateError')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ timeRow: { alignItems: 'flex-end' } });
