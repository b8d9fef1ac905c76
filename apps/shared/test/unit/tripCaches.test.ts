import {
  buildCity,
  buildDeal,
  buildHotel,
  buildMember,
  buildPlace,
  buildReview,
} from '@nightpin/dev/fake/factories';
import { createFakeBackend } from '@nightpin/dev/fake/fakeBackend';
import { beforeEach, expect, test } from 'vitest';
import { loadDeals } from '../../src/store/loadDeals';
import { loadCity, loadPlace } from '../../src/store/loadGuide';
import { createTestDevice, signInAs } from '../support/testDevice';

const HOTEL = buildHotel({ id: '1', lat: 48, lng: 2 });
const CITY_IDS = ['1', '2', '3', '4', '5', '6'];

let backend;
let device;
let store;

beforeEach(async () => {
  backend = createFakeBackend({
    cities: CITY_IDS.map(id => buildCity({ id, description: 'A long guide. '.repeat(4000) })),
    places: [buildPlace({ id: '1', name: 'Louvre' })],
    hotels: [HOTEL],
    deals: [buildDeal({ id: '1' })],
    members: [buildMember({ id: '1' })],
    items: [buildReview({ id: '1', targetType: 'city', status: 'hidden' })],
  });
  device = createTestDevice(backend);
  store = await device.startApp();
});

async function restartWithModes(modes) {
  backend.setModes(modes);
  store = await device.startApp();
}

function loadDealsAt(lat) {
  return store.dispatch(loadDeals({ near: { lat, lng: HOTEL.lng } }, 'USD', null));
}

test.each([
  ['Paris', loadCity],
  ['Louvre', loadPlace],
])('the guide to %s opens offline after a restart', async (name, loadRecord) => {
  await store.dispatch(loadRecord('1', 'USD'));
  await restartWithModes({ isOffline: true });

  expect((await store.dispatch(loadRecord('1', 'USD'))).data.name).toBe(name);
});

test('the oldest guide is evicted when the cache is full', async () => {
  for (const id of CITY_IDS) await store.dispatch(loadCity(id, 'USD'));
  await restartWithModes({ isOffline: true });

  expect((await store.dispatch(loadCity('1', 'USD'))).error.code).toBe('offline');
  expect((await store.dispatch(loadCity('6', 'USD'))).data.id).toBe('6');
});

test("a cached guide omits the member's hidden review", async () => {
  await signInAs(store, backend, '1');
  expect((await store.dispatch(loadCity('1', 'USD'))).data.myReview.status).toBe('hidden');
  await restartWithModes({ isOffline: true });

  expect((await store.dispatch(loadCity('1', 'USD'))).data).toMatchObject({
    myReview: null,
    reviews: { items: [] },
  });
});

test('a place that the server has removed is not read from the cache', async () => {
  await store.dispatch(loadPlace('1', 'USD'));
  await restartWithModes({ error: { code: 'not_found', message: 'Gone.' } });

  expect((await store.dispatch(loadPlace('1', 'USD'))).error.code).toBe('not_found');
});

test('cached deals have distances from the current position', async () => {
  await loadDealsAt(48);
  await restartWithModes({ isOffline: true });

  expect((await loadDealsAt(48.1)).data.items[0].distance).toBeCloseTo(11_120, -2);
});

test('cached deals beyond 50 km of the current position are not listed', async () => {
  await loadDealsAt(48);
  await restartWithModes({ isOffline: true });

  expect((await loadDealsAt(49)).error.code).toBe('offline');
});

test('cached deals apply only to the interests that they were loaded for', async () => {
  const loadDealsFor = interest =>
    store.dispatch(loadDeals({ interests: [interest] }, 'USD', null));
  await loadDealsFor('budget');
  await restartWithModes({ isOffline: true });

  expect((await loadDealsFor('budget')).data.items).toHaveLength(1);
  expect((await loadDealsFor('beach')).error.code).toBe('offline');
});
