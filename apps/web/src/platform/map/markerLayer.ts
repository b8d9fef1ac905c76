import type { MapMarker } from '@nightpin/shared';
import { getMarkerSize, isPressableMarker } from '@nightpin/shared/constants/marker.constants';
import type { ThemeColors } from '@nightpin/shared/constants/theme.constants';
import { getWidth } from 'ol/extent';
import Layer from 'ol/layer/Layer';
import type { FrameState } from 'ol/Map';
import type { Pixel } from 'ol/pixel';
import { SVG_NAMESPACE } from './dotElement';
import { createMarkerCache, type DrawnMarker } from './markerCache';

/** How far a marker's touch target reaches beyond its shape, in pixels. */
const TOUCH_MARGIN = 10;

export interface MarkerLayer {
  layer: Layer;
  setMarkers: (markers: MapMarker[], colors: ThemeColors) => void;
  /** The nearest marker whose touch target contains `pixel`. */
  findNearestId: (pixel: Pixel) => string | undefined;
}

export function findMarkerId(target: EventTarget | null): string | undefined {
  return target instanceof Element
    ? target.closest<HTMLElement | SVGElement>('[data-marker-id]')?.dataset.markerId
    : undefined;
}

function getDistanceToEdge({ marker, x, y }: DrawnMarker, [pressX = 0, pressY = 0]: Pixel): number {
  const { width, height } = getMarkerSize(marker);
  return Math.max(Math.abs(pressX - x) - width / 2, Math.abs(pressY - y) - height / 2);
}

function placeMarkers(drawnMarkers: DrawnMarker[], { viewState, size }: FrameState): void {
  const [centreX = 0, centreY = 0] = viewState.center;
  const [width = 0, height = 0] = size;
  const worldWidth = getWidth(viewState.projection.getExtent());
  for (const drawn of drawnMarkers) {
    const [mapX = 0, mapY = 0] = drawn.coordinate;
    const nearestCopyX = mapX + worldWidth * Math.round((centreX - mapX) / worldWidth);
    const x = Math.round(width / 2 + (nearestCopyX - centreX) / viewState.resolution);
    const y = Math.round(height / 2 + (centreY - mapY) / viewState.resolution);
    if (x === drawn.x && y === drawn.y) continue;
    drawn.x = x;
    drawn.y = y;
    drawn.element.moveTo(x, y);
  }
}

/** Markers are elements rather than canvas features, so that keyboards and screen readers reach them. */
export function createMarkerLayer(): MarkerLayer {
  const container = document.createElement('div');
  container.className = 'map-markers';
  const dotContainer = container.appendChild(document.createElementNS(SVG_NAMESPACE, 'svg'));
  dotContainer.role = 'none';
  const cache = createMarkerCache();
  let drawnMarkers: DrawnMarker[] = [];
  let lastFrameState: FrameState | undefined;

  function renderFrame(frameState: FrameState): HTMLElement {
    lastFrameState = frameState;
    placeMarkers(drawnMarkers, frameState);
    return container;
  }

  function removeNode(node: Element): void {
    if (node === document.activeElement) container.closest<HTMLElement>('.map')?.focus();
    node.remove();
  }

  return {
    layer: new Layer({ render: renderFrame, zIndex: 20 }),
    setMarkers(markers, colors) {
      const staleNodes = new Set(drawnMarkers.map(({ element }) => element.node));
      drawnMarkers = cache.drawMarkers(markers, colors);
      for (const { marker, element } of drawnMarkers) {
        const isShown = staleNodes.delete(element.node);
        if (!isShown) (marker.kind === 'dot' ? dotContainer : container).append(element.node);
      }
      staleNodes.forEach(removeNode);
      // `layer.changed()` would make OpenLayers draw the streets and their labels again.
      if (lastFrameState) placeMarkers(drawnMarkers, lastFrameState);
    },
    findNearestId(pixel) {
      const [nearest] = drawnMarkers
        .filter(({ marker }) => isPressableMarker(marker))
        .map(drawn => ({ id: drawn.marker.id, distance: getDistanceToEdge(drawn, pixel) }))
        .filter(({ distance }) => distance <= TOUCH_MARGIN)
        .sort((first, second) => first.distance - second.distance);
      return nearest?.id;
    },
  };
}
