import type { DisplayCurrency, HotelDetail } from '@nightpin/core';
import { HotelDetailSchema } from '@nightpin/core/schemas';
import pLimit from 'p-limit';
import { type Static, Type } from 'typebox';
import { removePrivateContent } from './removePrivateContent';
import { type KeyValueStorage, readStoredValue, writeStoredValue } from './versionedStorage';

// Android's AsyncStorage holds 6 MB in all; the rest is for the stored slices.
const MAX_CACHE_BYTES = 2_000_000;
const INDEX_KEY = 'nightpin/hotelIndex';
const HOTEL_KEY_PREFIX = 'nightpin/hotel/';

const CacheEntrySchema = Type.Object({
  id: Type.String(),
  byteSize: Type.Integer(),
  currency: Type.String(),
  savedAtMs: Type.Number(),
});
const CacheIndexSchema = Type.Array(CacheEntrySchema);
type CacheEntry = Static<typeof CacheEntrySchema>;

/** Hotel details for offline use, one key each. */
export interface HotelCache {
  /** Newest first. */
  listEntries: () => Promise<CacheEntry[]>;
  readHotel: (id: string) => Promise<HotelDetail | null>;
  /** Evicts the oldest hotels to stay within the size limit, those in `favouriteIds` last. */
  writeHotel: (
    hotel: HotelDetail,
    currency: DisplayCurrency,
    favouriteIds: ReadonlySet<string>,
  ) => Promise<void>;
}

function selectEntriesToKeep(
  entries: CacheEntry[],
  favouriteIds: ReadonlySet<string>,
): CacheEntry[] {
  const byPriority = [
    ...entries.filter(({ id }) => favouriteIds.has(id)),
    ...entries.filter(({ id }) => !favouriteIds.has(id)),
  ];
  let totalBytes = 0;
  return byPriority.filter(entry => {
    totalBytes += entry.byteSize;
    return totalBytes <= MAX_CACHE_BYTES;
  });
}

export function createHotelCache(storage: KeyValueStorage): HotelCache {
  const enqueueWrite = pLimit(1);

  async function listEntries(): Promise<CacheEntry[]> {
    return (await readStoredValue(storage, INDEX_KEY, CacheIndexSchema)) ?? [];
  }

  // Iterates over the stored keys, so that a damaged index orphans no hotel.
  async function removeHotelsExcept(entries: CacheEntry[]): Promise<void> {
    const keptKeys = new Set(entries.map(({ id }) => HOTEL_KEY_PREFIX + id));
    for (const key of await storage.getAllKeys()) {
      if (key.startsWith(HOTEL_KEY_PREFIX) && !keptKeys.has(key)) await storage.removeItem(key);
    }
  }

  return {
    listEntries,
    readHotel: id => readStoredValue(storage, HOTEL_KEY_PREFIX + id, HotelDetailSchema),
    writeHotel: (hotel, currency, favouriteIds) =>
      enqueueWrite(async () => {
        const value = removePrivateContent(hotel);
        const byteSize = new TextEncoder().encode(JSON.stringify(value)).length;
        const entry = { id: hotel.id, byteSize, currency, savedAtMs: Date.now() };
        const otherEntries = (await listEntries()).filter(({ id }) => id !== hotel.id);
        const keptEntries = selectEntriesToKeep([entry, ...otherEntries], favouriteIds);
        await removeHotelsExcept(keptEntries);
        if (keptEntries.includes(entry)) {
          await writeStoredValue(storage, HOTEL_KEY_PREFIX + hotel.id, value);
        }
        await writeStoredValue(storage, INDEX_KEY, keptEntries);
      }),
  };
}
