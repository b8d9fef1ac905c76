import { type BBox, type Position, splitAtAntimeridian, type SuggestionKind } from '@nightpin/core';
import type pg from 'pg';
import type { VenueKind } from '../../tables/search.tables';
import { isRequestedKind, prepareLookup, startsWith } from './lookupSql';
import { selectCompletions } from './vocabulary.repository';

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

const MAX_VENUES = 8;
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

function selectActiveVenues(kind: VenueKind): string {
  return `
    select '${kind}' as kind, id, name, search_name, lat, lng, city_id
    from ${kind}s where not retired and ${isRequestedKind(`'${kind}'`)}`;
}

function selectWithPrefix(kind: VenueKind, prefixes: string): string {
  return `
    select venues.* from unnest(${prefixes}) prefix, lateral (
      ${selectActiveVenues(kind)} and ${startsWith('search_name', 'prefix')}
      order by search_name limit ${MAX_VENUES}
    ) venues`;
}

/** Names that have all of `words`, in any order. The last word may be incomplete. */
function selectWithWords(kind: VenueKind, words: string, condition = 'true'): string {
  return `${selectActiveVenues(kind)} and ${condition}
    and ${TERMS} @> trim_array(${words}, 1)
    and ${TERMS} && ${selectCompletions(`${kind}s`, `(${words})[cardinality(${words})]`)}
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
      city.country, concat_ws(', ', city.name, city.context) as context,
      coalesce(city.prominence, 0) as "cityProminence"
    from (${venues.join(' union all ')}) venue
    left join lateral (
      select name, country, context, prominence, qualifier_words
      from search_destinations where id = venue.city_id::text limit 1
    ) city on true`;
}

/** SQL for `Venue` rows: the hotels that begin with `text`, and the places that have its `words`. */
export function selectVenueMatches(text: string, words: string): string {
  // Travellers leave out the first word of Hotel Adlon and The Savoy.
  const hotels = selectWithPrefix(
    'hotel',
    `array[${text}, 'hotel ' || ${text}, 'the ' || ${text}]`,
  );
  return selectWithCity(selectShortest(hotels), selectShortest(selectWithWords('place', words)));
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
        selectWithWords(kind, WORDS, IS_IN_AREA),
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
