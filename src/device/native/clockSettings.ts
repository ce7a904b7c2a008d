import { AppState } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import type { ClockSettings } from '../deviceServices';

/**
 * Hermes' Intl takes the hour cycle from the locale, not from the phone's 24-hour switch, which the native time pickers
 * follow. The native call blocks, so its result is cached until the app has been in the background.
 */
export function createClockSettings(): ClockSettings {
  let cachedValue: boolean | undefined;
  AppState.addEventListener('change', () => {
    cachedValue = undefined;
  });
  return { uses24HourClock: () => (cachedValue ??= uses24HourClock()) };
}
