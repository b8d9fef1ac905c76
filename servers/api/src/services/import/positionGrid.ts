import { EARTH_RADIUS_METRES, type Position } from '@nightpin/core';

export interface PositionGrid<Item> {
  /** Distances use a flat projection around `centre`, which is accurate over tens of kilometres. */
  visitWithin: (
    centre: Position,
    radiusMetres: number,
    visit: (item: Item, distanceMetres: number) => void,
  ) => void;
}

const CELLS_PER_DEGREE = 4;
const COLUMN_COUNT = 360 * CELLS_PER_DEGREE;
const METRES_PER_DEGREE = (EARTH_RADIUS_METRES * Math.PI) / 180;

function getCellIndex(degrees: number): number {
  return Math.floor(degrees * CELLS_PER_DEGREE);
}

function getCellKey(row: number, column: number): number {
  return row * COLUMN_COUNT + ((column + COLUMN_COUNT) % COLUMN_COUNT);
}

export function createPositionGrid<Item extends Position>(items: Item[]): PositionGrid<Item> {
  const cells = new Map<number, Item[]>();
  for (const item of items) {
    const key = getCellKey(getCellIndex(item.lat), getCellIndex(item.lng));
    const cell = cells.get(key);
    if (cell) cell.push(item);
    else cells.set(key, [item]);
  }

  return {
    visitWithin({ lat, lng }, radiusMetres, visit) {
      const lngScale = Math.cos((lat * Math.PI) / 180);
      const latRadius = radiusMetres / METRES_PER_DEGREE;
      const lngRadius = Math.min(180, latRadius / lngScale);
      const lastRow = getCellIndex(lat + latRadius);
      const lastColumn = getCellIndex(lng + lngRadius);
      for (let row = getCellIndex(lat - latRadius); row <= lastRow; row++) {
        for (let column = getCellIndex(lng - lngRadius); column <= lastColumn; column++) {
          for (const item of cells.get(getCellKey(row, column)) ?? []) {
            const lngGap = Math.abs(item.lng - lng);
            const x = Math.min(lngGap, 360 - lngGap) * lngScale;
            const y = item.lat - lat;
            const distanceMetres = Math.sqrt(x * x + y * y) * METRES_PER_DEGREE;
            if (distanceMetres <= radiusMetres) visit(item, distanceMetres);
          }
        }
      }
    },
  };
}
