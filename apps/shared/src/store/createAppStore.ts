import { DEFAULT_CURRENCY, DISPLAY_CURRENCIES } from '@nightpin/core';
import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  type Store,
} from '@reduxjs/toolkit';
import { createHotelCache } from '../storage/hotelCache';
import { persistState, readStoredState } from '../storage/statePersistence';
import type { KeyValueStorage } from '../storage/versionedStorage';
import { createSerialQueue } from '../utils/createSerialQueue';
import { baseQueries } from './queries/baseQueries';
import { sessionExpired } from './session/session.slice';
import { sliceReducers } from './sliceReducers';
import type { AppDispatch, AppState, StoreDependencies } from './store.types';

export type AppStore = Store<AppState> & { dispatch: AppDispatch };

interface AppStoreOptions extends Pick<StoreDependencies, 'api' | 'platform'> {
  storage: KeyValueStorage;
  deviceCurrency: string | null;
}

/** Restores the stored state and the session, and keeps the storage current from then on. */
export async function createAppStore({
  api,
  platform,
  storage,
  deviceCurrency,
}: AppStoreOptions): Promise<AppStore> {
  const [storedState, token] = await Promise.all([
    readStoredState(storage),
    platform.tokenStorage.readToken(),
  ]);
  const currency = DISPLAY_CURRENCIES.find(code => code === deviceCurrency) ?? DEFAULT_CURRENCY;
  const dependencies: StoreDependencies = {
    api,
    platform,
    hotelCache: createHotelCache(storage),
    enqueueFavouriteSync: createSerialQueue(),
  };

  const store = configureStore({
    reducer: combineReducers({ ...sliceReducers, [baseQueries.reducerPath]: baseQueries.reducer }),
    preloadedState: { settings: { theme: 'system' as const, currency }, ...storedState },
    // The two deep checks would walk 500 hotels on every slider step in development builds.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware().middleware)
        .concat(baseQueries.middleware),
  });
  persistState(store, storage, platform.crashReporter.reportError);

  // The iOS Keychain outlives an uninstall, so a token counts only beside its stored user.
  if (storedState.session?.user) {
    api.setToken(token);
    if (token === null) store.dispatch(sessionExpired());
  }
  return store;
}
