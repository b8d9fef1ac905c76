import type { SuggestionKind } from '@nightpin/core';
import type pg from 'pg';
import type { SearchDestinationsTable } from '../../tables/search.tables';
import { LOWEST_NAME_TIER } from './destinationIndexing.repository';
import { prepareLookup, startsWith } from './preparedLookup';

export interface Destination extends Omit<SearchDestinationsTable, 'areaIds' | 'qualifierWords'> {
  hotelCount: number;
  /** How far a city's hotels reach from its centre. */
  hotelRadiusMetres: number;
}

export interface DestinationMatch extends Destination {
  /** The whole name was typed, rather than its beginning. */
  isComplete: boolean;
  isAlternate: boolean;
}

export interface QualifiedName {
  name: string;
  /** Words that name the areas around the destination. The last one may be incomplete. */
  qualifier: string[];
}

const MAX_COMPLETE_NAMES = 12;
const MAX_PARTIAL_NAMES = 40;
const MAX_MATCHES = 14;
const TIERS = Array.from({ length: LOWEST_NAME_TIER }, (_, tier) => tier).join();

const NAME_COLUMNS = 'name, tier, destination_id, is_alternate';
const HAS_KIND = 'coalesce(kind = (select $2::text), true)';

function selectDestination(id: string): string {
  return `
    select id, kind, name, country, context, lat, lng, population, prominence, bbox,
      coalesce(hotel_count, 0) as "hotelCount", coalesce(radius_metres, 0) as "hotelRadiusMetres"
    from search_destinations
    left join search_hotel_counts counts on counts.destination_id = id
    where id = ${id} limit 1`;
}

/** Keeps the best of each destination's `names`, and reads the best destinations. */
function selectMatches(names: string): string {
  return `
    select destination.*, is_complete as "isComplete", is_alternate as "isAlternate"
    from (
      select * from (
        select distinct on (destination_id) *,
          tier - case when not is_complete then 0 when is_alternate then 8 else 5 end as rank
        from (${names}) names order by destination_id, rank
      ) best_names
      order by rank limit ${MAX_MATCHES}
    ) match, lateral (${selectDestination('match.destination_id')}) destination`;
}

const selectById = prepareLookup<Destination>('destination', selectDestination('$1'));

const selectByPrefix = prepareLookup<DestinationMatch>(
  'destinations_by_prefix',
  selectMatches(`
    select names.*, name = (select $1::text) as is_complete from (
      (select ${NAME_COLUMNS} from search_names
        where ${startsWith('name', '(select $1)')} and ${HAS_KIND}
        order by name, tier limit ${MAX_COMPLETE_NAMES})
      union all
      (select names.* from unnest('{${TIERS}}'::smallint[]) tiers (value), lateral (
        select ${NAME_COLUMNS} from search_names
        where tier = value and tier < ${LOWEST_NAME_TIER} and ${HAS_KIND}
          and name ~>=~ (select $1) and name ~<~ ((select $1) || chr(1114111))
        order by name using ~<~ limit ${MAX_PARTIAL_NAMES}
      ) names limit ${MAX_PARTIAL_NAMES})
    ) names`),
);

const selectByAnyPrefix = prepareLookup<DestinationMatch>(
  'destinations_by_any_prefix',
  selectMatches(`
    select names.*, name = prefix as is_complete
    from unnest((select $1::text[])) prefix, lateral (
      select ${NAME_COLUMNS} from search_names where ${startsWith('name', 'prefix')} and ${HAS_KIND}
      order by name, tier limit ${MAX_PARTIAL_NAMES}
    ) names`),
);

const selectByQualifiedName = prepareLookup<DestinationMatch>(
  'destinations_by_qualified_name',
  selectMatches(`
    select tier, destination_id, is_alternate, areas.words like last_pattern || ' %' as is_complete
    from jsonb_to_recordset((select $1::jsonb)) query (name text, patterns text[], last_pattern text),
      lateral (
        select ${NAME_COLUMNS} from search_names where name = query.name and ${HAS_KIND} order by tier
      ) names,
      lateral (
        select ' ' || string_agg(area.qualifier_words, ' ') || ' ' as words
        from search_destinations destination
        join search_destinations area on area.id = any(destination.area_ids)
        where destination.id = destination_id
      ) areas
    where areas.words like all(patterns) and areas.words like last_pattern || '%'`),
);

const selectByName = prepareLookup<Destination & { matchedName: string }>(
  'destinations_by_name',
  `select destination.*, query as "matchedName"
  from unnest((select $1::text[])) query,
    lateral (
      select * from (
        select ${NAME_COLUMNS} from search_names where name = query
        order by tier limit ${MAX_COMPLETE_NAMES}
      ) names order by tier - 4 * is_alternate::integer limit 3
    ) match,
    lateral (${selectDestination('match.destination_id')}) destination`,
);

export async function findDestination(pool: pg.Pool, id: string): Promise<Destination | undefined> {
  const [destination] = await selectById(pool, [id]);
  return destination;
}

/** Lists the most prominent destinations that have a name beginning with `prefix`. */
export function listDestinationsByPrefix(
  pool: pg.Pool,
  prefix: string,
  kind?: SuggestionKind,
): Promise<DestinationMatch[]> {
  return selectByPrefix(pool, [prefix, kind]);
}

/** Reads only the first names under each prefix, so it suits many long prefixes. */
export function listDestinationsByAnyPrefix(
  pool: pg.Pool,
  prefixes: string[],
  kind?: SuggestionKind,
): Promise<DestinationMatch[]> {
  return selectByAnyPrefix(pool, [prefixes, kind]);
}

export function listDestinationsByQualifiedName(
  pool: pg.Pool,
  qualifiedNames: QualifiedName[],
  kind?: SuggestionKind,
): Promise<DestinationMatch[]> {
  // Normalised words contain no character that is special to LIKE.
  const records = qualifiedNames.map(({ name, qualifier }) => ({
    name,
    patterns: qualifier.slice(0, -1).map(word => `% ${word} %`),
    last_pattern: `% ${qualifier.at(-1)}`,
  }));
  return selectByQualifiedName(pool, [JSON.stringify(records), kind]);
}

/** Lists the few most prominent destinations with each of `names`. */
export function listDestinationsByName(
  pool: pg.Pool,
  names: string[],
): Promise<(Destination & { matchedName: string })[]> {
  return selectByName(pool, [names]);
}
