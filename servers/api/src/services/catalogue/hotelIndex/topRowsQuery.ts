import {
  type BBox,
  containsPosition,
  type DisplayCurrency,
  type HotelFilter,
  isFullPriceRange,
  matchesStars,
  type Position,
  type SortOrder,
} from '@nightpin/core';
import FlatQueue from 'flatqueue';
import { isLeaf, type TreeNode } from './quadtree';
import { createRanking } from './ranking';
import type { CatalogueSnapshot } from './snapshot';
import { TopRows } from './topRows';

export interface TopRowsQuery {
  bbox: BBox;
  currency: DisplayCurrency;
  filter: HotelFilter;
  origin: Position;
}

/**
 * The first `limit` matching rows in `order`, by best-first search: nodes are opened in the order
 * of their lower bounds, and a node that cannot improve on the rows found so far stays closed.
 * The returned rows are not sorted.
 */
export function listTopRows(
  snapshot: CatalogueSnapshot,
  { bbox, currency, filter, origin }: TopRowsQuery,
  order: SortOrder,
  limit: number,
): number[] {
  const { table, tree } = snapshot;
  const prices = snapshot.prices[currency];
  const ranking = createRanking(order, table, prices, { origin, filter });
  const acceptsAnyPrice = isFullPriceRange(filter);
  const topRows = new TopRows(limit);
  const queue = new FlatQueue<TreeNode>();

  function enqueueNode(node: TreeNode): void {
    if (!tree.bounds.intersectsBox(node.index, bbox)) return;
    if (!acceptsAnyPrice && !prices.isNodeInRange(node, filter)) return;
    const lowerBound = ranking.getNodeLowerBound(node);
    if (lowerBound <= topRows.getMaxKey()) queue.push(node, lowerBound);
  }

  function scanLeaf(node: TreeNode): void {
    const isInBox = tree.bounds.isWithinBox(node.index, bbox);
    for (let row = node.start; row < node.end; row++) {
      if (ranking.getRowLowerBound(row) > topRows.getMaxKey()) continue;
      if (!acceptsAnyPrice && !prices.isRowInRange(row, filter)) continue;
      if (!isInBox && !containsPosition(bbox, table.getPosition(row))) continue;
      const key = ranking.getKey(row);
      const id = table.getId(row);
      if (topRows.canAccept(key, id)) topRows.addRow(key, id, row);
    }
  }

  tree.roots.filter(root => matchesStars(root.stars, filter)).forEach(enqueueNode);
  while (queue.length > 0) {
    const lowerBound = queue.peekValue() ?? Infinity;
    const node = queue.pop();
    if (!node || !topRows.canAccept(lowerBound, node.positions.lowestId)) continue;
    if (isLeaf(node)) scanLeaf(node);
    else node.children.forEach(enqueueNode);
  }
  return topRows.listRows();
}
