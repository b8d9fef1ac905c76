import { type BBox, type Position, splitAtAntimeridian, type SuggestionKind } from '@nightpin/core';
import type pg from 'pg';
import type { VenueKind } from '../../tables/search.tables';
import { prepareLookup, startsWith } from './preparedLookup';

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

export interface WordLookup {
  /** The name has all of these words... */
  words: string[];
  /** ...and at least one of these. */
  alternatives: string[];
}

const MAX_VENUES = 8;
const MAX_SORTED_VENUES = 200;
const MAX_CELLS = 8000;
const TERMS = 'list_search_terms(search_name, lat, lng)';
const HAS_WORDS = `${TERMS} @> (select $1::text[]) and ${TERMS} && (select $3::text[])`;
const [WEST, SOUTH, EAST, NORTH] = [4, 5, 6, 7].map(index => `(select $${index}::float8)`);
const AREA = `box(point(${WEST}, ${SOUTH}), point(${EAST}, ${NORTH}))`;
const COLUMNS = 'id, name, search_name, lat, lng, city_id';

/** Applies `selectRows` to the hotels and to the places that the kind in `$2` allows. */
function selectFromBothTables(selectRows: (source: string) => string): string {
  return ['place', 'hotel']
    .map(kind => {
      const source = `${kind}s where not retired and coalesce((select $2::text) = '${kind}', true)`;
      return `select '${kind}' as kind, * from (${selectRows(source)}) venues`;
    })
    .join(' union all ');
}

function selectWithCity(venues: string): string {
  return `
    select venue.kind, venue.id, venue.name, search_name as "searchName", venue.lat, venue.lng,
      city.country, concat_ws(', ', city.name, city.context) as context,
      coalesce(city.prominence, 0) as "cityProminence"
    from (${venues}) venue
    left join lateral (
      select * from search_destinations where id = venue.city_id::text limit 1
    ) city on true`;
}

const selectByPrefix = prepareLookup<Venue>(
  'venues_by_prefix',
  selectWithCity(
    selectFromBothTables(
      source => `
        select ${COLUMNS} from ${source} and ${startsWith('search_name', '(select $1::text)')}
        order by search_name limit ${MAX_VENUES}`,
    ),
  ),
);

const selectByWords = prepareLookup<Venue>(
  'venues_by_words',
  selectWithCity(
    selectFromBothTables(
      source => `
        select * from (
          select ${COLUMNS} from ${source} and ${HAS_WORDS}
          limit ${MAX_SORTED_VENUES}
        ) venues order by length(search_name), id limit ${MAX_VENUES}`,
    ),
  ),
);

const selectInArea = prepareLookup<Venue>(
  'venues_in_area',
  selectWithCity(
    selectFromBothTables(
      source => `
        select * from (
          select ${COLUMNS} from ${source} and ${HAS_WORDS}
            and ${TERMS} && array(
              select get_cell_term(lat, lng)
              from generate_series(floor(${WEST})::integer, floor(${EAST})::integer) lng,
                generate_series(floor(${SOUTH})::integer, floor(${NORTH})::integer) lat
              limit ${MAX_CELLS}
            )
            and point(lng, lat) <@ ${AREA}
          limit ${MAX_SORTED_VENUES}
        ) venues
        order by length(search_name), point(lng, lat) <-> center(${AREA}) limit ${MAX_VENUES}`,
    ),
  ),
);

export function listVenuesByPrefix(
  pool: pg.Pool,
  prefix: string,
  kind?: SuggestionKind,
): Promise<Venue[]> {
  return selectByPrefix(pool, [prefix, kind]);
}

export function listVenuesByWords(
  pool: pg.Pool,
  { words, alternatives }: WordLookup,
  kind?: SuggestionKind,
): Promise<Venue[]> {
  return selectByWords(pool, [words, kind, alternatives]);
}

export async function listVenuesInArea(
  pool: pg.Pool,
  { words, alternatives, bbox }: WordLookup & { bbox: BBox },
  kind?: SuggestionKind,
): Promise<Venue[]> {
  const venues = await Promise.all(
    splitAtAntimeridian(bbox).map(part => selectInArea(pool, [words, kind, alternatives, ...part])),
  );
  return venues.flat();
}
