import { WORLD_BBOX } from '@nightpin/core';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { createHotelIndex } from '../../../src/services/catalogue/hotelIndex';
import { getJson, insertHotels, insertRatings } from '../../support/catalogueRequests';
import { createTestServer } from '../../support/testServer';

const POLL_OPTIONS = { timeout: 30_000 };

let server;
let distantHotels;

beforeAll(async () => {
  server = await createTestServer();
  const hotels = await insertHotels(
    server.db,
    Array.from({ length: 600 }, (_, index) => ({
      lat: index / 1000,
      lng: index / 1000,
      externalRating: 4,
      externalRatingScale: 5,
    })),
  );
  // These are last in every order until they are reviewed.
  distantHotels = hotels.slice(-10);
  await server.reloadHotelIndex();
});
afterAll(() => server.close());

async function findAmongTopRows({ id }) {
  const { hotels } = await getJson(server, '/hotels', { bbox: '-1,-1,1,1' });
  return hotels.find(hotel => hotel.id === id);
}

test('new reviews lift a hotel into the best rated without a call to refresh', async () => {
  const hotel = distantHotels.pop();
  expect(await findAmongTopRows(hotel)).toBeUndefined();
  await insertRatings(server.db, 'hotel', hotel.id, [5, 5, 4]);
  await expect
    .poll(() => findAmongTopRows(hotel), POLL_OPTIONS)
    .toMatchObject({ avgRating: 4.7, ratingCount: 3 });
});

test('deleted reviews drop a hotel from the best rated', async () => {
  const hotel = distantHotels.pop();
  await insertRatings(server.db, 'hotel', hotel.id, [5]);
  await server.services.hotelIndex.refresh();
  await server.db.deleteFrom('contentItems').where('targetId', '=', hotel.id).execute();
  await server.services.hotelIndex.refresh();
  expect(await findAmongTopRows(hotel)).toBeUndefined();
});

test('a review that commits after a later one is not missed', async () => {
  const hotel = distantHotels.pop();
  await server.db.transaction().execute(async transaction => {
    await insertRatings(transaction, 'hotel', hotel.id, [5]);
    await insertRatings(server.db, 'hotel', distantHotels.pop().id, [5]);
    await server.services.hotelIndex.refresh();
  });
  await server.services.hotelIndex.refresh();
  expect(await findAmongTopRows(hotel)).toMatchObject({ avgRating: 5 });
});

test('ratings survive a reload', async () => {
  const hotel = distantHotels.pop();
  await insertRatings(server.db, 'hotel', hotel.id, [5]);
  await server.reloadHotelIndex();
  expect(await findAmongTopRows(hotel)).toMatchObject({ avgRating: 5 });
});

test('a failed refresh is logged, keeps the loaded hotels and is retried', async () => {
  let isDatabaseDown = false;
  const pool = {
    connect: () => server.pool.connect(),
    query: (...parameters) =>
      isDatabaseDown ? Promise.reject(new Error('ECONNREFUSED')) : server.pool.query(...parameters),
  };
  const logger = { info: vi.fn(), error: vi.fn() };
  const index = await createHotelIndex({ ...server, pool, logger });
  onTestFinished(() => index.close());
  const loadedCount = index.countHotels(WORLD_BBOX);

  isDatabaseDown = true;
  await expect.poll(() => logger.error, POLL_OPTIONS).toHaveBeenCalled();
  await insertHotels(server.db, [{ lat: 50, lng: 50 }]);
  await server.reloadHotelIndex();
  expect(index.countHotels(WORLD_BBOX)).toBe(loadedCount);

  isDatabaseDown = false;
  await expect.poll(() => index.countHotels(WORLD_BBOX), POLL_OPTIONS).toBe(loadedCount + 1);
});
