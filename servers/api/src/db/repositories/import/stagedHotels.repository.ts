import { sql } from 'kysely';
import type { Database } from '../../database';
import type { RowSet } from './sqlFragments';

export async function listUnconvertibleCurrencies(
  db: Database,
  pricedRows: RowSet,
): Promise<string[]> {
  const { rows } = await sql<{ currency: string }>`
    select distinct currency from ${pricedRows}
    where currency <> 'USD' and currency not in (select currency from exchange_rates)
  `.execute(db);
  return rows.map(row => row.currency).sort();
}
