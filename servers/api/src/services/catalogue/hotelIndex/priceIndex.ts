import {
  type Converter,
  createConverter,
  type DisplayCurrency,
  type ExchangeRates,
  PriceAggregate,
} from '@nightpin/core';
import type { HotelTable } from './hotelTable';
import { isLeaf, type Quadtree, type TreeNode } from './quadtree';
import { forEachInSlices } from './timeSlicing';

// Smaller nodes are too many to keep histograms for, and are quick to scan.
const MIN_AGGREGATED_NODE_SIZE = 512;

/** The prices of hotels and tree nodes in one display currency. */
export class PriceIndex {
  private readonly table: HotelTable;
  /** By the table's currency code. */
  private readonly converters: (Converter | null)[];
  private readonly lowestPrices: Float64Array;
  private readonly highestPrices: Float64Array;
  private readonly aggregates = new Map<TreeNode, PriceAggregate>();

  private constructor(table: HotelTable, converters: (Converter | null)[], nodeCount: number) {
    this.table = table;
    this.converters = converters;
    this.lowestPrices = new Float64Array(nodeCount);
    this.highestPrices = new Float64Array(nodeCount);
  }

  static async build(
    table: HotelTable,
    tree: Quadtree,
    currency: DisplayCurrency,
    exchangeRates: ExchangeRates,
  ): Promise<PriceIndex> {
    const converters = table.currencies.values.map(from =>
      from === null ? null : createConverter(from, currency, exchangeRates),
    );
    const index = new PriceIndex(table, converters, tree.nodes.length);
    await forEachInSlices(tree.nodes.toReversed(), node => {
      index.storeBounds(node);
      if (node.positions.count >= MIN_AGGREGATED_NODE_SIZE) index.storeAggregate(node);
    });
    return index;
  }

  /** NaN without a comparable price. */
  getMinPrice(row: number): number {
    return this.converters[this.table.getCurrencyCode(row)]?.(this.table.getMinRate(row)) ?? NaN;
  }

  /** NaN without a comparable price. */
  getMaxPrice(row: number): number {
    return this.converters[this.table.getCurrencyCode(row)]?.(this.table.getMaxRate(row)) ?? NaN;
  }

  /** Infinity when no hotel of the node has a comparable price. */
  getLowestPrice(node: TreeNode): number {
    return this.lowestPrices[node.index] ?? Infinity;
  }

  /** -Infinity when no hotel of the node has a comparable price. */
  getHighestPrice(node: TreeNode): number {
    return this.highestPrices[node.index] ?? -Infinity;
  }

  addRowTo(aggregate: PriceAggregate, row: number): void {
    const minPrice = this.getMinPrice(row);
    if (!Number.isNaN(minPrice)) aggregate.addHotel(minPrice, this.getMaxPrice(row));
  }

  addNodeTo(aggregate: PriceAggregate, node: TreeNode): void {
    const stored = this.aggregates.get(node);
    if (stored) aggregate.addAggregate(stored);
    else for (let row = node.start; row < node.end; row++) this.addRowTo(aggregate, row);
  }

  private storeBounds(node: TreeNode): void {
    let lowest = Math.min(...node.children.map(child => this.getLowestPrice(child)));
    let highest = Math.max(...node.children.map(child => this.getHighestPrice(child)));
    if (isLeaf(node)) {
      for (let row = node.start; row < node.end; row++) {
        const minPrice = this.getMinPrice(row);
        const maxPrice = this.getMaxPrice(row);
        if (minPrice < lowest) lowest = minPrice;
        if (maxPrice > highest) highest = maxPrice;
      }
    }
    this.lowestPrices[node.index] = lowest;
    this.highestPrices[node.index] = highest;
  }

  private storeAggregate(node: TreeNode): void {
    const aggregate = new PriceAggregate();
    for (const part of isLeaf(node) ? [node] : node.children) this.addNodeTo(aggregate, part);
    this.aggregates.set(node, aggregate);
  }
}
