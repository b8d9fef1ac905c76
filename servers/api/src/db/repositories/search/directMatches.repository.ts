import type { SuggestionKind } from '@nightpin/core';
import type pg from 'pg';
import { type PrefixMatch, selectDestinationMatches } from './destinations.repository';
import { prepareLookup } from './lookupSql';
import { selectHotelMatches, selectPlaceMatches, type Venue } from './venues.repository';

export interface DirectMatches {
  /** The query's words, in the form in which names are indexed. */
  words: string[];
  destinations: PrefixMatch[];
  hotels: Venue[];
  /** The names that `hotels` were chosen from, each from where the query matched it. */
  scannedHotelNames: string[];
  places: Venue[];
  /** No other destination or place can match once more is typed. */
  isExhaustive: boolean;
}

const NO_MATCHES: DirectMatches = {
  words: [],
  destinations: [],
  hotels: [],
  scannedHotelNames: [],
  places: [],
  isExhaustive: false,
};

const selectDirectMatches = prepareLookup<{ matches: DirectMatches }>(
  'direct_matches',
  `select json_build_object(
    'words', query.words,
    'destinations', destinations.matches,
    'hotels', hotels.matches,
    'scannedHotelNames', hotels.scanned_names,
    'places', places.matches,
    'isExhaustive', destinations.is_exhaustive and places.is_exhaustive
  ) as matches
  from (
    select text, string_to_array(text, ' ') as words
    from normalize_search_text((select $1::text)) text where text <> '' limit 1
  ) query,
    lateral (${selectDestinationMatches('query.text', 'query.words')}) destinations,
    lateral (${selectHotelMatches('query.text')}) hotels,
    lateral (${selectPlaceMatches('query.text', 'query.words')}) places`,
);

/** Answers most keystrokes in one round trip. */
export async function findDirectMatches(
  pool: pg.Pool,
  typedText: string,
  kind?: SuggestionKind,
): Promise<DirectMatches> {
  const [row] = await selectDirectMatches(pool, [typedText, kind]);
  return row?.matches ?? NO_MATCHES;
}
