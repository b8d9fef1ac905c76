import {
  EARTH_RADIUS_METRES,
  getDistanceMetres,
  type HotelFilter,
  type Position,
  type PositionAggregate,
  RADIANS_PER_DEGREE,
  type SortOrder,
} from '@nightpin/core';
import type { HotelTable } from './hotelTable';
import type { PriceIndex } from './priceIndex';
import type { TreeNode } from './quadtree';

/** An order of hotels by ascending key. An unknown value has the key Infinity. */
interface Ranking {
  getKey: (row: number) => number;
  /** At most the row's key, and cheap to compute. */
  getRowLowerBound: (row: number) => number;
  /** No hotel of the node has a lower key. */
  getNodeLowerBound: (node: TreeNode) => number;
}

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

// Rankings are classes because V8 inlines methods into the scan of a leaf, but not closures.

class PriceRanking implements Ranking {
  private readonly prices: PriceIndex;
  private readonly priceMin: number;

  constructor(prices: PriceIndex, priceMin: number) {
    this.prices = prices;
    this.priceMin = priceMin;
  }

  getKey(row: number): number {
    return toKey(this.prices.getMinPrice(row));
  }

  getRowLowerBound(row: number): number {
    return this.getKey(row);
  }

  getNodeLowerBound(node: TreeNode): number {
    return this.prices.getMinPriceBound(node, this.priceMin);
  }
}

class RatingRanking implements Ranking {
  private readonly table: HotelTable;

  constructor(table: HotelTable) {
    this.table = table;
  }

  getKey(row: number): number {
    return toKey(-this.table.getRatingScore(row));
  }

  getRowLowerBound(row: number): number {
    return this.getKey(row);
  }

  getNodeLowerBound(node: TreeNode): number {
    return -node.ratingScoreBound;
  }
}

class DistanceRanking implements Ranking {
  private readonly table: HotelTable;
  private readonly origin: Position;

  constructor(table: HotelTable, { lat, lng }: Position) {
    this.table = table;
    this.origin = { lat, lng };
  }

  getKey(row: number): number {
    return getDistanceMetres(this.origin, this.table.getPosition(row));
  }

  getRowLowerBound(row: number): number {
    const latDelta = Math.abs(this.table.getLat(row) - this.origin.lat);
    return latDelta * RADIANS_PER_DEGREE * EARTH_RADIUS_METRES - DISTANCE_MARGIN_METRES;
  }

  getNodeLowerBound(node: TreeNode): number {
    return getDistanceLowerBound(this.origin, node.positions);
  }
}

/** The order of core's `sortHotels`, over rows and nodes. */
export function createRanking(
  order: SortOrder,
  table: HotelTable,
  prices: PriceIndex,
  { origin, filter }: { origin: Position; filter: HotelFilter },
): Ranking {
  switch (order) {
    case 'price':
      return new PriceRanking(prices, filter.priceMin);
    case 'rating':
      return new RatingRanking(table);
    case 'distance':
      return new DistanceRanking(table, origin);
  }
}
