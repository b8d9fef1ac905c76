import {
  EARTH_RADIUS_METRES,
  getDistanceMetres,
  type Position,
  type PositionAggregate,
  type SortOrder,
} from '@nightpin/core';
import type { HotelTable } from './hotelTable';
import type { PriceIndex } from './priceIndex';
import type { TreeNode } from './quadtree';

/** An order of hotels by ascending key. An unknown value has the key Infinity. */
export interface Ranking {
  getKey: (row: number) => number;
  /** No hotel of the node has a lower key. */
  getLowerBound: (node: TreeNode) => number;
}

const RADIANS_PER_DEGREE = Math.PI / 180;
// Covers rounding errors, which reach decimetres near the antipode.
const DISTANCE_MARGIN_METRES = 1;

function getHaversine(degrees: number): number {
  return Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
}

/** The haversine formula with each term at its minimum over the bounds. */
function getDistanceLowerBound({ lat, lng }: Position, bounds: PositionAggregate): number {
  const { west, south, east, north } = bounds;
  const latTerm = getHaversine(Math.max(0, south - lat, lat - north));
  const lngTerm =
    west <= lng && lng <= east ? 0 : Math.min(getHaversine(west - lng), getHaversine(east - lng));
  const cosProduct =
    Math.cos(lat * RADIANS_PER_DEGREE) * Math.cos(Math.max(-south, north) * RADIANS_PER_DEGREE);
  const angle = 2 * Math.asin(Math.min(1, Math.sqrt(latTerm + cosProduct * lngTerm)));
  return angle * EARTH_RADIUS_METRES - DISTANCE_MARGIN_METRES;
}

function toKey(value: number): number {
  return Number.isNaN(value) ? Infinity : value;
}

/** The order of core's `sortHotels`, over rows and nodes. */
export function createRanking(
  order: SortOrder,
  table: HotelTable,
  prices: PriceIndex,
  origin: Position,
): Ranking {
  switch (order) {
    case 'price':
      return {
        getKey: row => toKey(prices.getMinPrice(row)),
        getLowerBound: node => prices.getLowestPrice(node),
      };
    case 'rating':
      return {
        getKey: row => toKey(-table.getRatingScore(row)),
        getLowerBound: node => -node.ratingScoreBound,
      };
    case 'distance':
      return {
        getKey: row => getDistanceMetres(origin, table.getPosition(row)),
        getLowerBound: node => getDistanceLowerBound(origin, node.positions),
      };
  }
}
