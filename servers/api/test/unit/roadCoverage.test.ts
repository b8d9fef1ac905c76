import { containsPosition } from '@nightpin/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  addNode,
  findCoveredAreas,
  findDroppedAreas,
  formatAreas,
} from '../../src/services/roads/coverage';

const monaco = { lat: 43.73, lng: 7.43, nodeCount: 5000 };
const berlin = { lat: 52.51, lng: 13.41, nodeCount: 5000 };
const helsinki = { lat: 60.17, lng: 24.95, nodeCount: 5000 };

const nodeGroups = fc.array(
  fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lng: fc.double({ min: -180, max: 180, noNaN: true }),
    nodeCount: fc.integer({ min: 1, max: 500 }),
  }),
);

function createCoverage(groups) {
  const coverage = new Map();
  for (const { nodeCount, ...position } of groups) {
    for (let index = 0; index < nodeCount; index++) addNode(coverage, position);
  }
  return coverage;
}

describe('findCoveredAreas', () => {
  it('joins neighbouring cells and separates distant regions', () => {
    const coverage = createCoverage([monaco, { ...monaco, lng: 7.45 }, helsinki]);

    expect(formatAreas(findCoveredAreas(coverage))).toBe(
      'latitude 43.72 to 43.74, longitude 7.42 to 7.46; latitude 60.16 to 60.18, longitude 24.94 to 24.96',
    );
  });
});

describe('findDroppedAreas', () => {
  it('finds none when the replacement is a merge that includes the current extract', () => {
    fc.assert(
      fc.property(nodeGroups, nodeGroups, (current, added) => {
        const merged = createCoverage([...current, ...added]);

        expect(findDroppedAreas(createCoverage(current), merged)).toEqual([]);
      }),
    );
  });

  it("finds a city that lies between the replacement's regions", () => {
    const [area] = findDroppedAreas(createCoverage([berlin]), createCoverage([monaco, helsinki]));

    expect(containsPosition(area, berlin)).toBe(true);
  });

  it('finds a city that the replacement touches with a few nodes only', () => {
    const replacement = createCoverage([helsinki, { ...monaco, nodeCount: 20 }]);

    expect(findDroppedAreas(createCoverage([monaco]), replacement)).toHaveLength(1);
  });

  it('ignores the loss of a ferry line', () => {
    const ferryLine = { lat: 42.9, lng: 8.5, nodeCount: 3 };

    expect(findDroppedAreas(createCoverage([monaco, ferryLine]), createCoverage([monaco]))).toEqual(
      [],
    );
  });
});
