import { createContext, useContext, type ReactNode } from 'react';
import { View } from 'react-native';

/** The space that a screen's scrolling content adds at its end, where it extends under the home indicator. */
export const ScrollInsetContext = createContext(0);

/** The last child of a screen's own scroll view or list. `ScrollContent` and `QueryList` already add this space. */
export function ScrollInset(): ReactNode {
  return <View style={{ height: useContext(ScrollInsetContext) }} />;
}
