/** Each weight is a font file of its own, so no style sets `fontWeight`. */
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
} as const;

const {regular, bold} = FONT_FAMILIES;

export const TYPE_SCALE = {
  display: {
    fontFamily: bold,
    fontSize: 40,
    lineHeight: 48,
    letterSpacing: -0.8,
  },
  title: {fontFamily: bold, fontSize: 30, lineHeight: 38, letterSpacing: -0.6},
  heading1: {
    fontFamily: bold,
    fontSize: 24,
    lineHeight: 30,
    letterSpacing: -0.4,
  },
  heading2: {
    fontFamily: bold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.3,
  },
  heading3: {
    fontFamily: bold,
    fontSize: 18,
    lineHeight: 24,
    letterSpacing: -0.2,
  },
  body: {fontFamily: regular, fontSize: 16, lineHeight: 22},
  bodySmall: {fontFamily: regular, fontSize: 14, lineHeight: 20},
  caption: {fontFamily: regular, fontSize: 12, lineHeight: 16},
  micro: {fontFamily: regular, fontSize: 11, lineHeight: 14},
} as const;

export type TextVariant = keyof typeof TYPE_SCALE;
export type FontWeight = keyof typeof FONT_FAMILIES;
