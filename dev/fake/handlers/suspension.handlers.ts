import { ApiError } from '@nightpin/core';
import type { CallContext, Handlers } from '../call.types';
import { requireModerator, requireRecord } from '../guards';
import { selectAuthors } from '../queries/members';

export function createSuspensionHandlers(
  context: CallContext,
): Handlers<'listSuspendedMembers' | 'suspendMember' | 'reinstateMember'> {
  const { store, now } = context;
  return {
    listSuspendedMembers(cursor) {
      requireModerator(context);
      const entries = Array.from(store.suspensionTimes, ([id, timestamp]) => ({ id, timestamp }));
      return selectAuthors(store, entries, cursor);
    },

    suspendMember(userId) {
      requireModerator(context);
      if (requireRecord(store.members, userId, 'member').role === 'moderator') {
        throw new ApiError('forbidden', 'A moderator cannot be suspended.');
      }
      if (!store.suspensionTimes.has(userId)) store.suspensionTimes.set(userId, now);
    },

    reinstateMember(userId) {
      requireModerator(context);
      requireRecord(store.members, userId, 'member');
      store.suspensionTimes.delete(userId);
    },
  };
}
