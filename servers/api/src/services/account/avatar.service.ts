import type { ImageWidth, User } from '@nightpin/core';
import { isAvatarFile, updateUser } from '../../db/repositories/account/user.repository';
import { attachFile, detachFiles } from '../../db/repositories/community/detachedFile.repository';
import type { Dependencies } from '../../dependencies';
import type { ImageSize } from '../images/imageProcessing';
import type { ImageStorage } from '../images/imageStorage.service';
import { assertNotSuspended, runMemberTransaction } from './memberTransaction';
import { mapUser } from './user.mapper';
import type { Viewer } from './viewer';

export interface AvatarService {
  uploadAvatar: (viewer: Viewer, file: Uint8Array) => Promise<User>;
  deleteAvatar: (viewer: Viewer) => Promise<User>;
  readAvatar: (fileId: string, width?: ImageWidth) => Promise<Buffer | null>;
}

const AVATAR_SIZE: ImageSize = { width: 320, height: 320, fit: 'cover' };

export function createAvatarService({
  db,
  clock,
  imageStorage,
}: Pick<Dependencies, 'db' | 'clock'> & { imageStorage: ImageStorage }): AvatarService {
  async function replaceAvatar(viewer: Viewer, avatarFileId: string | null): Promise<User> {
    const result = await runMemberTransaction(db, viewer, async (transaction, member) => {
      if (avatarFileId !== null) {
        assertNotSuspended(member);
        await attachFile(transaction, avatarFileId);
      }
      const previousFileIds = member.avatarFileId === null ? [] : [member.avatarFileId];
      await detachFiles(transaction, previousFileIds, clock.getNow());
      return { previousFileIds, user: await updateUser(transaction, member.id, { avatarFileId }) };
    });
    await imageStorage.deleteDetachedFiles(result.previousFileIds);
    return mapUser(result.user);
  }

  return {
    uploadAvatar: (viewer, file) =>
      imageStorage.storeUpload(file, AVATAR_SIZE, image => replaceAvatar(viewer, image.fileId)),

    deleteAvatar: viewer => replaceAvatar(viewer, null),

    async readAvatar(fileId, width) {
      return (await isAvatarFile(db, fileId)) ? imageStorage.readImage(fileId, width) : null;
    },
  };
}
