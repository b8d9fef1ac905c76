import type { Suggestion } from '@nightpin/core';
import { findDestination } from '../../db/repositories/search/destinations.repository';
import type { Dependencies } from '../../dependencies';
import { matchLeadingDestination, matchText } from './matching';
import { isPlausibleMatch, rankCandidates } from './ranking';
import type { Candidate, SearchOptions, Target } from './search.types';
import { getSuggestionAreas, type HotelCounter } from './suggestionAreas';
import { matchWithTypo } from './typos';

export interface SearchService {
  listSuggestions: (request: SearchOptions & { query: string }) => Promise<Suggestion[]>;
  /** The city's name, context and areas, as a suggestion gives them. */
  describeCity: (cityId: string) => Promise<Suggestion | null>;
}

/** "Hotels in Rome" and "Rome hotels" ask for Rome. */
const LODGING_PHRASE = /^\s*hotels? (in|near) +(?=\S)|(?<=\S) +hotels\s*$/i;

export function createSearchService({
  pool,
  hotelIndex,
}: Pick<Dependencies, 'pool'> & { hotelIndex: HotelCounter }): SearchService {
  async function findCandidates(text: string, options: SearchOptions): Promise<Candidate[]> {
    const { words, candidates } = await matchText(pool, text, options);
    if (words.length === 0 || candidates.some(isPlausibleMatch)) return candidates;
    const query = { ...options, words };
    candidates.push(...(await matchWithTypo(pool, query)));
    return candidates.length > 0 ? candidates : matchLeadingDestination(pool, query);
  }

  function createSuggestion(target: Target): Suggestion {
    const { kind, id, name, country, context, lat, lng } = target;
    return {
      kind,
      id,
      name,
      country,
      context,
      lat,
      lng,
      ...getSuggestionAreas(hotelIndex, target),
    };
  }

  return {
    async listSuggestions({ query: typedText, ...options }) {
      const candidates = await findCandidates(typedText.replace(LODGING_PHRASE, ''), options);
      return rankCandidates(candidates, typedText, options.near).map(createSuggestion);
    },

    async describeCity(cityId) {
      const city = await findDestination(pool, cityId);
      return city ? createSuggestion(city) : null;
    },
  };
}
