import type { SuggestionKind } from '@nightpin/core';
import { LRUCache } from 'lru-cache';
import type pg from 'pg';
import {
  type DirectMatches,
  findDirectMatches,
} from '../../db/repositories/search/directMatches.repository';
import { narrowMatches } from './narrowing';

const MAX_CACHED_QUERIES = 3_000;
/**
 * A last letter, or a space and a letter, that normalisation only puts in lower case. A space after
 * a shorter word may complete an abbreviation: "st l" is "saint l".
 */
const PLAIN_SUFFIX = /(?<=[a-z\d])[a-z\d]$|(?<=[a-z\d]{3}) [a-z\d]$/i;

interface MatchCache {
  findMatches: (version: number, text: string, kind?: SuggestionKind) => Promise<DirectMatches>;
}

/** Answers a query from its cached matches, or from those of an earlier keystroke. */
export function createMatchCache(pool: pg.Pool): MatchCache {
  const cache = new LRUCache<string, DirectMatches>({ max: MAX_CACHED_QUERIES });

  function findCachedMatches(key: string): DirectMatches | null {
    const matches = cache.get(key);
    if (matches) return matches;
    const suffix = PLAIN_SUFFIX.exec(key)?.[0];
    if (!suffix) return null;
    const shorterMatches = findCachedMatches(key.slice(0, -suffix.length));
    return shorterMatches && narrowMatches(shorterMatches, suffix.toLowerCase());
  }

  return {
    async findMatches(version, text, kind) {
      const key = `${version} ${kind}:${text.trim()}`;
      const cachedMatches = findCachedMatches(key);
      if (cachedMatches) return cachedMatches;
      const matches = await findDirectMatches(pool, text, kind);
      cache.set(key, matches);
      return matches;
    },
  };
}
