import { createAdapters } from '@nightpin/api/adapters/index';
import { buildApp } from '@nightpin/api/app';
import { loadSettings, type Settings } from '@nightpin/api/config/settings';
import { connectDatabase } from '@nightpin/api/db/database';
import type { Adapters } from '@nightpin/api/dependencies';
import type { App } from '@nightpin/api/routes/routes.types';
import { startListening } from '@nightpin/api/startListening';
import { pino } from 'pino';
import pretty from 'pino-pretty';
import { createOutbox, type Outbox } from '../outbox/outbox';
import { registerOutboxRoutes } from '../outbox/outbox.routes';
import { ensureDatabase } from '../postgres';
import { createSampleBasemap, createSampleRouter } from '../streets';
import { loadSampleWorld, type SampleWorldOptions } from '../world/database/loadSampleWorld';
import { createDevVariables } from './devVariables';
import { createSamplePhotoFetcher, createSamplePhotoStore } from './illustrationAdapters';

interface DevApiOptions {
  databaseName: string;
  dataDirectory: string;
  /** 0 picks a free port. */
  port: number;
  world?: SampleWorldOptions;
  /** Overrides settings. */
  variables?: Record<string, string>;
  /** A built web app to serve from the same origin. */
  webAppDirectory?: string;
}

export interface DevApi {
  url: string;
  app: App;
  outbox: Outbox;
  close: () => Promise<void>;
}

async function createDevAdapters(settings: Settings, outbox: Outbox): Promise<Adapters> {
  const real = await createAdapters(settings);
  return {
    mailSender: { sendMail: async message => outbox.addMessage(message) },
    smsSender: { sendSms: async message => outbox.addMessage(message) },
    photoStore: createSamplePhotoStore(real.photoStore),
    cataloguePhotoFetcher: createSamplePhotoFetcher(real.cataloguePhotoFetcher),
    router: createSampleRouter(real.router),
    basemap: createSampleBasemap(real.basemap),
  };
}

/** Creates the database if necessary, loads the sample world and starts the API on stand-ins. */
export async function startDevApi(options: DevApiOptions): Promise<DevApi> {
  const databaseUrl = await ensureDatabase(options.databaseName);
  const settings = loadSettings({
    ...createDevVariables(databaseUrl, options.dataDirectory),
    PORT: String(options.port),
    ...options.variables,
  });
  const connection = await connectDatabase(databaseUrl);
  await loadSampleWorld(connection, options.world);

  const outbox = createOutbox();
  const { app } = await buildApp({
    ...connection,
    ...(await createDevAdapters(settings, outbox)),
    settings,
    logger: pino({ level: settings.LOG_LEVEL }, pretty({ ignore: 'pid,hostname', sync: true })),
    clock: { getNow: () => new Date() },
    webAppDirectory: options.webAppDirectory ?? null,
  });
  registerOutboxRoutes(app, outbox);

  async function close(): Promise<void> {
    await app.close();
    await connection.db.destroy();
  }
  return { url: await startListening(app, settings), app, outbox, close };
}
