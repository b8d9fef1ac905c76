import { HOUR_MS } from '@nightpin/core';
import { buildHotel, buildMember } from '@nightpin/dev/fake/factories';
import { createFakeBackend } from '@nightpin/dev/fake/fakeBackend';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  selectFavouriteIds,
  selectQueuedChanges,
} from '../../src/store/favourites/favourites.slice';
import {
  cacheFavouriteDetails,
  syncFavourites,
} from '../../src/store/favourites/favourites.thunks';
import { signOut } from '../../src/store/session/session.thunks';
import { createTestDevice, flushPromises, setFavourite, signInAs } from '../support/testDevice';

const HOTEL_IDS = ['1', '2', '3'];
const MEMBER_IDS = ['1', '2'];

function createBackend(getNow) {
  const world = {
    hotels: HOTEL_IDS.map(id => buildHotel({ id })),
    members: MEMBER_IDS.map(id => buildMember({ id })),
  };
  return createFakeBackend(world, getNow);
}

async function listServerFavouriteIds(backend, memberId) {
  const api = backend.createApi();
  api.setToken(backend.createSession(memberId).token);
  const { items } = await api.listFavourites('USD', null);
  return new Set(items.map(favourite => favourite.hotelId));
}

async function startSignedIn(apiOverrides = () => ({})) {
  const backend = createBackend();
  const device = createTestDevice(backend);
  const api = backend.createApi();
  const store = await device.startApp({ api: { ...api, ...apiOverrides(api) } });
  await signInAs(store, backend, '1');
  return { backend, device, store };
}

const operationArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({ type: fc.constant('toggle'), hotelId: fc.constantFrom(...HOTEL_IDS) }),
  },
  {
    weight: 2,
    arbitrary: fc.record({ type: fc.constant('signIn'), memberId: fc.constantFrom(...MEMBER_IDS) }),
  },
  {
    weight: 6,
    arbitrary: fc.record({
      type: fc.constantFrom('signOut', 'restart', 'disconnect', 'reconnect', 'startSync'),
    }),
  },
);

test('no sequence of toggles, restarts, outages, sign-ins and sign-outs loses a favourite or gives it to another account', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(operationArbitrary, { maxLength: 40, size: 'max' }),
      async operations => {
        let nowMs = Date.now();
        const backend = createBackend(() => new Date(nowMs));
        const device = createTestDevice(backend);
        const expectedIds = { guest: new Set(), 1: new Set(), 2: new Set() };
        let store = await device.startApp();
        let owner = 'guest';
        let isOffline = false;

        async function signInMember(memberId) {
          // Avoids the hourly quota of sign-in codes.
          nowMs += HOUR_MS;
          await signInAs(store, backend, memberId);
          expectedIds.guest.forEach(id => expectedIds[memberId].add(id));
          expectedIds.guest.clear();
          owner = memberId;
        }

        for (const { type, hotelId, memberId } of operations) {
          if (type === 'toggle') {
            const isSaved = !selectFavouriteIds(store.getState()).has(hotelId);
            setFavourite(store, hotelId, isSaved);
            expectedIds[owner][isSaved ? 'add' : 'delete'](hotelId);
          } else if (type === 'signIn' && owner === 'guest' && !isOffline) {
            await signInMember(memberId);
          } else if (type === 'signOut' && owner !== 'guest') {
            await store.dispatch(signOut());
            owner = 'guest';
          } else if (type === 'restart') {
            store = await device.startApp();
          } else if (type === 'disconnect' || type === 'reconnect') {
            isOffline = type === 'disconnect';
            backend.setModes({ isOffline });
          } else if (type === 'startSync') {
            // Not awaited, so that the next operations interleave with it.
            void store.dispatch(syncFavourites());
            await Promise.resolve();
          }
          expect([...expectedIds[owner]]).toEqual(
            expect.arrayContaining([...selectFavouriteIds(store.getState())]),
          );
        }

        backend.setModes({ isOffline: false });
        await store.dispatch(signOut());
        expect(selectFavouriteIds(store.getState())).toEqual(expectedIds.guest);
        for (const memberId of MEMBER_IDS) {
          await signInMember(memberId);
          await store.dispatch(syncFavourites());
          expect(selectFavouriteIds(store.getState())).toEqual(expectedIds[memberId]);
          expect(await listServerFavouriteIds(backend, memberId)).toEqual(expectedIds[memberId]);
          await store.dispatch(signOut());
        }
      },
    ),
  );
});

