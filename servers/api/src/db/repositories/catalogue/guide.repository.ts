import type { CityGuide, CommunityRating, PlaceDetail, PlaceSummary } from '@nightpin/core';
import type { Pool } from 'pg';

type PlaceRow = Omit<PlaceSummary, keyof CommunityRating>;
type PlaceDetailRow = PlaceRow & Pick<PlaceDetail, 'cityName' | 'credit'>;

export interface RatedPlaceRow extends PlaceRow {
  ratingBreakdown: number[] | null;
}

interface CityRow extends Pick<
  CityGuide,
  'id' | 'name' | 'country' | 'lat' | 'lng' | 'description' | 'tips' | 'credit'
> {
  /** Every reviewed place, and the first `unratedPlaceLimit` others of each kind. */
  places: RatedPlaceRow[];
}

export interface GuideRepository {
  findCity: (id: string, unratedPlaceLimit: number) => Promise<CityRow | undefined>;
  findPlace: (id: string) => Promise<PlaceDetailRow | undefined>;
}

const PLACE_COLUMNS = `
  places.id::text, places.city_id::text as "cityId", places.kind, places.name,
  places.lat, places.lng, places.description`;

const FIND_CITY = {
  name: 'catalogue_find_city',
  text: `
    with city_places as (
      select places.*,
        (select breakdown from rating_summaries
         where target_type = 'place' and target_id = places.id and 0 < any(breakdown))
      from places
      where city_id = $1 and not retired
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
      (select coalesce(json_agg(candidates), '[]') from candidates) as places
    from cities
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
    async findCity(id, unratedPlaceLimit) {
      return (await pool.query<CityRow>({ ...FIND_CITY, values: [id, unratedPlaceLimit] })).rows[0];
    },
    async findPlace(id) {
      return (await pool.query<PlaceDetailRow>({ ...FIND_PLACE, values: [id] })).rows[0];
    },
  };
}
