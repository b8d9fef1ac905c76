import { getCataloguePhotoSchema } from '@nightpin/core/schemas';
import type { CataloguePhotoService } from '../services/cataloguePhotos/cataloguePhoto.service';
import { IMAGE_CONTENT_TYPE } from '../services/images/imageProcessing';
import type { App } from './routes.types';

const CACHE_SECONDS = 30 * 24 * 60 * 60;

export function registerCataloguePhotoRoutes(app: App, photos: CataloguePhotoService): void {
  app.get(
    '/media/hotels/:hotelId/:photoKey',
    { schema: getCataloguePhotoSchema, config: { isAsset: true } },
    async ({ params, query }, reply) => {
      const photo = await photos.getPhoto(params.hotelId, params.photoKey, query.width);
      return reply
        .type(IMAGE_CONTENT_TYPE)
        .header('cache-control', `public, max-age=${CACHE_SECONDS}`)
        .send(photo);
    },
  );
}
