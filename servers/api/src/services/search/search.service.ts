import type { Position, Suggestion, SuggestionKind } from '@nightpin/core';
import { findDestination } from '../../db/repositories/search/destinations.repository';
import { parseQuery } from '../../db/repositories/search/vocabulary.repository';
import type { Dependencies } from '../../dependencies';
import { matchQuery } from './matching';
import { type Candidate, rankCandidates } from './ranking';
import { getSuggestionAreas, type HotelCounter } from './suggestionAreas';
import { matchWithTypo } from './typos';

export interface SearchService {
  listSuggestions: (request: {
    query: string;
    kind?: SuggestionKind;
    near?: Position;
  }) => Promise<Suggestion[]>;
  /** The city's name, context and areas, as a suggestion gives them. */
  describeCity: (cityId: string) => Promise<Suggestion | null>;
}

export function createSearchService({
  pool,
  hotelIndex,
}: Pick<Dependencies, 'pool'> & { hotelIndex: HotelCounter }): SearchService {
  function createSuggestion(target: Candidate['target']): Suggestion {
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
    async listSuggestions({ query: typedText, kind, near }) {
      const parsedQuery = await parseQuery(pool, typedText);
      if (!parsedQuery) return [];
      const query = { ...parsedQuery, kind, near };
      const candidates = await matchQuery(pool, query);
      if (candidates.length === 0) candidates.push(...(await matchWithTypo(pool, query)));
      return rankCandidates(candidates, near).map(createSuggestion);
    },

    async describeCity(cityId) {
      const city = await findDestination(pool, cityId);
      return city ? createSuggestion(city) : null;
    },
  };
}
