import { useState } from 'react';
import { Platform, RefreshControl, type ScrollViewProps } from 'react-native';
import { useAppDispatch } from '../../store/hooks';
import { reloadContent } from '../../store/queries/changeContent';

/** Pull to refresh for a record and the lists that are open under it. */
export function useRefreshControl(): ScrollViewProps['refreshControl'] {
  const dispatch = useAppDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent(): Promise<void> {
    setIsRefreshing(true);
    await dispatch(reloadContent());
    setIsRefreshing(false);
  }

  // The RefreshControl of react-native-web has no gesture, and only wraps the scroll view.
  if (Platform.OS === 'web') return undefined;
  return <RefreshControl refreshing={isRefreshing} onRefresh={refreshContent} />;
}
