import type pg from 'pg';
import { listDestinationsByName } from '../../db/repositories/search/destinations.repository';
import type { DirectMatches } from '../../db/repositories/search/directMatches.repository';
import {
  getPopularity,
  isStrongMatch,
  MAX_SUGGESTIONS,
  scoreDestination,
  scoreVenue,
} from './ranking';
import type { Candidate, Query, SearchOptions } from './search.types';
import { matchNearbyVenues, matchVenueWords } from './venueMatching';

const MIN_LEADING_NAME_LENGTH = 4;
const MIN_LEADING_POPULARITY = 5;

/** Scores `matches`, and adds the results of the costlier lookups where they can help. */
export async function extendMatches(
  pool: pg.Pool,
  matches: DirectMatches,
  options: SearchOptions,
): Promise<Candidate[]> {
  const { words } = matches;
  const query = { ...options, words };
  const destinations = matches.destinations.map(scoreDestination);
  const venues = matches.venues.map(venue => scoreVenue(venue, words));
  const strongCount = [...destinations, ...venues].filter(isStrongMatch).length;

  if (strongCount === 0 && venues.length < MAX_SUGGESTIONS) {
    venues.push(...(await matchVenueWords(pool, query)));
  }
  if (strongCount < MAX_SUGGESTIONS && venues.length >= MAX_SUGGESTIONS) {
    venues.push(...(await matchNearbyVenues(pool, query)));
  }
  return [...destinations, ...venues];
}

/** "Barcelona old town": a well-known destination that the query begins with. */
export async function matchLeadingDestination(
  pool: pg.Pool,
  { words, kind }: Query,
): Promise<Candidate[]> {
  const names = words
    .map((_, index) => words.slice(0, index).join(' '))
    .filter(name => name.length >= MIN_LEADING_NAME_LENGTH);
  return (await listDestinationsByName(pool, names, kind))
    .map(target => ({ target, score: getPopularity(target) }))
    .filter(({ score }) => score >= MIN_LEADING_POPULARITY);
}
