import type { FastifyBaseLogger } from 'fastify';
import type { Basemap } from './adapters/basemap/basemap.types';
import type { CataloguePhotoFetcher } from './adapters/cataloguePhotos/cataloguePhotoFetcher.types';
import type { MailSender, SmsSender } from './adapters/messaging/messaging.types';
import type { PhotoStore } from './adapters/photoStore/photoStore.types';
import type { Router } from './adapters/router/router.types';
import type { Settings } from './config/settings';
import type { DatabaseConnection } from './db/database';

export interface Clock {
  getNow: () => Date;
}

/** The server's connections to everything outside it, except the database. */
export interface Adapters {
  mailSender: MailSender;
  smsSender: SmsSender | null;
  photoStore: PhotoStore;
  cataloguePhotoFetcher: CataloguePhotoFetcher;
  router: Router;
  basemap: Basemap | null;
}

/** Everything that the app factory receives from its entry point. */
export interface Dependencies extends DatabaseConnection, Adapters {
  settings: Settings;
  logger: FastifyBaseLogger;
  clock: Clock;
  /** The built web app to serve, if any. */
  webAppDirectory: string | null;
}
