import { View } from 'react-native';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen, within } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Screen } from '../components/Screen';
import { Sheet } from '../components/Sheet';
import { SheetHost } from '../components/SheetLayers';
import { initializeI18n } from '../i18n';
import { ToastHost } from './ToastHost';
import { showSuccessToast } from './toastStore';

const Stack = createNativeStackNavigator();

function TestScreen({ route: { name, params } }) {
  return (
    <View testID={name}>
      <Screen hasFixedContent={params?.hasFixedContent} />
      {params?.isSheetOpen && <Sheet title="Options" onClose={jest.fn()} />}
    </View>
  );
}

/** Returns a function that navigates. */
function renderToast() {
  const navigationRef = createNavigationContainerRef();
  showSuccessToast('Saved.');
  render(
    <GestureHandlerRootView>
      <NavigationContainer ref={navigationRef}>
        <SheetHost>
          <Stack.Navigator>
            <Stack.Screen name="first" component={TestScreen} />
            <Stack.Screen name="second" component={TestScreen} />
          </Stack.Navigator>
        </SheetHost>
      </NavigationContainer>
      <View testID="host">
        <ToastHost />
      </View>
    </GestureHandlerRootView>,
  );
  return (name, params) => act(async () => navigationRef.navigate(name, params, { pop: true }));
}

function listToastLocations() {
  const options = { includeHiddenElements: true };
  return screen
    .getAllByTestId(/^(first|second|host)$/, options)
    .filter(element => within(element).queryByText('Saved.', options))
    .map(element => element.props.testID);
}

beforeAll(initializeI18n);

test('a toast is drawn inside the focused screen', () => {
  renderToast();

  expect(listToastLocations()).toEqual(['first']);
});

test('a toast moves to a pushed screen', async () => {
  const navigateTo = renderToast();

  await navigateTo('second');

  expect(listToastLocations()).toEqual(['second']);
});

test('a toast moves to the previous screen when its screen closes', async () => {
  const navigateTo = renderToast();
  await navigateTo('second');

  await navigateTo('first');

  expect(listToastLocations()).toEqual(['first']);
});

test('a toast is drawn by the host on a screen with fixed content', async () => {
  const navigateTo = renderToast();

  await navigateTo('second', { hasFixedContent: true });

  expect(listToastLocations()).toEqual(['host']);
});

test('a toast is drawn by the host while a sheet is open', async () => {
  const navigateTo = renderToast();

  await navigateTo('first', { isSheetOpen: true });

  expect(listToastLocations()).toEqual(['host']);
});

test('a toast returns to the screen when the sheet closes', async () => {
  const navigateTo = renderToast();
  await navigateTo('first', { isSheetOpen: true });

  await navigateTo('first', { isSheetOpen: false });

  expect(listToastLocations()).toEqual(['first']);
});
