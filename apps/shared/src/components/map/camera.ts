import { createBBoxAround, createEnclosingBBox, type Position, WORLD_BBOX } from '@nightpin/core';
import type { MapCamera } from '../../platform/map.types';

// The top and the sides leave room for a destination marker and its label.
const CAMERA_INSETS = { top: 72, right: 80, bottom: 32, left: 80 };

/** Shows all of `positions`, and at least `minRadiusMetres` around the first. */
export function createCameraFor(positions: Position[], minRadiusMetres: number): MapCamera {
  const [first] = positions;
  if (first === undefined) return { bbox: WORLD_BBOX, insets: CAMERA_INSETS };
  const [west, south, east, north] = createBBoxAround(first, minRadiusMetres);
  const corners = [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ];
  return { bbox: createEnclosingBBox(first, [...positions, ...corners]), insets: CAMERA_INSETS };
}
