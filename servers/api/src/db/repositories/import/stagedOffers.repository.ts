import { sql } from 'kysely';
import type { Database } from '../../database';
import { type RejectedRows, rejectStagedRows } from './staging.repository';

/** Gives staged rates or deals the id of their hotel, and rejects those whose hotel is unknown. */
export async function linkHotels(db: Database): Promise<RejectedRows> {
  await sql`
    update staged set hotel_id = hotels.id from hotels
    where (hotels.source, hotels.source_id) = (staged.source, staged.hotel_source_id)
  `.execute(db);
  return rejectStagedRows(
    db,
    sql`
      select record_number,
        format('hotelId "%s" is not a hotel of --source %s', hotel_source_id, source) as reason
      from staged where hotel_id is null`,
  );
}
