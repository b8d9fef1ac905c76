import { type BBox, createBBoxAround, type Position, type SuggestionKind } from '@nightpin/core';
import type pg from 'pg';
import {
  type Destination,
  listDestinationsByName,
  listDestinationsByPrefix,
  listDestinationsByQualifiedName,
} from '../../db/repositories/search/destinations.repository';
import {
  listVenuesByPrefix,
  listVenuesByWords,
  listVenuesInArea,
} from '../../db/repositories/search/venues.repository';
import type { ParsedQuery } from '../../db/repositories/search/vocabulary.repository';
import {
  type Candidate,
  getPopularity,
  MAX_SUGGESTIONS,
  scoreDestination,
  scoreVenue,
} from './ranking';
import { getCityRadiusMetres } from './suggestionAreas';

export interface Query extends ParsedQuery {
  kind?: SuggestionKind;
  near?: Position;
}

const MIN_VENUE_QUERY_LENGTH = 3;
const NEARBY_RADIUS_METRES = 30_000;
const SUBURB_METRES = 5_000;
const MAX_NAMED_AREAS = 3;
const MIN_LEADING_NAME_LENGTH = 4;
const WELL_KNOWN_POPULARITY = 5;
const NAME_PREFIX_BONUS = 0.2;
const NAMED_AREA_WEIGHT = 0.12;

function listSplits(words: string[]): [head: string[], tail: string[]][] {
  return words.slice(1).map((_, index) => [words.slice(0, index + 1), words.slice(index + 1)]);
}

/** "Barcelona", "barcel". */
async function matchDestinations(pool: pg.Pool, { text, kind }: Query): Promise<Candidate[]> {
  return (await listDestinationsByPrefix(pool, text, kind)).map(scoreDestination);
}

/** "Manchester, NH", "paris texas". */
async function matchQualifiedDestinations(
  pool: pg.Pool,
  { words, kind }: Query,
): Promise<Candidate[]> {
  if (words.length < 2) return [];
  const names = listSplits(words).map(([head, qualifier]) => ({ name: head.join(' '), qualifier }));
  return (await listDestinationsByQualifiedName(pool, names, kind)).map(scoreDestination);
}

/** "Eiffel To". */
async function matchVenuePrefix(pool: pg.Pool, { text, kind }: Query): Promise<Candidate[]> {
  const venues = await listVenuesByPrefix(pool, text, kind);
  return venues.map(venue => scoreVenue(venue, text, NAME_PREFIX_BONUS));
}

/** "louvre" for Musée du Louvre. */
async function matchVenueWords(pool: pg.Pool, query: Query): Promise<Candidate[]> {
  const lookup = { words: query.words.slice(0, -1), alternatives: query.completions };
  const venues = await listVenuesByWords(pool, lookup, query.kind);
  return venues.map(venue => scoreVenue(venue, query.text));
}

/** "ibis": a chain has more hotels than the other lookups read, so the nearby ones need their own. */
async function matchNearbyVenues(pool: pg.Pool, query: Query): Promise<Candidate[]> {
  if (!query.near) return [];
  const bbox = createBBoxAround(query.near, NEARBY_RADIUS_METRES);
  const lookup = { words: query.words.slice(0, -1), alternatives: query.completions, bbox };
  const venues = await listVenuesInArea(pool, lookup, query.kind);
  return venues.map(venue => scoreVenue(venue, query.text, NAME_PREFIX_BONUS));
}

function getSurroundings(destination: Destination): BBox {
  return (
    destination.bbox ??
    createBBoxAround(destination, getCityRadiusMetres(destination) + SUBURB_METRES)
  );
}

/** "Ritz, London", "london ritz". */
async function matchVenuesInNamedArea(pool: pg.Pool, query: Query): Promise<Candidate[]> {
  if (query.words.length < 2) return [];
  const readings = listSplits(query.words).flatMap(([head, tail]) => [
    { areaName: tail.join(' '), venueWords: head, alternatives: head.slice(-1) },
    { areaName: head.join(' '), venueWords: tail, alternatives: query.completions },
  ]);
  const areas = await listDestinationsByName(
    pool,
    readings.map(reading => reading.areaName),
  );
  const likeliestReadings = readings
    .flatMap(reading =>
      areas
        .filter(area => area.matchedName === reading.areaName)
        .map(area => ({ ...reading, area })),
    )
    .sort((a, b) => getPopularity(b.area) - getPopularity(a.area))
    .slice(0, MAX_NAMED_AREAS);
  const candidates = await Promise.all(
    likeliestReadings.map(async ({ area, venueWords, alternatives }) => {
      const lookup = { words: venueWords.slice(0, -1), alternatives, bbox: getSurroundings(area) };
      const venues = await listVenuesInArea(pool, lookup, query.kind);
      const bonus = getPopularity(area) * NAMED_AREA_WEIGHT;
      return venues.map(venue => scoreVenue(venue, venueWords.join(' '), bonus));
    }),
  );
  return candidates.flat();
}

/** "Barcelona old town": the last resort is a well-known destination that the query begins with. */
export async function matchLeadingDestination(
  pool: pg.Pool,
  { words, kind }: Query,
): Promise<Candidate[]> {
  const names = listSplits(words).map(([head]) => head.join(' '));
  return (
    await listDestinationsByName(
      pool,
      names.filter(name => name.length >= MIN_LEADING_NAME_LENGTH),
    )
  )
    .map(target => ({ target, score: getPopularity(target) }))
    .filter(
      ({ target, score }) =>
        score >= WELL_KNOWN_POPULARITY && target.kind === (kind ?? target.kind),
    );
}

type Matcher = (pool: pg.Pool, query: Query) => Promise<Candidate[]>;

/** Finds what the query matches as it was typed. The costlier lookups run only where they can help. */
export async function matchQuery(pool: pg.Pool, query: Query): Promise<Candidate[]> {
  const runMatchers = async (...matchers: Matcher[]): Promise<Candidate[]> =>
    (await Promise.all(matchers.map(match => match(pool, query)))).flat();
  const isVenueKind = query.kind === 'hotel' || query.kind === 'place';
  const includesVenues = query.kind ? isVenueKind : query.text.length >= MIN_VENUE_QUERY_LENGTH;

  const [destinations, venues] = await Promise.all([
    isVenueKind ? [] : runMatchers(matchDestinations, matchQualifiedDestinations),
    includesVenues ? matchVenuePrefix(pool, query) : [],
  ]);
  if (!includesVenues) return destinations;
  const moreVenues =
    venues.length < MAX_SUGGESTIONS
      ? await runMatchers(matchVenueWords, matchVenuesInNamedArea)
      : [];
  const isTruncated = venues.length + moreVenues.length >= MAX_SUGGESTIONS;
  const nearbyVenues = isTruncated ? await matchNearbyVenues(pool, query) : [];
  return [...destinations, ...venues, ...moreVenues, ...nearbyVenues];
}
