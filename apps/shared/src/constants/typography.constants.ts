import { PixelRatio, Platform, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { mapValues } from '../utils/mapValues';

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

/** How far text follows the user's size. As in the system's bars, what does not scroll grows less. */
export const MAX_TEXT_SCALES = { content: 2, bar: 1.5, fixed: 1 };
export type TextScaleLimit = keyof typeof MAX_TEXT_SCALES;

const TEXT_VARIANTS = {
  brand: { weight: 'bold', size: 32, lineHeight: 38 },
  pageTitle: { weight: 'bold', size: 28, lineHeight: 34 },
  title: { weight: 'bold', size: 20, lineHeight: 26 },
  section: { weight: 'semiBold', size: 18, lineHeight: 24 },
  figure: { weight: 'bold', size: 17, lineHeight: 22 },
  rowTitle: { weight: 'semiBold', size: 16, lineHeight: 21 },
  input: { weight: 'regular', size: 16, lineHeight: 22 },
  label: { weight: 'semiBold', size: 15, lineHeight: 20 },
  body: { weight: 'regular', size: 15, lineHeight: 22 },
  chip: { weight: 'semiBold', size: 13, lineHeight: 18 },
  meta: { weight: 'regular', size: 13, lineHeight: 18 },
  tag: { weight: 'semiBold', size: 12, lineHeight: 16 },
  caption: { weight: 'regular', size: 12, lineHeight: 16 },
} as const;
export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Headings stop at this size, or at 150% if that is more, so that a long word fits a phone's width. */
const MAX_HEADING_SIZE = 32;

export function getMaxTextScale(variant: TextVariant, limit: TextScaleLimit): number {
  return limitScale(TEXT_VARIANTS[variant].size, MAX_TEXT_SCALES[limit]);
}

function limitScale(size: number, maxScale: number): number {
  return Math.min(maxScale, Math.max(MAX_TEXT_SCALES.bar, MAX_HEADING_SIZE / size));
}

// Phones apply the user's text size to points; browsers apply it only to rem.
function toScalableSize(points: number, maxScale: number): number {
  return isWeb ? (`min(${points / 16}rem, ${points * maxScale}px)` as unknown as number) : points;
}

/** A length that grows with the user's text size, for a box that has to hold text. */
export function scaleWithText(points: number): number {
  return isWeb
    ? toScalableSize(points, MAX_TEXT_SCALES.content)
    : points * Math.min(PixelRatio.getFontScale(), MAX_TEXT_SCALES.content);
}

/** For text in a wrapping row: it takes the free width, and the row wraps before it is narrower than `minWidth`. */
export function createTextColumnStyle(minWidth: number): ViewStyle {
  return { flexGrow: 1, flexShrink: 1, flexBasis: scaleWithText(minWidth) };
}

function createTextStyles(maxScale: number): Record<TextVariant, TextStyle> {
  return StyleSheet.create(
    mapValues(TEXT_VARIANTS, ({ weight, size, lineHeight }): TextStyle => ({
      flexShrink: 1,
      fontFamily: FONT_FAMILIES[weight],
      fontWeight: isWeb ? FALLBACK_WEIGHTS[weight] : undefined,
      fontSize: toScalableSize(size, limitScale(size, maxScale)),
      lineHeight: toScalableSize(lineHeight, limitScale(size, maxScale)),
    })),
  );
}

export const TEXT_STYLES = mapValues(MAX_TEXT_SCALES, createTextStyles);

/** Keeps a line's height while its text loads. */
export const NO_BREAK_SPACE = '\u00a0';
