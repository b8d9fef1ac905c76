import type { Database } from '../../db/database';
import {
  listAreaCities,
  synchronizeDestinations,
  synchronizeDestinationWords,
  synchronizeNames,
} from '../../db/repositories/search/destinationIndexing.repository';
import {
  flushPendingTerms,
  prepareIndexing,
  synchronizeHotelCounts,
  synchronizeVenueWords,
} from '../../db/repositories/search/venueIndexing.repository';
import type { VenueTable } from '../../db/tables/search.tables';
import { deriveAreas } from './areas/deriveAreas';

/** Synchronises the search tables with a catalogue table. Call it in the transaction that changed that table. */
export async function updateSearchIndex(db: Database, table: VenueTable | 'cities'): Promise<void> {
  await prepareIndexing(db, table);
  if (table === 'cities') {
    const areas = await deriveAreas(await listAreaCities(db));
    await synchronizeDestinations(db, areas);
    await synchronizeNames(db, areas);
    await synchronizeDestinationWords(db);
  } else {
    await flushPendingTerms(db, table);
    await synchronizeVenueWords(db, table);
  }
  if (table !== 'places') await synchronizeHotelCounts(db);
}
