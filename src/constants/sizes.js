// Spacing, radii, breakpoints and text styles, in points.

export const GUTTER = 16
export const GAP = 12
export const FORM_PADDING = 20
export const MIN_TOUCH_SIZE = 44
export const BORDER_WIDTH = 1.5

export const RADIUS = { field: 12, card: 14, sheet: 22 }

// `largeText` is compared with the window width divided by the font scale.
export const BREAKPOINTS = { largeText: 300, tablet: 768, splitView: 1024 }
export const CONTENT_WIDTHS = { form: 640, page: 860, wide: 1280 }
export const LIST_PANE_WIDTH = 400
export const COVER_PHOTO_HEIGHTS = { phone: 270, tablet: 380 }

// One family per weight, because Android cannot select a weight from a font loaded at run time.
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  extraBold: 'Inter_800ExtraBold',
}

const { regular, semiBold, extraBold } = FONT_FAMILIES

export const TEXT_STYLES = {
  title: { fontFamily: extraBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  headline: { fontFamily: extraBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  section: { fontFamily: extraBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  strong: { fontFamily: semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  smallStrong: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: extraBold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
}
