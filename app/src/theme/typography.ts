import type { TextStyle } from 'react-native';

/** Each name is both the file name, which Android uses, and the PostScript name, which iOS uses. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const typography = {
  display: {
    fontFamily: fonts.bold,
    fontSize: 32,
    lineHeight: 40,
    letterSpacing: -0.6,
  },
  title: {
    fontFamily: fonts.bold,
    fontSize: 24,
    lineHeight: 32,
    letterSpacing: -0.5,
  },
  section: {
    fontFamily: fonts.semiBold,
    fontSize: 18,
    lineHeight: 28,
    letterSpacing: -0.3,
  },
  step: {
    fontFamily: fonts.medium,
    fontSize: 18,
    lineHeight: 26,
    letterSpacing: -0.2,
  },
  cardTitle: {
    fontFamily: fonts.semiBold,
    fontSize: 16,
    lineHeight: 24,
    letterSpacing: -0.2,
  },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  secondary: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** The largest system font scale at which rows and fixed bars keep their default layout. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

/** Body text doubles. Larger styles grow less, as the platforms' own do, so that a word still fits on a line. */
export function getMaxFontScale(variant: TextVariant): number {
  const doubledBodyScale =
    (2 * typography.body.fontSize) / typography[variant].fontSize;
  return Math.min(2, Math.max(1.5, doubledBodyScale));
}
