import type { Position, Suggestion, SuggestionKind } from '@nightpin/core';
import { findDestination } from '../../db/repositories/search/destinations.repository';
import { parseQuery } from '../../db/repositories/search/vocabulary.repository';
import type { Dependencies } from '../../dependencies';
import { matchLeadingDestination, matchQuery } from './matching';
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

/** "Hotels in Rome" and "Rome hotels" ask for Rome. */
const LODGING_PHRASE = /^\s*hotels? (in|near) +(?=\S)|(?<=\S) +hotels\s*$/i;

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
      const parsedQuery = await parseQuery(pool, typedText.replace(LODGING_PHRASE, ''));
      if (!parsedQuery) return [];
      const query = { ...parsedQuery, kind, near };
      for (const match of [matchQuery, matchWithTypo, matchLeadingDestination]) {
        const candidates = await match(pool, query);
        if (candidates.length > 0)
          return rankCandidates(candidates, typedText, near).map(createSuggestion);
      }
      return [];
    },

    async describeCity(cityId) {
      const city = await findDestination(pool, cityId);
      return city ? createSuggestion(city) : null;
    },
  };
}
