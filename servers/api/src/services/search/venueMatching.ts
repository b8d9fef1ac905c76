import { type BBox, containsPosition, createBBoxAround } from '@nightpin/core';
import {
  type Destination,
  type DestinationMatch,
  listDestinationsByName,
} from '../../db/repositories/search/destinations.repository';
import { listHotelsByWords } from '../../db/repositories/search/venues.repository';
import type { Lookups } from './lookups';
import { getPopularity, scoreDestination, scoreVenue, scoreVenueInArea } from './ranking';
import type { Candidate, Query } from './search.types';
import { getCityRadiusMetres } from './suggestionAreas';

/** One way to read a query: as a destination, and words in the name of a venue there. */
interface AreaQuery extends Query {
  area: DestinationMatch;
}

interface VenueQuery extends Query {
  /** The words that no venue's name has, so that a lookup with one of them would find nothing. */
  unknownWords: string[];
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

function canMatchVenue(words: string[], unknownWords: string[]): boolean {
  return !words.some(word => unknownWords.includes(word));
}

async function matchInAreas(
  lookups: Lookups,
  queries: AreaQuery[],
  unknownWords: string[],
): Promise<Candidate[]> {
  const candidates = await Promise.all(
    queries.slice(0, MAX_AREA_QUERIES).map(async ({ area, words, kind }) => {
      if (!canMatchVenue(words, unknownWords)) return [];
      const venues = await lookups.listVenuesInArea(words, getSurroundings(area), kind);
      return venues.map(venue => scoreVenueInArea(venue, words, area));
    }),
  );
  return candidates.flat();
}

/** "Ritz, London", "london ritz", and the city in "Italy, Rome". */
async function matchInNamedArea(
  lookups: Lookups,
  { words, kind, unknownWords }: VenueQuery,
): Promise<Candidate[]> {
  if (words.length < 2) return [];
  const splits = words.slice(1).flatMap((_, index) => {
    const [head, tail] = [words.slice(0, index + 1), words.slice(index + 1)];
    return [[tail.join(' '), head] as const, [head.join(' '), tail] as const];
  });
  const venueWordsByAreaName = new Map(splits);
  const areas = await listDestinationsByName(lookups.pool, [...venueWordsByAreaName.keys()]);
  const innerAreas = areas.filter(inner => {
    const otherName = venueWordsByAreaName.get(inner.matchedName)?.join(' ');
    return (
      (kind ?? inner.kind) === inner.kind &&
      areas.some(outer => outer.matchedName === otherName && isInArea(inner, outer))
    );
  });
  if (innerAreas.length > 0) return innerAreas.map(scoreDestination);
  return matchInAreas(
    lookups,
    areas
      .map(area => ({ area, kind, words: venueWordsByAreaName.get(area.matchedName) ?? words }))
      .sort(
        (a, b) => a.words.length - b.words.length || getPopularity(b.area) - getPopularity(a.area),
      ),
    unknownWords,
  );
}

/** "ritz lond", "Ritz, Paris, France": the last words are a search for a city. */
async function matchInTrailingCity(
  lookups: Lookups,
  { words, kind, unknownWords }: VenueQuery,
): Promise<Candidate[]> {
  for (let split = Math.max(1, words.length - MAX_CITY_WORDS); split < words.length; split++) {
    if (!canMatchVenue(words.slice(0, split), unknownWords)) break;
    const matches = await lookups.findDestinations(words.slice(split).join(' '), 'city');
    const queries = matches.rows
      .toSorted((a, b) => scoreDestination(b).score - scoreDestination(a).score)
      .map(area => ({ area, kind, words: words.slice(0, split) }));
    if (queries.length > 0) return matchInAreas(lookups, queries, unknownWords);
  }
  return [];
}

/** Finds the venues whose name has the query's words in any order, with or without a destination. */
export async function matchVenueWords(lookups: Lookups, query: Query): Promise<Candidate[]> {
  const { words, kind } = query;
  if (words.length > 2) {
    const { rows: hotels } = await lookups.findHotelsInCity(words.join(' '), kind);
    if (hotels.length > 0) return hotels.map(hotel => scoreVenue(hotel, words));
  }

  const unknownWords = await lookups.listUnknownWords(words);
  const venueQuery = { ...query, unknownWords };
  const [hotels, candidates] = await Promise.all([
    unknownWords.length === 0 ? listHotelsByWords(lookups.pool, words, kind) : [],
    matchInNamedArea(lookups, venueQuery),
  ]);
  candidates.push(...hotels.map(hotel => scoreVenue(hotel, words)));
  return candidates.length > 0 ? candidates : matchInTrailingCity(lookups, venueQuery);
}

/** A chain has more hotels than the other lookups read, so the nearby ones need their own. */
export async function matchNearbyVenues(
  lookups: Lookups,
  { words, kind, near }: Query,
): Promise<Candidate[]> {
  if (!near) return [];
  const venues = await lookups.listVenuesInArea(
    words,
    createBBoxAround(near, NEARBY_RADIUS_METRES),
    kind,
  );
  return venues.map(venue => scoreVenue(venue, words));
}
