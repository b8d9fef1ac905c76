import { DEFAULT_PAGE_SIZE } from '@nightpin/api/services/listSizes';
import {
  type Deal,
  DEAL_RADIUS_METRES,
  getDistanceMetres,
  resolveDealInterests,
} from '@nightpin/core';
import type { DealScope } from '@nightpin/shared/services/api.types';
import type { CallContext, Handlers } from '../call.types';
import { requireRecord } from '../guards';
import { createHotelSummarizer, listCurrentDeals } from '../queries/hotels';
import type { Store } from '../store';

function createScopeTest({ hotels }: Store, scope: DealScope): (deal: Deal) => boolean {
  if ('interests' in scope) {
    const interests = resolveDealInterests(scope.interests);
    return deal => deal.interests.some(interest => interests.includes(interest));
  }
  const nearbyHotels = hotels.filter(
    hotel => getDistanceMetres(scope.near, hotel) <= DEAL_RADIUS_METRES,
  );
  const nearbyHotelIds = new Set(nearbyHotels.map(hotel => hotel.id));
  return deal => nearbyHotelIds.has(deal.hotelId);
}

export function createDealHandlers(context: CallContext): Handlers<'listDeals'> {
  const { store } = context;
  return {
    listDeals(scope, currency, cursor) {
      const deals = listCurrentDeals(context, currency).filter(createScopeTest(store, scope));
      const summarizeHotel = createHotelSummarizer(context, currency);
      const start = Number(cursor ?? 0);
      const end = start + DEFAULT_PAGE_SIZE;
      const items = deals.slice(start, end).map(deal => {
        const hotel = summarizeHotel(requireRecord(store.hotels, deal.hotelId, 'hotel'));
        const distance = 'near' in scope ? getDistanceMetres(scope.near, hotel) : null;
        return { ...deal, hotel, distance };
      });
      return { items, next: end < deals.length ? String(end) : null };
    },
  };
}
