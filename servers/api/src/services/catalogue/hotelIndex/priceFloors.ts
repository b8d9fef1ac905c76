import { getMaxPriceBucket, PRICE_STOPS } from '@nightpin/core';
import type { TreeNode } from './quadtree';

const STOP_COUNT = PRICE_STOPS.length;
// A floor takes one byte, in 128ths of its stop. A power of two keeps the products exact.
const UNITS = Float64Array.from(PRICE_STOPS, stop => stop / 128);
const MAX_UNIT_COUNT = 255;

/**
 * For each node and price stop, a lower bound of the minimum prices of the hotels whose maximum
 * reaches the stop. Without it, the price order under a `priceMin` opens every node with a cheap hotel.
 */
export class PriceFloors {
  private readonly unitCounts: Uint8Array;

  constructor(nodeCount: number) {
    this.unitCounts = new Uint8Array(nodeCount * STOP_COUNT).fill(MAX_UNIT_COUNT);
  }

  getFloor(node: TreeNode, priceMin: number): number {
    const stop = getMaxPriceBucket(priceMin);
    return this.getUnitCount(node, stop) * (UNITS[stop] ?? 0);
  }

  /** `lowestPrices` has the lowest minimum price of the leaf for each bucket of maximum prices. */
  storeLeaf(node: TreeNode, lowestPrices: number[]): void {
    let lowestPrice = Infinity;
    for (let stop = STOP_COUNT - 1; stop > 0; stop--) {
      lowestPrice = Math.min(lowestPrice, lowestPrices[stop] ?? Infinity);
      this.lowerUnitCount(node, stop, Math.floor(lowestPrice / (UNITS[stop] ?? 0)));
    }
  }

  addChild(node: TreeNode, child: TreeNode): void {
    for (let stop = 1; stop < STOP_COUNT; stop++) {
      this.lowerUnitCount(node, stop, this.getUnitCount(child, stop));
    }
  }

  private getUnitCount(node: TreeNode, stop: number): number {
    return this.unitCounts[node.index * STOP_COUNT + stop] ?? 0;
  }

  private lowerUnitCount(node: TreeNode, stop: number, unitCount: number): void {
    if (unitCount < this.getUnitCount(node, stop)) {
      this.unitCounts[node.index * STOP_COUNT + stop] = unitCount;
    }
  }
}
