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

// A build without SENTRY_DSN contains no Sentry. Content blockers and lost connections fail its
// download, and the app runs on without reports.
const reporter = import.meta.env.SENTRY_DSN
  ? loadSentry(import.meta.env.SENTRY_DSN).catch(() => null)
  : Promise.resolve(null);

/** Calls made while Sentry downloads wait for it, in order. */
export const crashReporter: CrashReporter = {
  setUserId: userId => void reporter.then(sentry => sentry?.setUserId(userId)),
  reportError: error => void reporter.then(sentry => sentry?.reportError(error)),
};
