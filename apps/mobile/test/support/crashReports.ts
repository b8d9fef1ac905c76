import { jest } from '@jest/globals';
import type { ErrorEvent } from '@sentry/react-native';
import { nativeModules } from './nativeModules';

/** Never contacted: envelopes stop at the doubled native module. */
export const SENTRY_DSN = 'https://publickey@sentry.invalid/1';

/** The error events that the Sentry library handed to its native transport. */
export async function readCrashReports(): Promise<ErrorEvent[]> {
  await jest.advanceTimersByTimeAsync(0);
  return nativeModules.RNSentry.captureEnvelope.mock.calls
    .flatMap(([envelope]) => Buffer.from(envelope, 'base64').toString().trim().split('\n'))
    .map(line => JSON.parse(line))
    .filter(item => 'exception' in item);
}
