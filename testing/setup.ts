import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The first render of a test file also loads React Native's lazy modules.
configure({ asyncUtilTimeout: 20_000 });
