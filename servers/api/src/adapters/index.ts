import { access, constants, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Settings } from '../config/settings';
import type { Adapters } from '../dependencies';
import { OperatorError } from '../operatorError';
import { openPmtilesBasemap } from './basemap/pmtilesBasemap';
import { createHttpCataloguePhotoFetcher } from './cataloguePhotos/httpCataloguePhotoFetcher';
import { createGatewaySmsSender } from './messaging/gatewaySmsSender';
import { createSmtpMailSender } from './messaging/smtpMailSender';
import { createDiskPhotoStore } from './photoStore/diskPhotoStore';
import type { PhotoStore } from './photoStore/photoStore.types';
import { createValhallaRouter } from './router/valhallaRouter';

async function ensureWritableDirectory(directory: string): Promise<void> {
  try {
    await mkdir(directory, { recursive: true });
    await access(directory, constants.W_OK);
  } catch (error) {
    throw new OperatorError(`DATA_DIR is not a writable directory (${(error as Error).message}).`);
  }
}

async function createPhotoStore(settings: Settings): Promise<PhotoStore> {
  const { S3_ENDPOINT, S3_BUCKET, S3_REGION, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY } = settings;
  if (S3_ENDPOINT && S3_BUCKET && S3_ACCESS_KEY_ID && S3_SECRET_ACCESS_KEY) {
    // The S3 client is large, so it is loaded only when configured.
    const { createS3PhotoStore } = await import('./photoStore/s3PhotoStore');
    return createS3PhotoStore({
      endpoint: S3_ENDPOINT,
      bucket: S3_BUCKET,
      region: S3_REGION,
      accessKeyId: S3_ACCESS_KEY_ID,
      secretAccessKey: S3_SECRET_ACCESS_KEY,
    });
  }
  const photoDirectory = join(settings.DATA_DIR, 'photos');
  await ensureWritableDirectory(photoDirectory);
  return createDiskPhotoStore(photoDirectory);
}

export async function createAdapters(settings: Settings): Promise<Adapters> {
  const { SMTP_URL, MAIL_FROM, SMS_GATEWAY_URL, PHOTO_HOSTS, BASEMAP_FILE } = settings;
  return {
    mailSender: createSmtpMailSender({ url: SMTP_URL, from: MAIL_FROM }),
    smsSender: SMS_GATEWAY_URL ? createGatewaySmsSender(SMS_GATEWAY_URL) : null,
    photoStore: await createPhotoStore(settings),
    cataloguePhotoFetcher: createHttpCataloguePhotoFetcher(PHOTO_HOSTS),
    router: createValhallaRouter(settings),
    basemap: BASEMAP_FILE ? await openPmtilesBasemap(BASEMAP_FILE) : null,
  };
}
