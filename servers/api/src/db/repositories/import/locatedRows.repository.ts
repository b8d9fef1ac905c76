import { sql } from 'kysely';
import type { Database } from '../../database';
import { SOURCE_KEY } from './mergeTarget';
import { DISTANCE_METRES, executeWithoutNestedLoops, matchColumns } from './sqlFragments';

const MAX_CORRECTION_METRES = 200;

/** Matches the result of `deriveId`. */
const DERIVED_ID_PATTERN = '%@%.____,%.____';

export async function hasDerivedIds(
  db: Database,
  table: 'hotels' | 'places',
  source: string,
): Promise<boolean> {
  const row = await db
    .selectFrom(table)
    .select('id')
    .where('source', '=', source)
    .where('sourceId', 'like', DERIVED_ID_PATTERN)
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}

/**
 * A derived id changes with the position, and when the file gains or loses its ids. A new row near
 * a missing row of the same name is that row, unless each has an id from a file.
 */
export async function adoptStoredIds(db: Database, table: 'hotels' | 'places'): Promise<void> {
  const stored = sql`${sql.table(table)} as stored`;
  const statement = sql`
    with missing_rows as materialized (
      select source, source_id, lower(name) as name, lat, lng from ${stored}
      where source = (select source from staged limit 1)
        and not exists (select from staged where ${matchColumns(SOURCE_KEY)})
    ), new_rows as materialized (
      select record_number, source_id, lower(name) as name, lat, lng from staged
      where not exists (select from ${stored} where ${matchColumns(SOURCE_KEY)})
    ), matches as (
      select distinct on (stored.source_id) stored.source_id, staged.record_number
      from missing_rows as stored join new_rows as staged using (name)
      where ${DISTANCE_METRES} <= ${MAX_CORRECTION_METRES}
        and (stored.source_id like ${DERIVED_ID_PATTERN} or staged.source_id like ${DERIVED_ID_PATTERN})
      order by stored.source_id, ${DISTANCE_METRES}
    )
    update staged set source_id = matches.source_id,
      file_id = case when staged.source_id not like ${DERIVED_ID_PATTERN} then staged.source_id end
    from matches where staged.record_number = matches.record_number
  `;
  await executeWithoutNestedLoops(db, statement);
}
