import { type BBox, containsPosition } from '@nightpin/core';
import { isLeaf, type TreeNode } from './quadtree';
import type { CatalogueSnapshot } from './snapshot';

type SpatialIndex = Pick<CatalogueSnapshot, 'table' | 'tree'>;

interface BoxVisitor {
  /** Receives each largest node whose hotels are all in the box. */
  visitNode: (node: TreeNode) => void;
  /** Receives each other hotel in the box. */
  visitRow: (row: number) => void;
}

export function intersectsNode(bbox: BBox, { positions }: TreeNode): boolean {
  if (positions.north < bbox[1] || positions.south > bbox[3]) return false;
  const reachesWest = positions.east >= bbox[0];
  const reachesEast = positions.west <= bbox[2];
  return bbox[0] <= bbox[2] ? reachesWest && reachesEast : reachesWest || reachesEast;
}

export function containsNode(bbox: BBox, { positions }: TreeNode): boolean {
  if (positions.south < bbox[1] || positions.north > bbox[3]) return false;
  const isWithinWest = positions.west >= bbox[0];
  const isWithinEast = positions.east <= bbox[2];
  return bbox[0] <= bbox[2] ? isWithinWest && isWithinEast : isWithinWest || isWithinEast;
}

/** Visits every hotel in `bbox` once, by whole nodes where it can. */
export function visitBox({ table, tree }: SpatialIndex, bbox: BBox, visitor: BoxVisitor): void {
  const pending = tree.roots.slice();
  for (let node = pending.pop(); node; node = pending.pop()) {
    if (!intersectsNode(bbox, node)) continue;
    if (containsNode(bbox, node)) {
      visitor.visitNode(node);
    } else if (isLeaf(node)) {
      for (let row = node.start; row < node.end; row++) {
        if (containsPosition(bbox, table.getPosition(row))) visitor.visitRow(row);
      }
    } else {
      pending.push(...node.children);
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

export function listRows(index: SpatialIndex, bbox: BBox): number[] {
  const rows: number[] = [];
  visitBox(index, bbox, {
    visitNode(node) {
      for (let row = node.start; row < node.end; row++) rows.push(row);
    },
    visitRow: row => rows.push(row),
  });
  return rows;
}
