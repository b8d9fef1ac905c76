import type { Server } from 'node:net';

interface EventLoopMonitor {
  /** Call it at the start of every request. */
  isSaturated: () => boolean;
}

const SLOW_ITERATION_MS = 100;
/** While requests are rejected, iterations are short, so the waiting connections get accepted. */
const RECOVERY_PERIOD_MS = 250;

/**
 * Measures how long requests have been queued before their handlers. A sampled average of the
 * event loop delay would report a burst only after all of it had been processed.
 */
export function createEventLoopMonitor(server: Server, maxDelayMs: number): EventLoopMonitor {
  let queuedSinceMs: number | null = null;
  let hasAcceptedConnection = false;
  let saturatedUntilMs = 0;

  server.on('connection', () => {
    hasAcceptedConnection = true;
  });

  /** An iteration reads every open connection but accepts only one new one, so more may be queued. */
  function endIteration(startMs: number, iterationCount: number): void {
    const meanIterationMs = (performance.now() - startMs) / iterationCount;
    const mayHaveBacklog = hasAcceptedConnection && meanIterationMs > SLOW_ITERATION_MS;
    hasAcceptedConnection = false;
    if (mayHaveBacklog) setImmediate(endIteration, startMs, iterationCount + 1);
    else queuedSinceMs = null;
  }

  return {
    isSaturated() {
      const nowMs = performance.now();
      if (queuedSinceMs === null) {
        queuedSinceMs = nowMs;
        setImmediate(endIteration, nowMs, 1);
      }
      if (nowMs - queuedSinceMs > maxDelayMs) saturatedUntilMs = nowMs + RECOVERY_PERIOD_MS;
      return nowMs < saturatedUntilMs;
    },
  };
}
