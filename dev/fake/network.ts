import { ApiError, type ErrorCode, REQUEST_TIMEOUT_MS } from '@nightpin/core';
import type { UploadOptions } from '@nightpin/shared/services/api.types';
import type { CallName } from './call.types';

export interface Modes {
  /** At `REQUEST_TIMEOUT_MS` or more, calls time out. At 0 they use no timer. */
  delayMs: number;
  isOffline: boolean;
  /** Fails the calls named in `callNames`, or all of them. */
  error: { code: ErrorCode; message: string; callNames?: CallName[] } | null;
}

export const DEFAULT_MODES: Modes = { delayMs: 0, isOffline: false, error: null };

const PROGRESS_STEP_COUNT = 10;

function waitForDelay(delayMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const rejectAsCancelled = (): void =>
      reject(new ApiError('cancelled', 'The request was cancelled'));
    signal?.addEventListener('abort', rejectAsCancelled);
    if (signal?.aborted) rejectAsCancelled();
    else if (delayMs === 0) resolve();
    else setTimeout(resolve, delayMs);
  });
}

/** Resolves when the call `name` would reach its handler, and rejects as the HTTP client would. */
export async function simulateNetwork(
  name: CallName,
  { delayMs, isOffline, error }: Modes,
  { signal, onProgress }: UploadOptions = {},
): Promise<void> {
  if (isOffline) throw new ApiError('offline', 'The fake backend is in offline mode');
  if (delayMs >= REQUEST_TIMEOUT_MS) {
    await waitForDelay(REQUEST_TIMEOUT_MS, signal);
    throw new ApiError('timeout', `No reply within ${REQUEST_TIMEOUT_MS} ms`);
  }

  const stepCount = onProgress ? PROGRESS_STEP_COUNT : 1;
  for (let step = 1; step <= stepCount; step++) {
    await waitForDelay(delayMs / stepCount, signal);
    onProgress?.(step / stepCount);
  }
  if (error && (error.callNames?.includes(name) ?? true)) {
    throw new ApiError(error.code, error.message);
  }
}
