import {
  ApiError,
  type DealListing,
  type DisplayCurrency,
  getDistanceMetres,
  type Interest,
  type Page,
  type Position,
  resolveDealInterests,
} from '@nightpin/core';
import { DEFAULT_PAGE_SIZE } from '../listSizes';
import type { DealRank } from './hotelIndex/dealIndex';
import { type CreateReplyContext, readHotelSummary, toDeal } from './hotelSummary';

/** With `near`, `interests` is ignored. */
interface DealRequest {
  near?: Position;
  interests: Interest[];
  currency: DisplayCurrency;
  cursor?: string;
}

export interface DealService {
  listDeals: (request: DealRequest) => Page<DealListing>;
}

// A cursor names a position in the order, so it stays valid when deals expire or are imported.
function formatCursor({ discountPct, id }: DealRank): string {
  return `${discountPct}-${id}`;
}

function parseCursor(cursor: string): DealRank {
  const match = /^(\d{1,2})-(\d{1,15})$/.exec(cursor);
  if (!match) throw new ApiError('invalid_input', 'cursor must be the next of an earlier page.');
  return { discountPct: Number(match[1]), id: Number(match[2]) };
}

export function createDealService(createReplyContext: CreateReplyContext): DealService {
  return {
    listDeals({ near, interests, currency, cursor }) {
      const context = createReplyContext(currency);
      const range = {
        nowMs: context.now.getTime(),
        after: cursor ? parseCursor(cursor) : null,
        limit: DEFAULT_PAGE_SIZE + 1,
      };
      const deals = near
        ? context.snapshot.deals.listNear(near, range)
        : context.snapshot.deals.listByInterests(resolveDealInterests(interests), range);
      const items = deals.slice(0, DEFAULT_PAGE_SIZE).map(deal => {
        const hotel = readHotelSummary(deal.row, context);
        const distance = near ? getDistanceMetres(near, hotel) : null;
        return Object.assign(toDeal(deal, context), { hotel, distance });
      });
      const lastDeal = deals[DEFAULT_PAGE_SIZE - 1];
      return {
        items,
        next: lastDeal && deals.length > DEFAULT_PAGE_SIZE ? formatCursor(lastDeal) : null,
      };
    },
  };
}
