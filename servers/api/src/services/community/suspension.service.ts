import { ApiError, type Author, type Page } from '@nightpin/core';
import { listSuspendedUsers, updateUser } from '../../db/repositories/account/user.repository';
import type { Dependencies } from '../../dependencies';
import { lockOtherMember, runMemberTransaction } from '../account/memberTransaction';
import { mapAuthor } from '../account/user.mapper';
import type { Viewer } from '../account/viewer';
import { createPage, getRowRange, mapPage } from '../paging';

export interface SuspensionService {
  listSuspendedMembers: (cursor?: string) => Promise<Page<Author>>;
  suspendMember: (moderator: Viewer, userId: string) => Promise<void>;
  reinstateMember: (moderator: Viewer, userId: string) => Promise<void>;
}

export function createSuspensionService({
  db,
  clock,
}: Pick<Dependencies, 'db' | 'clock'>): SuspensionService {
  return {
    async listSuspendedMembers(cursor) {
      const range = getRowRange(cursor);
      const rows = await listSuspendedUsers(db, range);
      const page = createPage(rows, range, row => ({ timestamp: row.suspendedAt, id: row.id }));
      return mapPage(page, mapAuthor);
    },

    suspendMember: (moderator, userId) =>
      runMemberTransaction(db, moderator, async transaction => {
        const member = await lockOtherMember(transaction, userId);
        if (member.role === 'moderator') {
          throw new ApiError('forbidden', 'A moderator cannot be suspended.');
        }
        await updateUser(transaction, userId, {
          suspendedAt: member.suspendedAt ?? clock.getNow(),
        });
      }),

    reinstateMember: (moderator, userId) =>
      runMemberTransaction(db, moderator, async transaction => {
        await lockOtherMember(transaction, userId);
        await updateUser(transaction, userId, { suspendedAt: null });
      }),
  };
}
