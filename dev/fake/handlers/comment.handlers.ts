import { mapComment } from '@nightpin/api/services/community/content.mapper';
import { parseUserText } from '@nightpin/api/services/community/userText';
import type { CommentRecord } from '../../world/community/community.types';
import type { CallContext, Handlers } from '../call.types';
import { requireAuthor, requireOwnItem, requireRecord } from '../guards';
import { getItemSortKey, isPublishedOrOwn, isVisible, toContentRow } from '../queries/content';
import { selectPage } from '../queries/pages';
import { deleteItems, listItems } from '../store';
import { createItemFields } from './itemFields';

export function createCommentHandlers(
  context: CallContext,
): Handlers<'listComments' | 'createComment' | 'updateComment' | 'deleteComment'> {
  const { store, now } = context;
  return {
    listComments(reviewId, cursor) {
      const review = store.items.find(item => item.id === reviewId);
      if (!review || !isPublishedOrOwn(context, review)) return { items: [], next: null };
      return selectPage(
        listItems(store, 'comment').filter(
          comment => comment.reviewId === reviewId && isVisible(context, comment),
        ),
        {
          cursor,
          order: 'oldestFirst',
          getSortKey: getItemSortKey,
          mapRow: comment => mapComment(toContentRow(context, comment)),
        },
      );
    },

    createComment(reviewId, body, uploadId) {
      const uploadKey = [requireAuthor(context).id, reviewId, uploadId].join('/');
      const firstAttemptId = store.uploadedCommentIds.get(uploadKey);
      const firstAttempt = listItems(store, 'comment').find(({ id }) => id === firstAttemptId);
      if (firstAttempt) return mapComment(toContentRow(context, firstAttempt));

      const publishedReviews = listItems(store, 'review').filter(
        review => review.status === 'published',
      );
      const comment: CommentRecord = {
        ...createItemFields(context, requireRecord(publishedReviews, reviewId, 'review')),
        itemType: 'comment',
        reviewId,
        body: parseUserText('commentBody', body),
      };
      store.items.push(comment);
      if (uploadId !== undefined) store.uploadedCommentIds.set(uploadKey, comment.id);
      return mapComment(toContentRow(context, comment));
    },

    updateComment(id, body) {
      requireAuthor(context);
      const comment = requireOwnItem(context, 'comment', id);
      comment.body = parseUserText('commentBody', body);
      comment.editedAt = now;
      return mapComment(toContentRow(context, comment));
    },

    deleteComment(id) {
      const comment = requireOwnItem(context, 'comment', id);
      deleteItems(store, item => item === comment);
    },
  };
}
