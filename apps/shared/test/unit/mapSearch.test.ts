import { containsPosition, createBBoxAround } from '@nightpin/core';
import { buildHotel } from '@nightpin/dev/fake/factories';
import { createFakeBackend } from '@nightpin/dev/fake/fakeBackend';
import { describe, expect, test } from 'vitest';
import {
  openInitialArea,
  refreshStaleResults,
  repeatSearch,
  searchArea,
  searchDestination,
} from '../../src/store/explore/explore.thunks';
import { filterChanged } from '../../src/store/explore/filter.slice';
import { userMovedMap } from '../../src/store/explore/map.slice';
import { settingsChanged } from '../../src/store/settings.slice';
import { createTestDevice, flushPromises } from '../support/testDevice';

const PARIS = { lat: 48.8566, lng: 2.3522 };
const ROME = { lat: 41.9028, lng: 12.4964 };
const PARIS_BBOX = createBBoxAround(PARIS, 2000);
const ROME_BBOX = createBBoxAround(ROME, 2000);

function createBackend() {
  return createFakeBackend({
    hotels: [
      buildHotel({ id: '1', name: 'In Paris', ...PARIS }),
      buildHotel({ id: '2', name: 'In Rome', ...ROME }),
    ],
  });
}

function listHotelNames(store) {
  return store.getState().results.result.hotels.map(hotel => hotel.name);
}

function panMap(store, bbox) {
  store.dispatch(userMovedMap());
  store.dispatch(filterChanged({ bbox }));
}

function changeCurrency(store, currency) {
  store.dispatch(settingsChanged({ currency }));
  store.dispatch(refreshStaleResults());
}

/** Opens the app with location allowed. The fix from Paris arrives when `deliverFix` is called. */
async function openWithPendingFix() {
  let resolveFix;
  const fix = new Promise(resolve => (resolveFix = resolve));
  const location = { hasPermission: async () => true, requestPosition: () => fix };
  const store = await createTestDevice(createBackend()).startApp({ location });
  const opening = store.dispatch(openInitialArea({}, 1));
  await flushPromises();
  async function deliverFix() {
    resolveFix({ status: 'granted', position: PARIS });
    await opening;
  }
  return { store, deliverFix };
}

test('the first location fix searches around the user', async () => {
  const { store, deliverFix } = await openWithPendingFix();
  await deliverFix();
  expect(listHotelNames(store)).toEqual(['In Paris']);
});

test('a fix from Paris after "Hotels here" in Rome leaves the map in Rome', async () => {
  const { store, deliverFix } = await openWithPendingFix();
  await store.dispatch(searchArea(ROME_BBOX));
  await deliverFix();
  expect(store.getState().map.cameraTarget.bbox).toEqual(ROME_BBOX);
});

test('a late fix does not move a map that the user has moved', async () => {
  const { store, deliverFix } = await openWithPendingFix();
  const { cameraTarget } = store.getState().map;
  panMap(store, ROME_BBOX);
  await deliverFix();
  expect(store.getState().map.cameraTarget).toBe(cameraTarget);
});

test('with location denied, a first start opens the world', async () => {
  const store = await createTestDevice(createBackend()).startApp();
  await store.dispatch(openInitialArea({}, 1));
  expect(listHotelNames(store)).toHaveLength(2);
});

test('with location denied, a later start opens the last viewed area', async () => {
  const device = createTestDevice(createBackend());
  panMap(await device.startApp(), ROME_BBOX);
  const store = await device.startApp();
  await store.dispatch(openInitialArea({}, 1));
  expect(listHotelNames(store)).toEqual(['In Rome']);
});

test("a linked area wins over the user's position", async () => {
  const location = {
    hasPermission: async () => true,
    requestPosition: async () => ({ status: 'granted', position: PARIS }),
  };
  const store = await createTestDevice(createBackend()).startApp({ location });
  await store.dispatch(openInitialArea({ bbox: ROME_BBOX }, 1));
  expect(listHotelNames(store)).toEqual(['In Rome']);
});

