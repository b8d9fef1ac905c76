import type { SortOrder } from '../constants';
import type { BBox, DistanceOrigin, HotelSummary, Position } from '../schemas';
import { clampNumber, containsPosition, getBBoxCentre, getDistanceMetres } from './geometry';
import { getRatingScore } from './ratings';

const NEAR_AREA_METRES = 25_000;

function isInOrNearBBox(bbox: BBox, position: Position): boolean {
  const [west, south, east, north] = bbox;
  const lat = clampNumber(position.lat, south, north);
  const longitudes = containsPosition(bbox, { lat, lng: position.lng })
    ? [position.lng]
    : [west, east];
  return longitudes.some(lng => getDistanceMetres(position, { lat, lng }) <= NEAR_AREA_METRES);
}

/** Distances are from the user when they are in or near `bbox`, else from its centre. */
export function chooseDistanceOrigin(bbox: BBox, userPosition: Position | null): DistanceOrigin {
  return userPosition !== null && isInOrNearBBox(bbox, userPosition)
    ? { kind: 'user', lat: userPosition.lat, lng: userPosition.lng }
    : { kind: 'centre', ...getBBoxCentre(bbox) };
}

// Ascending; an unknown value is the largest finite number, so that two of them subtract to 0.
function getSortKey(hotel: HotelSummary, order: SortOrder, origin: Position): number {
  switch (order) {
    case 'price':
      return hotel.displayPrice?.min ?? Number.MAX_VALUE;
    case 'rating':
      return -(getRatingScore(hotel) ?? -Number.MAX_VALUE);
    case 'distance':
      return getDistanceMetres(origin, hotel);
  }
}

/** Returns a sorted copy. Unknown values come last, and ties go by id. */
export function sortHotels(
  hotels: HotelSummary[],
  order: SortOrder,
  origin: Position,
): HotelSummary[] {
  return hotels
    .map(hotel => ({ hotel, key: getSortKey(hotel, order, origin) }))
    .sort(
      (first, second) => first.key - second.key || Number(first.hotel.id) - Number(second.hotel.id),
    )
    .map(entry => entry.hotel);
}
