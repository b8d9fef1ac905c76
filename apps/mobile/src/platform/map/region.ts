import {
  type BBox,
  getLongitudeSpan,
  normalizeBBox,
  projectLatitude,
  unprojectLatitude,
  wrapLongitude,
} from '@nightpin/core';
import type { MapCamera, MapInsets } from '@nightpin/shared/platform/map.types';
import { Platform } from 'react-native';
import type { Region } from 'react-native-maps';

export interface MapSize {
  width: number;
  height: number;
}

/** Google Maps wraps both edges of a 360° span onto the same meridian. */
const MAX_LONGITUDE_DELTA = 359;
/** Street level; it gives a box without extent a finite zoom. */
const MIN_DEGREES_PER_POINT = 0.000_005;
/** The share of the map that a box keeps when the insets exceed the map's size. */
const MIN_VISIBLE_FRACTION = 0.25;

/** Android lifts the Google logo by padding the map, and its regions then exclude that padding. */
export function getBottomPadding(insets: MapInsets, { height }: MapSize): number {
  return Platform.OS === 'android' ? Math.min(insets.bottom, height / 2) : 0;
}

/**
 * The region that shows `bbox` inside `insets`. The library's `fitToCoordinates` would take the
 * long way round the antimeridian on iOS.
 */
export function convertCameraToRegion({ bbox, insets }: MapCamera, size: MapSize): Region {
  const { width, height } = size;
  const [west, south, , north] = bbox;
  const [minY, maxY] = [projectLatitude(south), projectLatitude(north)];
  const longitudeSpan = getLongitudeSpan(bbox);

  const innerWidth = Math.max(width - insets.left - insets.right, width * MIN_VISIBLE_FRACTION);
  const innerHeight = Math.max(height - insets.top - insets.bottom, height * MIN_VISIBLE_FRACTION);
  const degreesPerPoint = Math.max(
    longitudeSpan / innerWidth,
    (maxY - minY) / innerHeight,
    MIN_DEGREES_PER_POINT,
  );

  const centreX = west + (longitudeSpan + (insets.right - insets.left) * degreesPerPoint) / 2;
  const centreY = (minY + maxY + (insets.top - insets.bottom) * degreesPerPoint) / 2;
  const topLatitude = unprojectLatitude(centreY + (height * degreesPerPoint) / 2);
  const bottomOffset = height / 2 - getBottomPadding(insets, size);
  const bottomLatitude = unprojectLatitude(centreY - bottomOffset * degreesPerPoint);

  return {
    // Apple centres a region on the middle of the screen, Google on the mean of its latitudes.
    latitude:
      Platform.OS === 'ios' ? unprojectLatitude(centreY) : (topLatitude + bottomLatitude) / 2,
    longitude: wrapLongitude(centreX),
    latitudeDelta: topLatitude - bottomLatitude,
    longitudeDelta: Math.min(width * degreesPerPoint, MAX_LONGITUDE_DELTA),
  };
}

/** The box that the map shows from edge to edge. */
export function convertRegionToBBox(region: Region, { width, height }: MapSize): BBox {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  // Android reports a negative delta across the antimeridian.
  const halfWidth = (longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta) / 2;
  const halfHeight = (halfWidth * height) / width;
  const centreY =
    Platform.OS === 'ios'
      ? projectLatitude(latitude)
      : projectLatitude(latitude + latitudeDelta / 2) - halfHeight;
  return normalizeBBox([
    longitude - halfWidth,
    unprojectLatitude(centreY - halfHeight),
    longitude + halfWidth,
    unprojectLatitude(centreY + halfHeight),
  ]);
}

/** A native map reports a region at 0,0, or one without extent, until it has been laid out. */
export function isPlaceholderRegion({ latitude, longitude, longitudeDelta }: Region): boolean {
  return (latitude === 0 && longitude === 0) || longitudeDelta === 0;
}
