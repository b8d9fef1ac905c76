import type { DatabaseConnection } from '../../db/database';
import { migrateDatabase } from '../../db/migrate';
import { getGeoNamesDumpPath } from './geoNamesDump';
import { importFile } from './import.service';
import type { ImportOptions, ImportReport } from './import.types';

/** Migrates, and loads the world's cities. Repeating it changes nothing. */
export async function initializeCatalogue(
  connection: DatabaseConnection,
  options: Pick<ImportOptions, 'onProgress'> = {},
): Promise<ImportReport> {
  await migrateDatabase(connection.db);
  return importFile(connection, 'cities', getGeoNamesDumpPath(), options);
}
