/**
 * The platform's picker, open for as long as it is mounted. iOS draws it inline and calls `onChange` on every change.
 * Android opens a dialog, calls `onChange` on confirmation and then `onClose`. Both follow the phone's 24-hour setting.
 */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  /** The new value keeps the time of `value` in date mode, and its date in time mode. */
  onChange: (value: Date) => void;
  onClose: () => void;
}
