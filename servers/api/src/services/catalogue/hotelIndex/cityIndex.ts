import {
  type CityGuide,
  type DisplayCurrency,
  getMedianPrice,
  STAR_LEVELS,
  type TypicalPrice,
} from '@nightpin/core';
import type { HotelTable } from './hotelTable';
import type { PriceIndex } from './priceIndex';
import { forEachRowRange } from './timeSlicing';

// Smaller cities are quick to compute, and leaving them out bounds the size of the cache.
const MIN_CACHED_HOTEL_COUNT = 200;
const NO_ROW = -1;

type CityStatistics = Pick<CityGuide, 'hotelCount' | 'typicalPrices'>;

export interface CityIndex {
  getStatistics: (cityId: string, currency: DisplayCurrency) => CityStatistics;
}

export async function buildCityIndex(
  table: HotelTable,
  prices: Record<DisplayCurrency, PriceIndex>,
): Promise<CityIndex> {
  // One linked list of rows for each city code.
  const firstRows = new Int32Array(table.cities.values.length).fill(NO_ROW);
  const nextRows = new Int32Array(table.rowCount);
  await forEachRowRange(table.rowCount, (start, end) => {
    for (let row = start; row < end; row++) {
      const cityCode = table.getCityCode(row);
      nextRows[row] = firstRows[cityCode] ?? NO_ROW;
      firstRows[cityCode] = row;
    }
  });
  const cache = new Map<string, CityStatistics>();

  function listCityRows(cityId: string): number[] {
    const cityCode = table.cities.findCode(cityId);
    const rows: number[] = [];
    if (cityCode === undefined) return rows;
    for (let row = firstRows[cityCode] ?? NO_ROW; row !== NO_ROW; row = nextRows[row] ?? NO_ROW) {
      rows.push(row);
    }
    return rows;
  }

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
      const rows = listCityRows(cityId);
      const statistics = {
        hotelCount: rows.length,
        typicalPrices: listTypicalPrices(rows, currency),
      };
      if (rows.length >= MIN_CACHED_HOTEL_COUNT) cache.set(cacheKey, statistics);
      return statistics;
    },
  };
}
