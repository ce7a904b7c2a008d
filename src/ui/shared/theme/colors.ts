import type { BannerColor, Sport } from '@domain/generated/api';

/** Colors of artwork and of what is drawn on it. They are the same in both themes. */
const ARTWORK_COLORS = {
  brand: '#047857',
  onArtwork: '#FFFFFF',
  /** Text on an `onArtwork` background, and the dark end of every gradient. */
  artworkShade: '#0B1220',
  gold: '#FBBF24',
  onGold: '#2B1A02',
  recording: '#EF4444',
  /** Behind video, the camera and sheets. */
  scrim: '#000000',
};

export const DARK_COLORS = {
  ...ARTWORK_COLORS,
  background: '#0B1220',
  surface: '#162033',
  surfaceRaised: '#212E46',
  border: '#283650',
  text: '#F8FAFC',
  textSecondary: '#9FAEC4',
  primary: '#34D399',
  onPrimary: '#04281C',
  teamA: '#38BDF8',
  teamB: '#FB923C',
  /** Text on a `teamA`, `teamB` or `danger` background. */
  onAccent: '#0B1220',
  danger: '#FB8A8A',
  warning: '#FBBF24',
  mapLand: '#212E46',
  mapWater: '#0E1A30',
  mapOutline: '#3B4E70',
};

export type ColorName = keyof typeof DARK_COLORS;

export const LIGHT_COLORS: Record<ColorName, string> = {
  ...ARTWORK_COLORS,
  background: '#F4F6F9',
  surface: '#FFFFFF',
  surfaceRaised: '#EBEFF4',
  border: '#DFE5EC',
  text: '#0F172A',
  textSecondary: '#55637A',
  primary: '#046B4E',
  onPrimary: '#FFFFFF',
  teamA: '#03609A',
  teamB: '#A8380A',
  onAccent: '#FFFFFF',
  danger: '#B91C1C',
  warning: '#8A5009',
  mapLand: '#E6EEDF',
  mapWater: '#D5E7F6',
  mapOutline: '#A9C4DC',
};

const SPORT_COLORS: Record<Sport, string> = {
  basketball: '#C2410C',
  soccer: '#15803D',
  volleyball: '#1D4ED8',
  pickleball: '#0F766E',
  football: '#9F1239',
  ultimate: '#6D28D9',
};

/** The brand color stands in for no sport and for an unknown one. */
export function getSportColor(sport: Sport | null | undefined): string {
  return (sport && SPORT_COLORS[sport]) ?? ARTWORK_COLORS.brand;
}

export const BANNER_COLORS: Record<BannerColor, string> = {
  indigo: '#4338CA',
  blue: '#0369A1',
  teal: '#0F766E',
  orange: '#C2410C',
  rose: '#BE185D',
  purple: '#7E22CE',
};

export const AVATAR_COLORS = [
  '#0F766E',
  '#BE185D',
  '#6D28D9',
  '#0E7490',
  '#B45309',
  '#1D4ED8',
  '#15803D',
  '#A21CAF',
  '#B91C1C',
];

/** `color` is a six-digit hex color. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

/** The background of a badge or a selected row whose text has `color`. */
export function getTint(color: string): string {
  // The light theme's warning is a brown, whose own tint looks gray.
  return applyOpacity(color === LIGHT_COLORS.warning ? ARTWORK_COLORS.gold : color, 0.14);
}
