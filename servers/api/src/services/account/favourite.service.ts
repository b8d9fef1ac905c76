import type { DisplayCurrency, Favourite, Page } from '@nightpin/core';
import {
  deleteFavourite,
  insertFavourite,
  listFavouriteRows,
} from '../../db/repositories/account/favourite.repository';
import type { Dependencies } from '../../dependencies';
import type { CatalogueServices } from '../catalogue';
import { getTarget } from '../community/contentAccess';
import { FAVOURITES_PAGE_SIZE } from '../listSizes';
import { createPage, getRowRange } from '../paging';
import { runMemberTransaction } from './memberTransaction';
import type { Viewer } from './viewer';

/** Adding and removing are idempotent, so a device can repeat its queued changes. */
export interface FavouriteService {
  listFavourites: (
    viewer: Viewer,
    query: { currency: DisplayCurrency; cursor?: string },
  ) => Promise<Page<Favourite>>;
  addFavourite: (viewer: Viewer, hotelId: string) => Promise<void>;
  removeFavourite: (viewer: Viewer, hotelId: string) => Promise<void>;
}

export function createFavouriteService({
  db,
  clock,
  catalogue,
}: Pick<Dependencies, 'db' | 'clock'> & { catalogue: CatalogueServices }): FavouriteService {
  return {
    async listFavourites(viewer, { currency, cursor }) {
      const range = getRowRange(cursor, FAVOURITES_PAGE_SIZE);
      const rows = await listFavouriteRows(db, viewer.id, range);
      const page = createPage(rows, range, row => ({ timestamp: row.addedAt, id: row.hotelId }));
      const hotelIds = page.items.map(row => row.hotelId);
      const hotels = await catalogue.hotels.listSummaries(hotelIds, currency);
      const hotelsById = new Map(hotels.map(hotel => [hotel.id, hotel]));
      const items = page.items.flatMap(({ hotelId, addedAt }) => {
        const hotel = hotelsById.get(hotelId);
        return hotel ? [{ hotelId, addedAt: addedAt.toISOString(), hotel }] : [];
      });
      return { items, next: page.next };
    },

    addFavourite: (viewer, hotelId) =>
      runMemberTransaction(db, viewer, async transaction => {
        await getTarget(transaction, { targetType: 'hotel', targetId: hotelId });
        await insertFavourite(transaction, { userId: viewer.id, hotelId, addedAt: clock.getNow() });
      }),

    removeFavourite: (viewer, hotelId) => deleteFavourite(db, viewer.id, hotelId),
  };
}
