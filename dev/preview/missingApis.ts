import { AccessibilityInfo, Appearance, BackHandler, Dimensions, TextInput } from 'react-native';

/** Adds the React Native APIs that the app uses and that react-native-web lacks. */
export function installMissingApis(): void {
  Object.assign(AccessibilityInfo, { sendAccessibilityEvent: () => undefined });
  Object.assign(Appearance, { setColorScheme: () => undefined });
  Object.assign(BackHandler, { addEventListener: () => ({ remove: () => undefined }) });
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
  // Screenshots at a large text size set this attribute.
  Dimensions.addEventListener('change', dimensions => {
    dimensions.window.fontScale = Number(document.body.dataset.fontScale ?? 1);
  });
}
