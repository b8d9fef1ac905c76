import type { MapMarker } from '@nightpin/shared';
import {
  getMarkerColors,
  getMarkerSize,
  isPressableMarker,
  MARKER_CAPTION_FONT_SIZE,
  MARKER_LABEL_FONT_SIZE,
} from '@nightpin/shared/constants/marker.constants';
import type { ThemeColors } from '@nightpin/shared/constants/theme.constants';

export interface MarkerElement {
  node: Element;
  drawMarker: (marker: MapMarker, colors: ThemeColors) => void;
  moveTo: (x: number, y: number) => void;
}

function createText(tagName: 'span' | 'small', text: string, fontSize: number): HTMLElement {
  const element = document.createElement(tagName);
  element.textContent = text;
  element.dir = 'auto';
  element.style.fontSize = `${fontSize}px`;
  return element;
}

export function createMarkerElement({ id, kind }: MapMarker): MarkerElement {
  const isPressable = isPressableMarker({ kind });
  const node = document.createElement(isPressable ? 'button' : 'div');
  if (isPressable) node.dataset.markerId = id;
  else node.role = 'img';
  return {
    node,
    drawMarker(marker, colors) {
      const { width, height } = getMarkerSize(marker);
      const { fill, border, text } = getMarkerColors(marker, colors);
      node.className = `marker marker-${marker.kind} marker-${marker.tone}`;
      node.style.cssText = `width:${width}px;height:${height}px;margin:${-height / 2}px ${-width / 2}px;--fill:${fill};border-color:${border};color:${text}`;
      node.ariaLabel = marker.accessibilityLabel;
      node.replaceChildren();
      if (marker.label !== '') {
        node.append(createText('span', marker.label, MARKER_LABEL_FONT_SIZE));
      }
      if (marker.caption !== '') {
        node.append(createText('small', marker.caption, MARKER_CAPTION_FONT_SIZE));
      }
    },
    moveTo(x, y) {
      node.style.translate = `${x}px ${y}px`;
    },
  };
}
