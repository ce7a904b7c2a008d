import { AccessibilityInfo, Text } from 'react-native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initializeI18n } from '../i18n';
import { Sheet } from './Sheet';
import { SheetHost } from './SheetLayers';

function ScreenWithSheets({ titles }) {
  return (
    <GestureHandlerRootView>
      <SheetHost>
        <Text>Screen</Text>
        {titles.map((title, index) => (
          <Sheet key={index} title={title} onClose={jest.fn()} />
        ))}
      </SheetHost>
    </GestureHandlerRootView>
  );
}

async function openSheets(...titles) {
  render(<ScreenWithSheets titles={titles} />);
  await screen.findByText(titles.at(-1));
}

/** Testing Library takes either platform's prop as hiding an element, so this reads each of them. */
function getHiddenState(text) {
  const ancestorProps = [];
  for (let element = screen.getByText(text, { includeHiddenElements: true }); element; element = element.parent) {
    ancestorProps.push(element.props);
  }
  return {
    android: ancestorProps.some(props => props.importantForAccessibility === 'no-hide-descendants'),
    ios: ancestorProps.some(props => props.accessibilityElementsHidden),
  };
}

/** Jest has no layout, so the opening animation never starts. */
function finishOpening(title) {
  fireEvent(screen.getByText(title), 'change', 0);
}

function listFocusedTexts() {
  return AccessibilityInfo.sendAccessibilityEvent.mock.calls
    .filter(([, eventType]) => eventType === 'focus')
    .map(([text]) => text.props.children);
}

beforeAll(initializeI18n);
beforeEach(() => AccessibilityInfo.sendAccessibilityEvent.mockClear());

test('a sheet hides the screen from screen readers', async () => {
  await openSheets('Options');

  expect(getHiddenState('Screen')).toEqual({ android: true, ios: true });
});

test('a sheet hides the sheet under it from screen readers', async () => {
  await openSheets('Options', 'Confirm');

  expect(getHiddenState('Options')).toEqual({ android: true, ios: true });
});

test('screen readers reach the screen again when the sheet closes', async () => {
  await openSheets('Options');

  screen.rerender(<ScreenWithSheets titles={[]} />);

  expect(await screen.findByText('Screen')).toBeOnTheScreen();
});

test("a sheet leaves the screen reader's focus alone while it opens", async () => {
  await openSheets('Options');

  expect(listFocusedTexts()).toEqual([]);
});

test("a sheet moves the screen reader's focus to its title when it has opened", async () => {
  await openSheets('Options');

  finishOpening('Options');

  expect(listFocusedTexts()).toEqual(['Options']);
});

test("a sheet moves the screen reader's focus to a new title", async () => {
  await openSheets('Who scored?');
  finishOpening('Who scored?');
  AccessibilityInfo.sendAccessibilityEvent.mockClear();

  screen.rerender(<ScreenWithSheets titles={['How?']} />);

  await screen.findByText('How?');
  expect(listFocusedTexts()).toEqual(['How?']);
});
