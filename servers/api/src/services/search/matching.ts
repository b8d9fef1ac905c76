import type pg from 'pg';
import { listDestinationsByName } from '../../db/repositories/search/destinations.repository';
import { MAX_SUGGESTIONS } from '../listSizes';
import type { Lookups } from './lookups';
import { isStrongMatch, isWellKnown, scoreDestination, scoreVenue } from './ranking';
import type { Candidate, Query, SearchOptions } from './search.types';
import { isInArea, matchNearbyVenues, matchVenueWords } from './venueMatching';

const MIN_OUTER_NAME_LENGTH = 4;

/** Finds what `text` matches as it is, with the costlier lookups only where they can help. */
export async function matchText(
  lookups: Lookups,
  text: string,
  { kind, near }: SearchOptions,
): Promise<{ query: Query; candidates: Candidate[] }> {
  const [{ words, rows }, hotels, places] = await Promise.all([
    lookups.findDestinations(text, kind),
    lookups.findHotels(text, kind),
    lookups.findPlaces(text, kind),
  ]);
  const query = { words, kind, near };
  if (words.length === 0) return { query, candidates: [] };

  const destinations = rows.map(scoreDestination);
  const venues = [...hotels.rows, ...places.rows].map(venue => scoreVenue(venue, words));
  const strongCount = [...destinations, ...venues].filter(isStrongMatch).length;

  if (strongCount === 0 && venues.length < MAX_SUGGESTIONS) {
    venues.push(...(await matchVenueWords(lookups, query)));
  }
  if (strongCount < MAX_SUGGESTIONS && venues.length >= MAX_SUGGESTIONS) {
    venues.push(...(await matchNearbyVenues(lookups, query)));
  }
  return { query, candidates: [...destinations, ...venues] };
}

/** "Barcelona old town", "downtown Chicago": a well-known destination at either end of the query. */
export async function matchOuterDestination(
  pool: pg.Pool,
  { words, kind }: Query,
): Promise<Candidate[]> {
  const text = words.join(' ');
  const names = words
    .flatMap((_, index) => [words.slice(0, index).join(' '), words.slice(index + 1).join(' ')])
    .filter(name => name.length >= MIN_OUTER_NAME_LENGTH);
  const destinations = (await listDestinationsByName(pool, names, kind)).filter(isWellKnown);
  const areas = destinations.filter(destination => destination.kind !== 'city');
  // "Paris downtown Texas" does not ask for the Paris in France.
  const cities = destinations.filter(city => {
    const qualifiers = areas.filter(
      ({ matchedName }) => matchedName !== city.matchedName && text.endsWith(matchedName),
    );
    return (
      city.kind === 'city' &&
      (qualifiers.length === 0 || qualifiers.some(area => isInArea(city, area)))
    );
  });
  return (cities.length > 0 ? cities : areas).map(scoreDestination);
}
