import type { ImageWidth, Photo } from '@nightpin/core';
import {
  deleteItem,
  getContentRow,
  updateItem,
} from '../../db/repositories/community/contentItem.repository';
import { detachFiles } from '../../db/repositories/community/detachedFile.repository';
import { findPhotoByFile } from '../../db/repositories/community/photo.repository';
import type { Dependencies } from '../../dependencies';
import { runAuthorTransaction, runMemberTransaction } from '../account/memberTransaction';
import type { Viewer } from '../account/viewer';
import type { ImageStorage } from '../images/imageStorage.service';
import { mapPhoto } from './content.mapper';
import { lockOwnItem } from './contentAccess';
import { parseUserText } from './userText';

export interface PhotoService {
  /** Returns null unless the photo is published, or the viewer is its author or a moderator. */
  readPhoto: (viewer: Viewer | null, fileId: string, width?: ImageWidth) => Promise<Buffer | null>;
  updateCaption: (viewer: Viewer, id: string, caption: string) => Promise<Photo>;
  deletePhoto: (viewer: Viewer, id: string) => Promise<void>;
}

export function createPhotoService({
  db,
  clock,
  imageStorage,
}: Pick<Dependencies, 'db' | 'clock'> & { imageStorage: ImageStorage }): PhotoService {
  return {
    async readPhoto(viewer, fileId, width) {
      const photo = await findPhotoByFile(db, fileId);
      if (!photo) return null;
      const isVisible =
        photo.status === 'published' ||
        photo.authorId === viewer?.id ||
        viewer?.role === 'moderator';
      return isVisible ? imageStorage.readImage(fileId, width) : null;
    },

    updateCaption: (viewer, id, caption) =>
      runAuthorTransaction(db, viewer, async transaction => {
        await lockOwnItem(transaction, viewer, 'photo', id);
        await updateItem(transaction, id, { body: parseUserText('caption', caption) });
        return mapPhoto(await getContentRow(transaction, 'photo', id));
      }),

    async deletePhoto(viewer, id) {
      const detachedFileId = await runMemberTransaction(db, viewer, async transaction => {
        await lockOwnItem(transaction, viewer, 'photo', id);
        const { fileId } = await getContentRow(transaction, 'photo', id);
        await detachFiles(transaction, [fileId], clock.getNow());
        await deleteItem(transaction, id);
        return fileId;
      });
      await imageStorage.deleteDetachedFiles([detachedFileId]);
    },
  };
}
