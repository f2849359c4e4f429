/** One family per weight, because Android ignores `fontWeight` on fonts loaded at runtime. */
export const fontFamilies = {
  regular: 'AtkinsonHyperlegibleNext-Regular',
  semiBold: 'AtkinsonHyperlegibleNext-SemiBold',
  bold: 'AtkinsonHyperlegibleNext-Bold',
  extraBold: 'AtkinsonHyperlegibleNext-ExtraBold',
} as const;

const { regular, semiBold, bold, extraBold } = fontFamilies;

export const typography = {
  display: { fontFamily: extraBold, fontSize: 36, lineHeight: 42, letterSpacing: -0.8 },
  headline: { fontFamily: extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: extraBold, fontSize: 18, lineHeight: 24, letterSpacing: -0.1 },
  bodyStrong: { fontFamily: bold, fontSize: 16, lineHeight: 22, letterSpacing: 0 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 24, letterSpacing: 0 },
  label: { fontFamily: semiBold, fontSize: 14, lineHeight: 20, letterSpacing: 0 },
  secondary: { fontFamily: regular, fontSize: 14, lineHeight: 20, letterSpacing: 0 },
  caption: { fontFamily: bold, fontSize: 12, lineHeight: 16, letterSpacing: 0.1 },
} as const;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;
