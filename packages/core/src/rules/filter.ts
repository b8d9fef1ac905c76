import type { HotelSummary } from '../schemas';

/** As `priceMax`, this value means "and above". */
export const PRICE_LIMIT = 1000;

function createSteps(first: number, last: number, step: number): number[] {
  return Array.from({ length: (last - first) / step + 1 }, (_, index) => first + index * step);
}

/** The values that the price slider can take. */
export const PRICE_STOPS: readonly number[] = [
  ...createSteps(0, 200, 10),
  ...createSteps(225, 500, 25),
  ...createSteps(550, PRICE_LIMIT, 50),
];

export interface HotelFilter {
  priceMin: number;
  priceMax: number;
  /** Empty means every star level, unrated hotels included. */
  stars: number[];
}

export const DEFAULT_FILTER: HotelFilter = { priceMin: 0, priceMax: PRICE_LIMIT, stars: [] };

export function isFullPriceRange(filter: HotelFilter): boolean {
  return filter.priceMin === 0 && filter.priceMax === PRICE_LIMIT;
}

export function matchesStars(stars: number | null, filter: HotelFilter): boolean {
  return filter.stars.length === 0 || (stars !== null && filter.stars.includes(stars));
}

export function overlapsPriceRange(min: number, max: number, filter: HotelFilter): boolean {
  return max >= filter.priceMin && (filter.priceMax === PRICE_LIMIT || min <= filter.priceMax);
}

export function matchesFilter(
  hotel: Pick<HotelSummary, 'stars' | 'displayPrice'>,
  filter: HotelFilter,
): boolean {
  if (!matchesStars(hotel.stars, filter)) return false;
  if (hotel.displayPrice === null) return isFullPriceRange(filter);
  return overlapsPriceRange(hotel.displayPrice.min, hotel.displayPrice.max, filter);
}

export function areFiltersEqual(first: HotelFilter, second: HotelFilter): boolean {
  return (
    first.priceMin === second.priceMin &&
    first.priceMax === second.priceMax &&
    first.stars.length === second.stars.length &&
    first.stars.every(stars => second.stars.includes(stars))
  );
}
