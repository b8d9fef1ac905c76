import { addMilliseconds, ApiError, HOUR_MS, type ImageWidth } from '@nightpin/core';
import pLimit from 'p-limit';
import {
  deleteDetachedFileRow,
  detachFiles,
  isFileDetached,
} from '../../db/repositories/community/detachedFile.repository';
import type { Dependencies } from '../../dependencies';
import { createFileId, deleteImageFiles, readImageFile, writeImageFiles } from './imageFiles';
import type { EncodedImage, ImageSize } from './imageProcessing';
import { decodeUpload } from './uploadDecoding';

export interface StoredImage {
  fileId: string;
  width: number;
  height: number;
}

/**
 * The database and the photo store share no transaction. A file is therefore recorded as detached
 * before it is written and when its last reference goes, so that no crash can orphan it.
 */
export interface ImageStorage {
  /** The files are kept only if `attachImage` commits a call of `attachFile`. */
  storeUpload: <Result>(
    file: Uint8Array,
    size: ImageSize,
    attachImage: (image: StoredImage) => Promise<Result>,
  ) => Promise<Result>;
  readImage: (fileId: string, width?: ImageWidth) => Promise<Buffer | null>;
  /** Never rejects: a file that cannot be deleted stays detached, and the cleanup retries it. */
  deleteDetachedFiles: (fileIds: string[]) => Promise<void>;
}

const UPLOAD_EXPIRY_MS = HOUR_MS;
const MAX_QUEUED_BYTES = 100 * 1024 * 1024;
const DELETION_CONCURRENCY = 4;

function throwStoreError(cause: unknown): never {
  throw new ApiError('unavailable', 'Photos are unavailable right now. Please try again.', {
    cause,
  });
}

export function createImageStorage({
  db,
  photoStore,
  clock,
  logger,
}: Pick<Dependencies, 'db' | 'photoStore' | 'clock' | 'logger'>): ImageStorage {
  let queuedBytes = 0;

  async function queueDecoding(file: Uint8Array, size: ImageSize): Promise<EncodedImage> {
    if (queuedBytes + file.length > MAX_QUEUED_BYTES) {
      throw new ApiError('unavailable', 'Many photos are arriving right now. Please try again.');
    }
    queuedBytes += file.length;
    try {
      return await decodeUpload(file, size);
    } finally {
      queuedBytes -= file.length;
    }
  }

  async function deleteIfDetached(fileId: string): Promise<void> {
    try {
      if (!(await isFileDetached(db, fileId))) return;
      await deleteImageFiles(photoStore, fileId);
      await deleteDetachedFileRow(db, fileId);
    } catch (error) {
      logger.warn({ err: error }, 'deleting a detached file failed');
    }
  }

  return {
    async storeUpload(file, size, attachImage) {
      const image = await queueDecoding(file, size);
      const fileId = createFileId();
      await detachFiles(db, [fileId], addMilliseconds(clock.getNow(), UPLOAD_EXPIRY_MS));
      try {
        await writeImageFiles(photoStore, fileId, image).catch(throwStoreError);
        return await attachImage({ fileId, width: image.width, height: image.height });
      } finally {
        await deleteIfDetached(fileId);
      }
    },

    readImage: (fileId, width) => readImageFile(photoStore, fileId, width).catch(throwStoreError),

    async deleteDetachedFiles(fileIds) {
      await pLimit(DELETION_CONCURRENCY).map(fileIds, deleteIfDetached);
    },
  };
}
