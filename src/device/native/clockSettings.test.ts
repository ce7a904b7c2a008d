import { uses24HourClock } from 'react-native-localize';
import { mockAppState } from '@testing/device/appState';
import { createClockSettings } from './clockSettings';

jest.mock('react-native-localize', () => ({ uses24HourClock: jest.fn() }));

beforeEach(() => uses24HourClock.mockReset().mockReturnValue(false));

it('calls the native module once while the app stays in the foreground', () => {
  const clockSettings = createClockSettings();

  clockSettings.uses24HourClock();
  clockSettings.uses24HourClock();

  expect(uses24HourClock).toHaveBeenCalledTimes(1);
});

it('returns a setting that changed while the app was in the background', () => {
  const setAppState = mockAppState('background');
  const clockSettings = createClockSettings();
  clockSettings.uses24HourClock();
  uses24HourClock.mockReturnValue(true);

  setAppState('active');

  expect(clockSettings.uses24HourClock()).toBe(true);
});
