import {
  type CityGuide,
  type DisplayCurrency,
  getMedianPrice,
  STAR_LEVELS,
  type TypicalPrice,
} from '@nightpin/core';
import { NO_CITY_CODE } from './cityTable';
import { groupIndexes } from './groupIndexes';
import type { HotelTable } from './hotelTable';
import type { PriceIndex } from './priceIndex';

// Smaller cities are quick to compute, and leaving them out bounds the size of the cache.
const MIN_CACHED_HOTEL_COUNT = 200;

type CityStatistics = Pick<CityGuide, 'hotelCount' | 'typicalPrices'>;

export interface CityIndex {
  getStatistics: (cityId: string, currency: DisplayCurrency) => CityStatistics;
}

export async function buildCityIndex(
  table: HotelTable,
  prices: Record<DisplayCurrency, PriceIndex>,
): Promise<CityIndex> {
  const listRowsOfCode = await groupIndexes(table.rowCount, table.cities.codeCount, row =>
    table.getCityCode(row),
  );
  const cache = new Map<string, CityStatistics>();

  function listTypicalPrices(rows: number[], currency: DisplayCurrency): TypicalPrice[] {
    return STAR_LEVELS.flatMap(stars => {
      const minPrices = rows
        .filter(row => table.getStars(row) === stars)
        .map(row => prices[currency].getMinPrice(row))
        .filter(price => !Number.isNaN(price));
      const amount = getMedianPrice(minPrices);
      if (amount === null) return [];
      return { stars, median: { amount, currency }, hotelCount: minPrices.length };
    });
  }

  return {
    getStatistics(cityId, currency) {
      const cacheKey = `${cityId} ${currency}`;
      const cached = cache.get(cacheKey);
      if (cached) return cached;
      const cityCode = table.cities.findCode(cityId);
      const rows = cityCode === NO_CITY_CODE ? [] : listRowsOfCode(cityCode);
      const statistics = {
        hotelCount: rows.length,
        typicalPrices: listTypicalPrices(rows, currency),
      };
      if (rows.length >= MIN_CACHED_HOTEL_COUNT) cache.set(cacheKey, statistics);
      return statistics;
    },
  };
}
