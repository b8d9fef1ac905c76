import { sql } from 'kysely';
import type { Database } from '../../database';
import { SOURCE_KEY } from './mergeTarget';
import { DISTANCE_METRES, executeWithoutNestedLoops, matchColumns } from './sqlFragments';
import { type RejectedRows, rejectStagedRows } from './staging.repository';

const MAX_MATCH_METRES = 30_000;
/** Without a position, a name means the city that is this many times larger than any namesake. */
const MIN_POPULATION_RATIO = 5;

const IS_UNLINKED = sql`not exists (select from cities as stored where ${matchColumns(SOURCE_KEY)})`;

/** Links the staged rows whose id is unknown in their own source but known in `fallbackSource`. */
export async function linkCitiesById(db: Database, fallbackSource: string): Promise<void> {
  await sql`
    update staged set source = cities.source from cities
    where (cities.source, cities.source_id) = (${fallbackSource}, staged.source_id) and ${IS_UNLINKED}
  `.execute(db);
}

/** Gives staged rows the key of the stored city with their name, country and position. */
export async function linkCitiesByName(
  db: Database,
  { excludedSource }: { excludedSource: string | null },
): Promise<void> {
  const statement = sql`
    with known_names as materialized (
      select id, lower(unnest(name || alternate_names)) as name from cities
      where source is distinct from ${excludedSource}
    ), namesakes as materialized (
      select distinct record_number, known_names.id
      from staged join known_names on known_names.name = lower(staged.name)
      where ${IS_UNLINKED}
    ), candidates as (
      select record_number, stored.source, stored.source_id, row_number() over preference as rank,
        staged.lat is null
          and stored.population <= ${MIN_POPULATION_RATIO} * lead(stored.population::bigint) over preference
          as is_ambiguous
      from namesakes join staged using (record_number) join cities as stored using (id)
      where coalesce(stored.country = staged.country, true)
        and coalesce(${DISTANCE_METRES} <= ${MAX_MATCH_METRES}, true)
      window preference as (
        partition by record_number
        order by (stored.population + 1) / (coalesce(${DISTANCE_METRES}, 0) + 1000) ^ 2 desc, id
      )
    )
    update staged
    set source = candidates.source, source_id = candidates.source_id, file_id = staged.source_id
    from candidates
    where staged.record_number = candidates.record_number and rank = 1 and is_ambiguous is not true
  `;
  await executeWithoutNestedLoops(db, statement);
}

/**
 * Of several rows that were linked to one stored city, the nearest is that city.
 * The others are namesakes in its neighbourhood, and get their own keys back.
 */
export async function unlinkNamesakes(db: Database, source: string): Promise<void> {
  const statement = sql`
    with links as materialized (
      select record_number, row_number() over (
        partition by stored.id order by ${DISTANCE_METRES}, record_number
      ) as rank
      from staged join cities as stored on ${matchColumns(SOURCE_KEY)}
      where file_id is not null
    )
    update staged set source = ${source}, source_id = file_id, file_id = null
    from links where staged.record_number = links.record_number and rank > 1
  `;
  await executeWithoutNestedLoops(db, statement);
}

/** Makes linked rows agree with their city, so that they neither rename nor move it. */
export async function copyStoredCityIdentity(
  db: Database,
  { excludedSource }: { excludedSource: string | null },
): Promise<void> {
  await sql`
    update staged
    set name = stored.name, country = stored.country, lat = stored.lat, lng = stored.lng
    from cities as stored
    where ${matchColumns(SOURCE_KEY)} and stored.source is distinct from ${excludedSource}
  `.execute(db);
}

export function rejectUnknownCities(db: Database): Promise<RejectedRows> {
  return rejectStagedRows(
    db,
    sql`
      select record_number, format(
        '"%s" matches no city or several; give its name, country, lat and lng',
        coalesce(name, source_id)
      ) as reason
      from staged where num_nulls(name, country, lat, lng) > 0`,
  );
}
