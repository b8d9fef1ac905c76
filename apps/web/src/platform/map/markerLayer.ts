import type { MapMarker } from '@nightpin/shared';
import { getMarkerSize, isPressableMarker } from '@nightpin/shared/constants/marker.constants';
import { type ThemeColors, THEMES } from '@nightpin/shared/constants/theme.constants';
import Layer from 'ol/layer/Layer';
import type { FrameState } from 'ol/Map';
import type { Pixel } from 'ol/pixel';
import { createDotContainer, createDotPaths } from './dotPaths';
import { createMarkerCache, type DrawnMarker } from './markerCache';
import { createPixelProjection, type PixelProjection } from './pixelProjection';

/** How far a marker's touch target reaches beyond its shape, in pixels. */
const TOUCH_MARGIN = 10;

export interface MarkerLayer {
  layer: Layer;
  setMarkers: (markers: MapMarker[], colors: ThemeColors) => void;
  /** The nearest marker whose touch target contains `pixel`. */
  findNearestId: (pixel: Pixel) => string | undefined;
}

function getDistanceToEdge(
  marker: MapMarker,
  [pressX = 0, pressY = 0]: Pixel,
  toPixel: PixelProjection,
): number {
  const { x, y } = toPixel(marker);
  const { width, height } = getMarkerSize(marker);
  return Math.max(Math.abs(pressX - x) - width / 2, Math.abs(pressY - y) - height / 2);
}

/** Labelled markers are elements rather than canvas features, so that keyboards and screen readers reach them. */
export function createMarkerLayer(): MarkerLayer {
  const container = document.createElement('div');
  container.className = 'map-markers';
  const dotContainer = container.appendChild(createDotContainer());
  const cache = createMarkerCache();
  let drawnMarkers: DrawnMarker[] = [];
  let dots: MapMarker[] = [];
  let dotColors = THEMES.light.colors;
  /** Null until the first frame. */
  let projection: PixelProjection | null = null;

  function positionMarkers(toPixel: PixelProjection): void {
    for (const { marker, element } of drawnMarkers) {
      const { x, y } = toPixel(marker);
      element.style.translate = `${x}px ${y}px`;
    }
    dotContainer.replaceChildren(...createDotPaths(dots, dotColors, toPixel));
  }

  function renderFrame(frameState: FrameState): HTMLElement {
    projection = createPixelProjection(frameState);
    positionMarkers(projection);
    return container;
  }

  function removeElement(element: HTMLElement): void {
    if (element === document.activeElement) container.closest<HTMLElement>('.map')?.focus();
    element.remove();
  }

  return {
    layer: new Layer({ render: renderFrame, zIndex: 20 }),
    setMarkers(markers, colors) {
      const staleElements = new Set(drawnMarkers.map(({ element }) => element));
      dots = markers.filter(({ kind }) => kind === 'dot');
      dotColors = colors;
      drawnMarkers = cache.drawMarkers(
        markers.filter(({ kind }) => kind !== 'dot'),
        colors,
      );
      for (const { element } of drawnMarkers) {
        const isShown = staleElements.delete(element);
        if (!isShown) container.append(element);
      }
      staleElements.forEach(removeElement);
      // `layer.changed()` would make OpenLayers draw the streets and their labels again.
      if (projection) positionMarkers(projection);
    },
    findNearestId(pixel) {
      const toPixel = projection;
      if (toPixel === null) return undefined;
      const [nearest] = [...drawnMarkers.map(({ marker }) => marker), ...dots]
        .filter(isPressableMarker)
        .map(marker => ({ id: marker.id, distance: getDistanceToEdge(marker, pixel, toPixel) }))
        .filter(({ distance }) => distance <= TOUCH_MARGIN)
        .sort((first, second) => first.distance - second.distance);
      return nearest?.id;
    },
  };
}