test('offline, the map opens on the saved results', async () => {
  const backend = createBackend();
  const device = createTestDevice(backend);
  const firstStore = await device.startApp();
  await firstStore.dispatch(searchArea(ROME_BBOX));
  panMap(firstStore, PARIS_BBOX);
  backend.setModes({ isOffline: true });

  const store = await device.startApp();
  await store.dispatch(openInitialArea({}, 1));
  expect(containsPosition(store.getState().map.cameraTarget.bbox, ROME)).toBe(true);
});

test('the reply to an earlier search is dropped', async () => {
  const backend = createBackend();
  const store = await createTestDevice(backend).startApp();
  backend.setModes({ delayMs: 20 });
  const earlierSearch = store.dispatch(searchArea(PARIS_BBOX));
  backend.setModes({ delayMs: 0 });
  await Promise.all([earlierSearch, store.dispatch(searchArea(ROME_BBOX))]);
  expect(listHotelNames(store)).toEqual(['In Rome']);
});

test('panning and filtering make no call', async () => {
  const backend = createBackend();
  const store = await createTestDevice(backend).startApp();
  await store.dispatch(searchArea(PARIS_BBOX));
  panMap(store, ROME_BBOX);
  store.dispatch(filterChanged({ stars: [4, 5], priceMax: 120 }));
  await flushPromises();
  expect(backend.calls).toEqual(['searchHotels']);
});

test('"Search this area" searches where the map was panned to', async () => {
  const store = await createTestDevice(createBackend()).startApp();
  await store.dispatch(searchArea(PARIS_BBOX));
  panMap(store, ROME_BBOX);
  await store.dispatch(repeatSearch());
  expect(listHotelNames(store)).toEqual(['In Rome']);
});

test('a new display currency reloads the results in that currency', async () => {
  const store = await createTestDevice(createBackend()).startApp();
  await store.dispatch(searchArea(PARIS_BBOX));
  changeCurrency(store, 'EUR');
  await flushPromises();
  expect(store.getState().results.result.currency).toBe('EUR');
});

test('returning to a currency before the reply keeps the results in it', async () => {
  const store = await createTestDevice(createBackend()).startApp();
  await store.dispatch(searchArea(PARIS_BBOX));
  changeCurrency(store, 'EUR');
  changeCurrency(store, 'USD');
  await flushPromises();
  expect(store.getState().results.result.currency).toBe('USD');
});

describe('a new display currency after a pan', () => {
  const SIGHT = { kind: 'place', id: '1', ...PARIS, bbox: PARIS_BBOX, wholeArea: null };

  async function repriceAfterPan() {
    const store = await createTestDevice(createBackend()).startApp();
    await store.dispatch(searchDestination(SIGHT, 1));
    panMap(store, ROME_BBOX);
    const before = store.getState();
    changeCurrency(store, 'EUR');
    await flushPromises();
    return { before, after: store.getState() };
  }

  test('reprices the search around the sight', async () => {
    const { before, after } = await repriceAfterPan();
    expect(after.results).toMatchObject({
      destination: SIGHT,
      result: { currency: 'EUR', distanceOrigin: before.results.result.distanceOrigin },
    });
  });

  test('does not move the camera', async () => {
    const { before, after } = await repriceAfterPan();
    expect(after.map.cameraTarget).toBe(before.map.cameraTarget);
  });

  test('still offers "Search this area"', async () => {
    const { after } = await repriceAfterPan();
    expect(after.map.hasUserMoved).toBe(true);
  });
});

test('"Search this area" is offered again if a kinetic pan was still running', async () => {
  const store = await createTestDevice(createBackend()).startApp();
  panMap(store, PARIS_BBOX);
  await store.dispatch(repeatSearch());
  store.dispatch(filterChanged({ bbox: ROME_BBOX }));
  expect(store.getState().map.hasUserMoved).toBe(true);
});

test('reconnecting after a failed search and a pan searches the visible area', async () => {
  const backend = createBackend();
  const store = await createTestDevice(backend).startApp();
  backend.setModes({ isOffline: true });
  await store.dispatch(searchArea(ROME_BBOX));
  panMap(store, PARIS_BBOX);

  backend.setModes({ isOffline: false });
  store.dispatch(refreshStaleResults());
  await flushPromises();

  expect(listHotelNames(store)).toEqual(['In Paris']);
});
