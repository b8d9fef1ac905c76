import { useEffect, useEffectEvent, useRef } from 'react';
import { selectIsOffline } from '../store/connectivity.slice';
import { useAppSelector } from '../store/hooks';

/** Calls `onReconnect` each time the app goes from offline to online. */
export function useReconnectEffect(onReconnect: () => void): void {
  const isOffline = useAppSelector(selectIsOffline);
  const wasOffline = useRef(isOffline);
  const handleReconnect = useEffectEvent(onReconnect);

  useEffect(() => {
    if (wasOffline.current && !isOffline) handleReconnect();
    wasOffline.current = isOffline;
  }, [isOffline]);
}
