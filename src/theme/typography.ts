// Each weight is a separate font file. Adding fontWeight would make Android fall back to Roboto.
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
}

export const TEXT_STYLES = {
  counter: { fontFamily: FONTS.bold, fontSize: 44, lineHeight: 52, letterSpacing: -1 },
  counterTotal: { fontFamily: FONTS.medium, fontSize: 22, lineHeight: 52, letterSpacing: -0.4 },
  largeTitle: { fontFamily: FONTS.bold, fontSize: 34, lineHeight: 41, letterSpacing: -0.8 },
  title: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  subheading: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 25, letterSpacing: -0.4 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.25 },
  body: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 22, letterSpacing: -0.25 },
  detailStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20, letterSpacing: -0.2 },
  detailMedium: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 20, letterSpacing: -0.2 },
  detail: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 20, letterSpacing: -0.2 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18, letterSpacing: -0.1 },
  badge: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16, letterSpacing: -0.1 },
}

export type TextVariant = keyof typeof TEXT_STYLES

export const MAX_FONT_SCALE = 2
/** Titles are already large, and the platforms scale them less than body text. */
export const MAX_TITLE_FONT_SCALE = 1.5
