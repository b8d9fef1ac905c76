import { type BBox, containsPosition, createBBoxAround } from '@nightpin/core';
import type pg from 'pg';
import {
  type Destination,
  type DestinationMatch,
  listDestinationsByName,
} from '../../db/repositories/search/destinations.repository';
import { findDirectMatches } from '../../db/repositories/search/directMatches.repository';
import {
  listHotelsByNameAndCity,
  listHotelsByWords,
  listVenuesInArea,
} from '../../db/repositories/search/venues.repository';
import { getPopularity, scoreDestination, scoreVenue, scoreVenueInArea } from './ranking';
import type { Candidate, Query } from './search.types';
import { getCityRadiusMetres } from './suggestionAreas';

/** One way to read a query: as a destination, and words in the name of a venue there. */
interface AreaQuery extends Query {
  area: DestinationMatch;
}

const NEARBY_RADIUS_METRES = 30_000;
const SUBURB_METRES = 5_000;
const MAX_AREA_QUERIES = 3;
const MAX_CITY_WORDS = 3;

function getSurroundings(area: Destination): BBox {
  return area.bbox ?? createBBoxAround(area, getCityRadiusMetres(area) + SUBURB_METRES);
}

export function isInArea(destination: Destination, area: Destination): boolean {
  if (destination.kind === 'country' || destination.country !== area.country) return false;
  return (
    area.kind === 'country' || (area.bbox !== null && containsPosition(area.bbox, destination))
  );
}

async function matchInAreas(pool: pg.Pool, queries: AreaQuery[]): Promise<Candidate[]> {
  const candidates = await Promise.all(
    queries.slice(0, MAX_AREA_QUERIES).map(async ({ area, words, kind }) => {
      const venues = await listVenuesInArea(pool, words, getSurroundings(area), kind);
      return venues.map(venue => scoreVenueInArea(venue, words, area));
    }),
  );
  return candidates.flat();
}

/** "Ritz, London", "london ritz", and the city in "Italy, Rome". */
async function matchInNamedArea(pool: pg.Pool, { words, kind }: Query): Promise<Candidate[]> {
  if (words.length < 2) return [];
  const splits = words.slice(1).flatMap((_, index) => {
    const [head, tail] = [words.slice(0, index + 1), words.slice(index + 1)];
    return [[tail.join(' '), head] as const, [head.join(' '), tail] as const];
  });
  const venueWordsByAreaName = new Map(splits);
  const areas = await listDestinationsByName(pool, [...venueWordsByAreaName.keys()]);
  const innerAreas = areas.filter(inner => {
    const otherName = venueWordsByAreaName.get(inner.matchedName)?.join(' ');
    return (
      (kind ?? inner.kind) === inner.kind &&
      areas.some(outer => outer.matchedName === otherName && isInArea(inner, outer))
    );
  });
  if (innerAreas.length > 0) return innerAreas.map(scoreDestination);
  return matchInAreas(
    pool,
    areas
      .map(area => ({ area, kind, words: venueWordsByAreaName.get(area.matchedName) ?? words }))
      .sort(
        (a, b) => a.words.length - b.words.length || getPopularity(b.area) - getPopularity(a.area),
      ),
  );
}

/** "ritz lond", "Ritz, Paris, France": the last words are a search for a city. */
async function matchInTrailingCity(pool: pg.Pool, { words, kind }: Query): Promise<Candidate[]> {
  for (let split = Math.max(1, words.length - MAX_CITY_WORDS); split < words.length; split++) {
    const matches = await findDirectMatches(pool, words.slice(split).join(' '), 'city');
    const queries = matches.destinations
      .sort((a, b) => scoreDestination(b).score - scoreDestination(a).score)
      .map(area => ({ area, kind, words: words.slice(0, split) }));
    if (queries.length > 0) return matchInAreas(pool, queries);
  }
  return [];
}

/** Finds the venues whose name has the query's words in any order, with or without a destination. */
export async function matchVenueWords(pool: pg.Pool, query: Query): Promise<Candidate[]> {
  const { words, kind } = query;
  const hotelsInCity = words.length > 2 ? await listHotelsByNameAndCity(pool, words, kind) : [];
  if (hotelsInCity.length > 0) return hotelsInCity.map(hotel => scoreVenue(hotel, words));

  const [hotels, candidates] = await Promise.all([
    listHotelsByWords(pool, words, kind),
    matchInNamedArea(pool, query),
  ]);
  candidates.push(...hotels.map(hotel => scoreVenue(hotel, words)));
  return candidates.length > 0 ? candidates : matchInTrailingCity(pool, query);
}

/** A chain has more hotels than the other lookups read, so the nearby ones need their own. */
export async function matchNearbyVenues(
  pool: pg.Pool,
  { words, kind, near }: Query,
): Promise<Candidate[]> {
  if (!near) return [];
  const venues = await listVenuesInArea(
    pool,
    words,
    createBBoxAround(near, NEARBY_RADIUS_METRES),
    kind,
  );
  return venues.map(venue => scoreVenue(venue, words));
}
