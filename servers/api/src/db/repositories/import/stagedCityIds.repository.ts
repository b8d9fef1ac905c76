import type { Position } from '@nightpin/core';
import { sql } from 'kysely';
import type { Database } from '../../database';
import { SOURCE_KEY } from './mergeTarget';
import { executeWithoutNestedLoops, matchColumns } from './sqlFragments';

const BATCH_SIZE = 50_000;

/** Sets `city_id` of the staged rows that are new, have moved or are stored without a city. */
export async function assignStagedCityIds(
  db: Database,
  table: 'hotels' | 'places',
  findCityIds: (positions: Position[]) => Promise<(string | null)[]>,
): Promise<void> {
  await executeWithoutNestedLoops(
    db,
    sql`
    declare unlocated cursor for
    select record_number, lat, lng from staged where not exists (
      select from ${sql.table(table)} as stored
      where ${matchColumns([...SOURCE_KEY, 'lat', 'lng'])} and stored.city_id is not null
    )`,
  );
  const fetchBatch = sql<
    Position & { recordNumber: number }
  >`fetch ${sql.lit(BATCH_SIZE)} from unlocated`;
  for (;;) {
    const { rows } = await fetchBatch.execute(db);
    if (rows.length === 0) break;
    const recordNumbers = rows.map(row => row.recordNumber);
    await sql`
      update staged set city_id = located.city_id
      from unnest(${recordNumbers}::integer[], ${await findCityIds(rows)}::bigint[])
        as located (record_number, city_id)
      where staged.record_number = located.record_number
    `.execute(db);
  }
  await sql`close unlocated`.execute(db);
}
