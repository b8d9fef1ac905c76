import type { SuggestionKind } from '@nightpin/core';
import type pg from 'pg';
import type { SearchDestinationsTable } from '../../tables/search.tables';
import { LOWEST_NAME_TIER } from './destinationIndexing.repository';
import {
  aggregateRows,
  HIGHEST_CHARACTER,
  isRequestedKind,
  prepareLookup,
  startsWith,
} from './lookupSql';

/** A city or an area. */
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

export interface PrefixMatch extends DestinationMatch {
  /** The destination's names that matched, in the form in which they are indexed. */
  names: { name: string; isAlternate: boolean }[];
}

interface NamedDestination extends DestinationMatch {
  matchedName: string;
}

const MAX_SCANNED_NAMES = 32;
const MAX_NAMES_PER_EDIT = 16;
const MAX_MATCHES = 12;
const MAX_NAMESAKES = 3;
/** How many tiers a completely typed name gains when the matches to be ranked are chosen. */
const COMPLETE_NAME_TIERS = 5;
const COMPLETE_ALTERNATE_NAME_TIERS = 4;

const INDEXED_TIERS = Array.from({ length: LOWEST_NAME_TIER }, (_, tier) => tier).join();
const SELECT_NAMES = `
  select name, tier, destination_id, is_alternate from search_names where ${isRequestedKind('kind')}`;

function selectDestination(id: string): string {
  return `
    select id, kind, name, country, context, lat, lng, population, prominence, bbox,
      coalesce(hotel_count, 0) as "hotelCount", coalesce(radius_metres, 0) as "hotelRadiusMetres"
    from search_destinations
    left join search_hotel_counts counts on counts.destination_id = id
    where id = ${id} limit 1`;
}

/** The names equal to `prefix` come first. */
function selectAlphabeticalNames(prefix: string, limit: number): string {
  return `${SELECT_NAMES} and ${startsWith('name', prefix)}
    order by name, tier limit ${limit}`;
}

/** Reads the tiers from the highest, and stops when it has enough names. */
function selectProminentNames(prefix: string): string {
  return `
    select names.* from unnest('{${INDEXED_TIERS}}'::smallint[]) current_tier, lateral (
      ${SELECT_NAMES} and tier = current_tier and tier < ${LOWEST_NAME_TIER}
        and name ~>=~ ${prefix} and name ~<~ (${prefix} || ${HIGHEST_CHARACTER})
      order by name using ~<~ limit ${MAX_SCANNED_NAMES}
    ) names limit ${MAX_SCANNED_NAMES}`;
}

/**
 * Tries each split of `words` into a name and the areas around it: "portland | maine usa". A row
 * whose last word only begins a code or a foreign name is not a match yet.
 */
function selectQualifiedNames(words: string): string {
  const lastWord = `${words}[cardinality(${words})]`;
  return `
    select names.*, ${lastWord} = any(areas.words) as is_complete,
      strpos(areas.names, ' ' || ${lastWord}) > 0 as begins_area_name
    from unnest(array(select generate_series(1, cardinality(${words}) - 1))) split,
      lateral (${SELECT_NAMES} and name = array_to_string(${words}[:split], ' ') order by tier) names,
      lateral (
        select string_to_array(string_agg(area.qualifier_words, ' '), ' ') as words,
          ' ' || normalize_search_text(string_agg(area.name, ' ')) as names
        from search_destinations destination
        join search_destinations area on area.id = any(destination.area_ids)
        where destination.id = destination_id limit 1
      ) areas
    where areas.words @> trim_array(${words}[split + 1:], 1)
      and strpos(array_to_string(areas.names || areas.words, ' '), ' ' || ${lastWord}) > 0`;
}

/** Reads the best destinations among `names`. A complete name decides whether one is alternate. */
function selectMatches(names: string): string {
  return `
    select destination.*, "isComplete", "isAlternate", names
    from (
      select destination_id, bool_or(is_complete) as "isComplete",
        coalesce(bool_and(is_alternate) filter (where is_complete), bool_and(is_alternate))
          as "isAlternate",
        json_agg(json_build_object('name', name, 'isAlternate', is_alternate)) as names
      from (${names}) names
      group by destination_id
      order by min(tier - case
        when not is_complete then 0
        when is_alternate then ${COMPLETE_ALTERNATE_NAME_TIERS}
        else ${COMPLETE_NAME_TIERS}
      end), "isComplete", destination_id
      limit ${MAX_MATCHES}
    ) match, lateral (${selectDestination('match.destination_id')}) destination`;
}

/**
 * SQL for the `Matches` among the names that begin with `text`, and with an array of its `words`
 * also those that are followed by a region or country.
 */
export function selectDestinationMatches(text: string, words?: string): string {
  const isTruncated = `(select count(*) from alphabetical_names) = ${MAX_SCANNED_NAMES}`;
  const subqueries = [
    `alphabetical_names as (${selectAlphabeticalNames(text, MAX_SCANNED_NAMES)})`,
  ];
  const names = [
    `select *, name = ${text} as is_complete from alphabetical_names`,
    `select *, name = ${text} from (${selectProminentNames(text)}) names where ${isTruncated}`,
  ];
  const exhaustivenessConditions = [`count(*) < ${MAX_MATCHES}`, `not ${isTruncated}`];
  if (words) {
    subqueries.push(`qualified_names as (${selectQualifiedNames(words)})`);
    names.push(`
      select name, tier, destination_id, is_alternate, is_complete from qualified_names
      where is_complete or begins_area_name`);
    exhaustivenessConditions.push('not exists (select from qualified_names)');
  }
  return `
    with ${subqueries.join()}
    select ${aggregateRows('match')}, ${exhaustivenessConditions.join(' and ')} as "isExhaustive"
    from (${selectMatches(names.join(' union all '))}) match`;
}

const selectById = prepareLookup<Destination>('destination', selectDestination('$1'));

const selectByAnyPrefix = prepareLookup<DestinationMatch>(
  'destinations_by_any_prefix',
  selectMatches(`
    select names.*, name = prefix as is_complete
    from unnest((select $1::text[])) prefix,
      lateral (${selectAlphabeticalNames('prefix', MAX_NAMES_PER_EDIT)}) names`),
);

const selectByName = prepareLookup<NamedDestination>(
  'destinations_by_name',
  `select destination.*, query as "matchedName", true as "isComplete", is_alternate as "isAlternate"
  from unnest((select $1::text[])) query,
    lateral (${SELECT_NAMES} and name = query order by tier limit ${MAX_NAMESAKES}) match,
    lateral (${selectDestination('match.destination_id')}) destination`,
);

export async function findDestination(pool: pg.Pool, id: string): Promise<Destination | undefined> {
  const [destination] = await selectById(pool, [id]);
  return destination;
}

/** Reads only the first names under each prefix, so it suits many long prefixes. */
export function listDestinationsByAnyPrefix(
  pool: pg.Pool,
  prefixes: string[],
  kind?: SuggestionKind,
): Promise<DestinationMatch[]> {
  return selectByAnyPrefix(pool, [prefixes, kind]);
}

/** Lists the few most prominent destinations with each of `names`. */
export function listDestinationsByName(
  pool: pg.Pool,
  names: string[],
  kind?: SuggestionKind,
): Promise<NamedDestination[]> {
  return selectByName(pool, [names, kind]);
}
