import type { Database } from '../database';

/** Includes retired hotels, which travellers still open from their favourites. */
export async function listHotelPhotoUrls(db: Database, hotelId: string): Promise<string[]> {
  const hotel = await db
    .selectFrom('hotels')
    .select('photoUrls')
    .where('id', '=', hotelId)
    .executeTakeFirst();
  return hotel?.photoUrls ?? [];
}
