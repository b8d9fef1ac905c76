import { createAppStore } from '../../src/store/createAppStore';
import { changeFavourite } from '../../src/store/favourites/favourites.thunks';
import { signIn } from '../../src/store/session/session.thunks';

const MAX_VALUE_BYTES = 2 * 1024 * 1024;
const MAX_TOTAL_BYTES = 6 * 1024 * 1024;

/** In-memory storage with the limits of AsyncStorage on Android. */
function createLimitedStorage(values) {
  return {
    getItem: async key => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
    removeItem: async key => void values.delete(key),
    async setItem(key, value) {
      const otherValues = [...values].filter(([otherKey]) => otherKey !== key);
      const otherBytes = otherValues.reduce((sum, [, other]) => sum + Buffer.byteLength(other), 0);
      const byteSize = Buffer.byteLength(value);
      if (byteSize > MAX_VALUE_BYTES || otherBytes + byteSize > MAX_TOTAL_BYTES) {
        throw new Error(`Storage refused ${byteSize} bytes at ${key}`);
      }
      values.set(key, value);
    },
  };
}

export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

/** A device whose storage and token outlive each `startApp`. */
export function createTestDevice(backend, storedValues = {}) {
  const values = new Map(Object.entries(storedValues));
  const reportedErrors = [];
  let token = null;
  const platform = {
    location: {
      hasPermission: async () => false,
      requestPosition: async () => ({ status: 'denied' }),
    },
    crashReporter: { reportError: error => reportedErrors.push(error) },
    tokenStorage: {
      readToken: async () => token,
      writeToken: async value => void (token = value),
      deleteToken: async () => void (token = null),
    },
  };

  async function startApp({
    api = backend.createApi(),
    deviceCurrency = 'USD',
    ...platformOverrides
  } = {}) {
    await flushPromises();
    return createAppStore({
      api,
      platform: { ...platform, ...platformOverrides },
      storage: createLimitedStorage(values),
      deviceCurrency,
    });
  }

  return { startApp, values, reportedErrors, tokenStorage: platform.tokenStorage };
}

export async function signInAs(store, backend, memberId) {
  const email = `member${memberId}@nightpin.example`;
  await backend.createApi().requestCode({ email });
  return store.dispatch(signIn({ email }, backend.outbox.getLatestCode(email)));
}

export function setFavourite(store, hotelId, isSaved) {
  store.dispatch(changeFavourite({ hotelId, isSaved, addedAt: new Date().toISOString() }));
}
