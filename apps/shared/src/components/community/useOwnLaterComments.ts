import type { Comment } from '@nightpin/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { type PagedItems, usePagedItems } from '../../hooks/usePagedItems';
import { useAppSelector } from '../../store/hooks';
import { useListMyContentInfiniteQuery } from '../../store/queries/community.queries';
import { selectUserId } from '../../store/session/session.slice';

/** The member's recent comments on the pages of `thread` that have not loaded, oldest first. */
export function useOwnLaterComments(reviewId: string, thread: PagedItems<Comment>): Comment[] {
  const userId = useAppSelector(selectUserId);
  const ownContent = usePagedItems(
    useListMyContentInfiniteQuery(userId && thread.hasMore ? { userId } : skipToken),
  );
  const loadedIds = new Set(thread.items.map(comment => comment.id));
  return ownContent.items
    .flatMap(item => (item.itemType === 'comment' ? item.comment : []))
    .filter(comment => comment.reviewId === reviewId && !loadedIds.has(comment.id))
    .reverse();
}
