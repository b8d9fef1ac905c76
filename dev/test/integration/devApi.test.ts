import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { updateSearchIndex } from '@nightpin/api/services/search/searchIndexing.service';
import { insertCity } from '@nightpin/api/test/support/catalogueFactories';
import { createTestDatabase } from '@nightpin/api/test/support/testDatabase';
import { DEFAULT_FILTER, WORLD_BBOX } from '@nightpin/core';
import { createHttpApi } from '@nightpin/shared/services/httpApi';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startDevApi } from '../../server/startDevApi';
import { SAMPLE_MEMBER, SAMPLE_MODERATOR } from '../../world/community/members';
import { loadSampleWorld } from '../../world/database/loadSampleWorld';
import { FEATURED_DESTINATIONS } from '../../world/geography/featuredDestinations';
import { addDays } from '../../world/time';

const HOTEL_COUNT = 3500;
const START_TIME = new Date();
const LYON = { name: 'Lyon', country: 'FR', lat: 45.75, lng: 4.85 };

let database, dataDirectory, devApi, guest;

/** Has a few cities in place of GeoNames, which takes many seconds to load. */
async function createDatabaseWithCities() {
  const testDatabase = await createTestDatabase();
  for (const { name, country, lat, lng } of [...FEATURED_DESTINATIONS, LYON]) {
    await insertCity(testDatabase.db, {
      name,
      country,
      lat,
      lng,
      source: 'geonames',
      featureCode: 'PPL',
    });
  }
  await updateSearchIndex(testDatabase.db, 'cities');
  return testDatabase;
}

async function signIn(email) {
  const api = createHttpApi(devApi.url);
  await api.requestCode({ email });
  api.setToken((await api.createSession({ email }, devApi.outbox.getLatestCode(email))).token);
  return api;
}

async function getCityGuide(query) {
  const [city] = await guest.listSuggestions({ query, kind: 'city' });
  return guest.getCity(city.id, 'USD');
}

async function fetchImageMetadata(mediaPath) {
  const response = await fetch(guest.getImageSource(mediaPath, 320).uri);
  return sharp(await response.arrayBuffer()).metadata();
}

beforeAll(async () => {
  database = await createDatabaseWithCities();
  dataDirectory = await mkdtemp(join(tmpdir(), 'nightpin-dev-test-'));
  await loadSampleWorld(database, { hotelCount: HOTEL_COUNT, now: addDays(START_TIME, -100) });
  devApi = await startDevApi({ databaseName: database.name, dataDirectory, port: 0 });
  guest = createHttpApi(devApi.url);
});

afterAll(async () => {
  await devApi.close();
  await database.close();
  await rm(dataDirectory, { recursive: true });
});

test('a second start keeps the world of the first', async () => {
  const request = {
    area: { bbox: WORLD_BBOX },
    filter: DEFAULT_FILTER,
    currency: 'USD',
    near: null,
  };
  expect((await guest.searchHotels(request)).total).toBe(HOTEL_COUNT);
});

test('every deal is current when the world was loaded 100 days ago', async () => {
  const deals = await database.db.selectFrom('deals').select(['startsAt', 'endsAt']).execute();
  expect(deals).not.toEqual([]);
  expect(deals.filter(deal => deal.startsAt > new Date() || deal.endsAt <= START_TIME)).toEqual([]);
});

test('a guide city has a description, rated sights and reviews', async () => {
  const tokyo = await getCityGuide('Tokyo');
  expect(tokyo.description).toContain('Shinjuku');
  expect(tokyo.topPlaces).toContainEqual(
    expect.objectContaining({ name: 'Tokyo Tower', avgRating: expect.any(Number) }),
  );
  expect(tokyo.reviews.items).not.toEqual([]);
});

test("a hotel's photo is drawn on request", async () => {
  const { items } = await guest.listDeals({ interests: ['luxury'] }, 'USD', null);
  expect(await fetchImageMetadata(items[0].hotel.photoUrls[0])).toMatchObject({ width: 320 });
});

test("a traveller's photo is drawn on request", async () => {
  const { photos } = await getCityGuide('Rome');
  expect(await fetchImageMetadata(photos.items[0].url)).toMatchObject({ width: 320 });
});

test('the sample member has content', async () => {
  const member = await signIn(SAMPLE_MEMBER.address);
  expect((await member.listMyContent(null)).items).toHaveLength(6);
});

test('the sample moderator has a full page of reports', async () => {
  const moderator = await signIn(SAMPLE_MODERATOR.address);
  expect((await moderator.listModerationQueue(null)).items).toHaveLength(20);
});

test('new accounts and reviews get ids that the sample world has not used', async () => {
  const newMember = await signIn('new-member@nightpin.example');
  const input = {
    targetType: 'hotel',
    targetId: '1',
    rating: 4,
    body: 'Quiet, central and clean.',
  };
  expect(await newMember.saveReview(input)).toMatchObject(input);
});

test('the outbox page shows the latest code', async () => {
  await guest.requestCode({ email: 'reader@nightpin.example' });
  const page = await (await fetch(`${devApi.url}/outbox`)).text();
  expect(page).toContain(`<code>${devApi.outbox.getLatestCode('reader@nightpin.example')}</code>`);
});

test.each(['127.0.0.1', '::1', '::ffff:127.0.0.1'])(
  'the outbox answers the loopback client %s',
  async remoteAddress => {
    const reply = await devApi.app.inject({ url: '/outbox.json', remoteAddress });
    expect(reply.statusCode).toBe(200);
  },
);

test.each(['/outbox', '/outbox.json'])('%s refuses a client on another machine', async url => {
  const headers = { 'x-forwarded-for': '127.0.0.1' };
  const reply = await devApi.app.inject({ url, headers, remoteAddress: '192.0.2.10' });
  expect(reply.statusCode).toBe(403);
});

test('an interrupted load leaves no hotels or members', async () => {
  const emptyDatabase = await createDatabaseWithCities();
  onTestFinished(emptyDatabase.close);
  function failAfterHotels(message) {
    if (message.startsWith('Indexing')) throw new Error('Interrupted');
  }
  const load = loadSampleWorld(emptyDatabase, { hotelCount: 50, onProgress: failAfterHotels });
  await expect(load).rejects.toThrow('Interrupted');
  const { rows } = await emptyDatabase.pool.query('select from hotels union all select from users');
  expect(rows).toEqual([]);
});
