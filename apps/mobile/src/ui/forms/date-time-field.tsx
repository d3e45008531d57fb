import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import type { DateTimePickerProps } from '../../ports/date-time-picker';
import { useDependencies } from '../../ports/portal-dependencies';
import { AppText } from '../app-text';
import { Icon } from '../icon';
import { Row } from '../layout';
import { useColors } from '../theme';
import { Touchable } from '../touchable';
import { FieldFrame } from './field-frame';
import { getInputBoxStyle } from './text-box';
import { useFormField, type FormFieldProps } from './use-form-field';

/** Opens the native picker. The form must give the field a `YYYY-MM-DD` or `HH:MM` default value. */
export function DateTimeField<Values extends FieldValues, Output>({
  mode,
  minDate,
  maxDate,
  ...fieldProps
}: FormFieldProps<Values, Output> &
  Pick<DateTimePickerProps, 'mode' | 'minDate' | 'maxDate'>): ReactNode {
  const { DateTimePicker } = useDependencies();
  const { locale, formatDate } = useFormatters();
  const colors = useColors();
  const { value, error, setValue } = useFormField(fieldProps);
  const [isOpen, setIsOpen] = useState(false);
  const valueText = mode === 'date' ? formatDate(value, 'full') : value;

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <FieldFrame label={fieldProps.label} hint={fieldProps.hint} error={error}>
      <Touchable
        aria-label={`${fieldProps.label}: ${valueText}`}
        aria-expanded={isOpen}
        onPress={togglePicker}
        style={getInputBoxStyle(colors, Boolean(error))}
      >
        <Row>
          <Icon icon={mode === 'date' ? CalendarDays : Clock} size={20} />
          <AppText>{valueText}</AppText>
        </Row>
      </Touchable>
      {isOpen && (
        <DateTimePicker
          mode={mode}
          value={value}
          minDate={minDate}
          maxDate={maxDate}
          locale={locale}
          onChange={setValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
