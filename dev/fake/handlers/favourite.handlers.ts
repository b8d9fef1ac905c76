import { FAVOURITES_PAGE_SIZE } from '@nightpin/api/services/listSizes';
import type { CallContext, Handlers } from '../call.types';
import { requireMember, requireRecord } from '../guards';
import { createHotelSummarizer } from '../queries/hotels';
import { selectPage } from '../queries/pages';

export function createFavouriteHandlers(
  context: CallContext,
): Handlers<'listFavourites' | 'addFavourite' | 'removeFavourite'> {
  const { store, now } = context;
  return {
    listFavourites(currency, cursor) {
      const { id: userId } = requireMember(context);
      const summarizeHotel = createHotelSummarizer(context, currency);
      const rows = store.favourites.filter(row => row.userId === userId);
      return selectPage(rows, {
        cursor,
        order: 'newestFirst',
        pageSize: FAVOURITES_PAGE_SIZE,
        getSortKey: ({ addedAt, hotelId }) => ({ timestamp: addedAt, id: hotelId }),
        mapRow: ({ addedAt, hotelId }) => ({
          hotelId,
          addedAt: addedAt.toISOString(),
          hotel: summarizeHotel(requireRecord(store.hotels, hotelId, 'hotel')),
        }),
      });
    },

    addFavourite(hotelId) {
      const { id: userId } = requireMember(context);
      requireRecord(store.hotels, hotelId, 'hotel');
      const isSaved = store.favourites.some(
        row => row.userId === userId && row.hotelId === hotelId,
      );
      if (!isSaved) store.favourites.push({ userId, hotelId, addedAt: now });
    },

    removeFavourite(hotelId) {
      const { id: userId } = requireMember(context);
      store.favourites = store.favourites.filter(
        row => row.userId !== userId || row.hotelId !== hotelId,
      );
    },
  };
}
