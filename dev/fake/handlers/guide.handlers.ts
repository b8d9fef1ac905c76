import { getDistanceMetres, sortHotels, sortPlaces, summarizeRatings } from '@nightpin/core';
import { SAMPLE_CREDIT } from '../../world/credit';
import type { CallContext, Handlers } from '../call.types';
import { requireRecord } from '../guards';
import { createBreakdownLookup, getOverview } from '../queries/community';
import { getItemSortKey, isVisible, toContentItem } from '../queries/content';
import { describeCity, toSuggestion } from '../queries/destinations';
import { createHotelSummarizer, listTypicalPrices } from '../queries/hotels';
import { selectPage } from '../queries/pages';

const TOP_PLACE_COUNT = 10;
const NEARBY_HOTEL_COUNT = 6;
const NEARBY_HOTEL_RADIUS_METRES = 25_000;

export function createGuideHandlers(
  context: CallContext,
): Handlers<'getCity' | 'getPlace' | 'listCityActivity'> {
  const { store } = context;
  return {
    getCity(id, currency) {
      const city = requireRecord(store.cities, id, 'city');
      const suggestion = toSuggestion(store, describeCity(city));
      const getBreakdown = createBreakdownLookup(store, 'place');
      const places = sortPlaces(
        store.places
          .filter(place => place.cityId === id)
          .map(place => ({ ...place, ...summarizeRatings(getBreakdown(place.id)) })),
      );
      return {
        ...getOverview(context, { targetType: 'city', targetId: id }),
        id,
        name: city.name,
        country: city.country,
        lat: city.lat,
        lng: city.lng,
        description: city.description,
        tips: city.tips,
        credit: SAMPLE_CREDIT,
        context: suggestion.context,
        bbox: suggestion.bbox,
        wholeArea: suggestion.wholeArea,
        hotelCount: store.hotels.filter(hotel => hotel.cityId === id).length,
        typicalPrices: listTypicalPrices(context, id, currency),
        topPlaces: places.filter(place => place.kind !== 'restaurant').slice(0, TOP_PLACE_COUNT),
        topRestaurants: places
          .filter(place => place.kind === 'restaurant')
          .slice(0, TOP_PLACE_COUNT),
      };
    },

    getPlace(id, currency) {
      const place = requireRecord(store.places, id, 'place');
      const hotels = store.hotels
        .filter(hotel => getDistanceMetres(place, hotel) <= NEARBY_HOTEL_RADIUS_METRES)
        .map(createHotelSummarizer(context, currency));
      return {
        ...place,
        ...getOverview(context, { targetType: 'place', targetId: id }),
        cityName: store.cities.find(city => city.id === place.cityId)?.name ?? null,
        credit: SAMPLE_CREDIT,
        nearbyHotels: sortHotels(hotels, 'distance', place).slice(0, NEARBY_HOTEL_COUNT),
      };
    },

    listCityActivity(cityId, cursor) {
      requireRecord(store.cities, cityId, 'city');
      const hiddenIds = new Set(
        store.items.filter(item => item.status === 'hidden').map(item => item.id),
      );
      const items = store.items
        .filter(item => item.cityId === cityId && isVisible(context, item))
        .filter(item => item.itemType !== 'comment' || !hiddenIds.has(item.reviewId));
      return selectPage(items, {
        cursor,
        order: 'newestFirst',
        getSortKey: getItemSortKey,
        mapRow: item => toContentItem(context, item),
      });
    },
  };
}
