export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:MM`, by `mode`. */
  value: string;
  minDate?: string;
  maxDate?: string;
  locale: string;
  onChange: (value: string) => void;
  /** The caller must unmount the picker. */
  onClose: () => void;
}
