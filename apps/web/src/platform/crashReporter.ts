import { CRASH_REPORT_OPTIONS } from '@nightpin/shared/platform/crashReportOptions';
import type { CrashReporter } from '@nightpin/shared/platform/platform.types';

async function loadSentry(dsn: string): Promise<CrashReporter> {
  const { captureException, init, setUser } = await import('@sentry/browser');
  init({ ...CRASH_REPORT_OPTIONS, dsn });
  return {
    setUserId: userId => setUser(userId === null ? null : { id: userId }),
    reportError: error => captureException(error),
  };
}

/** Downloads Sentry only if `dsn` is set. Calls made during the download wait for it, in order. */
export function createCrashReporter(dsn: string | null): CrashReporter {
  // Content blockers and lost connections fail the download; the app runs on without reports.
  const reporter = dsn ? loadSentry(dsn).catch(() => null) : Promise.resolve(null);
  return {
    setUserId: userId => void reporter.then(sentry => sentry?.setUserId(userId)),
    reportError: error => void reporter.then(sentry => sentry?.reportError(error)),
  };
}
