import type { Suggestion } from '@nightpin/core';
import { LRUCache } from 'lru-cache';
import { findDestination } from '../../db/repositories/search/destinations.repository';
import type { Dependencies } from '../../dependencies';
import type { HotelIndex } from '../catalogue/hotelIndex';
import { createMatchCache } from './matchCache';
import { extendMatches, matchOuterDestination } from './matching';
import { isPlausibleMatch, rankCandidates } from './ranking';
import type { Candidate, SearchOptions, Target } from './search.types';
import { getSuggestionAreas, type HotelCounter } from './suggestionAreas';
import { matchWithTypo } from './typos';

export interface SearchService {
  listSuggestions: (request: SearchOptions & { query: string }) => Promise<Suggestion[]>;
  /** The city's name, context and areas, as a suggestion gives them. */
  describeCity: (cityId: string) => Promise<Suggestion | null>;
}

interface SearchDependencies extends Pick<Dependencies, 'pool'> {
  hotelIndex: HotelCounter & Pick<HotelIndex, 'getVersion'>;
}

const MAX_CACHED_SUGGESTIONS = 15_000;
/** "Hotels in Rome", "hotels Rome" and "Rome hotels" ask for Rome. */
const LODGING_PHRASE = /^\s*(hotels? +(in|near)|hotels) +(?=\S)|(?<=\S) +hotels\s*$/i;

function createSuggestion(hotelIndex: HotelCounter, target: Target): Suggestion {
  const { kind, id, name, country, context, lat, lng } = target;
  return { kind, id, name, country, context, lat, lng, ...getSuggestionAreas(hotelIndex, target) };
}

export function createSearchService({ pool, hotelIndex }: SearchDependencies): SearchService {
  // Keys hold the catalogue version from before the read, so no entry outlives an import.
  const matchCache = createMatchCache(pool);
  const suggestionCache = new LRUCache<string, Suggestion>({ max: MAX_CACHED_SUGGESTIONS });

  function getSuggestion(version: number, target: Target): Suggestion {
    const key = `${version} ${target.kind} ${target.id}`;
    const suggestion = suggestionCache.get(key) ?? createSuggestion(hotelIndex, target);
    suggestionCache.set(key, suggestion);
    return suggestion;
  }

  async function findCandidates(
    version: number,
    text: string,
    options: SearchOptions,
  ): Promise<Candidate[]> {
    const matches = await matchCache.findMatches(version, text, options.kind);
    if (matches.words.length === 0) return [];

    const candidates = await extendMatches(pool, matches, options);
    if (candidates.some(isPlausibleMatch)) return candidates;
    const query = { ...options, words: matches.words };
    candidates.push(...(await matchWithTypo(pool, query)));
    return candidates.length > 0 ? candidates : matchOuterDestination(pool, query);
  }

  return {
    async listSuggestions({ query, ...options }) {
      const version = hotelIndex.getVersion();
      const text = query.replace(LODGING_PHRASE, '');
      const candidates = await findCandidates(version, text, options);
      return rankCandidates(candidates, text, options.near).map(target =>
        getSuggestion(version, target),
      );
    },

    async describeCity(cityId) {
      const version = hotelIndex.getVersion();
      const city = await findDestination(pool, cityId);
      return city ? getSuggestion(version, city) : null;
    },
  };
}
