import { MAX_PINS } from '@nightpin/core';
import type { MapMarker } from '@nightpin/shared';
import type { ThemeColors } from '@nightpin/shared/constants/theme.constants';
import { shallowEqual } from 'react-redux';
import { createMarkerElement, drawMarkerElement } from './markerElement';

const MAX_CACHE_SIZE = 2 * MAX_PINS;

export interface DrawnMarker {
  marker: MapMarker;
  colors: ThemeColors;
  element: HTMLElement;
}

interface MarkerCache {
  drawMarkers: (markers: MapMarker[], colors: ThemeColors) => DrawnMarker[];
}

/** Keeps the elements of removed markers, because a filter hides and shows the same ones repeatedly. */
export function createMarkerCache(): MarkerCache {
  const markersById = new Map<string, DrawnMarker>();

  function drawMarker(marker: MapMarker, colors: ThemeColors): DrawnMarker {
    const cached = markersById.get(marker.id);
    if (cached?.colors === colors && shallowEqual(cached.marker, marker)) return cached;

    // A changed marker keeps its element, and so the keyboard's focus.
    const element = cached?.element ?? createMarkerElement(marker);
    drawMarkerElement(element, marker, colors);
    const drawn = { marker, colors, element };
    markersById.set(marker.id, drawn);
    return drawn;
  }

  function deleteRemovedMarkers(): void {
    for (const [id, { element }] of markersById) {
      if (element.parentNode === null) markersById.delete(id);
    }
  }

  return {
    drawMarkers(markers, colors) {
      if (markersById.size > MAX_CACHE_SIZE) deleteRemovedMarkers();
      return markers.map(marker => drawMarker(marker, colors));
    },
  };
}
