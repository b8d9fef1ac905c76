import type { SuggestionKind } from '@nightpin/core';
import type pg from 'pg';
import { type PrefixMatch, selectDestinationMatches } from './destinations.repository';
import { prepareLookup } from './lookupSql';
import {
  type HotelInCity,
  MIN_QUERY_BYTES,
  selectHotelInCityMatches,
  selectHotelMatches,
  selectPlaceMatches,
  type Venue,
} from './venues.repository';

export interface Matches<Row> {
  /** The query's words, in the form in which names are indexed. */
  words: string[];
  rows: Row[];
  /** No limit left out a row that can match once more is typed. */
  isExhaustive: boolean;
}

export interface HotelMatches extends Matches<Venue> {
  /** The names that `rows` were chosen from, each from where the query matched it. */
  scannedNames: string[];
}

/** Resolves to undefined if `typedText` has too few letters and digits. */
export type MatchLookup<Result> = (
  pool: pg.Pool,
  typedText: string,
  kind?: SuggestionKind,
) => Promise<Result | undefined>;

const SINGLE_WORD = /^[a-z]+$/i;

function prepareMatchLookup<Result extends Matches<unknown>>(
  name: string,
  selectMatches: (text: string, words: string) => string,
): MatchLookup<Result> {
  const select = prepareLookup<Result>(
    name,
    `select to_json(query.words) as words, matches.*
    from (
      select text, string_to_array(text, ' ') as words
      from normalize_search_text((select $1::text)) text where text <> '' limit 1
    ) query, lateral (${selectMatches('query.text', 'query.words')}) matches`,
  );
  return async (pool, typedText, kind) => (await select(pool, [typedText, kind]))[0];
}

/** Saves the round trip for a word that the statement would reject as too short. */
function skipShortWords<Result>(lookup: MatchLookup<Result>): MatchLookup<Result> {
  return async (pool, typedText, kind) =>
    typedText.length < MIN_QUERY_BYTES && SINGLE_WORD.test(typedText)
      ? undefined
      : lookup(pool, typedText, kind);
}

const findDestinationsByWord = prepareMatchLookup<Matches<PrefixMatch>>(
  'destinations_by_word',
  text => selectDestinationMatches(text),
);
const findDestinationsByPhrase = prepareMatchLookup<Matches<PrefixMatch>>(
  'destinations_by_phrase',
  selectDestinationMatches,
);

/** One word has no qualifier, and PostgreSQL initialises even the parts of a plan that never run. */
export const findDestinationMatches: MatchLookup<Matches<PrefixMatch>> = (pool, typedText, kind) =>
  SINGLE_WORD.test(typedText)
    ? findDestinationsByWord(pool, typedText, kind)
    : findDestinationsByPhrase(pool, typedText, kind);

export const findHotelMatches = skipShortWords(
  prepareMatchLookup<HotelMatches>('hotels', selectHotelMatches),
);

export const findPlaceMatches = skipShortWords(
  prepareMatchLookup<Matches<Venue>>('places', selectPlaceMatches),
);

export const findHotelInCityMatches = prepareMatchLookup<Matches<HotelInCity>>(
  'hotels_in_city',
  selectHotelInCityMatches,
);
