import type { TextStyle } from 'react-native';

/** Each name is both the file name, which Android looks up, and the PostScript name, for iOS. */
export const FONTS = {
  display: 'BricolageGrotesque-Bold',
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
} as const;

const TABULAR: Pick<TextStyle, 'fontVariant'> = { fontVariant: ['tabular-nums'] };

export const TEXT_VARIANTS = {
  result: { fontFamily: FONTS.display, fontSize: 52, lineHeight: 60, ...TABULAR },
  resultSmall: { fontFamily: FONTS.display, fontSize: 44, lineHeight: 52, ...TABULAR },
  largeTitle: { fontFamily: FONTS.display, fontSize: 34, lineHeight: 40 },
  title: { fontFamily: FONTS.display, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: FONTS.display, fontSize: 19, lineHeight: 24 },
  subheading: { fontFamily: FONTS.display, fontSize: 17, lineHeight: 22 },
  metric: { fontFamily: FONTS.display, fontSize: 19, lineHeight: 24, ...TABULAR },
  value: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22, ...TABULAR },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  smallStrong: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TEXT_VARIANTS;

/**
 * The phone's text size setting applies up to 200 %, and less to text that is already large.
 * Android does not apply this limit to `lineHeight`, so a `Text` must not have a fixed height.
 */
export function getMaxFontScale(fontSize: number): number {
  if (fontSize >= 34) return 1.2;
  return fontSize >= 19 ? 1.6 : 2;
}
