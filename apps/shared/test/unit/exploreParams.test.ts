import { DEFAULT_FILTER, PRICE_STOPS, SORT_ORDERS, STAR_LEVELS } from '@nightpin/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatExploreParams, parseExploreParams } from '../../src/screens/Explore/exploreParams';

test('any filter survives the web address', () => {
  const prices = fc.subarray([...PRICE_STOPS], { minLength: 2, maxLength: 2 });
  fc.assert(
    fc.property(
      prices,
      fc.subarray([...STAR_LEVELS]),
      fc.constantFrom(...SORT_ORDERS),
      ([priceMin, priceMax], stars, sort) => {
        const filter = { priceMin, priceMax, stars, sort, bbox: [177.25, -20, -178, -15.5] };
        expect(parseExploreParams(formatExploreParams(filter))).toEqual(filter);
      },
    ),
  );
});

test.each([undefined, '', '1_2_3', 'a_b_c_d', '0_10_1_5', ['1_2_3_4']])(
  'the area %j is ignored',
  bbox => {
    expect(parseExploreParams({ bbox, stars: '5' })).toEqual({});
  },
);

test('invalid filter values become their defaults', () => {
  const params = { bbox: '1_2_3_4', price: '55_7', stars: '0_9', sort: 'size' };
  expect(parseExploreParams(params)).toEqual({ ...DEFAULT_FILTER, bbox: [1, 2, 3, 4] });
});
