import { clampNumber, getLongitudeSpan, normalizeBBox } from '@nightpin/core';
import type { MapCamera, MapViewport } from '@nightpin/shared';
import type OlMap from 'ol/Map';
import { transformExtent } from 'ol/proj';
import type View from 'ol/View';

// Mercator stretches the empty poles, which would shrink the inhabited world to a strip.
const MAX_FITTED_LATITUDE = 80;
const MAX_FITTED_ZOOM = 19;

export function fitCamera(view: View, { bbox, insets }: MapCamera): void {
  const [west, south, , north] = bbox;
  const clampLatitude = (lat: number): number =>
    clampNumber(lat, -MAX_FITTED_LATITUDE, MAX_FITTED_LATITUDE);
  const extent = [west, clampLatitude(south), west + getLongitudeSpan(bbox), clampLatitude(north)];
  view.cancelAnimations();
  view.fit(transformExtent(extent, 'EPSG:4326', 'EPSG:3857'), {
    padding: [insets.top, insets.right, insets.bottom, insets.left],
    maxZoom: MAX_FITTED_ZOOM,
  });
}

/** Null while the map has no size. */
export function getViewport(map: OlMap): MapViewport | null {
  const [width = 0, height = 0] = map.getSize() ?? [];
  if (width === 0 || height === 0) return null;
  const extent = transformExtent(
    map.getView().calculateExtent([width, height]),
    'EPSG:3857',
    'EPSG:4326',
  );
  return { bbox: normalizeBBox(extent as MapViewport['bbox']), width, height };
}
