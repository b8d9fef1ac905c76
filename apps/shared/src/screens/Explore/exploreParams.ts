import {
  DEFAULT_FILTER,
  isFullPriceRange,
  normalizeBBox,
  PRICE_STOPS,
  SORT_ORDERS,
  STAR_LEVELS,
} from '@nightpin/core';
import type { ExploreParams } from '../../navigation/navigation.types';
import type { FilterState } from '../../store/explore/filter.slice';

export function formatExploreParams(filter: FilterState): ExploreParams {
  return {
    bbox: filter.bbox?.join('_'),
    price: isFullPriceRange(filter) ? undefined : `${filter.priceMin}_${filter.priceMax}`,
    stars: filter.stars.length > 0 ? filter.stars.join('_') : undefined,
    sort: filter.sort,
  };
}

function parseNumbers(text: unknown): number[] {
  return typeof text === 'string' ? text.split('_').map(parseFloat) : [];
}

/** An address without a valid area gives nothing. With one, each missing or invalid value is its default. */
export function parseExploreParams(params: ExploreParams = {}): Partial<FilterState> {
  const [west = NaN, south = NaN, east = NaN, north = NaN] = parseNumbers(params.bbox);
  if (![west, south, east, north].every(Number.isFinite) || south > north) return {};

  const [priceMin = NaN, priceMax = NaN] = parseNumbers(params.price);
  const hasPriceRange =
    PRICE_STOPS.includes(priceMin) && PRICE_STOPS.includes(priceMax) && priceMin < priceMax;
  const sort = SORT_ORDERS.find(order => order === params.sort);
  return {
    ...DEFAULT_FILTER,
    bbox: normalizeBBox([west, south, east, north]),
    stars: STAR_LEVELS.filter(level => parseNumbers(params.stars).includes(level)),
    ...(hasPriceRange && { priceMin, priceMax }),
    ...(sort && { sort }),
  };
}
