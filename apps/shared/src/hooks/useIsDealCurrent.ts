import { type Deal, isDealCurrent } from '@nightpin/core';
import { useCallback } from 'react';
import { useNow } from './useNow';

const EXPIRY_CHECK_INTERVAL_MS = 30_000;

/** Returns a test that follows the clock, because a loaded or cached deal still expires. */
export function useIsDealCurrent(): (deal: Deal | null) => deal is Deal {
  const nowMs = useNow(EXPIRY_CHECK_INTERVAL_MS);
  // The server sent the deal, so it has started even if this device's clock is behind.
  return useCallback(
    (deal): deal is Deal =>
      deal !== null && isDealCurrent(deal, Math.max(nowMs, Date.parse(deal.startsAt))),
    [nowMs],
  );
}
