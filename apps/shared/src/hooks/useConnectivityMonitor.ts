import NetInfo from '@react-native-community/netinfo';
import { useEffect, useEffectEvent } from 'react';
import { callApi } from '../store/callApi';
import { connectivityChanged, selectIsOffline } from '../store/connectivity.slice';
import { refreshStaleResults } from '../store/explore/explore.thunks';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { baseQueries, QUERY_TAGS } from '../store/queries/baseQueries';
import { useReconnectEffect } from './useReconnectEffect';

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

  const handleNetworkChange = useEffectEvent((isConnected: boolean | null) => {
    if (isConnected === false) dispatch(connectivityChanged({ isOffline: true }));
    else if (isOffline) void dispatch(callApi(api => api.checkHealth()));
  });
  useEffect(() => NetInfo.addEventListener(state => handleNetworkChange(state.isConnected)), []);

  useEffect(() => {
    if (!isOffline) return;
    const timer = setInterval(() => dispatch(callApi(api => api.checkHealth())), PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, isOffline]);

  useReconnectEffect(() => {
    dispatch(baseQueries.util.invalidateTags([...QUERY_TAGS]));
    dispatch(refreshStaleResults());
  });
}
