import { type BBox, type Position, splitAtAntimeridian, type SuggestionKind } from '@nightpin/core';
import type pg from 'pg';
import type { VenueKind } from '../../tables/search.tables';
import { aggregateRows, isRequestedKind, prepareLookup, startsWith } from './lookupSql';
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

export interface HotelInCity extends Venue {
  /** The names of the hotel and its city, in the form in which they are indexed. */
  nameWithCity: string;
}

export const MAX_VENUES = 8;
/** Travellers leave out the first word of Hotel Adlon and The Savoy. */
export const HOTEL_NAME_PREFIXES = ['', 'hotel ', 'the '];
export const MIN_QUERY_BYTES = 3;

const MAX_SCANNED_VENUES = 200;
const VENUE_KINDS = ['hotel', 'place'] as const;

const VENUE_COLUMNS = `
  venue.kind, venue.id::text, venue.name, search_name as "searchName", venue.lat, venue.lng,
  city.country, concat_ws(', ', nullif(city.name, city.context), city.context) as context,
  coalesce(city.prominence, 0) as "cityProminence"`;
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

function joinCities(...venues: string[]): string {
  return `
    from (${venues.join(' union all ')}) venue
    left join lateral (
      select name, country, context, prominence, qualifier_words
      from search_destinations where id = venue.city_id::text limit 1
    ) city on true`;
}

function selectWithCity(...venues: string[]): string {
  return `select ${VENUE_COLUMNS} ${joinCities(...venues)}`;
}

/** SQL for the `HotelMatches` that begin with `text`. */
export function selectHotelMatches(text: string): string {
  const prefixes = HOTEL_NAME_PREFIXES.map(prefix => `'${prefix}' || ${text}`);
  return `
    with scanned as (
      ${selectWithPrefix('hotel', `array[${prefixes.join()}]`)} where ${isLongEnough(text)}
    )
    select ${aggregateRows('hotel')},
      ${isLongEnough(text)} and count(*) < ${MAX_VENUES} as "isExhaustive",
      array(select substr(search_name, length(prefix) - length(${text}) + 1) from scanned)
        as "scannedNames"
    from (${selectWithCity(selectShortest('table scanned'))}) hotel`;
}

/** SQL for the `Matches` among places of `text` and the array of its `words`. */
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
    select rows,
      ${isLongEnough(text)} and count < ${MAX_VENUES} and (${hasEarlierWord} or not ${isTruncated})
        as "isExhaustive"
    from (select ${selectLastWordCompletions('place', words)} as completions limit 1) last_word,
      lateral (
        select ${aggregateRows('place')}, count(*)
        from (${selectWithCity(selectShortest(places))}) place
      ) places`;
}

/** SQL for the `Matches` of a hotel's whole name, of two words or more, and the start of its city's. */
export function selectHotelInCityMatches(text: string, words: string): string {
  const nameWithCity = `search_name || ' ' || city.qualifier_words`;
  const namesakes = `
    select hotels.* from unnest(array(select generate_series(2, cardinality(${words}) - 1))) split,
      lateral (
        ${selectActiveVenues('hotel')} and search_name = array_to_string(${words}[:split], ' ')
        limit ${MAX_SCANNED_VENUES}
      ) hotels`;
  return `
    select ${aggregateRows('hotel')}, count(*) < ${MAX_VENUES} as "isExhaustive"
    from (
      select ${VENUE_COLUMNS}, ${nameWithCity} as "nameWithCity" ${joinCities(namesakes)}
      where starts_with(${nameWithCity}, ${text})
      order by ${nameWithCity} = ${text} desc, city.prominence desc limit ${MAX_VENUES}
    ) hotel`;
}

const selectByAnyPrefix = prepareLookup<Venue>(
  'venues_by_any_prefix',
  selectWithCity(
    ...VENUE_KINDS.map(kind => selectShortest(selectWithPrefix(kind, '(select $1::text[])'))),
  ),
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
