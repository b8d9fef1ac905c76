import { resolve } from 'node:path';
import closeWithGrace from 'close-with-grace';
import { createAdapters } from './adapters';
import { buildApp } from './app';
import { loadSettings } from './config/settings';
import { connectDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { createServerPoolConfig } from './db/serverPool';
import { SHUTDOWN_TIMEOUT_MS } from './limits';
import { createLogger } from './logger';
import { runMain } from './operatorError';
import { WEB_APP_DIRECTORY } from './paths';
import { startListening } from './startListening';

/** Uses its own connection, because a migration may outlast the timeouts of the server's pool. */
async function applyMigrations(databaseUrl: string): Promise<void> {
  const { db } = await connectDatabase(databaseUrl);
  await migrateDatabase(db);
  await db.destroy();
}

async function startServer(): Promise<void> {
  const settings = loadSettings(process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  const adapters = await createAdapters(settings);
  await applyMigrations(settings.DATABASE_URL);
  const poolConfig = createServerPoolConfig(settings.DATABASE_POOL_SIZE);
  const { db, pool } = await connectDatabase(settings.DATABASE_URL, poolConfig);
  const { app } = await buildApp({
    ...adapters,
    db,
    pool,
    settings,
    logger,
    clock: { getNow: () => new Date() },
    webAppDirectory: resolve(settings.WEB_APP_DIR ?? WEB_APP_DIRECTORY),
  });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ signal, err }) => {
    if (err) logger.fatal({ err }, 'shutting down after an uncaught error');
    else logger.info({ signal }, 'shutting down');
    await app.close();
    await db.destroy();
  });
  await startListening(app, settings);
}

await runMain(startServer);
