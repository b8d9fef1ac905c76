import { sql } from 'kysely';
import type { Database } from '../../database';
import { SOURCE_KEY } from './mergeTarget';
import {
  DISTANCE_METRES,
  executeWithoutNestedLoops,
  matchColumns,
  type RowSet,
} from './sqlFragments';

const MAX_CORRECTION_METRES = 200;

/**
 * A derived id changes with the position. A new row that is near a missing row of the same name
 * is that row with its position corrected, so it takes over the stored id.
 */
export async function adoptStoredIds(db: Database, table: 'hotels' | 'places'): Promise<void> {
  const stored = sql`${sql.table(table)} as stored`;
  const statement = sql`
    with missing_rows as materialized (
      select source, source_id, lower(name) as name, lat, lng from ${stored}
      where source = (select source from staged limit 1)
        and not exists (select from staged where ${matchColumns(SOURCE_KEY)})
    ), new_rows as materialized (
      select record_number, lower(name) as name, lat, lng from staged
      where not exists (select from ${stored} where ${matchColumns(SOURCE_KEY)})
    ), matches as (
      select distinct on (stored.source_id) stored.source_id, staged.record_number
      from missing_rows as stored join new_rows as staged using (name)
      where ${DISTANCE_METRES} <= ${MAX_CORRECTION_METRES}
      order by stored.source_id, ${DISTANCE_METRES}
    )
    update staged set source_id = matches.source_id
    from matches where staged.record_number = matches.record_number
  `;
  await executeWithoutNestedLoops(db, statement);
}

/** A `cityId` from the same source's city file overrides the city found from the position. */
export async function linkNamedCities(db: Database): Promise<void> {
  await sql`
    update staged set city_id = cities.id from cities
    where (cities.source, cities.source_id) = (staged.source, staged.city_source_id)
      and staged.city_id is distinct from cities.id
  `.execute(db);
}

export async function countRowsWithoutCity(db: Database, locatedRows: RowSet): Promise<number> {
  const { rows } = await sql<{ count: string }>`
    select count(*) from ${locatedRows} where city_id is null
  `.execute(db);
  return Number(rows[0]?.count);
}
