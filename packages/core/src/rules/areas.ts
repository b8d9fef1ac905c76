import { MAX_PINS } from '../constants';
import type { BBox, Position } from '../schemas';
import { createBBoxAround } from './geometry';

export type CountHotels = (bbox: BBox) => number;

const MIN_RADIUS_METRES = 25;
const RADIUS_TOLERANCE = 1.05;
const MIN_OPENING_RADIUS_METRES = 400;
const OPENING_RADII_METRES = [1_500, 3_000, 6_000, 12_000];
const MAX_OPENING_RADIUS_METRES = 25_000;
const MIN_OPENING_HOTELS = 5;
// Keeps the outermost pins clear of the controls at the edges of the map.
const OPENING_MARGIN = 1.4;

/** Narrows a range of radii to within 5% around the one at which `isTooLarge` turns true. */
function bisectRadius(
  [low, high]: [number, number],
  isTooLarge: (radius: number) => boolean,
): [low: number, high: number] {
  if (high <= low * RADIUS_TOLERANCE) return [low, high];
  const middle = Math.sqrt(low * high);
  return bisectRadius(isTooLarge(middle) ? [low, middle] : [middle, high], isTooLarge);
}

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
  const createBox = (radius: number): BBox => createBBoxAround(centre, radius, aspect);
  const exceedsPinLimit = (radius: number): boolean => countHotels(createBox(radius)) > MAX_PINS;
  if (!exceedsPinLimit(maxRadiusMetres)) return createBox(maxRadiusMetres);
  const [radiusMetres] = bisectRadius([MIN_RADIUS_METRES, maxRadiusMetres], exceedsPinLimit);
  return createBox(radiusMetres);
}

/**
 * The box that opens at a position. It widens, up to 25 km, until it holds a few hotels, and then
 * shrinks to fit them.
 */
export function chooseAreaAround(countHotels: CountHotels, centre: Position, aspect = 1): BBox {
  const countWithin = (radius: number): number =>
    countHotels(createBBoxAround(centre, radius, aspect));
  const wideRadius =
    OPENING_RADII_METRES.find(radius => countWithin(radius) >= MIN_OPENING_HOTELS) ??
    MAX_OPENING_RADIUS_METRES;
  const hotelCount = countWithin(wideRadius);
  if (hotelCount === 0) return createBBoxAround(centre, wideRadius, aspect);

  const [, tightRadius] = bisectRadius(
    [MIN_OPENING_RADIUS_METRES / OPENING_MARGIN, wideRadius],
    radius => countWithin(radius) === hotelCount,
  );
  const radiusMetres = Math.min(wideRadius, tightRadius * OPENING_MARGIN);
  return fitAreaAround(countHotels, centre, radiusMetres, aspect);
}
