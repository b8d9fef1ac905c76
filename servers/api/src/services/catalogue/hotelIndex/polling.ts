interface Poller {
  /** Runs the task after any run in progress, and rejects if it fails. */
  runNow: () => Promise<void>;
  /** Aborts the signal of a run in progress, and waits for that run. */
  stop: () => Promise<void>;
}

/** Runs `task` repeatedly, never twice at once. A failed run is reported and does not end polling. */
export function startPolling(
  task: (signal: AbortSignal) => Promise<void>,
  intervalMs: number,
  reportError: (error: unknown) => void,
): Poller {
  const controller = new AbortController();
  const { signal } = controller;
  let lastRun = Promise.resolve();

  function runNow(): Promise<void> {
    const run = lastRun.then(() => task(signal));
    lastRun = run
      .catch(error => {
        if (!signal.aborted) reportError(error);
      })
      .then(() => {
        if (!signal.aborted) timer.refresh();
      });
    return run;
  }

  const timer = setTimeout(runNow, intervalMs).unref();
  return {
    runNow,
    stop() {
      controller.abort();
      clearTimeout(timer);
      return lastRun;
    },
  };
}
