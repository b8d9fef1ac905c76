import pLimit from 'p-limit';
import { type Static, type TSchema, Type } from 'typebox';
import { type KeyValueStorage, readStoredValue, writeStoredValue } from './versionedStorage';

/** Of JSON, for each cache. */
const MAX_CACHE_BYTES = 200_000;

/** The latest server replies of one kind, for offline use. */
export interface RecentCache<Value> {
  readValue: (id: string) => Promise<Value | undefined>;
  /** Evicts the oldest values to stay within the size limit. */
  writeValue: (id: string, value: Value) => Promise<void>;
}

interface CacheEntry<Value> {
  id: string;
  value: Value;
}

export function createRecentCache<Schema extends TSchema>(
  storage: KeyValueStorage,
  storageKey: string,
  valueSchema: Schema,
): RecentCache<Static<Schema>> {
  const enqueueWrite = pLimit(1);
  const entriesSchema: TSchema = Type.Array(Type.Object({ id: Type.String(), value: valueSchema }));

  async function readEntries(): Promise<CacheEntry<Static<Schema>>[]> {
    const entries = await readStoredValue(storage, storageKey, entriesSchema);
    return (entries ?? []) as CacheEntry<Static<Schema>>[];
  }

  return {
    readValue: async id => (await readEntries()).find(entry => entry.id === id)?.value,

    writeValue: (id, value) =>
      enqueueWrite(async () => {
        const otherEntries = (await readEntries()).filter(entry => entry.id !== id);
        let totalBytes = 0;
        const keptEntries = [{ id, value }, ...otherEntries].filter(entry => {
          totalBytes += new TextEncoder().encode(JSON.stringify(entry)).length;
          return totalBytes <= MAX_CACHE_BYTES;
        });
        await writeStoredValue(storage, storageKey, keptEntries);
      }),
  };
}
