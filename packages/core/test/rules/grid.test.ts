import fc from 'fast-check';
import { expect, test } from 'vitest';
import { chooseGrid, getCellIndex, getGridX, getGridY, WORLD_BBOX } from '../../src';
import { anchoredBBoxArbitrary } from '../support/arbitraries';

function countCells(grid) {
  return grid.columnCount * grid.rowCount;
}

test('a view is covered by more than 20 and at most 80 cells', () => {
  fc.assert(
    fc.property(anchoredBBoxArbitrary, bbox => {
      expect(countCells(chooseGrid(bbox))).toBeGreaterThan(20);
      expect(countCells(chooseGrid(bbox))).toBeLessThanOrEqual(80);
    }),
  );
});

test('the corners of a box fall in cells of its grid', () => {
  fc.assert(
    fc.property(anchoredBBoxArbitrary, bbox => {
      const [west, south, east, north] = bbox;
      const grid = chooseGrid(bbox);
      expect(getCellIndex(grid, getGridX(west), getGridY(north))).toBe(0);
      expect(getCellIndex(grid, getGridX(east), getGridY(south))).toBeLessThan(countCells(grid));
    }),
  );
});

test('the world, poles included, is 8 by 8 cells', () => {
  expect(chooseGrid(WORLD_BBOX)).toMatchObject({ columnCount: 8, rowCount: 8 });
});

test('a box without extent is one cell', () => {
  expect(countCells(chooseGrid([2, 48, 2, 48]))).toBe(1);
});
