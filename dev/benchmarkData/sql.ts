import { connectDatabase } from '@nightpin/api/db/database';
import type { Random } from '../world/random';

/** Runs SQL on a connection of its own. Without `values`, `text` may hold several statements. */
export async function executeSql<Row extends object>(
  databaseUrl: string,
  text: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const { db, pool } = await connectDatabase(databaseUrl);
  try {
    return (await pool.query<Row>(text, values)).rows;
  } finally {
    await db.destroy();
  }
}

/** Selects `columns` of up to `count` random rows of `table`. */
export function sampleRows<Row extends object>(
  databaseUrl: string,
  random: Random,
  table: string,
  columns: string,
  count: number,
): Promise<Row[]> {
  const text = `select ${columns} from ${table} order by hashint8extended(id, $1) limit $2`;
  return executeSql(databaseUrl, text, [random.nextInteger(1, 1e9), count]);
}
