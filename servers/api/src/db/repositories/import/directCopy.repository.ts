import pg from 'pg';
import type { Database } from '../../database';
import type { CatalogueTransaction } from './catalogueTransaction.repository';
import { copyRows, type RowBatches } from './copy.repository';
import type { MergeTarget } from './mergeTarget';

const UNIQUE_VIOLATION = '23505';

export async function hasSourceRows(
  db: Database,
  table: 'hotels' | 'places',
  source: string,
): Promise<boolean> {
  const rows = await db
    .selectFrom(table)
    .select('id')
    .where('source', '=', source)
    .limit(1)
    .execute();
  return rows.length > 0;
}

/** Returns false, having written nothing, if two rows have the same key. */
export async function copyIntoTarget(
  { client }: CatalogueTransaction,
  { table, keyColumns, columns }: MergeTarget,
  batches: RowBatches,
): Promise<boolean> {
  await client.query('savepoint direct_copy');
  try {
    await copyRows(client, table, [...keyColumns, ...columns], batches);
    return true;
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== UNIQUE_VIOLATION) throw error;
    await client.query('rollback to savepoint direct_copy');
    return false;
  }
}
