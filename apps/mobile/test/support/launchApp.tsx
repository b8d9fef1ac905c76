import '../../src/polyfills';
import { beforeEach, jest } from '@jest/globals';
import type { Api } from '@nightpin/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import { AppRegistry, Dimensions, Linking } from 'react-native';
import { registerApp } from '../../src/registerApp';
import { allowLocation } from './deviceLocation';
import { MAP_SIZE } from './nativeMap';

export const PUBLIC_URL = 'https://nightpin.test';
export const USER_POSITION = { lat: 48.85, lng: 2.35 };

/** Longer than every debounce in the app. */
const SETTLE_TIME_MS = 1_000;

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

// Each test starts from a fresh install on a phone, with location allowed.
beforeEach(async () => {
  const dimensions = { ...MAP_SIZE, scale: 3, fontScale: 1 };
  Dimensions.set({ window: dimensions, screen: dimensions });
  allowLocation(USER_POSITION);
  jest.clearAllTimers();
  await AsyncStorage.clear();
});

export async function advanceTime(durationMs = SETTLE_TIME_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the component that an entry point registered, as the native host does. */
export async function renderRegisteredApp() {
  const [appKey, getComponent] = registerComponent.mock.lastCall ?? [];
  if (appKey !== 'main' || !getComponent) throw new Error('No component is registered as "main".');
  const Root = getComponent();
  render(<Root />);
  await advanceTime();
}

export async function launchApp(api: Api, options: { link?: string; sentryDsn?: string } = {}) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(options.link ?? null);
  registerApp({ api, publicUrl: PUBLIC_URL, sentryDsn: options.sentryDsn });
  await renderRegisteredApp();
}

/** Ends the app's process. AsyncStorage and the keychain remain for the next launch. */
export async function quitApp() {
  await advanceTime();
  screen.unmount();
  jest.clearAllTimers();
}

/** Delivers a link to the running app. */
export async function openLink(url: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall ?? [];
  act(() => listener?.({ url }));
  await advanceTime();
}
