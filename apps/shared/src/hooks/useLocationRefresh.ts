import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { useAppDispatch } from '../store/hooks';
import { refreshLocation } from '../store/location.slice';

/** Gets a new fix when the calling screen gains the focus, and when the app returns to it. */
export function useLocationRefresh(): void {
  const dispatch = useAppDispatch();

  useFocusEffect(
    useCallback(() => {
      void dispatch(refreshLocation());
      const subscription = AppState.addEventListener('change', appStatus => {
        if (appStatus === 'active') void dispatch(refreshLocation());
      });
      return () => subscription.remove();
    }, [dispatch]),
  );
}
