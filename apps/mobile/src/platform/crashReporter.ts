import { CRASH_REPORT_OPTIONS } from '@nightpin/shared/platform/crashReportOptions';
import type { CrashReporter } from '@nightpin/shared/platform/platform.types';
import { captureException, init, setUser } from '@sentry/react-native';

/** Native crashes bypass `beforeSend`, and the iOS SDK's request breadcrumbs include the query. */
const NATIVE_SDK_OPTIONS = { enableNetworkBreadcrumbs: false };

export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) init({ ...CRASH_REPORT_OPTIONS, ...NATIVE_SDK_OPTIONS, dsn });
  return {
    setUserId: userId => setUser(userId === null ? null : { id: userId }),
    reportError: error => captureException(error),
  };
}
