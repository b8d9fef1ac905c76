import type { Suggestion } from '@nightpin/core';
import { LRUCache } from 'lru-cache';
import { findDestination } from '../../db/repositories/search/destinations.repository';
import type { Dependencies } from '../../dependencies';
import type { HotelIndex } from '../catalogue/hotelIndex';
import { createLookups, type Lookups } from './lookups';
import { matchOuterDestination, matchText } from './matching';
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

interface SearchCache {
  /** The catalogue version that was loaded before any of the entries was read. */
  version: number;
  lookups: Lookups;
  suggestions: LRUCache<string, Suggestion>;
}

const MAX_CACHED_SUGGESTIONS = 15_000;
/** "Hotels in Rome", "hotels Rome" and "Rome hotels" ask for Rome. */
const LODGING_PHRASE = /^\s*(hotels? +(in|near)|hotels) +(?=\S)|(?<=\S) +hotels\s*$/i;

function createSuggestion(hotelIndex: HotelCounter, target: Target): Suggestion {
  const { kind, id, name, country, context, lat, lng } = target;
  return { kind, id, name, country, context, lat, lng, ...getSuggestionAreas(hotelIndex, target) };
}

async function findCandidates(
  lookups: Lookups,
  text: string,
  options: SearchOptions,
): Promise<Candidate[]> {
  const { query, candidates } = await matchText(lookups, text, options);
  if (query.words.length === 0 || candidates.some(isPlausibleMatch)) return candidates;
  candidates.push(...(await matchWithTypo(lookups, query)));
  return candidates.length > 0 ? candidates : matchOuterDestination(lookups.pool, query);
}

export function createSearchService({ pool, hotelIndex }: SearchDependencies): SearchService {
  let currentCache: SearchCache | undefined;

  function getCache(): SearchCache {
    const version = hotelIndex.getVersion();
    if (currentCache?.version !== version) {
      const suggestions = new LRUCache<string, Suggestion>({ max: MAX_CACHED_SUGGESTIONS });
      currentCache = { version, lookups: createLookups(pool), suggestions };
    }
    return currentCache;
  }

  function getSuggestion({ suggestions }: SearchCache, target: Target): Suggestion {
    const key = `${target.kind} ${target.id}`;
    const cachedSuggestion = suggestions.get(key);
    if (cachedSuggestion) return cachedSuggestion;
    const suggestion = createSuggestion(hotelIndex, target);
    suggestions.set(key, suggestion);
    return suggestion;
  }

  return {
    async listSuggestions({ query, ...options }) {
      const cache = getCache();
      const text = query.replace(LODGING_PHRASE, '');
      const candidates = await findCandidates(cache.lookups, text, options);
      return rankCandidates(candidates, text, options.near).map(target =>
        getSuggestion(cache, target),
      );
    },

    async describeCity(cityId) {
      const cache = getCache();
      const city = await findDestination(pool, cityId);
      return city ? getSuggestion(cache, city) : null;
    },
  };
}
