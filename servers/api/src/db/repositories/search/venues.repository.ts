import { type BBox, type Position, splitAtAntimeridian, type SuggestionKind } from '@nightpin/core';
import type pg from 'pg';
import type { VenueKind } from '../../tables/search.tables';
import { isRequestedKind, prepareLookup, startsWith } from './lookupSql';
import { MAX_COMPLETIONS, selectCompletions } from './vocabulary.repository';

/** A hotel or a place. */
export interface Venue extends Position {
  kind: VenueKind;
  id: string;
  name: string;
  searchName: string;
  country: string | null;
  context: string;
  cityProminence: number;
}

export const MAX_VENUES = 8;
/** Travellers leave out the first word of Hotel Adlon and The Savoy. */
export const HOTEL_NAME_PREFIXES = ['', 'hotel ', 'the '];

const MIN_QUERY_BYTES = 3;
const MAX_SCANNED_VENUES = 200;
const VENUE_KINDS = ['hotel', 'place'] as const;

const TERMS = 'list_search_terms(search_name, lat, lng)';
const WORDS = '(select $1::text[])';
const [WEST, SOUTH, EAST, NORTH] = [3, 4, 5, 6].map(index => `(select $${index}::float8)`);
const AREA = `box(point(${WEST}, ${SOUTH}), point(${EAST}, ${NORTH}))`;
// Series in a select list keep the cost estimate below the threshold for JIT compilation.
const IS_IN_AREA = `point(lng, lat) <@ ${AREA} and ${TERMS} && array(
  select get_cell_term(cell_lat, cell_lng)
  from unnest(array(select generate_series(floor(${WEST})::integer, floor(${EAST})::integer))) cell_lng,
    unnest(array(select generate_series(floor(${SOUTH})::integer, floor(${NORTH})::integer))) cell_lat
)`;

function isLongEnough(text: string): string {
  return `octet_length(${text}) >= ${MIN_QUERY_BYTES}`;
}

function selectActiveVenues(kind: VenueKind): string {
  return `
    select '${kind}' as kind, id, name, search_name, lat, lng, city_id
    from ${kind}s where not retired and ${isRequestedKind(`'${kind}'`)}`;
}

function selectWithPrefix(kind: VenueKind, prefixes: string): string {
  return `
    select venues.*, prefix from unnest(${prefixes}) prefix, lateral (
      ${selectActiveVenues(kind)} and ${startsWith('search_name', 'prefix')}
      order by search_name limit ${MAX_VENUES}
    ) venues`;
}

function selectLastWordCompletions(kind: VenueKind, words: string): string {
  return selectCompletions(`${kind}s`, `(${words})[cardinality(${words})]`);
}

/** Names that have all of `words`, in any order, with one of `completions` for the last. */
function selectWithWords(
  kind: VenueKind,
  words: string,
  { condition = 'true', completions = selectLastWordCompletions(kind, words) } = {},
): string {
  return `${selectActiveVenues(kind)} and ${condition}
    and ${TERMS} @> trim_array(${words}, 1) and ${TERMS} && ${completions}
    limit ${MAX_SCANNED_VENUES}`;
}

/** The shortest names are the closest to what was typed. */
function selectShortest(venues: string, tieBreaker = 'id'): string {
  return `(
    select * from (${venues}) venues order by length(search_name), ${tieBreaker} limit ${MAX_VENUES}
  )`;
}

function selectWithCity(...venues: string[]): string {
  return `
    select venue.kind, venue.id::text, venue.name, search_name as "searchName", venue.lat, venue.lng,
      city.country, concat_ws(', ', nullif(city.name, city.context), city.context) as context,
      coalesce(city.prominence, 0) as "cityProminence"
    from (${venues.join(' union all ')}) venue
    left join lateral (
      select name, country, context, prominence, qualifier_words
      from search_destinations where id = venue.city_id::text limit 1
    ) city on true`;
}

/**
 * SQL for one row: the `matches` among hotels that begin with `text`, and the `scanned_names` that
 * they were chosen from, each without its prefix.
 */
