import { MAX_PINS } from '../constants';
import type { BBox, Position } from '../schemas';
import { clampNumber, createBBoxAround } from './geometry';

export type CountHotels = (bbox: BBox) => number;

const MIN_RADIUS_METRES = 25;
const RADIUS_TOLERANCE = 1.05;
const OPENING_RADII_METRES = [1_500, 3_000, 6_000, 12_000];
const MAX_OPENING_RADIUS_METRES = 25_000;
const MIN_OPENING_HOTELS = 20;

/**
 * The largest box around `centre`, to within 5% and up to `maxRadiusMetres`, that holds at most
 * 500 hotels. It stops shrinking at 25 m, so more than 500 hotels at one address still show.
 */
export function fitAreaAround(
  countHotels: CountHotels,
  centre: Position,
  maxRadiusMetres: number,
  aspect = 1,
): BBox {
  const isWithinLimit = (radius: number): boolean =>
    countHotels(createBBoxAround(centre, radius, aspect)) <= MAX_PINS;
  let high = maxRadiusMetres;
  let low = isWithinLimit(high) ? high : Math.min(MIN_RADIUS_METRES, high);
  while (high > low * RADIUS_TOLERANCE) {
    const middle = Math.sqrt(low * high);
    if (isWithinLimit(middle)) low = middle;
    else high = middle;
  }
  return createBBoxAround(centre, low, aspect);
}

/** The box that opens at a position. It widens until it holds 20 hotels, or all those within 25 km. */
export function chooseAreaAround(countHotels: CountHotels, centre: Position, aspect = 1): BBox {
  const countWithin = (radius: number): number =>
    countHotels(createBBoxAround(centre, radius, aspect));
  const targetCount = clampNumber(countWithin(MAX_OPENING_RADIUS_METRES), 1, MIN_OPENING_HOTELS);
  const radiusMetres = OPENING_RADII_METRES.find(radius => countWithin(radius) >= targetCount);
  return fitAreaAround(countHotels, centre, radiusMetres ?? MAX_OPENING_RADIUS_METRES, aspect);
}
