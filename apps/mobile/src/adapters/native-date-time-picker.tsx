import { getCalendarDate, getClockTime } from '@portal/contract/calendar-dates';
import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { DateTimePickerProps } from '../ports/date-time-picker';
import { convertToPhoneTime } from '../time/phone-time';
import { deviceClock } from './device-clock';

// A date-time without an offset is parsed in the phone's time zone. Noon exists on every date.
function createLocalDate(date: string, time = '12:00'): Date {
  return new Date(`${date}T${time}:00`);
}

/** Android shows a dialog while this is mounted. iOS shows the picker inline. */
export function NativeDateTimePicker({
  mode,
  value,
  minDate,
  maxDate,
  locale,
  onChange,
  onClose,
}: DateTimePickerProps): ReactNode {
  const isDateMode = mode === 'date';
  const iosDisplay = isDateMode ? 'inline' : 'spinner';

  function handleValueChange(_event: unknown, selection: Date): void {
    // The iOS time spinner reports every movement of a wheel, so it stays open.
    if (isDateMode || Platform.OS === 'android') onClose();

    const phoneTime = convertToPhoneTime(selection, deviceClock);
    onChange(isDateMode ? getCalendarDate(phoneTime) : getClockTime(phoneTime));
  }

  return (
    <DateTimePicker
      mode={mode}
      display={Platform.OS === 'ios' ? iosDisplay : 'default'}
      locale={locale}
      value={isDateMode ? createLocalDate(value) : createLocalDate('2020-01-15', value)}
      minimumDate={minDate ? createLocalDate(minDate, '00:00') : undefined}
      maximumDate={maxDate ? createLocalDate(maxDate, '23:59') : undefined}
      onValueChange={handleValueChange}
      onDismiss={onClose}
    />
  );
}
