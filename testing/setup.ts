import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The first render of a test file also loads React Native's lazy modules.
configure({ asyncUtilTimeout: 20_000 });

// Queries of screens that a test does not look at also settle and render.
notifyManager.setNotifyFunction(notify => act(notify));

/** Libraries log these about their own timers and native views, which Jest does not have. */
const LIBRARY_LOG_PATTERN =
  /Dependencies should only be used on the web|scrollable node handle|BottomSheetBackdrop|BottomTabView|FlashList|ViewHolder/;

for (const level of ['warn', 'error']) {
  const writeLog = console[level];
  console[level] = (...args) => LIBRARY_LOG_PATTERN.test(args.join(' ')) || writeLog(...args);
}
