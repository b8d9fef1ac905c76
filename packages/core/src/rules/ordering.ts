import type { SortOrder } from '../constants';
import type { BBox, DistanceOrigin, HotelSummary, PlaceSummary, Position } from '../schemas';
import { clampNumber, containsPosition, getBBoxCentre, getDistanceMetres } from './geometry';
import { getRatingScore, type RatedHotel } from './ratings';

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

// The largest finite number, so that two unknown values subtract to 0.
const UNKNOWN_KEY = Number.MAX_VALUE;

function getRatingKey(rated: RatedHotel): number {
  const score = getRatingScore(rated);
  return score === null ? UNKNOWN_KEY : -score;
}

function getSortKey(hotel: HotelSummary, order: SortOrder, origin: Position): number {
  switch (order) {
    case 'price':
      return hotel.displayPrice?.min ?? UNKNOWN_KEY;
    case 'rating':
      return getRatingKey(hotel);
    case 'distance':
      return getDistanceMetres(origin, hotel);
  }
}

function sortByKey<Item extends { id: string }>(
  items: Item[],
  getKey: (item: Item) => number,
): Item[] {
  return items
    .map(item => ({ item, key: getKey(item) }))
    .sort(
      (first, second) => first.key - second.key || Number(first.item.id) - Number(second.item.id),
    )
    .map(entry => entry.item);
}

/** Returns a sorted copy. Unknown values come last, and ties go by id. */
export function sortHotels(
  hotels: HotelSummary[],
  order: SortOrder,
  origin: Position,
): HotelSummary[] {
  return sortByKey(hotels, hotel => getSortKey(hotel, order, origin));
}

/** Returns a copy with the best rated places first, by the same score as hotels. */
export function sortPlaces(places: PlaceSummary[]): PlaceSummary[] {
  return sortByKey(places, ({ avgRating, ratingCount }) =>
    getRatingKey({ avgRating, ratingCount, externalRating: null }),
  );
}
