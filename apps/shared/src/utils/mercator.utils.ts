import {
  type BBox,
  getLongitudeSpan,
  normalizeBBox,
  projectLatitude,
  unprojectLatitude,
} from '@nightpin/core';
import type { MapInsets, MapViewport } from '../platform/map.types';

/** Points per degree of longitude. A map that shows the whole world along one axis overstates it on that axis. */
export function getMapScale({ bbox, width, height }: MapViewport): number {
  return Math.min(
    width / getLongitudeSpan(bbox),
    height / (projectLatitude(bbox[3]) - projectLatitude(bbox[1])),
  );
}

/** The part of the viewport that controls do not cover. */
export function getUncoveredBBox(viewport: MapViewport, insets: MapInsets): BBox {
  const [west, south, , north] = viewport.bbox;
  const scale = getMapScale(viewport);
  const span = getLongitudeSpan(viewport.bbox);
  const showsAllLongitudes = span >= 360;
  return normalizeBBox([
    showsAllLongitudes ? -180 : west + insets.left / scale,
    unprojectLatitude(projectLatitude(south) + insets.bottom / scale),
    showsAllLongitudes ? 180 : west + span - insets.right / scale,
    unprojectLatitude(projectLatitude(north) - insets.top / scale),
  ]);
}