test('a change that is reversed while it is being sent ends reversed on the server', async () => {
  const { backend, store } = await startSignedIn(api => ({
    async addFavourite(hotelId) {
      await api.addFavourite(hotelId);
      setFavourite(store, hotelId, false);
    },
  }));
  setFavourite(store, '1', true);
  await store.dispatch(syncFavourites());
  expect(await listServerFavouriteIds(backend, '1')).toEqual(new Set());
});

test('a hotel that the server does not know does not block the queue', async () => {
  const { backend, store } = await startSignedIn();
  setFavourite(store, '999', true);
  setFavourite(store, '2', true);
  await store.dispatch(syncFavourites());
  expect(await listServerFavouriteIds(backend, '1')).toEqual(new Set(['2']));
});

test('a server error leaves the change in the queue', async () => {
  const { backend, store } = await startSignedIn();
  backend.setModes({ error: { code: 'internal', message: 'Failure.' } });
  setFavourite(store, '2', true);
  await store.dispatch(syncFavourites());
  expect(selectQueuedChanges(store.getState())).toMatchObject([{ hotelId: '2', isSaved: true }]);
});

test('a change that cannot be sent fails the load that waits for it', async () => {
  const { backend, store } = await startSignedIn();
  backend.setModes({ error: { code: 'internal', message: 'Failure.' } });
  setFavourite(store, '2', false);
  await store.dispatch(syncFavourites());
  expect(store.getState().favouritesLoad.error).toMatchObject({ code: 'internal' });
});

test('a change that met a 401 is sent after the next sign-in', async () => {
  const { backend, store } = await startSignedIn();
  backend.setModes({ error: { code: 'unauthorized', message: 'Sign in.' } });
  setFavourite(store, '2', true);
  await store.dispatch(syncFavourites());
  backend.setModes({ error: null });
  await signInAs(store, backend, '1');
  await store.dispatch(syncFavourites());
  expect(await listServerFavouriteIds(backend, '1')).toEqual(new Set(['2']));
});

test("a member's favourites follow them to another device", async () => {
  const { backend, store } = await startSignedIn();
  setFavourite(store, '3', true);
  await store.dispatch(syncFavourites());

  const otherStore = await createTestDevice(backend).startApp();
  await signInAs(otherStore, backend, '1');
  await otherStore.dispatch(syncFavourites());
  expect(selectFavouriteIds(otherStore.getState())).toEqual(new Set(['3']));
});

test("two browser tabs keep each other's favourites", async () => {
  const device = createTestDevice(createBackend());
  let notifySecondTab;
  const firstTab = await device.startApp();
  const secondTab = await device.startApp({
    subscribeToStorage: listener => (notifySecondTab = listener),
  });

  setFavourite(firstTab, '1', true);
  await flushPromises();
  await notifySecondTab('nightpin/favourites');
  setFavourite(secondTab, '2', true);

  expect(selectFavouriteIds((await device.startApp()).getState())).toEqual(new Set(['1', '2']));
});

test('a change is sent while the details of other favourites are still loading', async () => {
  const { backend, store } = await startSignedIn(() => ({ getHotel: () => new Promise(() => {}) }));
  setFavourite(store, '1', true);
  await store.dispatch(syncFavourites());
  void store.dispatch(cacheFavouriteDetails());

  setFavourite(store, '2', true);
  void store.dispatch(syncFavourites());
  await flushPromises();

  expect(await listServerFavouriteIds(backend, '1')).toEqual(new Set(['1', '2']));
});
