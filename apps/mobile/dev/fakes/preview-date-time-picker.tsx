import type { ReactNode } from 'react';
import type { DateTimePickerProps } from '../../src/ports/date-time-picker';

export function PreviewDateTimePicker({
  mode,
  value,
  minDate,
  maxDate,
  onChange,
  onClose,
}: DateTimePickerProps): ReactNode {
  return (
    <input
      autoFocus
      type={mode}
      defaultValue={value}
      min={minDate}
      max={maxDate}
      style={{ fontSize: 17, padding: 12 }}
      onChange={({ target }) => target.value && onChange(target.value)}
      onBlur={onClose}
    />
  );
}
