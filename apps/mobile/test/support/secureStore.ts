// An in-memory double of expo-secure-store.
import { jest } from '@jest/globals';

export const keychain = new Map<string, string>();

export const getItemAsync = jest.fn(async (key: string) => keychain.get(key) ?? null);

export async function setItemAsync(key: string, value: string) {
  keychain.set(key, value);
}

export async function deleteItemAsync(key: string) {
  keychain.delete(key);
}
