import NetInfo from '@react-native-community/netinfo';
import { useEffect, useRef } from 'react';
import { callApi } from '../store/callApi';
import { connectivityChanged, selectIsOffline } from '../store/connectivity.slice';
import { refreshStaleResults } from '../store/explore/explore.thunks';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { baseQueries, QUERY_TAGS } from '../store/queries/baseQueries';

const PROBE_INTERVAL_MS = 5_000;

// By default NetInfo polls an outside host. Reachability is judged by our own backend's replies.
NetInfo.configure({ reachabilityShouldRun: () => false });

export async function fetchIsDeviceOffline(): Promise<boolean> {
  const { isConnected } = await NetInfo.fetch();
  return isConnected === false;
}

/** Notices when the device goes offline, probes the backend until it answers, and then reloads. */
export function useConnectivityMonitor(): void {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const wasOffline = useRef(false);

  useEffect(
    () =>
      NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected === false) dispatch(connectivityChanged({ isOffline: true }));
        else if (wasOffline.current) void dispatch(callApi(api => api.checkHealth()));
      }),
    [dispatch],
  );

  useEffect(() => {
    if (wasOffline.current && !isOffline) {
      dispatch(baseQueries.util.invalidateTags([...QUERY_TAGS]));
      dispatch(refreshStaleResults());
    }
    wasOffline.current = isOffline;
    if (!isOffline) return;
    const timer = setInterval(() => dispatch(callApi(api => api.checkHealth())), PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, isOffline]);
}
