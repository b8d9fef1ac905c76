import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addMilliseconds, ApiError } from '@nightpin/core';
import { pino } from 'pino';
import { createDiskPhotoStore } from '../../src/adapters/photoStore/diskPhotoStore';
import { buildApp } from '../../src/app';
import { loadSettings } from '../../src/config/settings';
import { incrementCatalogueVersion } from '../../src/db/repositories/import/catalogueTransaction.repository';
import { updateSearchIndex } from '../../src/services/search/searchIndexing.service';
import { createTestDatabase } from './testDatabase';

/** Follows the system time until `setNow` or `advanceTime` fixes it. */
function createTestClock() {
  let fixedTime = null;
  const getNow = () => fixedTime ?? new Date();
  return {
    getNow,
    setNow(time) {
      fixedTime = time;
    },
    advanceTime(milliseconds) {
      fixedTime = addMilliseconds(getNow(), milliseconds);
    },
  };
}

/**
 * Builds the app on its own database and data directory.
 * `variables` overrides settings, `createDatabase` the empty database, and the other options
 * override dependencies.
 */
export async function createTestServer({
  variables = {},
  createDatabase = createTestDatabase,
  ...overrides
} = {}) {
  const database = await createDatabase();
  const { db, pool } = database;
  const dataDirectory = await mkdtemp(join(tmpdir(), 'nightpin-test-'));
  const sentMessages = [];
  const recordMessage = async message => void sentMessages.push(message);
  const dependencies = {
    db,
    pool,
    settings: loadSettings({
      NODE_ENV: 'test',
      DATABASE_URL: database.url,
      PUBLIC_URL: 'http://nightpin.test',
      DATA_DIR: dataDirectory,
      SMTP_URL: 'smtp://localhost',
      MAIL_FROM: 'hello@nightpin.test',
      SMS_COUNTRIES: 'GB,US',
      ...variables,
    }),
    logger: pino({ level: process.env.TEST_LOG_LEVEL ?? 'silent' }),
    clock: createTestClock(),
    mailSender: { sendMail: recordMessage },
    smsSender: { sendSms: recordMessage },
    photoStore: createDiskPhotoStore(join(dataDirectory, 'photos')),
    cataloguePhotoFetcher: {
      isAllowed: url => new URL(url).hostname === 'photos.nightpin.test',
      fetchPhoto: url => Promise.reject(new Error(`No test photo at ${url}`)),
    },
    router: { findRoute: () => Promise.reject(new ApiError('route_no_coverage', 'No roads.')) },
    basemap: null,
    webAppDirectory: null,
    ...overrides,
  };
  const { app, services } = await buildApp(dependencies);

  /** Shows directly inserted catalogue rows on the map and in the deals. */
  async function reloadHotelIndex() {
    await incrementCatalogueVersion(db);
    await services.hotelIndex.refresh();
  }

  /** Also makes them searchable by name, as an import does. This is far slower. */
  async function publishCatalogue() {
    for (const table of ['cities', 'hotels', 'places']) await updateSearchIndex(db, table);
    await reloadHotelIndex();
  }

  async function close() {
    await app.close();
    await database.close();
    await rm(dataDirectory, { recursive: true, force: true });
  }

  return {
    ...dependencies,
    app,
    services,
    databaseUrl: database.url,
    dataDirectory,
    sentMessages,
    reloadHotelIndex,
    publishCatalogue,
    close,
  };
}
