import type {
  Action,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
  UnsubscribeListener,
} from '@reduxjs/toolkit';
import type { Platform } from '../platform/platform.types';
import type { Api } from '../services/api.types';
import type { HotelCache } from '../storage/hotelCache';
import type { TripCaches } from '../storage/tripCaches';
import type { sliceReducers } from './sliceReducers';

/** Runs `task` after the previous one has settled. */
type SerialQueue = (task: () => Promise<void>) => Promise<void>;

/** What thunks receive as their extra argument. */
export interface StoreDependencies {
  api: Api;
  platform: Pick<Platform, 'location' | 'tokenStorage' | 'crashReporter' | 'subscribeToStorage'>;
  hotelCache: HotelCache;
  tripCaches: TripCaches;
  enqueueFavouriteSync: SerialQueue;
  enqueueFavouritePrefetch: SerialQueue;
}

export type AppState = {
  [Name in keyof typeof sliceReducers]: ReturnType<(typeof sliceReducers)[Name]>;
};
export type AppDispatch = ((action: Action<'listenerMiddleware/add'>) => UnsubscribeListener) &
  ThunkDispatch<AppState, StoreDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  AppState,
  StoreDependencies,
  UnknownAction
>;
