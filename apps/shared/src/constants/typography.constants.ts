import { PixelRatio, Platform, StyleSheet, type TextStyle } from 'react-native';

const isWeb = Platform.OS === 'web';

// Phones fall back to a system font for missing glyphs; browsers need the fallback named.
const FALLBACK_FONTS = isWeb ? ', system-ui, sans-serif' : '';
const FALLBACK_WEIGHTS = { regular: '400', semiBold: '600', bold: '700' } as const;

/** One family for each weight, because Android does not match `fontWeight` to asset fonts. */
export const FONT_FAMILIES = {
  regular: `Inter-Regular${FALLBACK_FONTS}`,
  semiBold: `Inter-SemiBold${FALLBACK_FONTS}`,
  bold: `Inter-Bold${FALLBACK_FONTS}`,
};

export const MAX_TEXT_SCALE = 2;
/** As in the system's bars, page titles and tabs grow less, so that they leave room for the content. */
const MAX_BAR_TEXT_SCALE = 1.5;

// Phones apply the user's text size to points; browsers apply it only to rem.
function toScalableSize(points: number, maxScale = MAX_TEXT_SCALE): number {
  return isWeb ? (`min(${points / 16}rem, ${points * maxScale}px)` as unknown as number) : points;
}

function createTextStyle(
  weight: keyof typeof FONT_FAMILIES,
  size: number,
  lineHeight: number,
  maxScale?: number,
): TextStyle {
  return {
    flexShrink: 1,
    fontFamily: FONT_FAMILIES[weight],
    fontWeight: isWeb ? FALLBACK_WEIGHTS[weight] : undefined,
    fontSize: toScalableSize(size, maxScale),
    lineHeight: toScalableSize(lineHeight, maxScale),
  };
}

/** A length that grows with the user's text size, for a box that has to hold text. */
export function scaleWithText(points: number): number {
  return isWeb
    ? toScalableSize(points)
    : points * Math.min(PixelRatio.getFontScale(), MAX_TEXT_SCALE);
}

export const TEXT_STYLES = StyleSheet.create({
  brand: createTextStyle('bold', 32, 38),
  pageTitle: createTextStyle('bold', 28, 34, MAX_BAR_TEXT_SCALE),
  title: createTextStyle('bold', 20, 26),
  section: createTextStyle('semiBold', 18, 24),
  figure: createTextStyle('bold', 17, 22),
  rowTitle: createTextStyle('semiBold', 16, 21),
  input: createTextStyle('regular', 16, 22),
  label: createTextStyle('semiBold', 15, 20),
  tab: createTextStyle('semiBold', 15, 20, MAX_BAR_TEXT_SCALE),
  body: createTextStyle('regular', 15, 22),
  chip: createTextStyle('semiBold', 13, 18),
  meta: createTextStyle('regular', 13, 18),
  tag: createTextStyle('semiBold', 12, 16),
  caption: createTextStyle('regular', 12, 16),
});

export type TextVariant = keyof typeof TEXT_STYLES;

export function getMaxTextScale(variant: TextVariant): number {
  return variant === 'pageTitle' || variant === 'tab' ? MAX_BAR_TEXT_SCALE : MAX_TEXT_SCALE;
}
