import { useEffect } from 'react';
import { AppState } from 'react-native';
import { selectIsOffline } from '../store/connectivity.slice';
import { selectFavouriteIds, selectQueuedChanges } from '../store/favourites/favourites.slice';
import { cacheFavouriteDetails, syncFavourites } from '../store/favourites/favourites.thunks';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectUserId } from '../store/session/session.slice';
import { refreshProfile } from '../store/session/session.thunks';
import { selectCurrency } from '../store/settings.slice';

const QUEUE_RETRY_INTERVAL_MS = 20_000;

/** While online, synchronises the profile and the favourites with the server. */
export function useAccountSync(): void {
  const dispatch = useAppDispatch();
  const userId = useAppSelector(selectUserId);
  const isOffline = useAppSelector(selectIsOffline);
  const currency = useAppSelector(selectCurrency);
  const favouriteIds = useAppSelector(selectFavouriteIds);
  const hasQueuedChanges = useAppSelector(state => selectQueuedChanges(state).length > 0);

  useEffect(() => {
    if (isOffline || userId === null) return;
    function syncAccount(): void {
      void dispatch(refreshProfile());
      void dispatch(syncFavourites());
    }
    syncAccount();
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') syncAccount();
    });
    return () => subscription.remove();
  }, [dispatch, isOffline, userId]);

  useEffect(() => {
    if (isOffline || !hasQueuedChanges) return;
    void dispatch(syncFavourites());
    const timer = setInterval(() => dispatch(syncFavourites()), QUEUE_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, hasQueuedChanges, isOffline]);

  useEffect(() => {
    if (!isOffline) void dispatch(cacheFavouriteDetails());
  }, [dispatch, isOffline, currency, favouriteIds]);
}
