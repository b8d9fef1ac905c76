import { sql } from 'kysely';
import type { Database } from '../../database';
import { SOURCE_KEY } from './mergeTarget';
import { matchColumns, type RowSet } from './sqlFragments';

const MAX_PHOTO_ORIGINS = 100;

/** Copies a rate that the file lacks, unless the file's currency or other rate contradicts it. */
export async function keepStoredRate(db: Database, column: 'minRate' | 'maxRate'): Promise<void> {
  const storedRate = sql.ref(`stored.${column}`);
  await sql`
    update staged set ${sql.ref(column)} = ${storedRate} from hotels as stored
    where ${matchColumns([...SOURCE_KEY, 'currency'])}
      and coalesce(staged.min_rate, ${storedRate}) <= coalesce(staged.max_rate, ${storedRate})
  `.execute(db);
}

/** The most used origins first. */
export async function listPhotoOrigins(db: Database, hotels: RowSet): Promise<string[]> {
  const { rows } = await sql<{ origin: string }>`
    select split_part(url, '/', 1) || '//' || split_part(url, '/', 3) as origin
    from ${hotels}, unnest(photo_urls) as url
    group by origin order by count(*) desc, origin limit ${MAX_PHOTO_ORIGINS}
  `.execute(db);
  return rows.map(row => row.origin);
}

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
