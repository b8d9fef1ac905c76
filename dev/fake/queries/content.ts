import type { SortKey } from '@nightpin/api/db/keyset';
import type { ContentRow, ContentRowOf } from '@nightpin/api/db/repositories/community/contentRow';
import { mapContentItem } from '@nightpin/api/services/community/content.mapper';
import type { ContentItem, Target } from '@nightpin/core';
import type { ItemRecord } from '../../world/community/community.types';
import type { CallContext } from '../call.types';
import { requireRecord } from '../guards';
import { listItems, type Store } from '../store';

export function requireTarget(
  store: Store,
  { targetType, targetId }: Target,
): { name: string; cityId: string | null } {
  switch (targetType) {
    case 'hotel':
      return requireRecord(store.hotels, targetId, targetType);
    case 'place':
      return requireRecord(store.places, targetId, targetType);
    case 'city':
      return { name: requireRecord(store.cities, targetId, targetType).name, cityId: targetId };
  }
}

export function hasTarget(item: Target, target: Target): boolean {
  return item.targetType === target.targetType && item.targetId === target.targetId;
}

export function isPublishedOrOwn({ viewer }: CallContext, item: ItemRecord): boolean {
  return item.status === 'published' || item.authorId === viewer?.id;
}

export function isVisible(context: CallContext, item: ItemRecord): boolean {
  const isBlocked = context.store.blocks.some(
    ({ blockerId, blockedId }) => blockerId === context.viewer?.id && blockedId === item.authorId,
  );
  return isPublishedOrOwn(context, item) && !isBlocked;
}

export function getItemSortKey({ createdAt, id }: ItemRecord): SortKey {
  return { timestamp: createdAt, id };
}

/** Returns `item` in the form that the server's mappers take. */
export function toContentRow<Item extends ItemRecord>(
  context: CallContext,
  item: Item,
): ContentRowOf<Item['itemType']>;
export function toContentRow(context: CallContext, item: ItemRecord): ContentRow {
  const { store } = context;
  const { displayName, avatarFileId } = requireRecord(store.members, item.authorId, 'member');
  const row = {
    ...item,
    displayName,
    avatarFileId,
    createdAt: item.createdAt.toISOString(),
    editedAt: item.editedAt?.toISOString() ?? null,
  };
  if (row.itemType !== 'review') return row;
  const comments = listItems(store, 'comment').filter(
    comment => comment.reviewId === item.id && isVisible(context, comment),
  );
  return { ...row, commentCount: comments.length };
}

export function toContentItem(context: CallContext, item: ItemRecord): ContentItem {
  return mapContentItem({
    ...toContentRow(context, item),
    targetName: requireTarget(context.store, item).name,
  });
}
