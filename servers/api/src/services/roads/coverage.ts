import type { BBox, Position } from '@nightpin/core';

/**
 * An extract's node count in each cell of a grid. Its header's bounding box is unsuitable: it is
 * optional, and that of a merged extract spans everything between its regions.
 */
export type Coverage = Map<number, number>;

const CELLS_PER_DEGREE = 50;
const COLUMN_COUNT = 360 * CELLS_PER_DEGREE + 1;
/** Sparser cells hold only the ferry lines and borders that extend beyond an extract. */
const MIN_COVERED_NODE_COUNT = 200;
/** A cell is dropped if it keeps less than this share of its nodes. */
const MIN_RETAINED_SHARE = 0.1;
/** Cells that are further apart are described as separate areas. */
const AREA_GAP_DEGREES = 1;

export function addNode(coverage: Coverage, { lat, lng }: Position): void {
  const row = Math.floor((lat + 90) * CELLS_PER_DEGREE);
  const cellId = row * COLUMN_COUNT + Math.floor((lng + 180) * CELLS_PER_DEGREE);
  coverage.set(cellId, (coverage.get(cellId) ?? 0) + 1);
}

function getCellBBox(cellId: number): BBox {
  const west = (cellId % COLUMN_COUNT) / CELLS_PER_DEGREE - 180;
  const south = Math.floor(cellId / COLUMN_COUNT) / CELLS_PER_DEGREE - 90;
  return [west, south, west + 1 / CELLS_PER_DEGREE, south + 1 / CELLS_PER_DEGREE];
}

function areNearby(first: BBox, second: BBox): boolean {
  const lngGap = Math.max(first[0] - second[2], second[0] - first[2]);
  const latGap = Math.max(first[1] - second[3], second[1] - first[3]);
  return Math.max(lngGap, latGap) < AREA_GAP_DEGREES;
}

function mergeBBoxes(first: BBox, second: BBox): BBox {
  return [
    Math.min(first[0], second[0]),
    Math.min(first[1], second[1]),
    Math.max(first[2], second[2]),
    Math.max(first[3], second[3]),
  ];
}

/** The areas that `coverage` includes and `replacement` does not. */
export function findDroppedAreas(coverage: Coverage, replacement: Coverage): BBox[] {
  const maxNodeCount = [...coverage.values()].reduce((max, count) => Math.max(max, count), 0);
  const minNodeCount = Math.min(MIN_COVERED_NODE_COUNT, maxNodeCount * MIN_RETAINED_SHARE);
  let areas: BBox[] = [];
  for (const [cellId, nodeCount] of coverage) {
    const isRetained = (replacement.get(cellId) ?? 0) >= nodeCount * MIN_RETAINED_SHARE;
    if (nodeCount < minNodeCount || isRetained) continue;
    const cell = getCellBBox(cellId);
    const mergedArea = areas.filter(area => areNearby(area, cell)).reduce(mergeBBoxes, cell);
    areas = [...areas.filter(area => !areNearby(area, cell)), mergedArea];
  }
  return areas;
}

export function findCoveredAreas(coverage: Coverage): BBox[] {
  return findDroppedAreas(coverage, new Map());
}

export function formatAreas(areas: BBox[]): string {
  return areas
    .map(area => area.map(degrees => degrees.toFixed(2)))
    .map(
      ([west, south, east, north]) => `latitude ${south} to ${north}, longitude ${west} to ${east}`,
    )
    .join('; ');
}
