import type { MapMarker } from '@nightpin/shared';
import {
  getMarkerColors,
  getMarkerSize,
  isPressableMarker,
  MARKER_CAPTION_FONT_SIZE,
  MARKER_LABEL_FONT_SIZE,
} from '@nightpin/shared/constants/marker.constants';
import type { ThemeColors } from '@nightpin/shared/constants/theme.constants';

function createText(tagName: 'span' | 'small', text: string, fontSize: number): HTMLElement {
  const element = document.createElement(tagName);
  element.textContent = text;
  element.dir = 'auto';
  element.style.fontSize = `${fontSize}px`;
  return element;
}

export function createMarkerElement({ id, kind }: MapMarker): HTMLElement {
  const isPressable = isPressableMarker({ kind });
  const element = document.createElement(isPressable ? 'button' : 'div');
  if (isPressable) element.dataset.markerId = id;
  else element.role = 'img';
  return element;
}

export function drawMarkerElement(
  element: HTMLElement,
  marker: MapMarker,
  colors: ThemeColors,
): void {
  const { width, height } = getMarkerSize(marker);
  const { fill, border, text } = getMarkerColors(marker, colors);
  element.className = `marker marker-${marker.kind} marker-${marker.tone}`;
  element.style.cssText = `width:${width}px;height:${height}px;margin:${-height / 2}px ${-width / 2}px;--fill:${fill};border-color:${border};color:${text}`;
  element.ariaLabel = marker.accessibilityLabel;
  element.replaceChildren();
  if (marker.label !== '') {
    element.append(createText('span', marker.label, MARKER_LABEL_FONT_SIZE));
  }
  if (marker.caption !== '') {
    element.append(createText('small', marker.caption, MARKER_CAPTION_FONT_SIZE));
  }
}

export function findMarkerId(target: EventTarget | null): string | undefined {
  return target instanceof Element
    ? target.closest<HTMLElement>('[data-marker-id]')?.dataset.markerId
    : undefined;
}
