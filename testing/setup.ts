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

/** The bottom sheet library logs these in Jest, which has no native views or animation frames. */
const BOTTOM_SHEET_LOG_PATTERN =
  /Dependencies should only be used on the web|scrollable node handle|BottomSheetBackdrop/;

for (const level of ['warn', 'error']) {
  const writeLog = console[level];
  console[level] = (...args) => BOTTOM_SHEET_LOG_PATTERN.test(args.join(' ')) || writeLog(...args);
}
