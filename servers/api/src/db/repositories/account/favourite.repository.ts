import type { Database } from '../../database';
import { type RowRange, selectNewestFirst } from '../../keyset';

interface FavouriteRow {
  userId: string;
  hotelId: string;
  addedAt: Date;
}

export function listFavouriteRows(
  db: Database,
  userId: string,
  range: RowRange,
): Promise<FavouriteRow[]> {
  const query = db.selectFrom('favourites').selectAll().where('userId', '=', userId);
  return selectNewestFirst(query, { timestamp: 'addedAt', id: 'hotelId' }, range);
}

export async function insertFavourite(db: Database, favourite: FavouriteRow): Promise<void> {
  await db
    .insertInto('favourites')
    .values(favourite)
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function deleteFavourite(
  db: Database,
  userId: string,
  hotelId: string,
): Promise<void> {
  await db
    .deleteFrom('favourites')
    .where('userId', '=', userId)
    .where('hotelId', '=', hotelId)
    .execute();
}
