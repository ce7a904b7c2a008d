import { Vibration } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../deviceServices';

const FEEDBACK_TYPE_BY_KIND = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
} as const;

/** Android alternates pauses and vibrations of these lengths. iOS vibrates for a fixed time after each. */
const ALARM_PATTERN_MS = [0, 600, 300, 600, 300, 600];

export const haptics: Haptics = {
  playHaptic(kind) {
    if (kind === 'alarm') {
      Vibration.vibrate(ALARM_PATTERN_MS);
    } else {
      trigger(FEEDBACK_TYPE_BY_KIND[kind]);
    }
  },
};
