import {
  convertMoney,
  convertRates,
  type Deal,
  type DisplayCurrency,
  type HotelSummary,
} from '@nightpin/core';
import { getCataloguePhotoPath } from '../cataloguePhotos/cataloguePhotoPath';
import type { IndexedDeal } from './hotelIndex/dealTable';
import type { CatalogueSnapshot } from './hotelIndex/snapshot';
import type { HotelRecord } from './hotelRecord';

/** Fixed once for a request, so that all parts of its reply agree. */
export interface ReplyContext {
  snapshot: CatalogueSnapshot;
  currency: DisplayCurrency;
  now: Date;
}

export type CreateReplyContext = (currency: DisplayCurrency) => ReplyContext;

export function toDeal(deal: IndexedDeal, { snapshot, currency }: ReplyContext): Deal {
  const { table, exchangeRates } = snapshot;
  const hotelCurrency = table.readRates(deal.row).currency;
  return {
    id: String(deal.id),
    hotelId: String(table.getId(deal.row)),
    title: deal.title,
    discountPct: deal.discountPct,
    dealRate: deal.dealRate,
    displayRate:
      hotelCurrency === null
        ? null
        : convertMoney({ amount: deal.dealRate, currency: hotelCurrency }, currency, exchangeRates),
    interests: deal.interests,
    startsAt: new Date(deal.startsAtMs).toISOString(),
    endsAt: new Date(deal.endsAtMs).toISOString(),
    active: true,
  };
}

/** `row` is the hotel's row in the snapshot's table. A retired hotel has none, and so no deal. */
export function toHotelSummary(
  record: HotelRecord,
  row: number | undefined,
  context: ReplyContext,
): HotelSummary {
  const { snapshot, currency, now } = context;
  const deal = row === undefined ? undefined : snapshot.deals.findBestDeal(row, now.getTime());
  return {
    id: record.id,
    name: record.name,
    lat: record.lat,
    lng: record.lng,
    cityId: record.cityId,
    cityName: record.cityName,
    stars: record.stars,
    currency: record.currency,
    minRate: record.minRate,
    maxRate: record.maxRate,
    displayPrice: convertRates(record, currency, snapshot.exchangeRates),
    photoUrls: record.photoKey === null ? [] : [getCataloguePhotoPath(record.id, record.photoKey)],
    avgRating: record.avgRating,
    ratingCount: record.ratingCount,
    externalRating: record.externalRating,
    deal: deal ? toDeal(deal, context) : null,
  };
}

export function readHotelSummary(row: number, context: ReplyContext): HotelSummary {
  return toHotelSummary(context.snapshot.table.readRecord(row), row, context);
}
