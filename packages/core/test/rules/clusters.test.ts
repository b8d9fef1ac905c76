import { buildClusters } from '@nightpin/dev/fake/queries/clusters';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  buildPriceHistogram,
  containsPosition,
  countClusterMatches,
  countResultMatches,
  DEFAULT_FILTER,
  getClusterFromPrice,
  getMaxPriceBucket,
  getMinPriceBucket,
  matchesFilter,
  PRICE_LIMIT,
  PRICE_STOPS,
  WORLD_BBOX,
} from '../../src';
import {
  anchoredBBoxArbitrary,
  filterArbitrary,
  hotelsArbitrary,
  priceArbitrary,
} from '../support/arbitraries';

const viewArbitrary = fc.tuple(hotelsArbitrary, anchoredBBoxArbitrary).map(([allHotels, bbox]) => {
  const hotels = allHotels.filter(hotel => containsPosition(bbox, hotel));
  return { hotels, clusters: buildClusters(hotels, bbox) };
});

function createHotel(id, values) {
  return { id, lat: 10, lng: 10, stars: null, displayPrice: null, ...values };
}

describe('price buckets', () => {
  test('a lowest rate goes to the first stop at or above it', () => {
    fc.assert(
      fc.property(priceArbitrary, price => {
        const expectedStop = PRICE_STOPS.find(stop => stop >= price) ?? PRICE_LIMIT;
        expect(PRICE_STOPS[getMinPriceBucket(price)]).toBe(expectedStop);
      }),
    );
  });

  test('a highest rate goes to the last stop at or below it', () => {
    fc.assert(
      fc.property(priceArbitrary, price => {
        const expectedStop = PRICE_STOPS.findLast(stop => stop <= price);
        expect(PRICE_STOPS[getMaxPriceBucket(price)]).toBe(expectedStop);
      }),
    );
  });
});

describe('buildClusters', () => {
  test('counts every hotel once', () => {
    fc.assert(
      fc.property(viewArbitrary, ({ hotels, clusters }) => {
        expect(clusters.reduce((sum, cluster) => sum + cluster.count, 0)).toBe(hotels.length);
      }),
    );
  });

  test('puts a cluster at the centroid of its hotels, in their tight box', () => {
    const hotels = [
      createHotel('1', { lat: 10, lng: 20 }),
      createHotel('2', { lat: 10, lng: 20 }),
      createHotel('3', { lat: 13, lng: 26 }),
    ];
    expect(buildClusters(hotels, WORLD_BBOX)).toMatchObject([
      { lat: 11, lng: 22, bbox: [20, 10, 26, 13], hotelId: null },
    ]);
  });

  test('gives a lone hotel its id and its exact position', () => {
    const position = { lat: 1.23456789, lng: 9.87654321 };
    expect(buildClusters([createHotel('7', position)], WORLD_BBOX)).toMatchObject([
      { ...position, count: 1, hotelId: '7' },
    ]);
  });
});

describe('recounting on the device', () => {
  test("a cluster's count equals that of its matching hotels under any filter", () => {
    fc.assert(
      fc.property(viewArbitrary, filterArbitrary, ({ hotels, clusters }, filter) => {
        for (const cluster of clusters) {
          const matches = hotels.filter(
            hotel => containsPosition(cluster.bbox, hotel) && matchesFilter(hotel, filter),
          );
          expect(countClusterMatches(cluster, filter)).toBe(matches.length);
        }
      }),
    );
  });

  test.each([
    ['the number of matches', countResultMatches],
    ['the price histogram', buildPriceHistogram],
  ])('%s is the same from clusters as from hotels', (_, summarize) => {
    fc.assert(
      fc.property(viewArbitrary, filterArbitrary, ({ hotels, clusters }, filter) => {
        expect(summarize({ hotels: [], clusters }, filter)).toEqual(
          summarize({ hotels, clusters: [] }, filter),
        );
      }),
    );
  });
});

describe('getClusterFromPrice', () => {
  const [cluster] = buildClusters(
    [
      createHotel('1', { stars: 2, displayPrice: { min: 42, max: 90 } }),
      createHotel('2', { stars: 5, displayPrice: { min: 310, max: 600 } }),
    ],
    WORLD_BBOX,
  );

  test.each([
    ['is the lowest rate', {}, 42],
    ['follows the star filter', { stars: [5] }, 310],
    ['is never below priceMin', { priceMin: 60 }, 60],
    ['is null without a match', { stars: [3] }, null],
  ])('%s', (_, filter, expected) => {
    expect(getClusterFromPrice(cluster, { ...DEFAULT_FILTER, ...filter })).toBe(expected);
  });
});
