import multipart from '@fastify/multipart';
import { MAX_PHOTO_BYTES } from '@nightpin/core';
import type { App } from '../routes/routes.types';

export async function registerMultipart(app: App): Promise<void> {
  await app.register(multipart, { limits: { fileSize: MAX_PHOTO_BYTES, files: 1 } });
}
