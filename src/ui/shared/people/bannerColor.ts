import type { BannerColor } from '@domain/generated/api';
import { BANNER_COLORS, THEMES } from '../theme';

/** A profile without a `bannerColor` has the brand color, which is the same in both themes. */
export function getBannerColor(bannerColor: BannerColor | null | undefined): string {
  return bannerColor ? BANNER_COLORS[bannerColor] : THEMES.dark.colors.brand;
}
