import { FINEST_GRID_LEVEL, PositionAggregate, STAR_LEVELS } from '@nightpin/core';
import type { HotelTable } from './hotelTable';
import { NodeBounds } from './nodeBounds';
import {
  createRowLayout,
  getSharedLevel,
  partitionByQuadrant,
  partitionRows,
  type RowLayout,
  type RowRange,
} from './rowLayout';
import { forEachInSlices } from './timeSlicing';

const MAX_LEAF_SIZE = 128;

/** Hotels of one star level that share a grid cell: the table's rows from `start` up to `end`. */
export interface TreeNode {
  /** The node's index in `Quadtree.nodes`. */
  index: number;
  stars: number | null;
  start: number;
  end: number;
  /** The finest grid level at which the hotels share a cell. */
  level: number;
  children: TreeNode[];
  positions: PositionAggregate;
  /** No hotel of the node has a higher rating score. -Infinity when none is rated. */
  ratingScoreBound: number;
}

/** One tree for each star level, so that a star filter is a choice of roots. */
export interface Quadtree extends Pick<RowLayout, 'gridY'> {
  roots: TreeNode[];
  /** Every node, parents before their children. */
  nodes: TreeNode[];
  bounds: NodeBounds;
}

export function isLeaf(node: TreeNode): boolean {
  return node.children.length === 0;
}

function aggregateNode(node: TreeNode, table: HotelTable): void {
  for (const child of node.children) {
    node.positions.addAggregate(child.positions);
    node.ratingScoreBound = Math.max(node.ratingScoreBound, child.ratingScoreBound);
  }
  if (!isLeaf(node)) return;
  for (let row = node.start; row < node.end; row++) {
    node.positions.addHotel(table.getId(row), table.getLat(row), table.getLng(row));
    const score = table.getRatingScore(row);
    if (score > node.ratingScoreBound) node.ratingScoreBound = score;
  }
}

/** Builds the trees, and reorders `table` so that the rows of each node are consecutive. */
export async function buildQuadtree(table: HotelTable): Promise<Quadtree> {
  const layout = await createRowLayout(table);
  const nodes: TreeNode[] = [];

  function addNodes(stars: number | null, ranges: RowRange[]): TreeNode[] {
    const firstIndex = nodes.length;
    for (const [start, end] of ranges) {
      if (start === end) continue;
      nodes.push({
        index: nodes.length,
        stars,
        start,
        end,
        level: getSharedLevel(layout, [start, end]),
        children: [],
        positions: new PositionAggregate(),
        ratingScoreBound: -Infinity,
      });
    }
    return nodes.slice(firstIndex);
  }

  let remaining: RowRange = [0, table.rowCount];
  await forEachInSlices([null, ...STAR_LEVELS], stars => {
    const hasStars = (row: number): boolean =>
      table.getStars(layout.sourceRows[row] ?? 0) === stars;
    const [matching, others] = partitionRows(layout, remaining, hasStars);
    addNodes(stars, [matching]);
    remaining = others;
  });
  const roots = nodes.slice();

  // Breadth first: the iteration also reaches the children that it appends.
  await forEachInSlices(nodes, node => {
    const { stars, start, end, level } = node;
    if (end - start <= MAX_LEAF_SIZE || level === FINEST_GRID_LEVEL) return;
    node.children = addNodes(stars, partitionByQuadrant(layout, [start, end], level));
  });

  await table.reorderRows(layout.sourceRows);
  const bounds = new NodeBounds(nodes.length);
  await forEachInSlices(nodes.toReversed(), node => {
    aggregateNode(node, table);
    bounds.storeNode(node.index, node.positions);
  });
  return { roots, nodes, bounds, gridY: layout.gridY };
}

/** Keeps the bounds above `row` valid for its new score. A lower score leaves them valid as is. */
export function raiseRatingScoreBounds(nodes: TreeNode[], row: number, score: number): void {
  const node = nodes.find(({ start, end }) => start <= row && row < end);
  if (!node) return;
  if (score > node.ratingScoreBound) node.ratingScoreBound = score;
  raiseRatingScoreBounds(node.children, row, score);
}
