import { getMarkerColors, getMarkerSize } from '@nightpin/shared/constants/marker.constants';
import type { MarkerElement } from './markerElement';

export const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';
const BORDER_WIDTH = 1;

/** Most of 500 pins are dots, and a browser draws an SVG circle five times faster than a button. */
export function createDotElement(id: string): MarkerElement {
  const node = document.createElementNS(SVG_NAMESPACE, 'circle');
  node.setAttribute('class', 'marker-dot');
  node.setAttribute('data-marker-id', id);
  node.role = 'button';
  return {
    node,
    drawMarker(marker, colors) {
      const { fill, border } = getMarkerColors(marker, colors);
      node.setAttribute('r', String((getMarkerSize(marker).width - BORDER_WIDTH) / 2));
      node.setAttribute('fill', fill);
      node.setAttribute('stroke', border);
      node.ariaLabel = marker.accessibilityLabel;
    },
    moveTo(x, y) {
      node.setAttribute('cx', String(x));
      node.setAttribute('cy', String(y));
    },
  };
}
