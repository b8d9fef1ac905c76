import { projectLatitude, unprojectLatitude, wrapLongitude } from '@nightpin/core';
import {
  DESTINATION_HEIGHT,
  getMarkerSize,
  isPressableMarker,
  MAX_DESTINATION_WIDTH,
} from '../../constants/marker.constants';
import type { MapMarker } from '../../platform/map.types';

// Leaves a pin its 44-point touch target, and lets the streets show between labels.
const LABEL_GAP = 16;
const USER_MARKER_GAP = 2;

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

function isWithinGap(first: LabelBox, second: LabelBox, gap: number, scale: number): boolean {
  return (
    Math.abs(first.y - second.y) < (first.height + second.height) / 2 + gap &&
    Math.abs(wrapLongitude(first.lng - second.lng)) * scale < (first.width + second.width) / 2 + gap
  );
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
    const coversAnother = placedBoxes.some(placed => isWithinGap(placed, box, LABEL_GAP, scale));
    if (coversAnother && marker.kind === 'price') return { ...marker, kind: 'dot' };
    placedBoxes.push(box);
    return marker;
  });
}

/** Moves `box` straight away from the centre of `userBox` until the two are apart. */
function moveBoxAway(box: LabelBox, userBox: LabelBox, scale: number): LabelBox {
  const offsetX = wrapLongitude(box.lng - userBox.lng) * scale;
  // A label at exactly the user's position moves north.
  const offsetY = box.y - userBox.y || 1;
  const factor = Math.min(
    ((box.width + userBox.width) / 2 + USER_MARKER_GAP) / Math.abs(offsetX),
    ((box.height + userBox.height) / 2 + USER_MARKER_GAP) / Math.abs(offsetY),
  );
  const lng = wrapLongitude(userBox.lng + (offsetX * factor) / scale);
  return { ...box, lng, y: userBox.y + offsetY * factor };
}

/** Moves each pin that the user's marker covers to its side. A price pin with no room there becomes a dot. */
export function movePinsOffUser(markers: MapMarker[], scale: number): MapMarker[] {
  const userMarker = markers.find(({ kind }) => kind === 'user');
  if (userMarker === undefined) return markers;
  const userBox = getLabelBox(userMarker, scale);
  const labels = markers.filter(({ kind }) => kind !== 'user' && kind !== 'dot');

  function movePin(pin: MapMarker): MapMarker {
    const box = getLabelBox(pin, scale);
    if (!isWithinGap(box, userBox, 0, scale)) return pin;
    const movedBox = moveBoxAway(box, userBox, scale);
    const coversLabel = labels.some(
      label => label !== pin && isWithinGap(getLabelBox(label, scale), movedBox, 0, scale),
    );
    if (coversLabel && pin.kind === 'price') return movePin({ ...pin, kind: 'dot' });
    if (coversLabel && pin.kind === 'cluster') return pin;
    return { ...pin, lng: movedBox.lng, lat: unprojectLatitude(movedBox.y / scale) };
  }

  return markers.map(marker => (isPressableMarker(marker) ? movePin(marker) : marker));
}
