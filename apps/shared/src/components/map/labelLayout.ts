import { projectLatitude, wrapLongitude } from '@nightpin/core';
import {
  DESTINATION_HEIGHT,
  getMarkerSize,
  MAX_DESTINATION_WIDTH,
} from '../../constants/marker.constants';
import type { MapMarker } from '../../platform/map.types';

// Leaves a pin its 44-point touch target, and lets the streets show between labels.
const LABEL_GAP = 16;

/** In points, with the centre at `lng` and `y`. */
interface LabelBox {
  lng: number;
  y: number;
  width: number;
  height: number;
}

function getLabelBox(marker: MapMarker, scale: number): LabelBox {
  const y = projectLatitude(marker.lat) * scale;
  if (marker.kind !== 'destination') {
    const { width, height } = getMarkerSize(marker);
    return { lng: marker.lng, y, width, height };
  }
  // The teardrop and its label are above the position, and the label is as wide as a price pin.
  const labelWidth = getMarkerSize({ ...marker, kind: 'price' }).width;
  return {
    lng: marker.lng,
    y: y + DESTINATION_HEIGHT / 2,
    width: Math.min(labelWidth, MAX_DESTINATION_WIDTH),
    height: DESTINATION_HEIGHT,
  };
}

/**
 * Turns each price pin that would cover an earlier marker into a dot.
 * `markers` are in order of priority, and `scale` is in points per degree of longitude.
 */
export function shrinkCoveredLabels(markers: MapMarker[], scale: number): MapMarker[] {
  const placedBoxes: LabelBox[] = [];
  return markers.map(marker => {
    // Colliding with the user's marker would turn the nearest hotels' pins into dots.
    if (marker.kind === 'user') return marker;
    const box = getLabelBox(marker, scale);
    const coversAnother = placedBoxes.some(
      placed =>
        Math.abs(placed.y - box.y) < (placed.height + box.height) / 2 + LABEL_GAP &&
        Math.abs(wrapLongitude(placed.lng - box.lng)) * scale <
          (placed.width + box.width) / 2 + LABEL_GAP,
    );
    if (coversAnother && marker.kind === 'price') return { ...marker, kind: 'dot' };
    placedBoxes.push(box);
    return marker;
  });
}
