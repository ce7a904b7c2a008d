import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { ReactElement } from 'react';
import type { DateTimePickerProps } from '@device/dateTimePicker';

const PATTERN_BY_MODE = { date: 'yyyy-MM-dd', time: 'HH:mm' };

const INPUT_STYLE = {
  boxSizing: 'border-box',
  height: 52,
  padding: '0 16px',
  borderWidth: 1,
  borderStyle: 'solid',
  borderRadius: 14,
  background: 'transparent',
  font: '18px Barlow-SemiBold, sans-serif',
} as const;

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, label, value, minimumDate, maximumDate, colorScheme, accentColor, onChange } = props;
  const pattern = PATTERN_BY_MODE[mode];

  function formatBound(bound: Date | undefined): string | undefined {
    return bound && mode === 'date' ? format(bound, pattern) : undefined;
  }

  function handleChange(text: string): void {
    const dateText = mode === 'date' ? text : format(value, PATTERN_BY_MODE.date);
    const timeText = mode === 'time' ? text : format(value, PATTERN_BY_MODE.time);
    const newValue = parse(`${dateText} ${timeText}`, `${PATTERN_BY_MODE.date} ${PATTERN_BY_MODE.time}`, value);
    if (isValid(newValue)) {
      onChange(newValue);
    }
  }

  return (
    <input
      key={mode}
      type={mode}
      aria-label={label}
      defaultValue={format(value, pattern)}
      min={formatBound(minimumDate)}
      max={formatBound(maximumDate)}
      style={{ ...INPUT_STYLE, colorScheme, borderColor: accentColor }}
      onChange={event => handleChange(event.target.value)}
    />
  );
}
