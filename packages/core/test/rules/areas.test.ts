import fc from 'fast-check';
import { expect, test } from 'vitest';
import { chooseAreaAround, createBBoxAround, fitAreaAround } from '../../src';

const CENTRE = { lat: 0, lng: 0 };
const KILOMETRES_PER_DEGREE = 111.195;

function createUniformCounter(hotelsPerSquareKilometre) {
  return ([west, south, east, north]) =>
    (east - west) * (north - south) * KILOMETRES_PER_DEGREE ** 2 * hotelsPerSquareKilometre;
}

test('a crowded area is narrowed to just under 500 hotels', () => {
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

test('a village with no other hotels around it opens at 1.5 km', () => {
  expect(chooseAreaAround(() => 3, CENTRE)).toEqual(createBBoxAround(CENTRE, 1_500));
});

test.each([
  ['a town opens at 1.5 km', 10, 1_500],
  ['a village widens until it shows 20 hotels', 0.2, 6_000],
  ['an empty area stops at 25 km', 0, 25_000],
])('%s', (_, density, expectedRadiusMetres) => {
  expect(chooseAreaAround(createUniformCounter(density), CENTRE)).toEqual(
    createBBoxAround(CENTRE, expectedRadiusMetres),
  );
});
