import type { TextStyle } from 'react-native';

/** PostScript names, which are also the file names that Android resolves. */
export const FONTS = {
  regular: 'Barlow-Regular',
  medium: 'Barlow-Medium',
  semiBold: 'Barlow-SemiBold',
  display: 'ZillaSlab-SemiBold',
} as const;

interface TextVariantDefinition {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  /** Text that is large already, or sits in a fixed column, grows less than body text. */
  maxScale?: number;
  style?: TextStyle;
}

const TEXT_VARIANTS = {
  hero: { fontFamily: FONTS.display, fontSize: 54, lineHeight: 62, maxScale: 1 },
  answer: { fontFamily: FONTS.display, fontSize: 34, lineHeight: 40, maxScale: 1.2 },
  title: { fontFamily: FONTS.display, fontSize: 30, lineHeight: 36, maxScale: 1.2 },
  panelTitle: { fontFamily: FONTS.display, fontSize: 24, lineHeight: 29, maxScale: 1.55 },
  heading: { fontFamily: FONTS.display, fontSize: 24, lineHeight: 29, maxScale: 1.3 },
  quantity: { fontFamily: FONTS.display, fontSize: 22, lineHeight: 26, maxScale: 1.6 },
  rowTitle: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
  cappedRowTitle: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22, maxScale: 1.2 },
  tileTitle: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  chip: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 19 },
  detail: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  badge: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 17 },
  caption: { fontFamily: FONTS.regular, fontSize: 12.5, lineHeight: 16 },
  section: {
    fontFamily: FONTS.semiBold,
    fontSize: 12.5,
    lineHeight: 16,
    style: { letterSpacing: 1, textTransform: 'uppercase' },
  },
  tab: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16, maxScale: 1 },
} satisfies Record<string, TextVariantDefinition>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export function getTextStyle(variant: TextVariant, fontScale: number): TextStyle {
  const {
    fontFamily,
    fontSize,
    lineHeight,
    maxScale = Infinity,
    style,
  }: TextVariantDefinition = TEXT_VARIANTS[variant];
  const scale = Math.min(fontScale, maxScale);
  return {
    fontFamily,
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
    fontVariant: ['lining-nums', 'tabular-nums'],
    ...style,
  };
}
