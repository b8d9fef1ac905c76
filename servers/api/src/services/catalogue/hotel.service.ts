import {
  ApiError,
  convertRates,
  type DisplayCurrency,
  type HotelDetail,
  type HotelSummary,
  resolveRates,
  summarizeRatings,
  type TypicalPrice,
} from '@nightpin/core';
import {
  createHotelRepository,
  type HotelWithRoomsRow,
} from '../../db/repositories/catalogue/hotel.repository';
import type { Dependencies } from '../../dependencies';
import type { Viewer } from '../account/viewer';
import { getCataloguePhotoKey, getCataloguePhotoPath } from '../cataloguePhotos/cataloguePhotoPath';
import type { CommunityServices } from '../community';
import { toHotelRecord } from './hotelRecord';
import { type CreateReplyContext, type ReplyContext, toHotelSummary } from './hotelSummary';
import { getRateDate } from './rateDate';

export interface HotelService {
  /** In the order of `ids`, retired hotels included; unknown ids are left out. */
  listSummaries: (ids: string[], currency: DisplayCurrency) => Promise<HotelSummary[]>;
  getHotel: (id: string, currency: DisplayCurrency, viewer: Viewer | null) => Promise<HotelDetail>;
}

interface HotelDependencies extends Pick<Dependencies, 'pool' | 'cataloguePhotoFetcher'> {
  createReplyContext: CreateReplyContext;
  community: Pick<CommunityServices, 'overview'>;
}

/** Rooms without a comparable price come last. */
function listRoomsByPrice(row: HotelWithRoomsRow, context: ReplyContext): HotelDetail['rooms'] {
  return row.rooms
    .map(room => ({
      ...room,
      displayPrice: convertRates(room, context.currency, context.snapshot.exchangeRates),
    }))
    .sort(
      (first, second) =>
        (first.displayPrice?.min ?? Number.MAX_VALUE) -
        (second.displayPrice?.min ?? Number.MAX_VALUE),
    );
}

function findTypicalPrice(hotel: HotelSummary, context: ReplyContext): TypicalPrice | null {
  if (hotel.cityId === null) return null;
  const { typicalPrices } = context.snapshot.cities.getStatistics(hotel.cityId, context.currency);
  return typicalPrices.find(price => price.stars === hotel.stars) ?? null;
}

export function createHotelService({
  pool,
  cataloguePhotoFetcher,
  createReplyContext,
  community,
}: HotelDependencies): HotelService {
  const repository = createHotelRepository(pool);

  function summarizeRow(row: HotelWithRoomsRow, context: ReplyContext): HotelSummary {
    const rates = resolveRates(row, row.rooms, context.snapshot.exchangeRates);
    const rating = summarizeRatings(row.ratingBreakdown ?? []);
    const photoUrl = row.photoUrls.find(url => cataloguePhotoFetcher.isAllowed(url)) ?? null;
    const record = toHotelRecord({ ...row, ...rates, photoUrl }, rating);
    return toHotelSummary(record, context.snapshot.table.findRow(Number(record.id)), context);
  }

  return {
    async listSummaries(ids, currency) {
      const context = createReplyContext(currency);
      const rows = await repository.listHotels(ids, getRateDate(context.now));
      return rows.map(row => summarizeRow(row, context));
    },

    async getHotel(id, currency, viewer) {
      const context = createReplyContext(currency);
      const [row, overview] = await Promise.all([
        repository.findHotel(id, getRateDate(context.now)),
        community.overview.getOverview({ targetType: 'hotel', targetId: id }, viewer),
      ]);
      if (!row) throw new ApiError('not_found', 'We could not find that hotel.');
      const summary = summarizeRow(row, context);
      return {
        ...summary,
        ...overview,
        ...row.details,
        photoUrls: row.photoUrls
          .filter(url => cataloguePhotoFetcher.isAllowed(url))
          .map(url => getCataloguePhotoPath(id, getCataloguePhotoKey(url))),
        rooms: listRoomsByPrice(row, context),
        typicalPrice: findTypicalPrice(summary, context),
        updatedAt: row.updatedAt.toISOString(),
      };
    },
  };
}
