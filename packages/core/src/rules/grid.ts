import type { BBox } from '../schemas';
import { clampNumber } from './geometry';
import { projectLatitude } from './mercator';

/** Level `n` divides the Web Mercator square into 2^n by 2^n cells. The finest are 2.4 m wide. */
export const FINEST_GRID_LEVEL = 24;

// Three orders of 100 rows and a single hotel in every cell would allow 100 cells within the limit
// of 500 entries, but the histograms of that many would take a reply past 45 kB compressed.
const MAX_CELLS = 80;
const FINEST_GRID_SIZE = 2 ** FINEST_GRID_LEVEL;

/** The cells of one level that a box touches. */
export interface Grid {
  level: number;
  firstColumn: number;
  firstRow: number;
  columnCount: number;
  rowCount: number;
}

function toGridCoordinate(fraction: number): number {
  return clampNumber(Math.floor(fraction * FINEST_GRID_SIZE), 0, FINEST_GRID_SIZE - 1);
}

/** The column at the finest level, counted from the antimeridian eastwards. */
export function getGridX(lng: number): number {
  return toGridCoordinate(lng / 360 + 0.5);
}

/** The row at the finest level, counted from the north. Polar positions fall in the outer rows. */
export function getGridY(lat: number): number {
  return toGridCoordinate(0.5 - projectLatitude(lat) / 360);
}

function createGrid([west, south, east, north]: BBox, level: number): Grid {
  const shift = FINEST_GRID_LEVEL - level;
  const size = 1 << level;
  const firstColumn = getGridX(west) >> shift;
  const lastColumn = (getGridX(east) >> shift) + (west > east ? size : 0);
  const firstRow = getGridY(north) >> shift;
  return {
    level,
    firstColumn,
    firstRow,
    columnCount: Math.min(size, lastColumn - firstColumn + 1),
    rowCount: (getGridY(south) >> shift) - firstRow + 1,
  };
}

/** The finest grid that covers `bbox` with at most 80 cells. */
export function chooseGrid(bbox: BBox): Grid {
  let grid = createGrid(bbox, FINEST_GRID_LEVEL);
  while (grid.columnCount * grid.rowCount > MAX_CELLS) grid = createGrid(bbox, grid.level - 1);
  return grid;
}

/** Numbers the cells of `grid` row by row, from the north-west. */
export function getCellIndex(grid: Grid, gridX: number, gridY: number): number {
  const shift = FINEST_GRID_LEVEL - grid.level;
  const columnOffset = (gridX >> shift) - grid.firstColumn;
  const column = columnOffset < 0 ? columnOffset + (1 << grid.level) : columnOffset;
  return ((gridY >> shift) - grid.firstRow) * grid.columnCount + column;
}
