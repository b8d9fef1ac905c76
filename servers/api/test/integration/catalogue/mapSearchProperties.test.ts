import {
  containsPosition,
  convertRates,
  countResultMatches,
  DISPLAY_CURRENCIES,
  matchesFilter,
  SORT_ORDERS,
  sortHotels,
} from '@nightpin/core';
import {
  anchoredBBoxArbitrary,
  anchoredPositionArbitrary,
  EXCHANGE_RATES,
  filterArbitrary,
  storedHotelArbitrary,
} from '@nightpin/core/test/support/arbitraries';
import { buildClusters } from '@nightpin/dev/fake/queries/clusters';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  getJson,
  insertExchangeRates,
  insertHotels,
  listIds,
} from '../../support/catalogueRequests';
import { createTestServer } from '../../support/testServer';

const HOTEL_COUNT = 5000;

let server;
let storedHotels;

beforeAll(async () => {
  server = await createTestServer();
  const hotels = fc.sample(storedHotelArbitrary, { numRuns: HOTEL_COUNT, unbiased: true });
  const rows = await insertHotels(
    server.db,
    hotels.map(({ externalRating, ...columns }) => ({
      ...columns,
      externalRating: externalRating?.score,
      externalRatingScale: externalRating?.scale,
      externalRatingCount: externalRating?.count,
    })),
  );
  storedHotels = hotels.map((hotel, index) => ({
    ...hotel,
    id: rows[index].id,
    avgRating: null,
    ratingCount: 0,
  }));
  await insertExchangeRates(server.db, Object.fromEntries(EXCHANGE_RATES));
  await server.publishCatalogue();
});
afterAll(() => server.close());

function listStoredHotels(bbox) {
  return storedHotels.filter(hotel => containsPosition(bbox, hotel));
}

const isClustered = bbox => listStoredHotels(bbox).length > 500;
const crossesAntimeridian = ([west, , east]) => west > east;

/** Calls `check` with the reply to a random search and the brute-force list of the box's hotels. */
function assertForSearches(bboxArbitrary, check) {
  const searchArbitrary = fc.record({
    bbox: bboxArbitrary,
    currency: fc.constantFrom(...DISPLAY_CURRENCIES),
    filter: filterArbitrary,
    laterFilter: filterArbitrary,
    near: anchoredPositionArbitrary,
  });
  const property = fc.asyncProperty(searchArbitrary, async search => {
    const { bbox, currency, filter, near } = search;
    const query = { bbox, currency, ...filter, near: [near.lat, near.lng] };
    const result = await getJson(server, '/hotels', query);
    const expectedHotels = listStoredHotels(bbox).map(hotel => ({
      ...hotel,
      displayPrice: convertRates(hotel, currency, EXCHANGE_RATES),
    }));
    check({ ...search, result, expectedHotels });
  });
  return fc.assert(property, { numRuns: 40 });
}

test('the total is the number of hotels in the box', () =>
  assertForSearches(anchoredBBoxArbitrary, ({ result, expectedHotels }) => {
    expect(result.total).toBe(expectedHotels.length);
  }));

test('a box with at most 500 hotels returns them all, whatever the filter', () =>
  assertForSearches(
    anchoredBBoxArbitrary.filter(bbox => !isClustered(bbox)),
    ({ result, expectedHotels }) => {
      expect(listIds(result.hotels).sort()).toEqual(listIds(expectedHotels).sort());
      expect(result.clusters).toEqual([]);
    },
  ));

const clusteredBBoxArbitrary = anchoredBBoxArbitrary.filter(isClustered);
const clusteredCases = [
  ['in a crowded box', clusteredBBoxArbitrary.filter(bbox => !crossesAntimeridian(bbox))],
  ['across the antimeridian', clusteredBBoxArbitrary.filter(crossesAntimeridian)],
];

test.each(clusteredCases)('clusters equal those built hotel by hotel %s', (_, bboxArbitrary) =>
  assertForSearches(bboxArbitrary, ({ bbox, result, expectedHotels }) => {
    const expected = buildClusters(expectedHotels, bbox).map(cluster => ({
      ...cluster,
      lat: expect.closeTo(cluster.lat, 5),
      lng: expect.closeTo(cluster.lng, 5),
    }));
    expect(result.clusters).toEqual(expected);
  }),
);

test.each(clusteredCases)('a recount under another filter is exact %s', (_, bboxArbitrary) =>
  assertForSearches(bboxArbitrary, ({ laterFilter, result, expectedHotels }) => {
    const matches = expectedHotels.filter(hotel => matchesFilter(hotel, laterFilter));
    expect(countResultMatches(result, laterFilter)).toBe(matches.length);
  }),
);

test.each(clusteredCases)(
  'the rows are the top 100 of each order and the lone hotels %s',
  (_, bboxArbitrary) =>
    assertForSearches(bboxArbitrary, ({ filter, result, expectedHotels }) => {
      const matches = expectedHotels.filter(hotel => matchesFilter(hotel, filter));
      const expectedIds = new Set([
        ...SORT_ORDERS.flatMap(order =>
          listIds(sortHotels(matches, order, result.distanceOrigin).slice(0, 100)),
        ),
        ...result.clusters.flatMap(cluster => cluster.hotelId ?? []),
      ]);
      expect(listIds(result.hotels).sort()).toEqual([...expectedIds].sort());
    }),
);

test('the box around a position holds at most 500 hotels', () =>
  fc.assert(
    fc.asyncProperty(anchoredPositionArbitrary, async ({ lat, lng }) => {
      const { bbox } = await getJson(server, '/hotels', { around: [lat, lng], aspect: 2 });
      expect(containsPosition(bbox, { lat, lng })).toBe(true);
      expect(isClustered(bbox)).toBe(false);
    }),
    { numRuns: 40 },
  ));