export function selectHotelMatches(text: string): string {
  const prefixes = HOTEL_NAME_PREFIXES.map(prefix => `'${prefix}' || ${text}`);
  return `
    with scanned as (
      ${selectWithPrefix('hotel', `array[${prefixes.join()}]`)} where ${isLongEnough(text)}
    )
    select coalesce(json_agg(hotel), '[]') as matches,
      array(select substr(search_name, length(prefix) - length(${text}) + 1) from scanned)
        as scanned_names
    from (${selectWithCity(selectShortest('table scanned'))}) hotel`;
}

/**
 * SQL for one row: the `matches` among places of an array of `words`, and whether they include
 * those of every continuation (`is_exhaustive`).
 */
export function selectPlaceMatches(text: string, words: string): string {
  const isTruncated = `cardinality(completions) > ${MAX_COMPLETIONS}`;
  const hasEarlierWord = `cardinality(${words}) > 1`;
  const places = selectWithWords('place', words, {
    condition: `${isLongEnough(text)}
      and strpos(' ' || search_name, ' ' || ${words}[cardinality(${words})]) > 0`,
    // "Clock" is not among the completions of "c", so the first word finds "astronomical c".
    completions: `case when ${isTruncated} and ${hasEarlierWord} then ${words}[:1] else completions end`,
  });
  return `
    select matches,
      ${isLongEnough(text)} and count < ${MAX_VENUES} and (${hasEarlierWord} or not ${isTruncated})
        as is_exhaustive
    from (select ${selectLastWordCompletions('place', words)} as completions limit 1) last_word,
      lateral (
        select coalesce(json_agg(place), '[]') as matches, count(*)
        from (${selectWithCity(selectShortest(places))}) place
      ) places`;
}

const selectByAnyPrefix = prepareLookup<Venue>(
  'venues_by_any_prefix',
  selectWithCity(
    ...VENUE_KINDS.map(kind => selectShortest(selectWithPrefix(kind, '(select $1::text[])'))),
  ),
);

const selectByNameAndCity = prepareLookup<Venue>(
  'hotels_by_name_and_city',
  `${selectWithCity(`
    select hotels.*, array_to_string((${WORDS})[split + 1:], ' ') as city_prefix
    from unnest(array(select generate_series(2, cardinality(${WORDS}) - 1))) split, lateral (
      ${selectActiveVenues('hotel')} and search_name = array_to_string((${WORDS})[:split], ' ')
      limit ${MAX_SCANNED_VENUES}
    ) hotels`)}
  where starts_with(city.qualifier_words, city_prefix)
  order by city.qualifier_words = city_prefix desc, city.prominence desc limit ${MAX_VENUES}`,
);

const selectByWords = prepareLookup<Venue>(
  'hotels_by_words',
  selectWithCity(selectShortest(selectWithWords('hotel', WORDS))),
);

const selectInArea = prepareLookup<Venue>(
  'venues_in_area',
  selectWithCity(
    ...VENUE_KINDS.map(kind =>
      selectShortest(
        selectWithWords(kind, WORDS, { condition: IS_IN_AREA }),
        `point(lng, lat) <-> center(${AREA})`,
      ),
    ),
  ),
);

export function listVenuesByAnyPrefix(
  pool: pg.Pool,
  prefixes: string[],
  kind?: SuggestionKind,
): Promise<Venue[]> {
  return selectByAnyPrefix(pool, [prefixes, kind]);
}

/** Reads `words` as a hotel's whole name, of two words or more, and the beginning of its city's. */
export function listHotelsByNameAndCity(
  pool: pg.Pool,
  words: string[],
  kind?: SuggestionKind,
): Promise<Venue[]> {
  return selectByNameAndCity(pool, [words, kind]);
}

export function listHotelsByWords(
  pool: pg.Pool,
  words: string[],
  kind?: SuggestionKind,
): Promise<Venue[]> {
  return selectByWords(pool, [words, kind]);
}

export async function listVenuesInArea(
  pool: pg.Pool,
  words: string[],
  bbox: BBox,
  kind?: SuggestionKind,
): Promise<Venue[]> {
  const venues = await Promise.all(
    splitAtAntimeridian(bbox).map(part => selectInArea(pool, [words, kind, ...part])),
  );
  return venues.flat();
}
