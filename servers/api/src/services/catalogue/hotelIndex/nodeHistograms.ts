import { PRICE_STOPS, type PriceAggregate } from '@nightpin/core';
import type { TreeNode } from './quadtree';

// Smaller nodes are too many to keep histograms for, and are quick to scan.
const MIN_NODE_SIZE = 512;
const BUCKET_COUNT = PRICE_STOPS.length;

export function hasHistograms({ start, end }: TreeNode): boolean {
  return end - start >= MIN_NODE_SIZE;
}

/** The two price histograms of each large node, side by side in one typed array. */
export class NodeHistograms {
  private readonly offsets: Uint32Array;
  private readonly counts: Uint32Array;
  private nextOffset = 0;

  constructor(nodes: TreeNode[]) {
    this.offsets = new Uint32Array(nodes.length);
    this.counts = new Uint32Array(nodes.filter(hasHistograms).length * 2 * BUCKET_COUNT);
  }

  storeNode(node: TreeNode, { minHistogram, maxHistogram }: PriceAggregate): void {
    this.offsets[node.index] = this.nextOffset;
    this.counts.set([...minHistogram, ...maxHistogram], this.nextOffset);
    this.nextOffset += 2 * BUCKET_COUNT;
  }

  addNodeTo({ minHistogram, maxHistogram }: PriceAggregate, node: TreeNode): void {
    const offset = this.offsets[node.index] ?? 0;
    this.addCountsTo(minHistogram, offset);
    this.addCountsTo(maxHistogram, offset + BUCKET_COUNT);
  }

  private addCountsTo(histogram: number[], offset: number): void {
    for (let bucket = 0; bucket < BUCKET_COUNT; bucket++) {
      histogram[bucket] = (histogram[bucket] ?? 0) + (this.counts[offset + bucket] ?? 0);
    }
  }
}
