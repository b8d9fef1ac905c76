import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';
import { useAppDispatch } from '../store/hooks';
import { refreshLocation, selectLocationStatus } from '../store/location.slice';
import type { AppState as StoreState } from '../store/store.types';

/** Gets a new fix when the calling screen gains the focus, and when the app returns to it. */
export function useLocationRefresh(): void {
  const dispatch = useAppDispatch();
  const store = useStore<StoreState>();

  useFocusEffect(
    useCallback(() => {
      void dispatch(refreshLocation());
      // The system's location dialog deactivates the app. A refresh on its dismissal would reopen it.
      let wasLocating = false;
      const subscription = AppState.addEventListener('change', appStatus => {
        if (appStatus !== 'active') {
          wasLocating = selectLocationStatus(store.getState()) === 'locating';
        } else if (!wasLocating) {
          void dispatch(refreshLocation());
        }
      });
      return () => subscription.remove();
    }, [dispatch, store]),
  );
}
