import {
  applyExchangeRates,
  type DisplayCurrency,
  type ExchangeRates,
  getMaxPriceBucket,
  getPerUsd,
  type HotelFilter,
  overlapsPriceRange,
  PRICE_STOPS,
  PriceAggregate,
} from '@nightpin/core';
import type { HotelTable } from './hotelTable';
import { hasHistograms, NodeHistograms } from './nodeHistograms';
import { PriceFloors } from './priceFloors';
import { isLeaf, type Quadtree, type TreeNode } from './quadtree';
import { forEachInSlices } from './timeSlicing';

const EMPTY_BUCKET_PRICES = PRICE_STOPS.map(() => Infinity);

interface PriceSources {
  table: HotelTable;
  tree: Quadtree;
  exchangeRates: ExchangeRates;
}

/** The prices of hotels and tree nodes in one display currency. */
export class PriceIndex {
  private readonly table: HotelTable;
  private readonly displayCurrencyCode: number;
  private readonly displayPerUsd: number;
  /** By the table's currency code; NaN without an exchange rate. */
  private readonly perUsdByCode: Float64Array;
  private readonly lowestPrices: Float64Array;
  private readonly highestPrices: Float64Array;
  private readonly floors: PriceFloors;
  private readonly histograms: NodeHistograms;

  private constructor({ table, tree, exchangeRates }: PriceSources, currency: DisplayCurrency) {
    this.table = table;
    this.displayCurrencyCode = table.currencies.findCode(currency) ?? -1;
    this.displayPerUsd = getPerUsd(currency, exchangeRates) ?? NaN;
    this.perUsdByCode = Float64Array.from(table.currencies.values, from =>
      from === null ? NaN : (getPerUsd(from, exchangeRates) ?? NaN),
    );
    this.lowestPrices = new Float64Array(tree.nodes.length);
    this.highestPrices = new Float64Array(tree.nodes.length);
    this.floors = new PriceFloors(tree.nodes.length);
    this.histograms = new NodeHistograms(tree.nodes);
  }

  static async build(sources: PriceSources, currency: DisplayCurrency): Promise<PriceIndex> {
    const index = new PriceIndex(sources, currency);
    await forEachInSlices(sources.tree.nodes.toReversed(), node => {
      if (isLeaf(node)) index.storeLeafBounds(node);
      else index.storeParentBounds(node);
      if (hasHistograms(node)) index.storeHistograms(node);
    });
    return index;
  }

  /** NaN without a comparable price. */
  getMinPrice(row: number): number {
    return this.convertRate(row, this.table.getMinRate(row));
  }

  /** No hotel of the node whose range reaches `priceMin` has a lower minimum price. */
  getMinPriceBound(node: TreeNode, priceMin: number): number {
    return Math.max(this.getLowestPrice(node), this.floors.getFloor(node, priceMin));
  }

  /** False without a comparable price. */
  isRowInRange(row: number, filter: HotelFilter): boolean {
    return overlapsPriceRange(this.getMinPrice(row), this.getMaxPrice(row), filter);
  }

  /** False only if no hotel of the node is in the filter's price range. */
  isNodeInRange(node: TreeNode, filter: HotelFilter): boolean {
    return overlapsPriceRange(this.getLowestPrice(node), this.getHighestPrice(node), filter);
  }

  addRowTo(aggregate: PriceAggregate, row: number): void {
    const minPrice = this.getMinPrice(row);
    if (!Number.isNaN(minPrice)) aggregate.addHotel(minPrice, this.getMaxPrice(row));
  }

  addNodeTo(aggregate: PriceAggregate, node: TreeNode): void {
    if (hasHistograms(node)) {
      aggregate.lowestPrice = Math.min(aggregate.lowestPrice, this.getLowestPrice(node));
      this.histograms.addNodeTo(aggregate, node);
    } else {
      for (let row = node.start; row < node.end; row++) this.addRowTo(aggregate, row);
    }
  }

  private getMaxPrice(row: number): number {
    return this.convertRate(row, this.table.getMaxRate(row));
  }

  /** Infinity when no hotel of the node has a comparable price. */
  private getLowestPrice(node: TreeNode): number {
    return this.lowestPrices[node.index] ?? Infinity;
  }

  private getHighestPrice(node: TreeNode): number {
    return this.highestPrices[node.index] ?? -Infinity;
  }

  /** Core's `convertAmount`, without its lookups by currency name. */
  private convertRate(row: number, rate: number): number {
    const code = this.table.getCurrencyCode(row);
    if (code === this.displayCurrencyCode) return rate;
    return applyExchangeRates(rate, this.perUsdByCode[code] ?? NaN, this.displayPerUsd);
  }

  private storeLeafBounds(node: TreeNode): void {
    const lowestByBucket = EMPTY_BUCKET_PRICES.slice();
    let lowest = Infinity;
    let highest = -Infinity;
    for (let row = node.start; row < node.end; row++) {
      const minPrice = this.getMinPrice(row);
      if (Number.isNaN(minPrice)) continue;
      const maxPrice = this.getMaxPrice(row);
      const bucket = getMaxPriceBucket(maxPrice);
      if (minPrice < (lowestByBucket[bucket] ?? Infinity)) lowestByBucket[bucket] = minPrice;
      if (minPrice < lowest) lowest = minPrice;
      if (maxPrice > highest) highest = maxPrice;
    }
    this.lowestPrices[node.index] = lowest;
    this.highestPrices[node.index] = highest;
    this.floors.storeLeaf(node, lowestByBucket);
  }

  private storeParentBounds(node: TreeNode): void {
    const { index, children } = node;
    this.lowestPrices[index] = Math.min(...children.map(child => this.getLowestPrice(child)));
    this.highestPrices[index] = Math.max(...children.map(child => this.getHighestPrice(child)));
    for (const child of children) this.floors.addChild(node, child);
  }

  private storeHistograms(node: TreeNode): void {
    const aggregate = new PriceAggregate();
    for (const part of isLeaf(node) ? [node] : node.children) this.addNodeTo(aggregate, part);
    this.histograms.storeNode(node, aggregate);
  }
}
