import { addMilliseconds, type ProfileChanges, type User } from '@nightpin/core';
import { insertSuspendedAddress } from '../../db/repositories/account/suspendedAddress.repository';
import { deleteUser, findUser, updateUser } from '../../db/repositories/account/user.repository';
import { detachFiles } from '../../db/repositories/community/detachedFile.repository';
import { listPhotoFileIds } from '../../db/repositories/community/photo.repository';
import type { Dependencies } from '../../dependencies';
import { parseUserText } from '../community/userText';
import type { ImageStorage } from '../images/imageStorage.service';
import { SUSPENSION_RETENTION_MS } from './accountLimits';
import { hashAddress } from './credentials';
import { assertNotSuspended, runMemberTransaction } from './memberTransaction';
import { mapUser } from './user.mapper';
import { createUnauthorizedError, type Viewer } from './viewer';

export interface ProfileService {
  getProfile: (viewer: Viewer) => Promise<User>;
  updateProfile: (viewer: Viewer, changes: ProfileChanges) => Promise<User>;
  deleteAccount: (viewer: Viewer) => Promise<void>;
}

export function createProfileService({
  db,
  clock,
  imageStorage,
}: Pick<Dependencies, 'db' | 'clock'> & { imageStorage: ImageStorage }): ProfileService {
  return {
    async getProfile(viewer) {
      const member = await findUser(db, viewer.id);
      if (!member) throw createUnauthorizedError();
      return mapUser(member);
    },

    updateProfile: (viewer, changes) =>
      runMemberTransaction(db, viewer, async (transaction, member) => {
        const interests = changes.interests ?? member.interests;
        const displayName =
          changes.displayName === undefined
            ? member.displayName
            : parseUserText('displayName', changes.displayName);
        if (displayName !== member.displayName) assertNotSuspended(member);
        return mapUser(await updateUser(transaction, member.id, { displayName, interests }));
      }),

    async deleteAccount(viewer) {
      const detachedFileIds = await runMemberTransaction(
        db,
        viewer,
        async (transaction, member) => {
          const fileIds = await listPhotoFileIds(transaction, member.id);
          if (member.avatarFileId !== null) fileIds.push(member.avatarFileId);
          await detachFiles(transaction, fileIds, clock.getNow());
          await deleteUser(transaction, member.id);
          if (member.suspendedAt !== null) {
            await insertSuspendedAddress(transaction, {
              addressHash: hashAddress(member.address),
              expiresAt: addMilliseconds(clock.getNow(), SUSPENSION_RETENTION_MS),
            });
          }
          return fileIds;
        },
      );
      await imageStorage.deleteDetachedFiles(detachedFileIds);
    },
  };
}
