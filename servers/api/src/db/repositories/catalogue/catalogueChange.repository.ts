import type { Pool, PoolClient } from 'pg';
import type { FieldReader } from '../../binaryCopy';

export interface CatalogueState {
  version: number;
  /** A `pg_snapshot`: which transactions had committed when the state was read. */
  transactionSnapshot: string;
}

export interface HotelRatingRow {
  hotelId: number;
  breakdown: number[];
}

export const SELECT_HOTEL_RATINGS = `
  select target_id::float8 as "hotelId", breakdown
  from rating_summaries
  where target_type = 'hotel'`;

export function readHotelRatingRow(fields: FieldReader): HotelRatingRow {
  return { hotelId: fields.readDouble(), breakdown: fields.readArray(() => fields.readInteger()) };
}

export async function readCatalogueState(client: Pool | PoolClient): Promise<CatalogueState> {
  const { rows } = await client.query<CatalogueState>(
    'select version, pg_current_snapshot() as "transactionSnapshot" from catalogue_version',
  );
  if (!rows[0]) throw new Error('The catalogue_version table has no row');
  return rows[0];
}

/** The ratings written by transactions that committed between two states, whenever they began. */
export async function listRatingChanges(
  pool: Pool,
  previous: CatalogueState,
  current: CatalogueState,
): Promise<HotelRatingRow[]> {
  const { rows } = await pool.query<HotelRatingRow>(
    `${SELECT_HOTEL_RATINGS}
       and changed_in >= pg_snapshot_xmin($1) and changed_in < pg_snapshot_xmax($2)
       and not pg_visible_in_snapshot(changed_in, $1)`,
    [previous.transactionSnapshot, current.transactionSnapshot],
  );
  return rows;
}
