import type { Static, TSchema } from 'typebox';
import { Check } from 'typebox/schema';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** A change to a stored shape needs a new version, and a migration in `readStoredValue`. */
const STORAGE_FORMAT_VERSION = 1;

/** Returns null for a value that is missing, unreadable or does not match `schema`. */
export async function readStoredValue<Schema extends TSchema>(
  storage: KeyValueStorage,
  key: string,
  schema: Schema,
): Promise<Static<Schema> | null> {
  try {
    const { version, value } = JSON.parse((await storage.getItem(key)) ?? '{}');
    return version === STORAGE_FORMAT_VERSION && Check(schema, value)
      ? (value as Static<Schema>)
      : null;
  } catch {
    return null;
  }
}

export function writeStoredValue(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): Promise<void> {
  return storage.setItem(key, JSON.stringify({ version: STORAGE_FORMAT_VERSION, value }));
}
