import type { DatabaseConnection } from '@nightpin/api/db/database';
import { migrateDatabase } from '@nightpin/api/db/migrate';
import {
  type CatalogueTransaction,
  incrementCatalogueVersion,
  runCatalogueTransaction,
  saveSource,
} from '@nightpin/api/db/repositories/import/catalogueTransaction.repository';
import { initializeCatalogue } from '@nightpin/api/services/import/init.service';
import { updateSearchIndex } from '@nightpin/api/services/search/searchIndexing.service';
import { SAMPLE_CREDIT } from '../credit';
import { SAMPLE_EXCHANGE_RATES } from '../geography/exchangeRates';
import { FULL_HOTEL_COUNT } from '../geography/planDestinations';
import type { HotelRecord } from '../world.types';
import { SAMPLE_SOURCE, toPlaceRow } from './catalogueRows';
import { copyCommunity, copyHotels, copyRecords } from './copy';
import { generateWorld } from './generateWorld';
import {
  addExchangeRates,
  configureBulkLoad,
  finishTableLoad,
  hasGeoNamesCities,
  hasHotels,
  renewExpiredDeals,
  saveGuide,
} from './sampleWorld.repository';

export interface SampleWorldOptions {
  hotelCount?: number;
  /** Deals are current at this time, and community content predates it. */
  now?: Date;
  /** Changes each hotel before it is stored. */
  transformHotel?: (hotel: HotelRecord) => HotelRecord;
  onProgress?: (message: string) => void;
}

const PROGRESS_INTERVAL = 100_000;
const LOADED_TABLES = ['hotels', 'room_rates', 'deals', 'places', 'users', 'content_items'];

async function insertWorld(
  { db, client }: CatalogueTransaction,
  { hotelCount, now, transformHotel, onProgress }: Required<SampleWorldOptions>,
): Promise<void> {
  onProgress('Writing guides and reviews');
  const { featured, guides, hotels } = await generateWorld(db, hotelCount, now);
  await configureBulkLoad(db);
  await saveSource(db, SAMPLE_SOURCE, SAMPLE_CREDIT);
  await addExchangeRates(db, SAMPLE_EXCHANGE_RATES);
  for (const { cityId, guide } of guides) await saveGuide(db, cityId, guide);
  await copyRecords(client, 'places', featured.places.map(toPlaceRow));
  await copyCommunity(client, featured);

  await copyHotels(client, {
    hotels,
    transformHotel,
    // The server reads every room rate when it starts, so most hotels have only a price range.
    hasRoomRates: hotel => Number(hotel.id) <= featured.hotels.length,
    onProgress(copiedCount) {
      if (copiedCount % PROGRESS_INTERVAL !== 0 && copiedCount !== hotelCount) return;
      onProgress(
        `Hotels: ${copiedCount.toLocaleString('en')} of ${hotelCount.toLocaleString('en')}`,
      );
    },
  });

  onProgress('Indexing for search');
  for (const table of LOADED_TABLES) await finishTableLoad(db, table);
  await updateSearchIndex(db, 'hotels');
  await updateSearchIndex(db, 'places');
  await incrementCatalogueVersion(db);
}

/**
 * Migrates the database and, if it has no hotels, loads the sample world in one transaction.
 * Otherwise it renews the sample deals that have expired.
 */
export async function loadSampleWorld(
  connection: DatabaseConnection,
  {
    hotelCount = FULL_HOTEL_COUNT,
    now = new Date(),
    transformHotel = hotel => hotel,
    onProgress = () => {},
  }: SampleWorldOptions = {},
): Promise<void> {
  await migrateDatabase(connection.db);
  if (await hasHotels(connection.db)) return renewExpiredDeals(connection.db, now);

  if (!(await hasGeoNamesCities(connection.db))) {
    onProgress('Loading the world’s cities');
    await initializeCatalogue(connection);
  }
  await runCatalogueTransaction(connection.pool, async transaction => {
    // Another process may have loaded hotels while this one waited for the catalogue lock.
    if (await hasHotels(transaction.db)) return;
    await insertWorld(transaction, { hotelCount, now, transformHotel, onProgress });
  });
}
