import '../../src/store/queries/catalogue.queries';
import { buildHotel, buildMember, buildReview } from '@nightpin/dev/fake/factories';
import { createFakeBackend } from '@nightpin/dev/fake/fakeBackend';
import { describe, expect, test } from 'vitest';
import { callApi } from '../../src/store/callApi';
import { baseQueries } from '../../src/store/queries/baseQueries';
import { selectUserId } from '../../src/store/session/session.slice';
import { signOut } from '../../src/store/session/session.thunks';
import { createTestDevice, flushPromises, signInAs } from '../support/testDevice';

const HOTEL_REQUEST = { id: '1', currency: 'USD' };
const STORAGE_ERROR = new Error('Token storage is unavailable');

function createDevice() {
  const backend = createFakeBackend({
    hotels: [buildHotel({ id: '1' })],
    members: [buildMember({ id: '1' }), buildMember({ id: '2' })],
    items: [buildReview({ id: '1', authorId: '1' })],
  });
  return { backend, device: createTestDevice(backend) };
}

async function startSignedIn({ backend, device } = createDevice()) {
  const api = backend.createApi();
  const store = await device.startApp({ api });
  await signInAs(store, backend, '1');
  return { api, device, store };
}

function fetchProfile(store) {
  return store.dispatch(callApi(api => api.getMe()));
}

describe("the query cache drops the member's own review", () => {
  const { getHotel } = baseQueries.endpoints;

  function getCachedReview(store) {
    return getHotel.select(HOTEL_REQUEST)(store.getState()).data?.myReview ?? null;
  }

  async function loadReview(store) {
    await store.dispatch(getHotel.initiate(HOTEL_REQUEST));
    expect(getCachedReview(store)).not.toBeNull();
  }

  test('after a sign-out in another tab', async () => {
    const { device, store: firstTab } = await startSignedIn();
    let notifySecondTab;
    const secondTab = await device.startApp({
      subscribeToStorage: listener => (notifySecondTab = listener),
    });
    await loadReview(secondTab);

    await firstTab.dispatch(signOut());
    await flushPromises();
    await notifySecondTab('nightpin/session');

    expect(getCachedReview(secondTab)).toBeNull();
  });

  test('after a 401', async () => {
    const { api, store } = await startSignedIn();
    await loadReview(store);

    await api.deleteSession();
    await fetchProfile(store);
    await flushPromises();

    expect(getCachedReview(store)).toBeNull();
  });
});

test("a guest's hotel stays on screen after a sign-in in another tab", async () => {
  const { getHotel } = baseQueries.endpoints;
  const { backend, device } = createDevice();
  let notifyGuestTab;
  const guestTab = await device.startApp({
    subscribeToStorage: listener => (notifyGuestTab = listener),
  });
  await guestTab.dispatch(getHotel.initiate(HOTEL_REQUEST));

  await startSignedIn({ backend, device });
  await flushPromises();
  await notifyGuestTab('nightpin/session');
  await flushPromises();

  expect(getHotel.select(HOTEL_REQUEST)(guestTab.getState()).data.myReview.id).toBe('1');
});

describe('a failing token storage', () => {
  const rejectCall = () => Promise.reject(STORAGE_ERROR);

  test('does not prevent a sign-in', async () => {
    const { backend, device } = createDevice();
    device.tokenStorage.writeToken = rejectCall;
    const { store } = await startSignedIn({ backend, device });
    expect((await fetchProfile(store)).data.id).toBe('1');
  });

  test("does not pair the new member with an earlier member's token", async () => {
    const { backend, device } = createDevice();
    await device.tokenStorage.writeToken(backend.createSession('2').token);
    device.tokenStorage.writeToken = rejectCall;
    await startSignedIn({ backend, device });
    expect(selectUserId((await device.startApp()).getState())).toBeNull();
  });

  test('starts the app signed out', async () => {
    const { device } = await startSignedIn();
    device.tokenStorage.readToken = rejectCall;
    expect(selectUserId((await device.startApp()).getState())).toBeNull();
  });

  test('is reported at sign-out', async () => {
    const { device, store } = await startSignedIn();
    device.tokenStorage.deleteToken = rejectCall;
    await store.dispatch(signOut());
    expect(device.reportedErrors).toEqual([STORAGE_ERROR]);
  });

  test('does not hide a 401 from the caller', async () => {
    const { api, device, store } = await startSignedIn();
    device.tokenStorage.deleteToken = rejectCall;
    await api.deleteSession();
    expect((await fetchProfile(store)).error.code).toBe('unauthorized');
  });
});
