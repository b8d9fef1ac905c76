import {
  containsPosition,
  convertMoney,
  convertRates,
  type CountHotels,
  type Deal,
  type DisplayCurrency,
  getMedianPrice,
  type HotelSummary,
  isWithinDealPeriod,
  type RateRange,
  resolveRates,
  STAR_LEVELS,
  summarizeRatings,
  type TypicalPrice,
} from '@nightpin/core';
import { groupBy } from '../../world/lists';
import type { CallContext } from '../call.types';
import type { FakeHotel } from '../fakeWorld.types';
import type { Store } from '../store';
import { createBreakdownLookup } from './community';

export function createHotelCounter({ hotels }: Store): CountHotels {
  return bbox => hotels.filter(hotel => containsPosition(bbox, hotel)).length;
}

/** The biggest discount comes first. */
export function listCurrentDeals({ store, now }: CallContext, currency: DisplayCurrency): Deal[] {
  const hotelsById = new Map(store.hotels.map(hotel => [hotel.id, hotel]));
  return store.deals
    .flatMap(deal => {
      const { startsAt, endsAt } = deal;
      const hotel = hotelsById.get(deal.hotelId);
      const isCurrent =
        deal.active && isWithinDealPeriod(startsAt.getTime(), endsAt.getTime(), now.getTime());
      if (!hotel || !isCurrent) return [];
      const rate = { amount: deal.dealRate, currency: hotel.currency };
      return {
        ...deal,
        displayRate: convertMoney(rate, currency, store.exchangeRates),
        startsAt: startsAt.toISOString(),
        endsAt: endsAt.toISOString(),
      };
    })
    .sort(
      (first, second) =>
        second.discountPct - first.discountPct || Number(first.id) - Number(second.id),
    );
}

export function listRooms({
  roomRates,
  currency,
}: FakeHotel): (RateRange & { roomType: string })[] {
  return Array.from(
    groupBy(roomRates, rate => rate.roomType),
    ([roomType, rates]) => {
      const amounts = rates.map(rate => rate.nightlyRate);
      return { roomType, currency, minRate: Math.min(...amounts), maxRate: Math.max(...amounts) };
    },
  ).sort((first, second) => first.minRate - second.minRate);
}

export function createHotelSummarizer(
  context: CallContext,
  currency: DisplayCurrency,
): (hotel: FakeHotel) => HotelSummary {
  const { cities, exchangeRates } = context.store;
  const getBreakdown = createBreakdownLookup(context.store, 'hotel');
  const dealsByHotel = groupBy(listCurrentDeals(context, currency), deal => deal.hotelId);

  return hotel => {
    const { id, name, lat, lng, cityId, stars, externalRating } = hotel;
    const rates = resolveRates(hotel, listRooms(hotel), exchangeRates);
    return {
      id,
      name,
      lat,
      lng,
      cityId,
      cityName: cities.find(city => city.id === cityId)?.name ?? null,
      stars,
      ...rates,
      displayPrice: convertRates(rates, currency, exchangeRates),
      photoUrls: hotel.photoUrls.slice(0, 1),
      ...summarizeRatings(getBreakdown(id)),
      externalRating,
      deal: dealsByHotel.get(id)?.[0] ?? null,
    };
  };
}

export function listTypicalPrices(
  context: CallContext,
  cityId: string,
  currency: DisplayCurrency,
): TypicalPrice[] {
  const hotels = context.store.hotels
    .filter(hotel => hotel.cityId === cityId)
    .map(createHotelSummarizer(context, currency));
  return STAR_LEVELS.flatMap(stars => {
    const prices = hotels
      .filter(hotel => hotel.stars === stars)
      .flatMap(hotel => hotel.displayPrice?.min ?? []);
    const amount = getMedianPrice(prices);
    return amount === null
      ? []
      : { stars, median: { amount, currency }, hotelCount: prices.length };
  });
}
