import { DAY_MS, type Favourite, type HotelSummary } from '@nightpin/core';
import type { Api, Cursor } from '../../services/api.types';
import type { FavouriteChange } from '../../storage/storedState.schemas';
import { callApi } from '../callApi';
import { loadHotel, storeFavouriteHotels } from '../loadHotel';
import { selectUserId } from '../session/session.slice';
import { selectCurrency } from '../settings.slice';
import type { AppThunk } from '../store.types';
import {
  accountFavouritesLoaded,
  favouriteChangeConfirmed,
  favouriteChanged,
  favouriteChangeDequeued,
  selectFavourites,
  selectQueuedChanges,
} from './favourites.slice';
import { accountFavouritesFailed } from './favouritesLoad.slice';

const MAX_DETAIL_AGE_MS = DAY_MS;
// About what the hotel cache holds; fetching more would evict what was just saved.
const MAX_PREFETCHED_DETAILS = 150;

/** Changes a favourite on the device. For a member, `syncFavourites` then sends it. */
export function changeFavourite(change: FavouriteChange, hotel?: HotelSummary): AppThunk {
  return (dispatch, getState) => {
    dispatch(favouriteChanged({ userId: selectUserId(getState()), change }));
    dispatch(storeFavouriteHotels(hotel ? [hotel] : []));
  };
}

/** Resolves to whether the queue was emptied with `userId` still signed in. */
function sendQueuedChanges(userId: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const isStillSignedIn = (): boolean => selectUserId(getState()) === userId;
    while (isStillSignedIn()) {
      const [change] = selectQueuedChanges(getState());
      if (change === undefined) return true;
      const { error } = await dispatch(
        callApi(api =>
          change.isSaved ? api.addFavourite(change.hotelId) : api.removeFavourite(change.hotelId),
        ),
      );
      // A hotel that the server does not know would block the queue permanently.
      if (error && error.code !== 'not_found') {
        if (isStillSignedIn()) dispatch(accountFavouritesFailed(error));
        return false;
      }
      if (!error && isStillSignedIn()) dispatch(favouriteChangeConfirmed(change));
      dispatch(favouriteChangeDequeued({ userId, change }));
    }
    return false;
  };
}

function loadAccountFavourites(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    async function listAllFavourites(api: Api, cursor: Cursor = null): Promise<Favourite[]> {
      const { items, next } = await api.listFavourites(selectCurrency(getState()), cursor);
      return next === null ? items : [...items, ...(await listAllFavourites(api, next))];
    }
    const { data: favourites, error } = await dispatch(callApi(listAllFavourites));
    if (selectUserId(getState()) !== userId) return;
    if (error) {
      dispatch(accountFavouritesFailed(error));
      return;
    }
    dispatch(accountFavouritesLoaded(favourites));
    dispatch(storeFavouriteHotels(favourites.map(favourite => favourite.hotel)));
  };
}

/** Sends the member's queued changes, then loads their favourites. Runs one at a time. */
export function syncFavourites(): AppThunk<Promise<void>> {
  return (dispatch, getState, { enqueueFavouriteSync }) =>
    enqueueFavouriteSync(async () => {
      const userId = selectUserId(getState());
      if (userId !== null && (await dispatch(sendQueuedChanges(userId)))) {
        await dispatch(loadAccountFavourites(userId));
      }
    });
}

/** Saves the details of favourites for offline use, unless the cache has them and is younger than `maxAgeMs`. */
export function cacheFavouriteDetails(maxAgeMs = MAX_DETAIL_AGE_MS): AppThunk<Promise<void>> {
  return (dispatch, getState, { enqueueFavouritePrefetch, hotelCache }) =>
    enqueueFavouritePrefetch(async () => {
      const currency = selectCurrency(getState());
      const freshEntries = (await hotelCache.listEntries()).filter(
        entry => entry.currency === currency && Date.now() - entry.savedAtMs < maxAgeMs,
      );
      const freshIds = new Set(freshEntries.map(entry => entry.id));
      for (const { hotelId } of selectFavourites(getState()).slice(0, MAX_PREFETCHED_DETAILS)) {
        if (freshIds.has(hotelId) && hotelId in getState().favouriteHotels) continue;
        const { error } = await dispatch(loadHotel(hotelId, currency));
        if (error && error.code !== 'not_found') return;
      }
    });
}
