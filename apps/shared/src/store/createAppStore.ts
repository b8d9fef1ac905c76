import { DEFAULT_CURRENCY, DISPLAY_CURRENCIES } from '@nightpin/core';
import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  type Store,
} from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import { createHotelCache } from '../storage/hotelCache';
import { persistState, readStoredState, storedSlicesReloaded } from '../storage/statePersistence';
import { createTripCaches } from '../storage/tripCaches';
import type { KeyValueStorage } from '../storage/versionedStorage';
import { baseQueries } from './queries/baseQueries';
import { selectUserId, sessionExpired } from './session/session.slice';
import { restoreToken } from './session/session.thunks';
import { sliceReducers } from './sliceReducers';
import type { AppDispatch, AppState, StoreDependencies } from './store.types';

export type AppStore = Store<AppState> & { dispatch: AppDispatch };

interface AppStoreOptions extends Pick<StoreDependencies, 'api' | 'platform'> {
  storage: KeyValueStorage;
  deviceCurrency: string | null;
}

const reduceSlices = combineReducers({
  ...sliceReducers,
  [baseQueries.reducerPath]: baseQueries.reducer,
});

const reduceState: typeof reduceSlices = (state, action) =>
  reduceSlices(
    storedSlicesReloaded.match(action) ? { ...state, ...action.payload } : state,
    action,
  );

/** Restores the stored state and the session, and keeps the storage current from then on. */
export async function createAppStore({
  api,
  platform,
  storage,
  deviceCurrency,
}: AppStoreOptions): Promise<AppStore> {
  const currency = DISPLAY_CURRENCIES.find(code => code === deviceCurrency) ?? DEFAULT_CURRENCY;
  const dependencies: StoreDependencies = {
    api,
    platform,
    hotelCache: createHotelCache(storage),
    tripCaches: createTripCaches(storage),
    enqueueFavouriteSync: pLimit(1),
    enqueueFavouritePrefetch: pLimit(1),
  };

  const listeners = createListenerMiddleware();
  // Reloads the content as a guest. Resetting the cache would unmount forms with unsent text.
  listeners.startListening({
    actionCreator: sessionExpired,
    effect: (_action, { dispatch }) => void dispatch(baseQueries.util.invalidateTags(['Content'])),
  });

  const store = configureStore({
    reducer: reduceState,
    preloadedState: {
      settings: { theme: 'system' as const, currency },
      ...(await readStoredState(storage)),
    },
    // The two deep checks would walk 500 hotels on every slider step in development builds.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseQueries.middleware),
  });
  const persistence = persistState(store, storage, platform.crashReporter.reportError);

  platform.subscribeToStorage?.(async key => {
    const previousUserId = selectUserId(store.getState());
    await persistence.reloadKey(key);
    if (selectUserId(store.getState()) === previousUserId) return;
    await store.dispatch(restoreToken());
    // A guest's cache holds nothing private, so it stays on screen while it reloads.
    store.dispatch(
      previousUserId === null
        ? baseQueries.util.invalidateTags(['Content'])
        : baseQueries.util.resetApiState(),
    );
  });

  await store.dispatch(restoreToken());
  return store;
}
