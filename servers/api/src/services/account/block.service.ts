import { ApiError, type Author, type Page } from '@nightpin/core';
import {
  deleteBlock,
  insertBlock,
  listBlockedUsers,
} from '../../db/repositories/account/block.repository';
import type { Dependencies } from '../../dependencies';
import { createPage, getRowRange, mapPage } from '../paging';
import { lockOtherMember, runMemberTransaction } from './memberTransaction';
import { mapAuthor } from './user.mapper';
import type { Viewer } from './viewer';

export interface BlockService {
  listBlockedMembers: (viewer: Viewer, cursor?: string) => Promise<Page<Author>>;
  blockMember: (viewer: Viewer, userId: string) => Promise<void>;
  unblockMember: (viewer: Viewer, userId: string) => Promise<void>;
}

export function createBlockService({
  db,
  clock,
}: Pick<Dependencies, 'db' | 'clock'>): BlockService {
  return {
    async listBlockedMembers(viewer, cursor) {
      const range = getRowRange(cursor);
      const rows = await listBlockedUsers(db, viewer.id, range);
      const page = createPage(rows, range, row => ({ timestamp: row.blockedAt, id: row.id }));
      return mapPage(page, mapAuthor);
    },

    async blockMember(viewer, userId) {
      if (userId === viewer.id) throw new ApiError('invalid_input', 'You cannot block yourself.');
      await runMemberTransaction(db, viewer, async transaction => {
        await lockOtherMember(transaction, userId);
        await insertBlock(transaction, {
          blockerId: viewer.id,
          blockedId: userId,
          createdAt: clock.getNow(),
        });
      });
    },

    unblockMember: (viewer, userId) => deleteBlock(db, viewer.id, userId),
  };
}
