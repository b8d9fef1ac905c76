import type { BBox, Position } from '../schemas';

export const EARTH_RADIUS_METRES = 6_371_008.8;
export const WORLD_BBOX: BBox = [-180, -90, 180, 90];
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_METRES * RADIANS_PER_DEGREE;

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function wrapLongitude(lng: number): number {
  return lng >= -180 && lng <= 180 ? lng : ((((lng + 180) % 360) + 360) % 360) - 180;
}

/** Wraps longitudes and clamps latitudes. A box at least 360° wide spans every longitude. */
export function normalizeBBox([west, south, east, north]: BBox): BBox {
  const spansWorld = east - west >= 360;
  return [
    spansWorld ? -180 : wrapLongitude(west),
    clampNumber(south, -90, 90),
    spansWorld ? 180 : wrapLongitude(east),
    clampNumber(north, -90, 90),
  ];
}

export function getLongitudeSpan([west, , east]: BBox): number {
  return west <= east ? east - west : east - west + 360;
}

export function getBBoxCentre(bbox: BBox): Position {
  const [west, south, , north] = bbox;
  return { lat: (south + north) / 2, lng: wrapLongitude(west + getLongitudeSpan(bbox) / 2) };
}

export function containsPosition(bbox: BBox, { lat, lng }: Position): boolean {
  // Map search calls this for every hotel it scans, and array destructuring is slower than this form.
  const { 0: west, 1: south, 2: east, 3: north } = bbox;
  if (lat < south || lat > north) return false;
  return west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
}

/** Returns one box, or two if `bbox` crosses the antimeridian. */
export function splitAtAntimeridian(bbox: BBox): BBox[] {
  const [west, south, east, north] = bbox;
  return west <= east
    ? [bbox]
    : [
        [west, south, 180, north],
        [-180, south, east, north],
      ];
}

/** Great-circle distance by the haversine formula. */
export function getDistanceMetres(from: Position, to: Position): number {
  const sinLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinLng = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = sinLat * sinLat + cosProduct * sinLng * sinLng;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** A box that reaches `radiusMetres` north and south of `centre` and is `aspect` times as wide. */
export function createBBoxAround(centre: Position, radiusMetres: number, aspect = 1): BBox {
  const latDelta = radiusMetres / METRES_PER_DEGREE;
  const lngDelta = (latDelta * aspect) / Math.cos(centre.lat * RADIANS_PER_DEGREE);
  return normalizeBBox([
    centre.lng - lngDelta,
    centre.lat - latDelta,
    centre.lng + lngDelta,
    centre.lat + latDelta,
  ]);
}

/** A box that holds every position within `radiusMetres` of `centre`, near the poles too. */
export function createBBoxAroundCircle(centre: Position, radiusMetres: number): BBox {
  // The extra metre keeps a position at exactly the radius inside, despite rounding.
  const latDelta = (radiusMetres + 1) / METRES_PER_DEGREE;
  const polewardLat = Math.min(90, Math.abs(centre.lat) + latDelta);
  const aspect =
    Math.cos(centre.lat * RADIANS_PER_DEGREE) / Math.cos(polewardLat * RADIANS_PER_DEGREE);
  return createBBoxAround(centre, radiusMetres + 1, aspect);
}

/** The box around positions that lie within 180° of longitude of `first`. */
export function createEnclosingBBox(first: Position, others: Position[]): BBox {
  let [west, south, east, north] = [first.lng, first.lat, first.lng, first.lat];
  for (const { lat, lng } of others) {
    const unwrappedLng = lng + 360 * Math.round((first.lng - lng) / 360);
    west = Math.min(west, unwrappedLng);
    east = Math.max(east, unwrappedLng);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
  }
  return normalizeBBox([west, south, east, north]);
}
