import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useDevice } from '@data/session/contexts';
import type { DateTimePickerProps } from '@device/dateTimePicker';
import { formatTime, formatWeekdayDate } from '../format/dates';
import { mdiCalendarBlankOutline, mdiChevronDown, mdiChevronUp, mdiClockOutline } from '../generated/icons';
import { createThemedStyles, radius, sizes, spacing, useTheme } from '../theme';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type DateTimeFieldProps = FieldProps &
  Pick<DateTimePickerProps, 'mode' | 'value' | 'minimumDate' | 'maximumDate' | 'onChange'>;

/** Give it the full width of the screen: iOS draws its picker inline, under the field. */
export function DateTimeField({ label, hint, error, ...pickerProps }: DateTimeFieldProps): ReactNode {
  const { DateTimePicker } = useDevice();
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const isDate = pickerProps.mode === 'date';
  const valueText = isDate ? formatWeekdayDate(pickerProps.value) : formatTime(pickerProps.value);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        role="button"
        label={`${label}, ${valueText}`}
        aria-expanded={isOpen}
        onPress={togglePicker}
        style={[styles.box, isOpen && styles.open, error !== undefined && styles.invalid]}
      >
        <Icon path={isDate ? mdiCalendarBlankOutline : mdiClockOutline} size={20} color="textSecondary" />
        <Text style={styles.value}>{valueText}</Text>
        <Icon path={isOpen ? mdiChevronUp : mdiChevronDown} size={20} color="textSecondary" />
      </Touchable>
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          label={label}
          colorScheme={colorScheme}
          accentColor={colors.primary}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  open: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  value: { flex: 1 },
}));
