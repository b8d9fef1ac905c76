import { expect, test } from '@jest/globals';
import { addBreadcrumb } from '@sentry/react-native';
import { createCrashReporter } from '../../src/platform/crashReporter';
import { readCrashReports, SENTRY_DSN } from '../support/crashReports';
import { nativeModules } from '../support/nativeModules';

const { RNSentry } = nativeModules;
const REVIEW_TEXT = 'The pillows were wonderful';
const ROUTE_URL = 'https://nightpin.test/route?from=48.8566,2.3522';

// Sentry installs other integrations in a debug build.
Object.assign(globalThis, { __DEV__: false });

test('does not start Sentry without a DSN', () => {
  createCrashReporter(undefined);

  expect(RNSentry.initNativeSdk).not.toHaveBeenCalled();
});

test("switches off the native SDK's request breadcrumbs", () => {
  createCrashReporter(SENTRY_DSN);

  expect(RNSentry.initNativeSdk).toHaveBeenCalledWith(
    expect.objectContaining({ enableNetworkBreadcrumbs: false, sendDefaultPii: false }),
  );
});

test('attaches the user id', async () => {
  const reporter = createCrashReporter(SENTRY_DSN);

  reporter.setUserId('42');
  reporter.reportError(new Error('signed in'));

  const [report] = await readCrashReports();
  expect(report?.user).toEqual({ id: '42' });
});

test('clears the user id at sign-out', async () => {
  const reporter = createCrashReporter(SENTRY_DSN);

  reporter.setUserId('42');
  reporter.setUserId(null);
  reporter.reportError(new Error('signed out'));

  const reports = await readCrashReports();
  expect(reports.map(report => report.user?.id)).toEqual([undefined]);
  expect(RNSentry.setUser).toHaveBeenLastCalledWith(null, null);
});

test("keeps the JavaScript engine's own message", async () => {
  const message = "Cannot read property 'name' of undefined";

  createCrashReporter(SENTRY_DSN).reportError(new TypeError(message));

  const [report] = await readCrashReports();
  expect(report?.exception?.values).toMatchObject([{ type: 'TypeError', value: message }]);
});

test.each([
  ['message', new Error(`Invalid body: ${REVIEW_TEXT}`)],
  ['cause', new Error('Save failed', { cause: new Error(REVIEW_TEXT) })],
  ['request config', Object.assign(new Error('Network Error'), { config: { data: REVIEW_TEXT } })],
  ['plain-object payload', { body: REVIEW_TEXT }],
  ['string value', REVIEW_TEXT],
])("omits text in an error's %s", async (_description, error) => {
  createCrashReporter(SENTRY_DSN).reportError(error);

  const reports = await readCrashReports();
  expect(reports).toHaveLength(1);
  expect(JSON.stringify(reports)).not.toContain(REVIEW_TEXT);
});

test.each(['console', 'touch', 'ui.click', 'ui.multiClick'])('drops %s breadcrumbs', category => {
  createCrashReporter(SENTRY_DSN);

  addBreadcrumb({ category, message: REVIEW_TEXT });

  expect(RNSentry.addBreadcrumb).not.toHaveBeenCalled();
});

test('removes the query before a request breadcrumb reaches the native SDK', () => {
  createCrashReporter(SENTRY_DSN);

  addBreadcrumb({ type: 'http', category: 'xhr', data: { url: ROUTE_URL } });

  expect(RNSentry.addBreadcrumb).toHaveBeenCalledWith(
    expect.objectContaining({ data: { url: 'https://nightpin.test/route' } }),
  );
});

test('scrubs breadcrumbs that the native SDK recorded', async () => {
  RNSentry.fetchNativeDeviceContexts.mockResolvedValueOnce({
    breadcrumbs: [{ type: 'http', data: { url: ROUTE_URL, 'http.query': 'from=48.8566,2.3522' } }],
  });

  createCrashReporter(SENTRY_DSN).reportError(new Error('after a request'));

  const payload = JSON.stringify(await readCrashReports());
  expect(payload).toContain('https://nightpin.test/route');
  expect(payload).not.toContain('48.8566');
});
