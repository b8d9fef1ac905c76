import { type BBox, containsPosition } from '@nightpin/core';
import { isLeaf, type TreeNode } from './quadtree';
import type { CatalogueSnapshot } from './snapshot';

type SpatialIndex = Pick<CatalogueSnapshot, 'table' | 'tree'>;

interface BoxVisitor {
  /** Receives each largest node whose hotels are all in the box. */
  visitNode: (node: TreeNode) => void;
  /** Receives each other hotel in the box. */
  visitRow: (row: number) => void;
  /** Ends the traversal before the next node. */
  isFinished?: () => boolean;
}

/** Visits every hotel in `bbox` once, by whole nodes where it can. */
export function visitBox({ table, tree }: SpatialIndex, bbox: BBox, visitor: BoxVisitor): void {
  const pending = tree.roots.slice();
  for (let node = pending.pop(); node && !visitor.isFinished?.(); node = pending.pop()) {
    if (!tree.bounds.intersectsBox(node.index, bbox)) continue;
    if (tree.bounds.isWithinBox(node.index, bbox)) {
      visitor.visitNode(node);
    } else if (isLeaf(node)) {
      for (let row = node.start; row < node.end; row++) {
        if (containsPosition(bbox, table.getPosition(row))) visitor.visitRow(row);
      }
    } else {
      for (const child of node.children) pending.push(child);
    }
  }
}

export function countRows(index: SpatialIndex, bbox: BBox): number {
  let count = 0;
  visitBox(index, bbox, {
    visitNode: node => (count += node.positions.count),
    visitRow: () => count++,
  });
  return count;
}

/** Returns null if the box has more than `maxCount` hotels. */
export function listRows(index: SpatialIndex, bbox: BBox, maxCount: number): number[] | null {
  const rows: number[] = [];
  const isOverLimit = (): boolean => rows.length > maxCount;
  visitBox(index, bbox, {
    visitNode(node) {
      for (let row = node.start; row < node.end && !isOverLimit(); row++) rows.push(row);
    },
    visitRow: row => rows.push(row),
    isFinished: isOverLimit,
  });
  return isOverLimit() ? null : rows;
}
