import fc from 'fast-check';
import { expect, test } from 'vitest';
import { areFiltersEqual, DEFAULT_FILTER, matchesFilter } from '../../src';
import { filterArbitrary, hotelsArbitrary } from '../support/arbitraries';

const createFilter = values => ({ ...DEFAULT_FILTER, ...values });

test.each([
  [20, 49.99, false],
  [20, 50, true],
  [20, 300, true],
  [120, 300, true],
  [120.01, 300, false],
])('whether rates from %d to %d overlap 50 to 120: %s', (min, max, expected) => {
  const filter = createFilter({ priceMin: 50, priceMax: 120 });
  expect(matchesFilter({ stars: 3, displayPrice: { min, max } }, filter)).toBe(expected);
});

test('a priceMax of 1,000 has no upper limit', () => {
  const hotel = { stars: 5, displayPrice: { min: 2500, max: 9000 } };
  expect(matchesFilter(hotel, createFilter({ priceMin: 500 }))).toBe(true);
});

test('the default filter matches every hotel', () => {
  fc.assert(
    fc.property(hotelsArbitrary, hotels => {
      expect(hotels.filter(hotel => !matchesFilter(hotel, DEFAULT_FILTER))).toEqual([]);
    }),
  );
});

test.each([{ priceMin: 10 }, { priceMax: 950 }])('a hotel without a price fails %o', values => {
  expect(matchesFilter({ stars: 3, displayPrice: null }, createFilter(values))).toBe(false);
});

test.each([
  [4, true],
  [3, false],
  [null, false],
])('whether %s stars match the chips 4 and 5: %s', (stars, expected) => {
  const filter = createFilter({ stars: [4, 5] });
  expect(matchesFilter({ stars, displayPrice: null }, filter)).toBe(expected);
});

test('filters are equal whatever the order of their stars', () => {
  fc.assert(
    fc.property(filterArbitrary, filter => {
      expect(areFiltersEqual(filter, { ...filter, stars: filter.stars.toReversed() })).toBe(true);
    }),
  );
});

test.each([{ priceMin: 10 }, { priceMax: 950 }, { stars: [1] }])(
  'a filter with %o differs from the default',
  values => {
    expect(areFiltersEqual(DEFAULT_FILTER, createFilter(values))).toBe(false);
  },
);
