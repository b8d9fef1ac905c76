import type { MapMarker } from '@nightpin/shared';
import type { ThemeColors } from '@nightpin/shared/constants/theme.constants';
import type { Coordinate } from 'ol/coordinate';
import { getWidth } from 'ol/extent';
import Layer from 'ol/layer/Layer';
import type { FrameState } from 'ol/Map';
import { fromLonLat } from 'ol/proj';
import { shallowEqual } from 'react-redux';
import { createMarkerElement, updateMarkerElement } from './markerElement';

interface DrawnMarker {
  marker: MapMarker;
  colors: ThemeColors;
  element: HTMLElement;
  coordinate: Coordinate;
  /** The element's current CSS `translate`. */
  offset: string;
}

export interface MarkerLayer {
  layer: Layer;
  setMarkers: (markers: MapMarker[], colors: ThemeColors) => void;
}

export function findMarkerId(target: EventTarget | null): string | undefined {
  return target instanceof Element
    ? target.closest<HTMLElement>('.marker')?.dataset.markerId
    : undefined;
}

function getPixelOffset([x = 0, y = 0]: Coordinate, { viewState, size }: FrameState): string {
  const [centreX = 0, centreY = 0] = viewState.center;
  const [width = 0, height = 0] = size;
  const worldWidth = getWidth(viewState.projection.getExtent());
  const nearestCopyX = x + worldWidth * Math.round((centreX - x) / worldWidth);
  const left = Math.round(width / 2 + (nearestCopyX - centreX) / viewState.resolution);
  const top = Math.round(height / 2 + (centreY - y) / viewState.resolution);
  return `${left}px ${top}px`;
}

/** Markers are elements rather than canvas features, so that keyboards and screen readers reach them. */
export function createMarkerLayer(): MarkerLayer {
  const container = document.createElement('div');
  container.className = 'map-markers';
  let drawnMarkers = new Map<string, DrawnMarker>();

  function renderFrame(frameState: FrameState): HTMLElement {
    for (const drawn of drawnMarkers.values()) {
      const offset = getPixelOffset(drawn.coordinate, frameState);
      if (offset === drawn.offset) continue;
      drawn.offset = offset;
      drawn.element.style.translate = offset;
      if (drawn.element.parentNode === null) container.append(drawn.element);
    }
    return container;
  }

  function drawMarker(marker: MapMarker, colors: ThemeColors): DrawnMarker {
    const drawn = drawnMarkers.get(marker.id);
    if (drawn?.colors === colors && shallowEqual(drawn.marker, marker)) return drawn;
    // A changed marker keeps its element, and so the keyboard's focus.
    const element = drawn?.element ?? createMarkerElement(marker);
    updateMarkerElement(element, marker, colors);
    return {
      marker,
      colors,
      element,
      coordinate: fromLonLat([marker.lng, marker.lat]),
      offset: '',
    };
  }

  const layer = new Layer({ render: renderFrame, zIndex: 20 });
  return {
    layer,
    setMarkers(markers, colors) {
      const nextMarkers = new Map(markers.map(marker => [marker.id, drawMarker(marker, colors)]));
      for (const [id, drawn] of drawnMarkers) {
        if (!nextMarkers.has(id)) drawn.element.remove();
      }
      drawnMarkers = nextMarkers;
      layer.changed();
    },
  };
}
