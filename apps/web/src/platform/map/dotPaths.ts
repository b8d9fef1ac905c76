import type { MapMarker } from '@nightpin/shared';
import { DOT_SIZE, getMarkerColors } from '@nightpin/shared/constants/marker.constants';
import type { ThemeColors } from '@nightpin/shared/constants/theme.constants';
import type { PixelProjection } from './pixelProjection';

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';
const BORDER_WIDTH = 1;
const FILL_RADIUS = DOT_SIZE / 2 - BORDER_WIDTH;
/** Path commands for a circle around the current point. An arc cannot end where it starts. */
const CIRCLE_COMMANDS = `m0 ${-FILL_RADIUS}a${FILL_RADIUS} ${FILL_RADIUS} 0 1 0 .1 0z`;
/** Overlapping dots of one path share a border, so a dense area needs several paths. */
const MAX_DOTS_PER_PATH = 50;
/** From the bottom to the top. A selected pin is never a dot. */
const DOT_TONES = ['default', 'deal', 'favourite'] as const;

function createPath(commands: string[], tone: MapMarker['tone'], colors: ThemeColors): Element {
  const { fill, border } = getMarkerColors({ kind: 'dot', tone }, colors);
  const path = document.createElementNS(SVG_NAMESPACE, 'path');
  path.setAttribute('d', commands.join(''));
  path.setAttribute('fill', fill);
  path.setAttribute('stroke', border);
  return path;
}

export function createDotContainer(): SVGElement {
  const container = document.createElementNS(SVG_NAMESPACE, 'svg');
  container.setAttribute('class', 'map-dots');
  // The fill covers the inner half of the stroke.
  container.setAttribute('paint-order', 'stroke');
  container.setAttribute('stroke-width', String(2 * BORDER_WIDTH));
  container.ariaHidden = 'true';
  return container;
}

/** Most of 500 pins are dots, and an element for each would make a filter change miss its frame. */
export function createDotPaths(
  dots: MapMarker[],
  colors: ThemeColors,
  toPixel: PixelProjection,
): Element[] {
  const paths: Element[] = [];
  for (const tone of DOT_TONES) {
    const commands = dots
      .filter(dot => dot.tone === tone)
      .map(toPixel)
      .map(({ x, y }) => `M${x} ${y}${CIRCLE_COMMANDS}`);
    for (let start = 0; start < commands.length; start += MAX_DOTS_PER_PATH) {
      paths.push(createPath(commands.slice(start, start + MAX_DOTS_PER_PATH), tone, colors));
    }
  }
  return paths;
}
