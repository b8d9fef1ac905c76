import type { MapMarker } from '../platform/map.types';
import type { ColorName, ThemeColors } from './theme.constants';

export const MARKER_LABEL_FONT_SIZE = 13;
export const MARKER_CAPTION_FONT_SIZE = 10;
export const DOT_SIZE = 9;
/** From the tip of a destination's teardrop to the top of its label. */
export const DESTINATION_HEIGHT = 64;
export const MAX_DESTINATION_WIDTH = 180;
export const ROUTE_LINE_WIDTH = 6;

// Upper estimates for Inter, so that the layout needs no text measurement.
const LABEL_CHARACTER_WIDTH = 8.6;
const CAPTION_CHARACTER_WIDTH = 5.8;
const TEXT_PADDING = 16;

interface MarkerSize {
  width: number;
  height: number;
}

interface MarkerColors {
  fill: string;
  border: string;
  text: string;
}

/**
 * Every marker is a fully rounded box centred on its position, except `destination`:
 * a teardrop under its label, whose tip is at the position.
 */
export function getMarkerSize({
  kind,
  label,
  caption,
}: Pick<MapMarker, 'kind' | 'label' | 'caption'>): MarkerSize {
  const textWidth = Math.max(
    label.length * LABEL_CHARACTER_WIDTH,
    caption.length * CAPTION_CHARACTER_WIDTH,
  );
  const width = Math.ceil(textWidth + TEXT_PADDING);
  switch (kind) {
    case 'price':
      return { width, height: 28 };
    case 'cluster':
      return { width: Math.max(width, 40), height: 40 };
    case 'dot':
      return { width: DOT_SIZE, height: DOT_SIZE };
    case 'origin':
    case 'user':
      return { width: 20, height: 20 };
    case 'destination':
      return { width: 30, height: 30 };
  }
}

export function isPressableMarker({ kind }: Pick<MapMarker, 'kind'>): boolean {
  return kind === 'price' || kind === 'dot' || kind === 'cluster';
}

function getMarkerFill({ kind, tone }: Pick<MapMarker, 'kind' | 'tone'>): ColorName {
  if (tone === 'selected') return 'inverse';
  if (tone === 'favourite') return 'errorFill';
  if (tone === 'deal' || kind === 'origin') return 'successFill';
  if (kind === 'price') return 'pin';
  return kind === 'dot' ? 'accentMuted' : 'accentFill';
}

export function getMarkerColors(
  marker: Pick<MapMarker, 'kind' | 'tone'>,
  colors: ThemeColors,
): MarkerColors {
  const fillName = getMarkerFill(marker);
  const fill = colors[fillName];
  if (fillName === 'inverse') return { fill, border: colors.onInverse, text: colors.onInverse };
  if (fillName === 'pin') return { fill, border: colors.pinBorder, text: colors.text };
  return { fill, border: marker.kind === 'dot' ? colors.card : colors.onFill, text: colors.onFill };
}
