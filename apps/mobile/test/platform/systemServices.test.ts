import { describe, expect, jest, test } from '@jest/globals';
import { Appearance, Linking, Platform } from 'react-native';
import { createPlatform } from '../../src/platform';
import { nativeModules } from '../support/nativeModules';
import { getItemAsync, keychain } from '../support/secureStore';

const platform = createPlatform(undefined);

describe('shareContent', () => {
  const content = {
    title: 'Le Marais',
    message: 'Rated 4.5',
    url: 'https://nightpin.test/hotel/1',
  };

  test('hands the message and the link to the share sheet', async () => {
    expect(await platform.shareContent(content)).toBe('shared');
    expect(nativeModules.RNShare.open).toHaveBeenCalledWith(
      expect.objectContaining({ message: content.message, urls: [content.url] }),
    );
  });

  test('reports a dismissed sheet as cancelled', async () => {
    nativeModules.RNShare.open.mockResolvedValueOnce({ success: false, message: 'CANCELED' });

    expect(await platform.shareContent(content)).toBe('cancelled');
  });

  test('rejects when the sheet cannot open', async () => {
    nativeModules.RNShare.open.mockRejectedValueOnce(new Error('not_available'));

    await expect(platform.shareContent(content)).rejects.toThrow('not_available');
  });
});

describe('openSystemMaps', () => {
  const destination = { lat: 41.9, lng: -12.5 };
  const googleUrl = 'https://www.google.com/maps/dir/?api=1&destination=41.9,-12.5';

  test.each([
    ['ios', 'walking', 'https://maps.apple.com/?daddr=41.9,-12.5&dirflg=w'],
    ['ios', 'driving', 'https://maps.apple.com/?daddr=41.9,-12.5&dirflg=d'],
    ['android', 'walking', `${googleUrl}&travelmode=walking`],
    ['android', 'driving', `${googleUrl}&travelmode=driving`],
  ] as const)('opens the %s maps app for %s', async (os, mode, expectedUrl) => {
    jest.replaceProperty(Platform, 'OS', os);

    await platform.openSystemMaps(destination, mode);

    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
  });

  test('rejects when no maps app is installed', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL'));

    await expect(platform.openSystemMaps(destination, 'walking')).rejects.toThrow('Unable to open');
  });
});

describe('tokenStorage', () => {
  test('keeps the token in the keychain', async () => {
    await platform.tokenStorage.writeToken('token-1');

    expect([...keychain.values()]).toEqual(['token-1']);
    expect(await platform.tokenStorage.readToken()).toBe('token-1');
  });

  test('reads null when the token cannot be decrypted', async () => {
    getItemAsync.mockRejectedValueOnce(
      new Error("Could not decrypt the value for key 'sessionToken'"),
    );

    expect(await platform.tokenStorage.readToken()).toBeNull();
  });

  test('reads null after a deletion', async () => {
    await platform.tokenStorage.writeToken('token-1');
    await platform.tokenStorage.deleteToken();

    expect(await platform.tokenStorage.readToken()).toBeNull();
  });
});

test('triggerHapticTap respects the system setting', () => {
  platform.triggerHapticTap();

  expect(nativeModules.RNHapticFeedback.trigger).toHaveBeenCalledWith(
    'impactLight',
    expect.objectContaining({ ignoreAndroidSystemSettings: false }),
  );
});

test("openSystemSettings opens the app's settings page", async () => {
  await platform.openSystemSettings?.();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)(
  'applyThemePreference(%s) sets the colour scheme to %s',
  (preference, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    platform.applyThemePreference(preference);

    expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
  },
);
