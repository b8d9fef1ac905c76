import { beforeEach, expect, jest, test } from '@jest/globals';
import { addBreadcrumb } from '@sentry/react-native';
import { screen } from '@testing-library/react-native';
import * as RatingInputModule from '../../../shared/src/screens/WriteReview/RatingInput';
import { readCrashReports, SENTRY_DSN } from '../support/crashReports';
import { launchApp, openLink, PUBLIC_URL, USER_POSITION } from '../support/launchApp';
import { nativeModules } from '../support/nativeModules';
import { keychain } from '../support/secureStore';
import { createTestBackend, HOTEL_LINK, MEMBER } from '../support/testBackend';
import { fillField, pressButton, signIn } from '../support/userActions';

const REVIEW_TEXT = 'The pillows were wonderful and the room was quiet.';
const POSITION_TEXT = `${USER_POSITION.lat},${USER_POSITION.lng}`;

function listSecrets() {
  return [REVIEW_TEXT, POSITION_TEXT, MEMBER.address, ...keychain.values()];
}

// Crashes Write review with an error that quotes every secret.
beforeEach(async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const backend = createTestBackend();
  await launchApp(backend.createApi(), { sentryDsn: SENTRY_DSN });
  await signIn(backend, MEMBER.address);
  await openLink(HOTEL_LINK);
  await pressButton('Write review');
  // The fake Api makes no HTTP request for Sentry to record.
  addBreadcrumb({ type: 'http', data: { url: `${PUBLIC_URL}/hotels?near=${POSITION_TEXT}` } });

  const ratingInput = jest.spyOn(RatingInputModule, 'RatingInput').mockImplementation(() => {
    throw new RangeError(`Cannot render ${listSecrets().join(' ')}`);
  });
  await fillField('Your review', REVIEW_TEXT);
  ratingInput.mockRestore();
});

test('a crash report holds the user id, and no review text, token, address or position', async () => {
  const reports = await readCrashReports();

  expect(reports).toMatchObject([
    { user: { id: MEMBER.id }, exception: { values: [{ type: 'RangeError' }] } },
  ]);
  const payload = JSON.stringify([reports, nativeModules.RNSentry.addBreadcrumb.mock.calls]);
  expect(listSecrets()).toHaveLength(4);
  for (const secret of listSecrets()) expect(payload).not.toContain(secret);
});

test('the crash screen leads back to the map', async () => {
  await pressButton('Back to the map');

  expect(screen.getByTestId('map')).toBeOnTheScreen();
});
