import type { TokenStorage } from '@nightpin/shared/platform/platform.types';
import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'sessionToken';

/** Readable when iOS prewarms the app on a locked phone, and never restored to another device. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage: TokenStorage = {
  // A token that cannot be decrypted, as after a Keystore reset, counts as signed out.
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS).catch(() => null),
  writeToken: token => SecureStore.setItemAsync(TOKEN_KEY, token, KEYCHAIN_OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS),
};
