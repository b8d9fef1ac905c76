import {
  createBBoxAround,
  createEnclosingBBox,
  fitAreaAround,
  getBBoxCentre,
  getDistanceMetres,
  MAX_PINS,
  type Position,
  type Suggestion,
} from '@nightpin/core';
import { groupBy } from '../../world/lists';
import type { FakeCity } from '../fakeWorld.types';
import type { Store } from '../store';
import { createHotelCounter } from './hotels';

/** A search candidate. `cityIds` are the cities whose hotels its area covers. */
export interface Searchable extends Omit<Suggestion, 'bbox' | 'wholeArea'> {
  cityIds: string[];
}

const MIN_RADIUS_METRES = 1_000;
const RADIUS_MARGIN = 1.1;

export function describeCity({
  id,
  name,
  country,
  lat,
  lng,
  regionName,
  countryName,
}: FakeCity): Searchable {
  const context = regionName === null ? countryName : `${regionName}, ${countryName}`;
  return { kind: 'city', id, name, country, context, lat, lng, cityIds: [id] };
}

function listAreas(cities: FakeCity[], kind: 'region' | 'country'): Searchable[] {
  const groups = groupBy(cities, city => (kind === 'region' ? city.regionName : city.countryName));
  return [...groups].flatMap(([name, members]) => {
    const [first] = members;
    if (name === null || !first) return [];
    return {
      kind,
      id: kind === 'region' ? `${first.country}.${name}` : first.country,
      name,
      country: first.country,
      context: kind === 'region' ? first.countryName : '',
      ...getBBoxCentre(createEnclosingBBox(first, members)),
      cityIds: members.map(city => city.id),
    };
  });
}

function listVenues(
  cities: FakeCity[],
  kind: 'place' | 'hotel',
  venues: (Position & { id: string; name: string; cityId: string | null })[],
): Searchable[] {
  const citiesById = new Map<string | null, FakeCity>(cities.map(city => [city.id, city]));
  return venues.map(({ id, name, lat, lng, cityId }) => {
    const city = citiesById.get(cityId);
    const context = city ? `${city.name}, ${city.countryName}` : '';
    return { kind, id, name, country: city?.country ?? null, context, lat, lng, cityIds: [] };
  });
}

/** In the order in which equally good matches are suggested. */
export function listSearchables({ cities, places, hotels }: Store): Searchable[] {
  return [
    ...cities.map(describeCity),
    ...listAreas(cities, 'region'),
    ...listAreas(cities, 'country'),
    ...listVenues(cities, 'place', places),
    ...listVenues(cities, 'hotel', hotels),
  ];
}

/** Adds the area that the map opens. */
export function toSuggestion(store: Store, { cityIds, ...target }: Searchable): Suggestion {
  const radiusMetres = store.hotels
    .filter(({ cityId }) => cityId !== null && cityIds.includes(cityId))
    .reduce(
      (radius, hotel) => Math.max(radius, getDistanceMetres(target, hotel) * RADIUS_MARGIN),
      MIN_RADIUS_METRES,
    );
  const countHotels = createHotelCounter(store);
  const bbox = createBBoxAround(target, radiusMetres);
  const hotelCount = countHotels(bbox);
  if (target.kind !== 'city' || hotelCount <= MAX_PINS) return { ...target, bbox, wholeArea: null };
  return {
    ...target,
    bbox: fitAreaAround(countHotels, target, radiusMetres),
    wholeArea: { bbox, hotelCount },
  };
}
