import { WORLD_BBOX } from '@nightpin/core';
import { buildCity, buildHotel, buildMember, buildReview } from '@nightpin/dev/fake/factories';
import { createFakeBackend } from '@nightpin/dev/fake/fakeBackend';
import { beforeAll, describe, expect, test } from 'vitest';
import { searchArea } from '../../src/store/explore/explore.thunks';
import { selectFavouriteIds } from '../../src/store/favourites/favourites.slice';
import {
  cacheFavouriteDetails,
  syncFavourites,
} from '../../src/store/favourites/favourites.thunks';
import { loadHotel, loadHotelsOrCached } from '../../src/store/loadHotel';
import { draftChanged } from '../../src/store/reviews/reviewDrafts.slice';
import { signOut } from '../../src/store/session/session.thunks';
import { createTestDevice, flushPromises, setFavourite, signInAs } from '../support/testDevice';

describe('after 300 opened hotels on limited storage and a restart offline', () => {
  const ids = Array.from({ length: 300 }, (_, index) => String(index + 1));
  let device;
  let store;

  beforeAll(async () => {
    const description = 'Large hotel. '.repeat(2500);
    const backend = createFakeBackend({
      hotels: ids.map(id => buildHotel({ id, description, address: `${id} High Street` })),
    });
    device = createTestDevice(backend);
    store = await device.startApp();
    await store.dispatch(searchArea(WORLD_BBOX));
    setFavourite(store, '1', true);
    for (const id of ids) await store.dispatch(loadHotel(id, 'USD'));
    backend.setModes({ isOffline: true });
    store = await device.startApp();
  });

  test('no write was refused', () => {
    expect(device.reportedErrors).toEqual([]);
  });

  test('the last results survive', () => {
    expect(store.getState().results.result.hotels).toHaveLength(300);
  });

  test('the favourite survives with its details, although it was opened first', async () => {
    const { data } = await store.dispatch(
      loadHotelsOrCached([...selectFavouriteIds(store.getState())], 'USD'),
    );
    expect(data).toMatchObject([{ address: '1 High Street' }]);
  });

  test('the most recently opened hotel survives', async () => {
    const { data } = await store.dispatch(loadHotelsOrCached(['300'], 'USD'));
    expect(data).toMatchObject([{ address: '300 High Street' }]);
  });

  test('the oldest other hotel was evicted', async () => {
    const { error } = await store.dispatch(loadHotelsOrCached(['2'], 'USD'));
    expect(error.code).toBe('offline');
  });
});

function createBackend() {
  return createFakeBackend({
    cities: [buildCity({ id: '1' })],
    hotels: [buildHotel({ id: '1' })],
    members: [buildMember({ id: '1', displayName: 'Private Name' })],
    items: [buildReview({ id: '1', status: 'hidden', body: 'Private text that a moderator hid' })],
  });
}

describe.each([
  '{"version":1,"val',
  '{"version":1,"value":{"1":7,"result":7}}',
  'null',
  '{"version":99,"value":{}}',
])('with every other key damaged to %s', damagedValue => {
  async function restartDamaged() {
    const device = createTestDevice(createBackend());
    const store = await device.startApp();
    await store.dispatch(searchArea(WORLD_BBOX));
    setFavourite(store, '1', true);
    await store.dispatch(cacheFavouriteDetails());
    await flushPromises();
    for (const key of device.values.keys()) {
      if (key !== 'nightpin/favourites') device.values.set(key, damagedValue);
    }
    return device.startApp();
  }

  test('the favourite remains', async () => {
    expect(selectFavouriteIds((await restartDamaged()).getState())).toEqual(new Set(['1']));
  });

  test("the favourite's summary is loaded again", async () => {
    const store = await restartDamaged();
    await store.dispatch(cacheFavouriteDetails());
    expect(store.getState().favouriteHotels['1'].name).toBe('Hotel 1');
  });
});

test("sign-out leaves none of the account's data in storage", async () => {
  const backend = createBackend();
  const device = createTestDevice(backend);
  const store = await device.startApp();
  await signInAs(store, backend, '1');
  setFavourite(store, '1', true);
  await store.dispatch(syncFavourites());
  await store.dispatch(loadHotel('1', 'USD'));
  store.dispatch(
    draftChanged({ key: '1/hotel/1', draft: { rating: 4, title: '', body: 'Private draft' } }),
  );

  await store.dispatch(signOut());
  await flushPromises();

  expect([...device.values.values()].join()).not.toMatch(/Private|addedAt/);
  expect(await device.tokenStorage.readToken()).toBeNull();
});

test.each([
  ['EUR', 'EUR'],
  ['JPY', 'USD'],
  [null, 'USD'],
])(
  'a device whose currency is %s starts with the display currency %s',
  async (deviceCurrency, expected) => {
    const store = await createTestDevice(createBackend()).startApp({ deviceCurrency });
    expect(store.getState().settings.currency).toBe(expected);
  },
);
