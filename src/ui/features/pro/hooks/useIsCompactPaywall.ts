import { useWindowDimensions } from 'react-native';

/** Below this window height, at normal text size, the artwork and the terms would push the benefits off screen. */
const MIN_FULL_LAYOUT_HEIGHT = 760;

export function useIsCompactPaywall(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height < MIN_FULL_LAYOUT_HEIGHT * fontScale;
}
