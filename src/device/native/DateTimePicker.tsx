import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { DateTimePickerProps } from '../dateTimePicker';

/** Uses the imperative API, because the library's component resets the open dialog on each render. */
function DialogPicker({ mode, value, minimumDate, maximumDate, onChange, onClose }: DateTimePickerProps): null {
  const closePicker = useEffectEvent((newValue?: Date) => {
    if (newValue) {
      onChange(newValue);
    }
    onClose();
  });

  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, newValue) => closePicker(newValue),
      onDismiss: () => closePicker(),
      onError: () => closePicker(),
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function InlinePicker(props: DateTimePickerProps): ReactElement {
  const { mode, label, value, minimumDate, maximumDate, colorScheme, accentColor, onChange } = props;
  return (
    <NativeDateTimePicker
      key={mode}
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      accessibilityLabel={label}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      themeVariant={colorScheme}
      accentColor={accentColor}
      style={styles.inlinePicker}
      onValueChange={(_event, newValue) => onChange(newValue)}
    />
  );
}

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' ? <DialogPicker {...props} /> : <InlinePicker {...props} />;
}

const styles = StyleSheet.create({ inlinePicker: { alignSelf: 'center' } });
