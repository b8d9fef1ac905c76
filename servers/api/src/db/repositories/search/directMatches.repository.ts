import type { SuggestionKind } from '@nightpin/core';
import type pg from 'pg';
import { type DestinationMatch, selectDestinationMatches } from './destinations.repository';
import { prepareLookup } from './lookupSql';
import { selectVenueMatches, type Venue } from './venues.repository';

export interface DirectMatches {
  /** The query's words, in the form in which names are indexed. */
  words: string[];
  destinations: DestinationMatch[];
  venues: Venue[];
}

const MIN_VENUE_QUERY_BYTES = 3;

const selectDirectMatches = prepareLookup<DirectMatches>(
  'direct_matches',
  `select to_json(query.words) as words,
    (select coalesce(json_agg(destination), '[]')
      from (${selectDestinationMatches('query.text', 'query.words')}) destination) as destinations,
    case when octet_length(query.text) < ${MIN_VENUE_QUERY_BYTES} then '[]' else
      (select coalesce(json_agg(venue), '[]')
        from (${selectVenueMatches('query.text', 'query.words')}) venue)
    end as venues
  from (
    select text, string_to_array(text, ' ') as words
    from normalize_search_text((select $1::text)) text where text <> '' limit 1
  ) query`,
);

/** Answers most keystrokes in one round trip. */
export async function findDirectMatches(
  pool: pg.Pool,
  typedText: string,
  kind?: SuggestionKind,
): Promise<DirectMatches> {
  const [matches] = await selectDirectMatches(pool, [typedText, kind]);
  return matches ?? { words: [], destinations: [], venues: [] };
}
