import type { BBox, Position } from '@nightpin/core';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database';
import { synchronizeRows } from './derivedRows.repository';

export interface AreaCity extends Position {
  name: string;
  country: string;
  regionCode: string | null;
  countyCode: string | null;
  population: number;
}

export interface Area extends Position {
  /** The GeoNames code (`US`, `US.HI`, `US.HI.009`), or `ES.mallorca` for a holiday area. */
  id: string;
  level: 'country' | 'region' | 'county' | 'holiday';
  name: string;
  alternateNames: string[];
  /** Abbreviations that select the area after a city's name, but do not suggest it. */
  codes: string[];
  country: string;
  context: string;
  bbox: BBox;
  population: number;
  /** The population of a city that would rank the same. */
  rankedPopulation: number;
  parentIds: string[];
  isSuggested: boolean;
}

/** Added to every population, which GeoNames often gives as 0. */
export const BASE_POPULATION = 100;
/** The `search_names_tier_name` index covers the tiers above this one. */
export const LOWEST_NAME_TIER = 14;

function selectAreas(areas: Area[]): RawBuilder<unknown> {
  return sql`
    select * from json_to_recordset(${JSON.stringify(areas)}) as area (
      id text collate "C", level text, name text, "alternateNames" text[], codes text[],
      country text, context text, lat float8, lng float8, bbox jsonb, population float8,
      "rankedPopulation" float8, "parentIds" text[], "isSuggested" boolean
    )`;
}

/** Lists the cities, most populous first. */
export function listAreaCities(db: Database): Promise<AreaCity[]> {
  return db
    .selectFrom('cities')
    .select(['name', 'country', 'regionCode', 'countyCode', 'lat', 'lng', 'population'])
    .orderBy('population', 'desc')
    .orderBy('id')
    .execute();
}

export function synchronizeDestinations(db: Database, areas: Area[]): Promise<void> {
  return synchronizeRows(db, {
    table: 'search_destinations',
    expectedRows: sql`
      with areas as (${selectAreas(areas)}),
      holiday_cities as (
        select city.id, array_agg(area.id order by area.id) as area_ids
        from areas area
        join cities city on city.country = area.country
          and city.lng between area.bbox[0]::float8 and area.bbox[2]::float8
          and city.lat between area.bbox[1]::float8 and area.bbox[3]::float8
        where area.level = 'holiday'
        group by city.id
      )
      select id, case level when 'country' then 'country' else 'region' end, name, country,
        context, lat, lng, population,
        log("rankedPopulation" + ${BASE_POPULATION}),
        "parentIds", bbox,
        (select string_agg(normalize_search_text(qualifier), ' ')
          from unnest(codes || "alternateNames" || case when level <> 'county' then name end) qualifier)
      from areas
      union all
      select city.id::text, 'city', city.name, city.country,
        concat_ws(', ',
          case when region.name not in (city.name, city.name || ' City', country.name) then region.name end,
          country.name),
        city.lat, city.lng, city.population,
        -- Capitals rank higher than their size, and districts of a city lower.
        log(city.population + ${BASE_POPULATION}::float8) + case city.feature_code
          when 'PPLC' then 0.5 when 'PPLA' then 0.1 when 'PPLX' then -0.5 else 0 end,
        array_remove(array[country.id, region.id, county.id], null) || holiday_cities.area_ids,
        null, normalize_search_text(city.name)
      from cities city
      left join areas country on country.id = city.country
      left join areas region on region.id = city.country || '.' || city.region_code
      left join areas county
        on county.id = city.country || '.' || city.region_code || '.' || city.county_code
      left join holiday_cities on holiday_cities.id = city.id`,
  });
}

export function synchronizeNames(db: Database, areas: Area[]): Promise<void> {
  return synchronizeRows(db, {
    table: 'search_names',
    expectedRows: sql`
      with sources (id, alternate_names) as (
        select id, "alternateNames" from (${selectAreas(areas.filter(area => area.isSuggested))}) area
        union all
        select id::text, alternate_names from cities
      ),
      names as (
        select search_name as name, id, kind, prominence, is_alternate
        from sources
        join search_destinations using (id), lateral (
          select normalize_search_text(spelling) collate "C" as search_name,
            not bool_or(name in (spelling, spelling || ' City')) as is_alternate
          from unnest(name || array_remove(alternate_names, name)) spelling
          -- The offset stops the filter below from being pushed down and normalising each name twice.
          group by 1 offset 0
        ) spellings
      )
      select name,
        greatest(0, least(
          ${LOWEST_NAME_TIER},
          3 * (8 - prominence + 2 * is_alternate::integer + (kind <> 'city')::integer)
        )),
        id, kind, is_alternate
      from names
      where name <> ''`,
  });
}

export function synchronizeDestinationWords(db: Database): Promise<void> {
  return synchronizeRows(db, {
    table: 'search_words',
    scope: sql`catalogue_table = 'cities'`,
    // A thousand inhabitants weigh as much as one hotel that has the word in its name.
    expectedRows: sql`
      select word, 'cities', ceil(sum(population + 1) / 1000)
      from search_names
      join search_destinations on id = destination_id,
        string_to_table(search_names.name, ' ') word
      where not is_alternate
      group by word`,
  });
}
