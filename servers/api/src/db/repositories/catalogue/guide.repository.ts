import type { CityGuide, CommunityRating, PlaceDetail, PlaceSummary } from '@nightpin/core';
import type { Pool } from 'pg';
import type { CatalogueState } from './catalogueChange.repository';

type PlaceRow = Omit<PlaceSummary, keyof CommunityRating>;
type PlaceDetailRow = PlaceRow & Pick<PlaceDetail, 'cityName' | 'credit'>;

export interface RatedPlaceRow extends PlaceRow {
  ratingBreakdown: number[] | null;
}

export interface CityRow extends Pick<
  CityGuide,
  'id' | 'name' | 'country' | 'lat' | 'lng' | 'description' | 'tips' | 'credit'
> {
  /** Every reviewed place, and the first `unratedLimit` others of each kind; null if unchanged. */
  places: { count: number; candidates: RatedPlaceRow[] } | null;
  state: CatalogueState;
}

interface PlaceOptions {
  unratedLimit: number;
  /** The places are not read if neither they nor their ratings have changed since this state. */
  knownState?: CatalogueState;
}

export interface GuideRepository {
  findCity: (id: string, options: PlaceOptions) => Promise<CityRow | undefined>;
  findPlace: (id: string) => Promise<PlaceDetailRow | undefined>;
}

const PLACE_COLUMNS = `
  places.id::text, places.city_id::text as "cityId", places.kind, places.name,
  places.lat, places.lng, places.description`;

// Subqueries hide the parameters from the planner, which then keeps one plan for every call.
const ARE_PLACES_UNCHANGED = `
  version = (select $3::integer) and (
    select count(*) = 0 from rating_summaries
    where changed_in >= (select pg_snapshot_xmin($4))
      and changed_in < (select pg_snapshot_xmax(pg_current_snapshot()))
      and not pg_visible_in_snapshot(changed_in, (select $4))
      and (select city_id from places where target_type = 'place' and id = target_id) = $1
  )`;

const FIND_CITY = {
  name: 'catalogue_find_city',
  text: `
    with city_places as (
      select places.*,
        (select breakdown from rating_summaries
         where target_type = 'place' and target_id = places.id and 0 < any(breakdown))
      from places
      where city_id = (select $1::bigint) and not retired
    ),
    candidates as (
      select ${PLACE_COLUMNS}, breakdown as "ratingBreakdown"
      from (
        select *, row_number() over (partition by kind, breakdown is null order by id) as position
        from city_places
      ) as places
      where breakdown is not null or position <= $2
    )
    select id, name, country, lat, lng, description, to_json(tips) as tips,
      (select credit from sources
       where sources.name = coalesce(cities.guide_source, cities.source)),
      case when ${ARE_PLACES_UNCHANGED} then null else json_build_object(
        'count', (select count(*) from city_places),
        'candidates', (select coalesce(json_agg(candidates), '[]') from candidates)
      ) end as places,
      json_build_object('version', version, 'transactionSnapshot', pg_current_snapshot()) as state
    from cities, (select version from catalogue_version limit 1) as catalogue
    where id = $1`,
};

const FIND_PLACE = {
  name: 'catalogue_find_place',
  text: `
    select ${PLACE_COLUMNS},
      (select name from cities where cities.id = places.city_id) as "cityName",
      (select credit from sources where sources.name = places.source)
    from places
    where places.id = $1`,
};

export function createGuideRepository(pool: Pool): GuideRepository {
  return {
    async findCity(id, { unratedLimit, knownState }) {
      const values = [id, unratedLimit, knownState?.version, knownState?.transactionSnapshot];
      return (await pool.query<CityRow>({ ...FIND_CITY, values })).rows[0];
    },
    async findPlace(id) {
      return (await pool.query<PlaceDetailRow>({ ...FIND_PLACE, values: [id] })).rows[0];
    },
  };
}
