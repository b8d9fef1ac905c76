import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  containsPosition,
  createBBoxAround,
  createBBoxAroundCircle,
  createEnclosingBBox,
  getBBoxCentre,
  getDistanceMetres,
  normalizeBBox,
  splitAtAntimeridian,
} from '../../src';
import { anchoredBBoxArbitrary, positionArbitrary } from '../support/arbitraries';

test.each([
  ['wraps a longitude beyond 180', [177, -20, 182, -15], [177, -20, -178, -15]],
  ['wraps a box from another copy of the world', [-718, 48, -717, 49], [2, 48, 3, 49]],
  ['widens a box of 360° or more to the world', [-200, -100, 300, 100], [-180, -90, 180, 90]],
])('normalizeBBox %s', (_, bbox, expected) => {
  expect(normalizeBBox(bbox)).toEqual(expected);
});

describe('across the antimeridian', () => {
  const bbox = [177, -20, -178, -15];

  test.each([
    [179.9, true],
    [-179.9, true],
    [0, false],
  ])('whether a box contains longitude %d: %s', (lng, expected) => {
    expect(containsPosition(bbox, { lat: -17, lng })).toBe(expected);
  });

  test('the centre lies between the edges', () => {
    expect(getBBoxCentre(bbox)).toEqual({ lat: -17.5, lng: 179.5 });
  });

  test('the enclosing box takes the short way round', () => {
    expect(createEnclosingBBox({ lat: -20, lng: 177 }, [{ lat: -15, lng: -178 }])).toEqual(bbox);
  });

  test('the parts of a split box hold the same positions', () => {
    fc.assert(
      fc.property(anchoredBBoxArbitrary, positionArbitrary, (box, position) => {
        const isInPart = splitAtAntimeridian(box).some(part => containsPosition(part, position));
        expect(isInPart).toBe(containsPosition(box, position));
      }),
    );
  });
});

test.each([
  ['Paris to London', { lat: 48.8566, lng: 2.3522 }, { lat: 51.5074, lng: -0.1278 }, 343.6],
  ['across the antimeridian', { lat: 0, lng: 179.9 }, { lat: 0, lng: -179.9 }, 22.2],
  ['to the antipode', { lat: 30, lng: 20 }, { lat: -30, lng: -160 }, 20_015.1],
])('the distance %s', (_, from, to, expectedKilometres) => {
  expect(getDistanceMetres(from, to) / 1000).toBeCloseTo(expectedKilometres, 1);
});

test('the box around a position contains it, at the poles too', () => {
  fc.assert(
    fc.property(positionArbitrary, fc.integer({ min: 1, max: 100_000 }), (centre, radiusMetres) => {
      expect(containsPosition(createBBoxAround(centre, radiusMetres), centre)).toBe(true);
    }),
  );
});

test('the box around a circle contains every position on the circle', () => {
  fc.assert(
    fc.property(positionArbitrary, positionArbitrary, (centre, position) => {
      const bbox = createBBoxAroundCircle(centre, getDistanceMetres(centre, position));
      expect(containsPosition(bbox, position)).toBe(true);
    }),
    {
      numRuns: 1000,
      examples: [
        [
          { lat: 90, lng: 0 },
          { lat: 89.9, lng: 170 },
        ],
      ],
    },
  );
});
