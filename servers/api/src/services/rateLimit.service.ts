import { setTimeout } from 'node:timers/promises';
import { addMilliseconds, MINUTE_MS } from '@nightpin/core';
import { LRUCache } from 'lru-cache';
import {
  addToRateLimitWindow,
  deleteExpiredRateLimitWindows,
  type RateLimitWindow,
} from '../db/repositories/rateLimit.repository';
import type { Dependencies } from '../dependencies';

export interface RateLimitService {
  /** Returns the window of `key`, with this request counted. */
  countRequest: (key: string, limit: number) => Promise<RateLimitWindow>;
  deleteExpiredWindows: () => Promise<void>;
}

interface LocalWindow extends RateLimitWindow {
  unsyncedCount: number;
}

const SYNC_FRACTION_OF_LIMIT = 0.02;
const SYNC_TIMEOUT_MS = 1_000;
const MAX_TRACKED_KEYS = 50_000;

/**
 * Counts in memory and adds to the shared count in PostgreSQL once per 2% of the limit, so that
 * processes share one limit although few requests make a database round trip.
 */
export function createRateLimitService({
  db,
  clock,
  logger,
}: Pick<Dependencies, 'db' | 'clock' | 'logger'>): RateLimitService {
  const windows = new LRUCache<string, LocalWindow>({ max: MAX_TRACKED_KEYS });

  function getOpenWindow(key: string, now: Date): LocalWindow {
    const existingWindow = windows.get(key);
    if (existingWindow && existingWindow.expiresAt > now) return existingWindow;
    const expiresAt = addMilliseconds(now, MINUTE_MS);
    const window = { requestCount: 0, unsyncedCount: 0, expiresAt };
    windows.set(key, window);
    return window;
  }

  async function syncWindow(key: string, window: LocalWindow, now: Date): Promise<RateLimitWindow> {
    const addition = { requestCount: window.unsyncedCount, expiresAt: window.expiresAt };
    window.unsyncedCount = 0;
    const shared = await addToRateLimitWindow(db, key, addition, now);
    window.requestCount = Math.max(window.requestCount, shared.requestCount + window.unsyncedCount);
    window.expiresAt = shared.expiresAt;
    return shared;
  }

  return {
    async countRequest(key, limit) {
      const now = clock.getNow();
      const window = getOpenWindow(key, now);
      window.requestCount += 1;
      window.unsyncedCount += 1;
      const isOverLimit = window.requestCount > limit;
      const isSyncDue = window.unsyncedCount >= limit * SYNC_FRACTION_OF_LIMIT;
      const localResult = { requestCount: window.requestCount, expiresAt: window.expiresAt };
      if (isOverLimit || !isSyncDue) return localResult;
      try {
        // A stalled database must not hold up requests that are answered from memory.
        const timeout = setTimeout(SYNC_TIMEOUT_MS, localResult, { ref: false });
        return await Promise.race([syncWindow(key, window, now), timeout]);
      } catch (error) {
        logger.warn({ err: error }, 'rate limit sync failed; using the count of this process');
        return localResult;
      }
    },
    deleteExpiredWindows: () => deleteExpiredRateLimitWindows(db, clock.getNow()),
  };
}
