import {
  type BBox,
  createBBoxAround,
  MAX_PINS,
  type Position,
  type Suggestion,
} from '@nightpin/core';
import type { Destination } from '../../db/repositories/search/destinations.repository';
import type { HotelIndex } from '../catalogue/hotelIndex';
import type { Target } from './search.types';

export type HotelCounter = Pick<HotelIndex, 'countHotels' | 'fitAreaAround'>;
type SuggestionAreas = Pick<Suggestion, 'bbox' | 'wholeArea'>;

const VENUE_RADIUS_METRES = 800;
const MIN_CITY_RADIUS_METRES = 2_000;
const MAX_CITY_RADIUS_METRES = 30_000;
const METRES_PER_ROOT_INHABITANT = 4;
const HOTEL_RADIUS_MARGIN = 1.1;
const MAX_WIDENED_RADIUS_METRES = 80_000;
const MIN_HOTELS_IN_VIEW = 3;

export function getCityRadiusMetres({ population, hotelRadiusMetres }: Destination): number {
  const builtUpRadius = MIN_CITY_RADIUS_METRES + METRES_PER_ROOT_INHABITANT * Math.sqrt(population);
  const radius = Math.max(builtUpRadius, hotelRadiusMetres * HOTEL_RADIUS_MARGIN);
  return Math.min(radius, MAX_CITY_RADIUS_METRES);
}

/** Widens the radius until a few hotels are in view, but never further than it gains a hotel. */
function widenArea(
  hotelIndex: HotelCounter,
  centre: Position,
  minRadiusMetres: number,
): { bbox: BBox; radiusMetres: number; hotelCount: number } {
  let area = {
    bbox: createBBoxAround(centre, minRadiusMetres),
    radiusMetres: minRadiusMetres,
    hotelCount: 0,
  };
  for (
    let radiusMetres = minRadiusMetres;
    radiusMetres <= MAX_WIDENED_RADIUS_METRES && area.hotelCount < MIN_HOTELS_IN_VIEW;
    radiusMetres *= 2
  ) {
    const bbox = createBBoxAround(centre, radiusMetres);
    const hotelCount = hotelIndex.countHotels(bbox);
    if (hotelCount > area.hotelCount) area = { bbox, radiusMetres, hotelCount };
  }
  return area;
}

/** The area that the map opens for a suggestion and, for a city with more than `MAX_PINS` hotels, its whole area. */
export function getSuggestionAreas(hotelIndex: HotelCounter, target: Target): SuggestionAreas {
  if ('bbox' in target && target.bbox) return { bbox: target.bbox, wholeArea: null };
  const isCity = target.kind === 'city';
  const minRadiusMetres = isCity ? getCityRadiusMetres(target) : VENUE_RADIUS_METRES;
  const { bbox, radiusMetres, hotelCount } = widenArea(hotelIndex, target, minRadiusMetres);
  if (hotelCount <= MAX_PINS) return { bbox, wholeArea: null };
  return {
    bbox: hotelIndex.fitAreaAround(target, radiusMetres),
    wholeArea: isCity && radiusMetres === minRadiusMetres ? { bbox, hotelCount } : null,
  };
}
