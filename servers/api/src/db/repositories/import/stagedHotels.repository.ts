import { sql } from 'kysely';
import type { Database } from '../../database';
import type { RowSet } from './sqlFragments';

const MAX_PHOTO_ORIGINS = 100;

/** The most used origins first. */
export async function listPhotoOrigins(db: Database, hotels: RowSet): Promise<string[]> {
  const { rows } = await sql<{ protocol: string; host: string }>`
    select split_part(url, '/', 1) as protocol, split_part(url, '/', 3) as host
    from (select unnest(photo_urls) as url from ${hotels}) as urls
    group by protocol, host order by count(*) desc, host limit ${MAX_PHOTO_ORIGINS}
  `.execute(db);
  return rows.map(({ protocol, host }) => `${protocol}//${host}`);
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
