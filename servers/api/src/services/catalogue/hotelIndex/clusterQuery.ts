import {
  type BBox,
  chooseGrid,
  type Cluster,
  createClusterBuilder,
  type DisplayCurrency,
  getGridX,
  type GroupAggregate,
} from '@nightpin/core';
import { visitBox } from './boxQuery';
import { isLeaf, type TreeNode } from './quadtree';
import type { CatalogueSnapshot } from './snapshot';

/** Clusters every hotel in `bbox`. A node that lies in one cell is added without visiting its rows. */
export function listClusters(
  snapshot: CatalogueSnapshot,
  bbox: BBox,
  currency: DisplayCurrency,
): Cluster[] {
  const { table, tree } = snapshot;
  const prices = snapshot.prices[currency];
  const grid = chooseGrid(bbox);
  const builder = createClusterBuilder(grid);

  function getGroup(row: number): GroupAggregate {
    return builder.getGroup(getGridX(table.getLng(row)), tree.gridY[row] ?? 0, table.getStars(row));
  }

  function visitRow(row: number): void {
    const group = getGroup(row);
    group.positions.addHotel(table.getId(row), table.getLat(row), table.getLng(row));
    prices.addRowTo(group.prices, row);
  }

  function visitNode(node: TreeNode): void {
    if (node.level >= grid.level) {
      const group = getGroup(node.start);
      group.positions.addAggregate(node.positions);
      prices.addNodeTo(group.prices, node);
    } else if (isLeaf(node)) {
      for (let row = node.start; row < node.end; row++) visitRow(row);
    } else {
      node.children.forEach(visitNode);
    }
  }

  visitBox(snapshot, bbox, { visitNode, visitRow });
  return builder.listClusters();
}
