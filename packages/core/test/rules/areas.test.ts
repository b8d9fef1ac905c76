import fc from 'fast-check';
import { expect, test } from 'vitest';
import { chooseAreaAround, containsPosition, createBBoxAround, fitAreaAround } from '../../src';

const CENTRE = { lat: 0, lng: 0 };
const KILOMETRES_PER_DEGREE = 111.195;

function createUniformCounter(hotelsPerSquareKilometre) {
  return ([west, south, east, north]) =>
    (east - west) * (north - south) * KILOMETRES_PER_DEGREE ** 2 * hotelsPerSquareKilometre;
}

test('a dense area is narrowed to just under 500 hotels', () => {
  fc.assert(
    fc.property(fc.integer({ min: 2, max: 10_000 }), density => {
      const countHotels = createUniformCounter(density);
      const count = countHotels(fitAreaAround(countHotels, CENTRE, 10_000));
      expect(count).toBeLessThanOrEqual(500);
      expect(count).toBeGreaterThan(450);
    }),
  );
});

test('an area with exactly 500 hotels keeps its radius', () => {
  expect(fitAreaAround(() => 500, CENTRE, 10_000)).toEqual(createBBoxAround(CENTRE, 10_000));
});

test('501 hotels at the centre stop the narrowing at 25 m', () => {
  expect(fitAreaAround(() => 501, CENTRE, 10_000)).toEqual(createBBoxAround(CENTRE, 25));
});

test.each([
  ['a town opens at 1.5 km', 10, 1_500],
  ['a village widens until it shows five hotels', 0.05, 6_000],
  ['an empty area stops at 25 km', 0, 25_000],
])('%s', (_, density, expectedRadiusMetres) => {
  expect(chooseAreaAround(createUniformCounter(density), CENTRE)).toEqual(
    createBBoxAround(CENTRE, expectedRadiusMetres),
  );
});

test.each([
  ['three hotels within 1 km open just beyond them', [0.2, 0.5, 1], 1.4],
  ['five hotels nearby leave out a distant one', [0.1, 0.2, 0.3, 0.4, 0.5, 20], 0.7],
  ['a single hotel at the centre opens at 400 m', [0], 0.4],
])('%s', (_, distancesKm, expectedRadiusKm) => {
  const positions = distancesKm.map(km => ({ lat: km / KILOMETRES_PER_DEGREE, lng: 0 }));
  const countHotels = bbox => positions.filter(position => containsPosition(bbox, position)).length;
  const [, , , north] = chooseAreaAround(countHotels, CENTRE);
  expect((north * KILOMETRES_PER_DEGREE) / expectedRadiusKm).toBeCloseTo(1, 1);
});
