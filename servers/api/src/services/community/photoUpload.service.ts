import { randomUUID } from 'node:crypto';
import { MAX_PHOTO_EDGE_PX, type Photo, type PhotoFields } from '@nightpin/core';
import { getContentRow, insertItem } from '../../db/repositories/community/contentItem.repository';
import { attachFile } from '../../db/repositories/community/detachedFile.repository';
import { findUploadedPhoto } from '../../db/repositories/community/photo.repository';
import type { Dependencies } from '../../dependencies';
import { PHOTOS_PER_MEMBER } from '../account/accountLimits';
import { runAuthorTransaction } from '../account/memberTransaction';
import { assertQuotaAvailable, consumeQuota } from '../account/quota';
import type { Viewer } from '../account/viewer';
import type { ImageSize } from '../images/imageProcessing';
import type { ImageStorage, StoredImage } from '../images/imageStorage.service';
import { mapPhoto } from './content.mapper';
import { getTarget } from './contentAccess';
import { parseUserText } from './userText';

export interface PhotoUploadService {
  uploadPhoto: (viewer: Viewer, fields: PhotoFields, file: Uint8Array) => Promise<Photo>;
}

type Upload = Required<PhotoFields>;

const PHOTO_SIZE: ImageSize = { width: MAX_PHOTO_EDGE_PX, height: MAX_PHOTO_EDGE_PX };

export function createPhotoUploadService({
  db,
  clock,
  imageStorage,
}: Pick<Dependencies, 'db' | 'clock'> & { imageStorage: ImageStorage }): PhotoUploadService {
  /** Refuses an invalid upload before its file is decoded. For a retry, returns the stored photo. */
  function checkUpload(viewer: Viewer, upload: Upload): Promise<Photo | null> {
    return runAuthorTransaction(db, viewer, async transaction => {
      const existingPhoto = await findUploadedPhoto(transaction, viewer.id, upload.uploadId);
      if (existingPhoto) return mapPhoto(existingPhoto);
      await getTarget(transaction, upload);
      await assertQuotaAvailable(transaction, PHOTOS_PER_MEMBER, viewer.id, clock.getNow());
      return null;
    });
  }

  function publishPhoto(viewer: Viewer, upload: Upload, image: StoredImage): Promise<Photo> {
    return runAuthorTransaction(db, viewer, async transaction => {
      // A parallel retry may have finished since `checkUpload`.
      const existingPhoto = await findUploadedPhoto(transaction, viewer.id, upload.uploadId);
      if (existingPhoto) return mapPhoto(existingPhoto);

      const target = await getTarget(transaction, upload);
      await consumeQuota(transaction, PHOTOS_PER_MEMBER, viewer.id, clock.getNow());
      await attachFile(transaction, image.fileId);
      const { id } = await insertItem(transaction, {
        ...target,
        ...image,
        itemType: 'photo',
        authorId: viewer.id,
        body: upload.caption,
        uploadId: upload.uploadId,
        createdAt: clock.getNow(),
      });
      return mapPhoto(await getContentRow(transaction, 'photo', id));
    });
  }

  return {
    async uploadPhoto(viewer, { caption = '', uploadId = randomUUID(), ...target }, file) {
      const upload = { ...target, uploadId, caption: parseUserText('caption', caption) };
      const existingPhoto = await checkUpload(viewer, upload);
      if (existingPhoto) return existingPhoto;
      return imageStorage.storeUpload(file, PHOTO_SIZE, image =>
        publishPhoto(viewer, upload, image),
      );
    },
  };
}
