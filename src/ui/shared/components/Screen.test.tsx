import { Text } from 'react-native';
import { render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { initializeI18n } from '../i18n';
import { Screen } from './Screen';
import { ScrollInset } from './ScrollInset';

const INSETS = { top: 47, left: 0, right: 0, bottom: 34 };

function renderScreen(props) {
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <Screen {...props}>
        <ScrollInset />
      </Screen>
    </SafeAreaInsetsContext>,
  );
}

function getScrollInsetHeight() {
  return screen.UNSAFE_getByType(ScrollInset).children[0].props.style.height;
}

beforeAll(initializeI18n);

test.each([undefined, null, false])('content scrolls under the home indicator when the footer is %s', footer => {
  renderScreen({ footer });

  expect(screen.root).toHaveStyle({ paddingBottom: 0 });
  expect(getScrollInsetHeight()).toBe(34);
});

test.each([
  ['a footer', { footer: <Text>Save</Text> }],
  ['fixed content', { hasFixedContent: true }],
])('%s stays above the home indicator', (_, props) => {
  renderScreen(props);

  expect(screen.root).toHaveStyle({ paddingBottom: 34 });
  expect(getScrollInsetHeight()).toBe(0);
});
