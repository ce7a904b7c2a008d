import type { TextStyle } from 'react-native';

/** Each value is a PostScript name and the base name of a file in assets/fonts. */
const FONTS = {
  medium: 'Barlow-Medium',
  semiBold: 'Barlow-SemiBold',
  bold: 'Barlow-Bold',
  display: 'BarlowCondensed-Bold',
  wordmark: 'BarlowCondensed-ExtraBoldItalic',
};

const NUMBER_STYLE: TextStyle = { fontFamily: FONTS.display, fontVariant: ['tabular-nums'] };

export const typography = {
  lead: { fontFamily: FONTS.semiBold, fontSize: 22, lineHeight: 28 },
  sectionTitle: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 21 },
  /** A line height misplaces the text of a single-line input on iOS. */
  input: { fontFamily: FONTS.medium, fontSize: 16 },
  secondary: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 18 },
  secondaryStrong: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16, letterSpacing: 0.8, textTransform: 'uppercase' },
  tableCell: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 20, fontVariant: ['tabular-nums'] },
  tableCellStrong: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 20, fontVariant: ['tabular-nums'] },
  cardTitle: { fontFamily: FONTS.display, fontSize: 28, lineHeight: 34 },
  screenTitle: { fontFamily: FONTS.display, fontSize: 34, lineHeight: 41 },
  stat: { ...NUMBER_STYLE, fontSize: 24, lineHeight: 29 },
  statLarge: { ...NUMBER_STYLE, fontSize: 30, lineHeight: 36 },
  timer: { ...NUMBER_STYLE, fontSize: 48, lineHeight: 58 },
  summaryScore: { ...NUMBER_STYLE, fontSize: 72, lineHeight: 86 },
  liveScore: { ...NUMBER_STYLE, fontSize: 132, lineHeight: 140 },
  landscapeScore: { ...NUMBER_STYLE, fontSize: 220, lineHeight: 232 },
  wordmark: { fontFamily: FONTS.wordmark, fontSize: 28, lineHeight: 34 },
  wordmarkMedium: { fontFamily: FONTS.wordmark, fontSize: 48, lineHeight: 58 },
  wordmarkLarge: { fontFamily: FONTS.wordmark, fontSize: 68, lineHeight: 82 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Reading text scales to 200%. Display text is already larger than that, and scales less so that it still fits. */
export function getMaxFontScale(variant: TextVariant): number {
  const { fontSize } = typography[variant];
  if (fontSize >= typography.timer.fontSize) {
    return 1;
  }
  return fontSize >= typography.stat.fontSize ? 1.4 : 2;
}

/** Returns `variant` at another size, for text that is sized by its container. */
export function scaleTextStyle(variant: TextVariant, scale: number): TextStyle {
  const { fontSize, lineHeight = fontSize }: { fontSize: number; lineHeight?: number } = typography[variant];
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}
