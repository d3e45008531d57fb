import { getCalendarDate, getClockTime } from '@portal/contract/calendar-dates';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { DateTimePickerProps } from '../ports/date-time-picker';
import { convertToPhoneTime } from '../time/phone-time';
import { deviceClock } from './device-clock';

// A date-time without an offset is parsed in the phone's time zone. Noon exists on every date.
function createLocalDate(date: string, time = '12:00'): Date {
  return new Date(`${date}T${time}:00`);
}

function SystemPicker({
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
    // iOS reports every movement of a time, month or year wheel, so its picker stays open.
    if (Platform.OS === 'android') onClose();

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

/** Each render of the library's component resets an open dialog to `value`, so this renders it once. */
function AndroidDialog(props: DateTimePickerProps): ReactNode {
  const [picker] = useState(<SystemPicker {...props} />);
  return picker;
}

/** Android shows a dialog while this is mounted. iOS shows the picker inline. */
export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidDialog : SystemPicker;
