import { type Position, projectLatitude, wrapLongitude } from '@nightpin/core';
import { getWidth } from 'ol/extent';
import type { FrameState } from 'ol/Map';

export type PixelProjection = (position: Position) => { x: number; y: number };

/** Projects onto the copy of the world that is nearest to the centre of the frame. */
export function createPixelProjection({ viewState, size }: FrameState): PixelProjection {
  const [width = 0, height = 0] = size;
  const unitsPerDegree = getWidth(viewState.projection.getExtent()) / 360;
  const pixelsPerDegree = unitsPerDegree / viewState.resolution;
  const [centreX = 0, centreY = 0] = viewState.center.map(units => units / unitsPerDegree);
  return ({ lat, lng }) => ({
    x: Math.round(width / 2 + wrapLongitude(lng - centreX) * pixelsPerDegree),
    y: Math.round(height / 2 + (centreY - projectLatitude(lat)) * pixelsPerDegree),
  });
}
