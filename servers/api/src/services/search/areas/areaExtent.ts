import {
  type BBox,
  clampNumber,
  normalizeBBox,
  type Position,
  wrapLongitude,
} from '@nightpin/core';

interface PopulatedPosition extends Position {
  population: number;
}

interface WeightedValue {
  value: number;
  weight: number;
}

/** Outliers hold at most this share of the population on each side. */
const MAX_OUTLIER_SHARE = 0.07;
/** A gap separates outliers when it exceeds both this share of the core's span and the minimum. */
const MIN_GAP_SHARE = 0.12;
const MIN_GAP_DEGREES = 1;
const PADDING_SHARE = 0.04;
const MIN_PADDING_DEGREES = 0.08;
const MAX_PADDING_DEGREES = 1;

function findQuantileIndex(sorted: WeightedValue[], share: number): number {
  let remainingWeight = share * sorted.reduce((sum, { weight }) => sum + weight, 0);
  return sorted.findIndex(({ weight }) => (remainingWeight -= weight) < 0);
}

/** Returns the last of `values` that precedes a gap wider than `maxGap`. */
function findEdge(values: number[], maxGap: number): number {
  return values.reduce((edge, value) => (Math.abs(value - edge) > maxGap ? edge : value));
}

function findRange(
  cities: PopulatedPosition[],
  getValue: (city: Position) => number,
): [min: number, max: number] {
  const sorted = cities
    .map(city => ({ value: getValue(city), weight: city.population + 1 }))
    .sort((a, b) => a.value - b.value);
  const values = sorted.map(({ value }) => value);
  const lowerValues = values.slice(0, findQuantileIndex(sorted, MAX_OUTLIER_SHARE) + 1).reverse();
  const upperValues = values.slice(findQuantileIndex(sorted, 1 - MAX_OUTLIER_SHARE));
  const coreSpan = findEdge(upperValues, 0) - findEdge(lowerValues, 0);
  const maxGap = Math.max(MIN_GAP_DEGREES, coreSpan * MIN_GAP_SHARE);
  const [min, max] = [findEdge(lowerValues, maxGap), findEdge(upperValues, maxGap)];
  const padding = clampNumber(
    (max - min) * PADDING_SHARE,
    MIN_PADDING_DEGREES,
    MAX_PADDING_DEGREES,
  );
  return [min - padding, max + padding];
}

/**
 * The box around an area's cities, without small groups far from the rest (Hawaii, the Azores).
 * Longitudes are measured from `origin`, a position in the area, so the box may cross the
 * antimeridian.
 */
export function computeAreaExtent(origin: Position, cities: PopulatedPosition[]): BBox {
  const getOffset = ({ lng }: Position): number => wrapLongitude(lng - origin.lng);
  const [west, east] = findRange(cities, getOffset);
  const mainland = cities.filter(city => getOffset(city) >= west && getOffset(city) <= east);
  const [south, north] = findRange(mainland, city => city.lat);
  return normalizeBBox([origin.lng + west, south, origin.lng + east, north]);
}
