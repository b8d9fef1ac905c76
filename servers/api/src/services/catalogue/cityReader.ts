import {
  type CityGuide,
  MINUTE_MS,
  type PlaceSummary,
  sortPlaces,
  summarizeRatings,
} from '@nightpin/core';
import { LRUCache } from 'lru-cache';
import type { CatalogueState } from '../../db/repositories/catalogue/catalogueChange.repository';
import type {
  CityRow,
  GuideRepository,
  RatedPlaceRow,
} from '../../db/repositories/catalogue/guide.repository';

const TOP_PLACE_COUNT = 10;
// Ranking fewer places costs no more than checking a cached ranking.
const MIN_CACHED_PLACE_COUNT = 50;
const MAX_CACHED_CITY_COUNT = 1_000;
// A check reads every rating that changed since the previous one, so an unused entry expires.
const CACHE_TTL_MS = 10 * MINUTE_MS;

type TopPlaces = Pick<CityGuide, 'topPlaces' | 'topRestaurants'>;
type FindCity = (
  id: string,
) => Promise<(Omit<CityRow, 'places' | 'state'> & TopPlaces) | undefined>;

function toPlaceSummary({ ratingBreakdown, ...place }: RatedPlaceRow): PlaceSummary {
  return { ...place, ...summarizeRatings(ratingBreakdown ?? []) };
}

function isRestaurant(place: PlaceSummary): boolean {
  return place.kind === 'restaurant';
}

function rankPlaces(candidates: RatedPlaceRow[]): TopPlaces {
  const places = sortPlaces(candidates.map(toPlaceSummary));
  return {
    topPlaces: places.filter(place => !isRestaurant(place)).slice(0, TOP_PLACE_COUNT),
    topRestaurants: places.filter(isRestaurant).slice(0, TOP_PLACE_COUNT),
  };
}

/** Reads a city with its top places. A large city's are ranked again only after they change. */
export function createCityReader(repository: Pick<GuideRepository, 'findCity'>): FindCity {
  const cache = new LRUCache<string, { state: CatalogueState; ranking: TopPlaces }>({
    max: MAX_CACHED_CITY_COUNT,
    ttl: CACHE_TTL_MS,
  });

  return async id => {
    const cached = cache.get(id);
    const row = await repository.findCity(id, {
      unratedLimit: TOP_PLACE_COUNT,
      knownState: cached?.state,
    });
    if (!row) return undefined;
    const { places, state, ...city } = row;
    const ranking = cached && !places ? cached.ranking : rankPlaces(places?.candidates ?? []);
    if (!places || places.count >= MIN_CACHED_PLACE_COUNT) cache.set(id, { state, ranking });
    return { ...city, ...ranking };
  };
}
