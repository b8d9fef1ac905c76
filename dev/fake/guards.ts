import type { Quota } from '@nightpin/api/services/account/accountLimits';
import { createUnauthorizedError } from '@nightpin/api/services/account/viewer';
import { addMilliseconds, ApiError, type ItemType } from '@nightpin/core';
import type { MemberRecord } from '../world/community/community.types';
import type { CallContext } from './call.types';
import { type ItemOf, listItems } from './store';

export function requireMember({ viewer }: CallContext): MemberRecord {
  if (viewer === null) throw createUnauthorizedError();
  return viewer;
}

/** Requires a member who is not suspended. */
export function requireAuthor(context: CallContext): MemberRecord {
  const member = requireMember(context);
  if (context.store.suspensionTimes.has(member.id)) {
    throw new ApiError('forbidden', 'Your account is suspended, so you cannot post or report.');
  }
  return member;
}

export function requireModerator(context: CallContext): void {
  if (requireMember(context).role !== 'moderator') {
    throw new ApiError('forbidden', 'Only moderators can do this.');
  }
}

export function requireRecord<Row extends { id: string }>(
  rows: Row[],
  id: string,
  noun: string,
): Row {
  const row = rows.find(candidate => candidate.id === id);
  if (!row) throw new ApiError('not_found', `This ${noun} is no longer available.`);
  return row;
}

export function requireOwnItem<Type extends ItemType>(
  context: CallContext,
  itemType: Type,
  id: string,
): ItemOf<Type> {
  const member = requireMember(context);
  const item = requireRecord(listItems(context.store, itemType), id, itemType);
  if (item.authorId !== member.id) {
    throw new ApiError('forbidden', `You can only change your own ${itemType}s.`);
  }
  return item;
}

export function consumeQuota({ store, now }: CallContext, key: string, quota: Quota): void {
  const usages = store.quotaUsages.filter(usage => usage.key === key && usage.expiresAt > now);
  if (usages.length >= quota.limit) throw new ApiError('too_many_requests', quota.refusalMessage);
  store.quotaUsages.push({ key, expiresAt: addMilliseconds(now, quota.windowMs) });
}
