import { ApiError } from '@nightpin/core';
import type { CallContext, Handlers } from '../call.types';
import { requireMember, requireRecord } from '../guards';
import { selectAuthors } from '../queries/members';

export function createBlockHandlers(
  context: CallContext,
): Handlers<'listBlockedMembers' | 'blockMember' | 'unblockMember'> {
  const { store, now } = context;
  return {
    listBlockedMembers(cursor) {
      const { id: blockerId } = requireMember(context);
      const entries = store.blocks
        .filter(row => row.blockerId === blockerId)
        .map(row => ({ id: row.blockedId, timestamp: row.createdAt }));
      return selectAuthors(store, entries, cursor);
    },

    blockMember(blockedId) {
      const { id: blockerId } = requireMember(context);
      if (blockedId === blockerId) {
        throw new ApiError('invalid_input', 'You cannot block yourself.');
      }
      requireRecord(store.members, blockedId, 'member');
      const isBlocked = store.blocks.some(
        row => row.blockerId === blockerId && row.blockedId === blockedId,
      );
      if (!isBlocked) store.blocks.push({ blockerId, blockedId, createdAt: now });
    },

    unblockMember(blockedId) {
      const { id: blockerId } = requireMember(context);
      store.blocks = store.blocks.filter(
        row => row.blockerId !== blockerId || row.blockedId !== blockedId,
      );
    },
  };
}
