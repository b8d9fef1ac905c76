import { SUSPENSION_RETENTION_MS } from '@nightpin/api/services/account/accountLimits';
import { parseUserText } from '@nightpin/api/services/community/userText';
import { addMilliseconds } from '@nightpin/core';
import type { CallContext, Handlers } from '../call.types';
import { requireAuthor, requireMember } from '../guards';
import { storeUpload } from '../media';
import { getItemSortKey, toContentItem } from '../queries/content';
import { toUser } from '../queries/members';
import { selectPage } from '../queries/pages';
import { deleteItems } from '../store';

export function createProfileHandlers(
  context: CallContext,
): Handlers<'getMe' | 'updateMe' | 'deleteMe' | 'uploadAvatar' | 'deleteAvatar' | 'listMyContent'> {
  const { store } = context;
  return {
    getMe: () => toUser(store, requireMember(context)),

    updateMe(changes) {
      const member = requireMember(context);
      if (changes.displayName !== undefined) {
        const displayName = parseUserText('displayName', changes.displayName);
        if (displayName !== member.displayName) requireAuthor(context);
        member.displayName = displayName;
      }
      member.interests = changes.interests ?? member.interests;
      return toUser(store, member);
    },

    deleteMe() {
      const { id, address } = requireMember(context);
      deleteItems(store, item => item.authorId === id);
      store.members = store.members.filter(member => member.id !== id);
      store.blocks = store.blocks.filter(block => block.blockedId !== id);
      const wasSuspended = store.suspensionTimes.delete(id);
      if (wasSuspended) {
        const expiresAt = addMilliseconds(context.now, SUSPENSION_RETENTION_MS);
        store.suspendedAddresses.set(address, { expiresAt });
      }
    },

    uploadAvatar(file) {
      const member = requireAuthor(context);
      member.avatarFileId = storeUpload(store, file);
      return toUser(store, member);
    },

    deleteAvatar() {
      const member = requireMember(context);
      member.avatarFileId = null;
      return toUser(store, member);
    },

    listMyContent(cursor) {
      const { id } = requireMember(context);
      const items = store.items.filter(item => item.authorId === id);
      return selectPage(items, {
        cursor,
        order: 'newestFirst',
        getSortKey: getItemSortKey,
        mapRow: item => toContentItem(context, item),
      });
    },
  };
}
