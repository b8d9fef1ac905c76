import { beforeEach, expect, jest, test } from '@jest/globals';
import { Accuracy } from 'expo-location';
import { location } from '../../src/platform/location';
import { allowLocation, denyLocation, locationModule } from '../support/deviceLocation';

const PARIS = { lat: 48.8566, lng: 2.3522 };
const PENDING_FIX = new Promise<never>(() => {});

beforeEach(() => allowLocation(PARIS));

test.each(['fine', 'coarse'] as const)('returns the position under a %s grant', async accuracy => {
  allowLocation(PARIS, accuracy);

  expect(await location.requestPosition({ mayPrompt: true })).toEqual({
    status: 'granted',
    position: PARIS,
  });
});

test.each([true, false])('reports a denial when canAskAgain is %s', async canAskAgain => {
  denyLocation({ canAskAgain });

  expect(await location.requestPosition({ mayPrompt: true })).toEqual({ status: 'denied' });
  expect(locationModule.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('is unavailable when location services are off', async () => {
  const error = new Error('Location request failed due to unsatisfied device settings');
  locationModule.getCurrentPositionAsync.mockRejectedValue(
    Object.assign(error, { code: 'ERR_LOCATION_SETTINGS_UNSATISFIED' }),
  );

  expect(await location.requestPosition({ mayPrompt: true })).toEqual({ status: 'unavailable' });
});

test('retries at low accuracy after a timeout', async () => {
  locationModule.getCurrentPositionAsync.mockReturnValueOnce(PENDING_FIX);

  const result = location.requestPosition({ mayPrompt: true });
  await jest.runAllTimersAsync();

  expect(await result).toEqual({ status: 'granted', position: PARIS });
  expect(locationModule.getCurrentPositionAsync).toHaveBeenLastCalledWith({
    accuracy: Accuracy.Low,
    mayShowUserSettingsDialog: true,
  });
});

test('is unavailable when no fix ever arrives', async () => {
  locationModule.getCurrentPositionAsync.mockReturnValue(PENDING_FIX);

  const result = location.requestPosition({ mayPrompt: true });
  await jest.runAllTimersAsync();

  expect(await result).toEqual({ status: 'unavailable' });
});

test('checks the permission without prompting', async () => {
  denyLocation({ canAskAgain: true });

  expect(await location.hasPermission()).toBe(false);
  expect(locationModule.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('reports a revoked permission without prompting', async () => {
  denyLocation();

  expect(await location.requestPosition({ mayPrompt: false })).toEqual({ status: 'denied' });
  expect(locationModule.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});
