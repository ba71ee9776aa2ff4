export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 } as const;
export type SpaceName = keyof typeof space;

export const radius = { sm: 8, md: 12, lg: 16, card: 20, hero: 26, pill: 999 } as const;

export const size = {
  border: 1,
  thickBorder: 2,
  progressBar: 6,
  chip: 36,
  touchTarget: 44,
  input: 50,
  button: 52,
  dialogMaxWidth: 360,
  chartHeight: 140,
  minTextColumnWidth: 140,
} as const;

export const mapSize = {
  pin: 32,
  selectedPin: 44,
  pinStem: 7,
  positionDot: 14,
  positionHalo: 20,
  ringLabelWidth: 64,
  river: 1.2,
  maxScaleBar: 72,
  staticHeight: 220,
  card: 150,
} as const;

export const minColumnWidth = { smallTile: 88, shortcutTile: 108, price: 124 } as const;

export const iconSize = { xs: 12, sm: 16, md: 20, lg: 24, xl: 36 } as const;
export const avatarSize = { sm: 32, md: 44, lg: 72 } as const;
/** `label` is for text in a fixed share of a row's width, where a larger scale would split words. */
export const maxFontScale = { text: 2, label: 1.3 } as const;

export const opacity = { pressed: 0.7, disabled: 0.45, watermark: 0.08 } as const;

/** Each name is both the file name, which Android uses, and the PostScript name, which iOS uses. */
export const fontFamily = { regular: 'NotoSansSC-Regular', bold: 'NotoSansSC-Bold' } as const;

export const typography = {
  display: { fontSize: 28, lineHeight: 36, fontFamily: fontFamily.bold },
  title: { fontSize: 22, lineHeight: 30, fontFamily: fontFamily.bold },
  heading: { fontSize: 18, lineHeight: 26, fontFamily: fontFamily.bold },
  subheading: { fontSize: 16, lineHeight: 24, fontFamily: fontFamily.bold },
  reading: { fontSize: 17, lineHeight: 27, fontFamily: fontFamily.regular },
  body: { fontSize: 15, lineHeight: 23, fontFamily: fontFamily.regular },
  footnote: { fontSize: 13, lineHeight: 20, fontFamily: fontFamily.regular },
  caption: { fontSize: 12, lineHeight: 18, fontFamily: fontFamily.regular },
  badge: { fontSize: 11, lineHeight: 16, fontFamily: fontFamily.bold },
} as const;
export type TextVariant = keyof typeof typography;
