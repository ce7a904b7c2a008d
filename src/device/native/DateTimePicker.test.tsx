import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const NEW_VALUE = new Date('2027-03-09T19:00:00Z');

function createPicker(events) {
  return (
    <DateTimePicker
      mode="date"
      value={new Date('2027-03-01T19:00:00Z')}
      onChange={value => events.push(value)}
      onClose={() => events.push('close')}
    />
  );
}

function renderPicker(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const events = [];
  render(createPicker(events));
  return events;
}

beforeEach(() => jest.clearAllMocks());

it('stays open after a change on iOS', () => {
  const events = renderPicker('ios');

  fireEvent(screen.root, 'valueChange', {}, NEW_VALUE);

  expect(events).toEqual([NEW_VALUE]);
});

it('closes after a confirmation on Android', () => {
  const events = renderPicker('android');

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, NEW_VALUE);

  expect(events).toEqual([NEW_VALUE, 'close']);
});

it('closes without a change when the Android dialog is dismissed', () => {
  const events = renderPicker('android');

  DateTimePickerAndroid.open.mock.lastCall[0].onDismiss();

  expect(events).toEqual(['close']);
});

it('does not reset the Android dialog on a render', () => {
  const events = renderPicker('android');

  screen.rerender(createPicker(events));

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
