import {
  chooseAreaAround,
  chooseDistanceOrigin,
  containsPosition,
  convertRates,
  matchesFilter,
  MAX_PINS,
  normalizeBBox,
  SORT_ORDERS,
  sortHotels,
  TOP_ROWS_PER_ORDER,
} from '@nightpin/core';
import { SAMPLE_CREDIT } from '../../world/credit';
import { getUtcMidnight } from '../../world/time';
import type { CallContext, Handlers } from '../call.types';
import { requireRecord } from '../guards';
import { buildClusters } from '../queries/clusters';
import { getOverview } from '../queries/community';
import {
  createHotelCounter,
  createHotelSummarizer,
  listRooms,
  listTypicalPrices,
} from '../queries/hotels';

export function createHotelHandlers(context: CallContext): Handlers<'searchHotels' | 'getHotel'> {
  const { store, now } = context;
  return {
    searchHotels({ area, filter, currency, near }) {
      const bbox =
        'bbox' in area
          ? normalizeBBox(area.bbox)
          : chooseAreaAround(createHotelCounter(store), area.around, area.aspect);
      const distanceOrigin = chooseDistanceOrigin(bbox, near);
      const hotels = store.hotels
        .filter(hotel => containsPosition(bbox, hotel))
        .map(createHotelSummarizer(context, currency));
      const result = { bbox, total: hotels.length, currency, distanceOrigin };
      if (hotels.length <= MAX_PINS) return { ...result, hotels, clusters: [] };

      const clusters = buildClusters(hotels, bbox);
      const matches = hotels.filter(hotel => matchesFilter(hotel, filter));
      const topHotels = SORT_ORDERS.flatMap(order =>
        sortHotels(matches, order, distanceOrigin).slice(0, TOP_ROWS_PER_ORDER),
      );
      const loneHotelIds = new Set(clusters.map(cluster => cluster.hotelId));
      const loneHotels = hotels.filter(hotel => loneHotelIds.has(hotel.id));
      return { ...result, hotels: [...new Set([...topHotels, ...loneHotels])], clusters };
    },

    getHotel(id, currency) {
      const hotel = requireRecord(store.hotels, id, 'hotel');
      const typicalPrices =
        hotel.cityId === null ? [] : listTypicalPrices(context, hotel.cityId, currency);
      return {
        ...createHotelSummarizer(context, currency)(hotel),
        ...getOverview(context, { targetType: 'hotel', targetId: id }),
        photoUrls: hotel.photoUrls,
        facilities: hotel.facilities,
        tips: hotel.tips,
        rooms: listRooms(hotel).map(room => ({
          ...room,
          displayPrice: convertRates(room, currency, store.exchangeRates),
        })),
        typicalPrice: typicalPrices.find(price => price.stars === hotel.stars) ?? null,
        description: hotel.description,
        address: hotel.address,
        phone: hotel.phone,
        website: hotel.website,
        checkIn: hotel.checkIn,
        checkOut: hotel.checkOut,
        externalPlaceId: null,
        credit: SAMPLE_CREDIT,
        retired: false,
        updatedAt: getUtcMidnight(now).toISOString(),
      };
    },
  };
}
