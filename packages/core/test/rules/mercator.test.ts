import fc from 'fast-check';
import { expect, test } from 'vitest';
import { projectLatitude, unprojectLatitude } from '../../src';

test.each([
  [0, 0],
  [45, 50.499],
  [90, 180],
  [-90, -180],
])('latitude %d projects to %d', (lat, expectedY) => {
  expect(projectLatitude(lat)).toBeCloseTo(expectedY, 3);
});

test('unprojecting inverts projecting', () => {
  fc.assert(
    fc.property(fc.double({ min: -85, max: 85, noNaN: true }), lat => {
      expect(unprojectLatitude(projectLatitude(lat))).toBeCloseTo(lat, 9);
    }),
  );
});
