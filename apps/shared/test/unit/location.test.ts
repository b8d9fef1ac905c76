import { createFakeBackend } from '@nightpin/dev/fake/fakeBackend';
import { expect, test } from 'vitest';
import { refreshLocation, selectUserPosition } from '../../src/store/location.slice';
import { createTestDevice } from '../support/testDevice';

const PARIS = { lat: 48.8566, lng: 2.3522 };
const ROME = { lat: 41.9028, lng: 12.4964 };
const FIX = { status: 'granted', position: PARIS };
const TIMEOUT = { status: 'unavailable' };
const DENIAL = { status: 'denied' };

test.each([
  ['a timeout keeps the last position', [FIX, TIMEOUT], PARIS],
  ['a revoked permission clears the position', [FIX, DENIAL], null],
  ['a timeout after a fix is retried', [FIX, TIMEOUT, { ...FIX, position: ROME }], ROME],
  ['a failed first fix is not retried', [TIMEOUT, FIX], null],
  ['a denial is not retried', [DENIAL, FIX], null],
])('%s', async (_case, results, expectedPosition) => {
  const remainingResults = [...results];
  const location = {
    hasPermission: async () => false,
    requestPosition: async () => remainingResults.shift(),
  };
  const store = await createTestDevice(createFakeBackend({})).startApp({ location });

  for (let count = 0; count < results.length; count++) await store.dispatch(refreshLocation());

  expect(selectUserPosition(store.getState())).toEqual(expectedPosition);
});
