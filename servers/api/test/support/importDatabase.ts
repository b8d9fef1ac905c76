import { afterAll, beforeAll, beforeEach } from 'vitest';
import { importFile } from '../../src/services/import/import.service';
import { writeTemporaryFile } from './temporaryFiles';
import { createTestDatabase } from './testDatabase';

const TABLES = ['deals', 'roomRates', 'places', 'hotels', 'cities', 'exchangeRates', 'sources'];

/** Gives the test file one database, whose catalogue is emptied before each test. */
export function setUpImportDatabase() {
  let database;
  beforeAll(async () => {
    database = await createTestDatabase();
  });
  beforeEach(async () => {
    for (const table of TABLES) await database.db.deleteFrom(table).execute();
  });
  afterAll(() => database.close());

  return {
    getDatabase: () => database,
    importPath: (kind, filePath, options?) => importFile(database, kind, filePath, options),
    importContent: (kind, content, options?) =>
      importFile(database, kind, writeTemporaryFile(content), options),
    listRows: (table, filter = {}) =>
      database.db
        .selectFrom(table)
        .selectAll()
        .where(eb => eb.and(filter))
        .orderBy(eb => eb.lit(1))
        .execute(),
  };
}
