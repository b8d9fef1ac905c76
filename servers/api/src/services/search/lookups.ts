import type { BBox, SuggestionKind } from '@nightpin/core';
import { LRUCache } from 'lru-cache';
import type pg from 'pg';
import type { PrefixMatch } from '../../db/repositories/search/destinations.repository';
import {
  findDestinationMatches,
  findHotelInCityMatches,
  findHotelMatches,
  findPlaceMatches,
  type Matches,
  type MatchLookup,
} from '../../db/repositories/search/directMatches.repository';
import { listVenuesInArea, type Venue } from '../../db/repositories/search/venues.repository';
import { listUnknownWords } from '../../db/repositories/search/vocabulary.repository';
import {
  applyKeystroke,
  type Narrow,
  narrowDestinations,
  narrowHotels,
  narrowHotelsInCity,
  narrowPlaces,
  parseLastKeystroke,
  simplifyText,
} from './narrowing';

const MAX_CACHED_TEXTS = 3_000;
const MAX_NARROWED_TEXTS = 100;
const MAX_MEMOIZED_CALLS = 1_000;
const NO_MATCHES: Matches<never> = { words: [], rows: [], isExhaustive: false };

type TextLookup<Row> = (text: string, kind?: SuggestionKind) => Promise<Matches<Row>>;

/** The lookups that consecutive keystrokes repeat, each with a cache, and the pool for the others. */
export interface Lookups {
  pool: pg.Pool;
  findDestinations: TextLookup<PrefixMatch>;
  findHotels: TextLookup<Venue>;
  findPlaces: TextLookup<Venue>;
  findHotelsInCity: TextLookup<Venue>;
  listVenuesInArea: (words: string[], bbox: BBox, kind?: SuggestionKind) => Promise<Venue[]>;
  listUnknownWords: (words: string[]) => Promise<string[]>;
}

function memoizeLookup<Arguments extends unknown[], Row>(
  pool: pg.Pool,
  lookup: (pool: pg.Pool, ...lookupArguments: Arguments) => Promise<Row[]>,
): (...lookupArguments: Arguments) => Promise<Row[]> {
  const cache = new LRUCache<string, Row[]>({ max: MAX_MEMOIZED_CALLS });
  return async (...lookupArguments) => {
    const key = JSON.stringify(lookupArguments);
    const rows = cache.get(key) ?? (await lookup(pool, ...lookupArguments));
    cache.set(key, rows);
    return rows;
  };
}

/** Answers a text from its cached matches, or from those of an earlier keystroke. */
function createNarrowingLookup<Result extends Matches<unknown>>(
  pool: pg.Pool,
  lookup: MatchLookup<Result>,
  narrow: Narrow<Result>,
): TextLookup<Result['rows'][number]> {
  const cache = new LRUCache<string, Result>({ max: MAX_CACHED_TEXTS });
  // Apart from `cache`, so that they do not evict the matches that took a query.
  const narrowedCache = new LRUCache<string, Result>({ max: MAX_NARROWED_TEXTS });

  function findCachedMatches(key: string): Result | null {
    const matches = narrowedCache.get(key) ?? cache.get(key);
    if (matches) return matches;
    const keystroke = parseLastKeystroke(key);
    const previous = keystroke && findCachedMatches(keystroke.previousText);
    if (!previous) return null;
    const words = applyKeystroke(previous.words, keystroke);
    const narrowed = words && narrow(previous, words);
    if (narrowed) narrowedCache.set(key, narrowed);
    return narrowed;
  }

  return async (text, kind) => {
    const key = `${kind}:${simplifyText(text)}`;
    const cachedMatches = findCachedMatches(key);
    if (cachedMatches) return cachedMatches;
    const matches = await lookup(pool, text, kind);
    if (!matches) return NO_MATCHES;
    cache.set(key, matches);
    return matches;
  };
}

/** The caches never expire, so each catalogue version needs its own lookups. */
export function createLookups(pool: pg.Pool): Lookups {
  return {
    pool,
    findDestinations: createNarrowingLookup(pool, findDestinationMatches, narrowDestinations),
    findHotels: createNarrowingLookup(pool, findHotelMatches, narrowHotels),
    findPlaces: createNarrowingLookup(pool, findPlaceMatches, narrowPlaces),
    findHotelsInCity: createNarrowingLookup(pool, findHotelInCityMatches, narrowHotelsInCity),
    listVenuesInArea: memoizeLookup(pool, listVenuesInArea),
    listUnknownWords: memoizeLookup(pool, listUnknownWords),
  };
}
