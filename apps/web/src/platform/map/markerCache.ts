import { MAX_PINS } from '@nightpin/core';
import type { MapMarker } from '@nightpin/shared';
import type { ThemeColors } from '@nightpin/shared/constants/theme.constants';
import type { Coordinate } from 'ol/coordinate';
import { fromLonLat } from 'ol/proj';
import { shallowEqual } from 'react-redux';
import { createDotElement } from './dotElement';
import { createMarkerElement, type MarkerElement } from './markerElement';

const MAX_CACHE_SIZE = 2 * MAX_PINS;

export interface DrawnMarker {
  marker: MapMarker;
  colors: ThemeColors;
  element: MarkerElement;
  coordinate: Coordinate;
  /** The element's position in pixels; NaN until it is placed. */
  x: number;
  y: number;
}

interface MarkerCache {
  drawMarkers: (markers: MapMarker[], colors: ThemeColors) => DrawnMarker[];
}

function pruneCache(cache: Map<string, DrawnMarker>): void {
  if (cache.size <= MAX_CACHE_SIZE) return;
  for (const [id, { element }] of cache) {
    if (element.node.parentNode === null) cache.delete(id);
  }
}

/** Keeps the elements of removed markers, because a filter hides and shows the same ones repeatedly. */
export function createMarkerCache(): MarkerCache {
  // A pin is a price under one filter and a dot under another.
  const dotsById = new Map<string, DrawnMarker>();
  const othersById = new Map<string, DrawnMarker>();

  function drawMarker(marker: MapMarker, colors: ThemeColors): DrawnMarker {
    const cache = marker.kind === 'dot' ? dotsById : othersById;
    const cached = cache.get(marker.id);
    if (cached?.colors === colors && shallowEqual(cached.marker, marker)) return cached;

    // A changed marker keeps its element, and so the keyboard's focus.
    const element =
      cached?.element ??
      (marker.kind === 'dot' ? createDotElement(marker.id) : createMarkerElement(marker));
    element.drawMarker(marker, colors);
    const coordinate = fromLonLat([marker.lng, marker.lat]);
    const drawn = { marker, colors, element, coordinate, x: NaN, y: NaN };
    cache.set(marker.id, drawn);
    return drawn;
  }

  return {
    drawMarkers(markers, colors) {
      [dotsById, othersById].forEach(pruneCache);
      return markers.map(marker => drawMarker(marker, colors));
    },
  };
}
