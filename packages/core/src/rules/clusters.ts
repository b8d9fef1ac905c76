import type { Cluster, ClusterGroup, HotelSearchResult } from '../schemas';
import {
  type HotelFilter,
  isFullPriceRange,
  matchesFilter,
  matchesStars,
  PRICE_LIMIT,
  PRICE_STOPS,
} from './filter';

const LAST_STOP_INDEX = PRICE_STOPS.length - 1;

// Stops are whole numbers, so the bucket of any price follows from that of a whole price.
const BUCKETS_BY_WHOLE_PRICE = Array.from({ length: PRICE_LIMIT + 1 }, (_, price) =>
  PRICE_STOPS.findIndex(stop => stop >= price),
);

/** The `minHistogram` bucket of a price: the first stop at or above it, else the last stop. */
export function getMinPriceBucket(price: number): number {
  return BUCKETS_BY_WHOLE_PRICE[Math.min(Math.ceil(price), PRICE_LIMIT)] ?? 0;
}

/** The `maxHistogram` bucket of a price: the last stop at or below it. */
export function getMaxPriceBucket(price: number): number {
  return price >= PRICE_LIMIT ? LAST_STOP_INDEX : getMinPriceBucket(Math.floor(price) + 1) - 1;
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

// Exact when both filter prices are stops: matches = count(min <= high) - count(max < low).
function countGroupMatches(group: ClusterGroup, filter: HotelFilter): number {
  if (!matchesStars(group.stars, filter)) return 0;
  if (isFullPriceRange(filter)) return group.count;
  const startsInRange = group.minHistogram.slice(0, getMinPriceBucket(filter.priceMax) + 1);
  const endsBelowRange = group.maxHistogram.slice(0, getMaxPriceBucket(filter.priceMin));
  return sumValues(startsInRange) - sumValues(endsBelowRange);
}

export function countClusterMatches(cluster: Cluster, filter: HotelFilter): number {
  return sumValues(cluster.groups.map(group => countGroupMatches(group, filter)));
}

/** The lowest rate of the cluster's matching star levels, raised to the filter's `priceMin`. */
export function getClusterFromPrice(cluster: Cluster, filter: HotelFilter): number | null {
  const prices = cluster.groups
    .filter(group => countGroupMatches(group, filter) > 0)
    .flatMap(group => group.lowestPrice ?? []);
  return prices.length === 0 ? null : Math.max(Math.min(...prices), filter.priceMin);
}

/** Counts the hotels in the searched box that match, loaded or not. */
export function countResultMatches(result: HotelSearchResult, filter: HotelFilter): number {
  return result.clusters.length > 0
    ? sumValues(result.clusters.map(cluster => countClusterMatches(cluster, filter)))
    : result.hotels.filter(hotel => matchesFilter(hotel, filter)).length;
}

/** Counts the searched box's hotels of the selected star levels by the stop of their lowest rate. */
export function buildPriceHistogram(result: HotelSearchResult, filter: HotelFilter): number[] {
  const histogram = PRICE_STOPS.map(() => 0);
  const addCount = (count: number, bucket: number): void => {
    histogram[bucket] = (histogram[bucket] ?? 0) + count;
  };
  if (result.clusters.length > 0) {
    for (const group of result.clusters.flatMap(cluster => cluster.groups)) {
      if (matchesStars(group.stars, filter)) group.minHistogram.forEach(addCount);
    }
  } else {
    for (const { stars, displayPrice } of result.hotels) {
      if (displayPrice && matchesStars(stars, filter)) {
        addCount(1, getMinPriceBucket(displayPrice.min));
      }
    }
  }
  return histogram;
}
