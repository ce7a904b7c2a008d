import { useFontScale } from './useFontScale';

const MIN_LARGE_FONT_SCALE = 1.4;

/** True when the system text size is too large for side-by-side layouts. */
export function useHasLargeText(): boolean {
  return useFontScale() >= MIN_LARGE_FONT_SCALE;
}
