export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const SCREEN_MARGIN = spacing.xl;

export const radius = { tile: 12, button: 16, card: 20, sheet: 28, full: 999 } as const;

export const MIN_TOUCH_SIZE = 48;
export const BUTTON_HEIGHT = 56;

export const durationMs = { short: 150, medium: 220, long: 300 } as const;

export const fontFamily = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  extraBold: 'Inter-ExtraBold',
  simplified: 'NotoSansSC-Regular',
  traditional: 'NotoSansTC-Regular',
} as const;

/** A smaller ratio of line height to font size clips stacked Vietnamese marks. */
export const MIN_LINE_HEIGHT_RATIO = 1.3;

export const typography = {
  title: { fontFamily: fontFamily.extraBold, fontSize: 28, lineHeight: 37, letterSpacing: -0.6 },
  heading: { fontFamily: fontFamily.extraBold, fontSize: 21, lineHeight: 28, letterSpacing: -0.3 },
  subheading: { fontFamily: fontFamily.semiBold, fontSize: 18, lineHeight: 25 },
  lead: { fontFamily: fontFamily.regular, fontSize: 18, lineHeight: 28 },
  body: { fontFamily: fontFamily.regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: fontFamily.semiBold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fontFamily.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: fontFamily.semiBold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fontFamily.regular, fontSize: 12, lineHeight: 16 },
  smallStrong: { fontFamily: fontFamily.semiBold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fontFamily.semiBold,
    fontSize: 12,
    lineHeight: 18,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof typography;
