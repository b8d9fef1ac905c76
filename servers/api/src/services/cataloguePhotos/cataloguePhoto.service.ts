import { join } from 'node:path';
import { ApiError, type ImageWidth, MAX_PHOTO_EDGE_PX, MINUTE_MS } from '@nightpin/core';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { listHotelPhotoUrls } from '../../db/repositories/cataloguePhoto.repository';
import type { Dependencies } from '../../dependencies';
import { resizeImage } from '../images/imageProcessing';
import { getCataloguePhotoKey } from './cataloguePhotoPath';
import { createDiskCache } from './diskCache';

export interface CataloguePhotoService {
  getPhoto: (hotelId: string, photoKey: string, width?: ImageWidth) => Promise<Buffer>;
}

const MAX_CACHE_BYTES = 1024 ** 3;
const MAX_CONCURRENT_DOWNLOADS = 16;
const MAX_QUEUED_DOWNLOADS = 500;
const RETRY_DELAY_MS = MINUTE_MS;

export function createCataloguePhotoService({
  db,
  settings,
  logger,
  cataloguePhotoFetcher: fetcher,
}: Pick<
  Dependencies,
  'db' | 'settings' | 'logger' | 'cataloguePhotoFetcher'
>): CataloguePhotoService {
  const cache = createDiskCache(join(settings.DATA_DIR, 'catalogue-photos'), MAX_CACHE_BYTES);
  const limitDownloads = pLimit(MAX_CONCURRENT_DOWNLOADS);
  const failedUrls = new LRUCache<string, true>({ max: 10_000, ttl: RETRY_DELAY_MS });
  const pendingPhotos = new Map<string, Promise<Buffer | null>>();

  /** Dead links are routine in a feed, so a failure is a missing photo and not a server error. */
  async function downloadPhoto(url: string): Promise<Buffer | null> {
    try {
      const original = await fetcher.fetchPhoto(url);
      return (await resizeImage(original, { width: MAX_PHOTO_EDGE_PX, height: MAX_PHOTO_EDGE_PX }))
        .data;
    } catch (err) {
      logger.warn({ err, photoUrl: url }, 'catalogue photo download failed');
      failedUrls.set(url, true);
      return null;
    }
  }

  /** Smaller sizes derive from the cached full size, so that the vendor is asked once. */
  async function createPhoto(url: string, width: ImageWidth): Promise<Buffer | null> {
    if (width < MAX_PHOTO_EDGE_PX) {
      const fullSize = await loadPhotoOnce(url, MAX_PHOTO_EDGE_PX);
      return fullSize && (await resizeImage(fullSize, { width })).data;
    }
    if (failedUrls.has(url)) return null;
    if (limitDownloads.pendingCount >= MAX_QUEUED_DOWNLOADS) {
      throw new ApiError('unavailable', 'Photos are slow to load right now. Please try again.');
    }
    return limitDownloads(downloadPhoto, url);
  }

  async function loadPhoto(
    cacheKey: string,
    url: string,
    width: ImageWidth,
  ): Promise<Buffer | null> {
    const cachedPhoto = await cache.readEntry(cacheKey);
    if (cachedPhoto) return cachedPhoto;
    const photo = await createPhoto(url, width);
    if (photo) {
      await cache
        .writeEntry(cacheKey, photo)
        .catch(err => logger.error({ err }, 'catalogue photo cache write failed'));
    }
    return photo;
  }

  /** Concurrent requests for one size of a photo share one download. */
  function loadPhotoOnce(url: string, width: ImageWidth): Promise<Buffer | null> {
    const cacheKey = `${width} ${url}`;
    const pendingPhoto =
      pendingPhotos.get(cacheKey) ??
      loadPhoto(cacheKey, url, width).finally(() => pendingPhotos.delete(cacheKey));
    pendingPhotos.set(cacheKey, pendingPhoto);
    return pendingPhoto;
  }

  return {
    async getPhoto(hotelId, photoKey, width = MAX_PHOTO_EDGE_PX) {
      const urls = await listHotelPhotoUrls(db, hotelId);
      const url = urls.find(candidate => getCataloguePhotoKey(candidate) === photoKey);
      const photo = url && fetcher.isAllowed(url) ? await loadPhotoOnce(url, width) : null;
      if (!photo) throw new ApiError('not_found', 'This photo is not available.');
      return photo;
    },
  };
}
