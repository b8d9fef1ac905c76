import { FINEST_GRID_LEVEL, getGridX, getGridY } from '@nightpin/core';
import type { HotelTable } from './hotelTable';
import { forEachRowRange } from './timeSlicing';

/** An order of the table's rows, with the finest grid coordinates of each. */
export interface RowLayout {
  sourceRows: Uint32Array;
  gridX: Uint32Array;
  gridY: Uint32Array;
}

export type RowRange = [start: number, end: number];

export async function createRowLayout(table: HotelTable): Promise<RowLayout> {
  const sourceRows = new Uint32Array(table.rowCount);
  const gridX = new Uint32Array(table.rowCount);
  const gridY = new Uint32Array(table.rowCount);
  await forEachRowRange(table.rowCount, (start, end) => {
    for (let row = start; row < end; row++) {
      sourceRows[row] = row;
      gridX[row] = getGridX(table.getLng(row));
      gridY[row] = getGridY(table.getLat(row));
    }
  });
  return { sourceRows, gridX, gridY };
}

function swapValues(values: Uint32Array, first: number, second: number): void {
  const firstValue = values[first] ?? 0;
  values[first] = values[second] ?? 0;
  values[second] = firstValue;
}

/** Moves the rows that satisfy `isFirst` to the front of the range, and returns the two parts. */
export function partitionRows(
  layout: RowLayout,
  [start, end]: RowRange,
  isFirst: (row: number) => boolean,
): [RowRange, RowRange] {
  let boundary = start;
  for (let row = start; row < end; row++) {
    if (!isFirst(row)) continue;
    swapValues(layout.sourceRows, row, boundary);
    swapValues(layout.gridX, row, boundary);
    swapValues(layout.gridY, row, boundary);
    boundary++;
  }
  return [
    [start, boundary],
    [boundary, end],
  ];
}

/** The finest grid level at which all rows of the range are in one cell. */
export function getSharedLevel({ gridX, gridY }: RowLayout, [start, end]: RowRange): number {
  const firstX = gridX[start] ?? 0;
  const firstY = gridY[start] ?? 0;
  let differingBits = 0;
  for (let row = start; row < end; row++) {
    differingBits |= ((gridX[row] ?? 0) ^ firstX) | ((gridY[row] ?? 0) ^ firstY);
  }
  return FINEST_GRID_LEVEL - (32 - Math.clz32(differingBits));
}

/** Groups rows that share a cell of `level` by the quarter of that cell they are in. */
export function partitionByQuadrant(layout: RowLayout, range: RowRange, level: number): RowRange[] {
  const bit = 1 << (FINEST_GRID_LEVEL - level - 1);
  const bisect = (part: RowRange, coordinates: Uint32Array): RowRange[] =>
    partitionRows(layout, part, row => ((coordinates[row] ?? 0) & bit) === 0);
  return bisect(range, layout.gridY).flatMap(half => bisect(half, layout.gridX));
}
