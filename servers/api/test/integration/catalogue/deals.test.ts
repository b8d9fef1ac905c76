import { EARTH_RADIUS_METRES } from '@nightpin/core';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { insertDeal, insertHotel } from '../../support/catalogueFactories';
import { getJson, insertExchangeRates, listIds } from '../../support/catalogueRequests';
import { createTestServer } from '../../support/testServer';

const startsAt = new Date('2030-06-10T08:00:00Z');
const endsAt = new Date('2030-06-10T20:00:00Z');
const ORIGIN = { lat: 10, lng: 10 };

let server;
beforeAll(async () => {
  server = await createTestServer();
  await insertExchangeRates(server.db, { EUR: 0.8 });
});
beforeEach(async () => {
  server.clock.setNow(new Date('2030-06-10T12:00:00Z'));
  await server.db.deleteFrom('deals').execute();
});
afterAll(() => server.close());

/** Publishes a hotel with one deal for each entry of `deals`, and returns the deals' ids. */
async function publishDeals(hotelValues, deals = [{}]) {
  const hotel = await insertHotel(server.db, { ...ORIGIN, ...hotelValues });
  const ids = [];
  for (const deal of deals) {
    ids.push((await insertDeal(server.db, { hotelId: hotel.id, startsAt, endsAt, ...deal })).id);
  }
  await server.reloadHotelIndex();
  return ids;
}

async function listDealIds(query) {
  return listIds((await getJson(server, '/deals', query)).items);
}

describe('a deal', () => {
  test.each([
    ['is not listed a millisecond before startsAt', startsAt.getTime() - 1, 0],
    ['is listed at exactly startsAt', startsAt.getTime(), 1],
    ['is listed a millisecond before endsAt', endsAt.getTime() - 1, 1],
    ['is not listed at exactly endsAt', endsAt.getTime(), 0],
  ])('%s', async (_, timeMs, expectedCount) => {
    await publishDeals({});
    server.clock.setNow(new Date(timeMs));
    expect(await listDealIds(ORIGIN)).toHaveLength(expectedCount);
    expect(await listDealIds({ interests: 'budget' })).toHaveLength(expectedCount);
  });

  test('is not listed while inactive', async () => {
    await publishDeals({}, [{ active: false }]);
    expect(await listDealIds(ORIGIN)).toEqual([]);
  });

  test('of a retired hotel is not listed', async () => {
    await publishDeals({ retired: true });
    expect(await listDealIds(ORIGIN)).toEqual([]);
  });

  test('carries its hotel, its distance and its rate in the display currency', async () => {
    await publishDeals({ name: 'Azur', lat: 10.01, currency: 'EUR' }, [{ dealRate: 80 }]);
    expect((await getJson(server, '/deals', ORIGIN)).items).toMatchObject([
      {
        dealRate: 80,
        displayRate: { amount: 100, currency: 'USD' },
        endsAt: endsAt.toISOString(),
        distance: expect.closeTo(1112, 0),
        hotel: { name: 'Azur' },
      },
    ]);
  });

  test("shows on its hotel's row and detail when it is the best current one", async () => {
    const [, bestId] = await publishDeals({ lat: 20, lng: 20 }, [
      { discountPct: 10 },
      { discountPct: 30 },
      { discountPct: 50, endsAt: new Date('2030-06-10T09:00:00Z') },
    ]);
    const [row] = (await getJson(server, '/hotels', { bbox: '19,19,21,21' })).hotels;
    expect(row.deal.id).toBe(bestId);
    expect((await getJson(server, `/hotels/${row.id}`)).deal).toEqual(row.deal);
  });
});

describe('near a position', () => {
  test.each([
    [49_900, 1],
    [50_100, 0],
  ])('a hotel %d m away gives %d deals', async (distanceMetres, expectedCount) => {
    const latDelta = (distanceMetres / EARTH_RADIUS_METRES) * (180 / Math.PI);
    await publishDeals({ lat: ORIGIN.lat + latDelta });
    expect(await listDealIds(ORIGIN)).toHaveLength(expectedCount);
  });

  test('the area is a circle, not a square', async () => {
    await publishDeals({ lat: 10.4, lng: 10.4 });
    expect(await listDealIds(ORIGIN)).toEqual([]);
  });

  test.each([
    ['the antimeridian', { lat: -17, lng: 179.9 }, { lat: -17, lng: -179.9 }],
    ['the pole', { lat: 89.9, lng: 0 }, { lat: 89.9, lng: 180 }],
  ])('a deal across %s is listed', async (_, position, hotelPosition) => {
    const ids = await publishDeals(hotelPosition);
    expect(await listDealIds(position)).toEqual(ids);
  });
});

describe('by interests', () => {
  const deals = [['beach', 'family'], ['city'], ['budget'], ['luxury'], []].map(interests => ({
    interests,
  }));

  test('one shared interest is enough', async () => {
    const [familyId] = await publishDeals({}, deals);
    expect(await listDealIds({ interests: 'family,romantic' })).toEqual([familyId]);
  });

  test('no interests means budget and luxury', async () => {
    const [, , budgetId, luxuryId] = await publishDeals({}, deals);
    expect(await listDealIds({})).toEqual([budgetId, luxuryId]);
  });
});

describe.each([
  ['near a position', ORIGIN],
  ['by interests', { interests: 'budget' }],
])('pages %s', (_, query) => {
  test('hold every deal once, biggest discount first and then by id', async () => {
    const discounts = [...Array(15).fill(10), ...Array(25).fill(40)];
    const ids = await publishDeals(
      {},
      discounts.map(discountPct => ({ discountPct })),
    );
    const firstPage = await getJson(server, '/deals', query);
    const lastPage = await getJson(server, '/deals', { ...query, cursor: firstPage.next });
    const listedIds = listIds([...firstPage.items, ...lastPage.items]);
    expect(listedIds).toEqual([...ids.slice(15), ...ids.slice(0, 15)]);
    expect(lastPage.next).toBeNull();
  });
});

test.each(['lat=10', 'lat=91&lng=0', 'interests=skiing', 'cursor=abc'])(
  'the query "%s" is refused as invalid input',
  async query => {
    const reply = await server.app.inject(`/deals?${query}`);
    expect([reply.statusCode, reply.json().code]).toEqual([422, 'invalid_input']);
  },
);
