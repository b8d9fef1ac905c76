import { clampNumber, RADIANS_PER_DEGREE } from './geometry';

/** The latitude at which the projected world is square. */
const MAX_LATITUDE = unprojectLatitude(180);

/** The Web Mercator ordinate, scaled to match degrees of longitude: from -180 to 180. */
export function projectLatitude(lat: number): number {
  const radians = clampNumber(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return Math.asinh(Math.tan(radians)) / RADIANS_PER_DEGREE;
}

export function unprojectLatitude(y: number): number {
  return Math.atan(Math.sinh(y * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}
