import { useWindowDimensions } from 'react-native';
import { useFontScale } from './useFontScale';

const MIN_REGULAR_WIDTH = 350;

/** True on a small phone and with large text, where a name needs the space of the avatar beside it. */
export function useIsNarrowLayout(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_REGULAR_WIDTH;
}
