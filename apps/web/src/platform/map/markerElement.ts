import type { MapMarker } from '@nightpin/shared';
import {
  getMarkerColors,
  getMarkerSize,
  MARKER_CAPTION_FONT_SIZE,
  MARKER_LABEL_FONT_SIZE,
} from '@nightpin/shared/constants/marker.constants';
import type { ThemeColors } from '@nightpin/shared/constants/theme.constants';

const PRESSABLE_KINDS: MapMarker['kind'][] = ['price', 'dot', 'cluster'];

function createText(text: string, fontSize: number): HTMLElement {
  const element = document.createElement('span');
  element.textContent = text;
  element.style.fontSize = `${fontSize}px`;
  return element;
}

export function createMarkerElement({ id, kind }: MapMarker): HTMLElement {
  const isPressable = PRESSABLE_KINDS.includes(kind);
  const element = document.createElement(isPressable ? 'button' : 'div');
  if (isPressable) element.dataset.markerId = id;
  else element.role = 'img';
  return element;
}

export function updateMarkerElement(
  element: HTMLElement,
  marker: MapMarker,
  colors: ThemeColors,
): void {
  const { width, height } = getMarkerSize(marker);
  const { fill, border, text } = getMarkerColors(marker, colors);
  element.className = `marker marker-${marker.kind} marker-${marker.tone}`;
  element.style.cssText = `width:${width}px;height:${height}px;--fill:${fill};border-color:${border};color:${text}`;
  element.ariaLabel = marker.accessibilityLabel;
  // The List is the keyboard's way to the hotels that are only dots.
  element.tabIndex = marker.kind === 'price' || marker.kind === 'cluster' ? 0 : -1;

  element.replaceChildren();
  if (marker.kind !== 'dot' && marker.label !== '')
    element.append(createText(marker.label, MARKER_LABEL_FONT_SIZE));
  if (marker.caption !== '') element.append(createText(marker.caption, MARKER_CAPTION_FONT_SIZE));
}
