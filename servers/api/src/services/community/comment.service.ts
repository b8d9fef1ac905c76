import { randomUUID } from 'node:crypto';
import type { Comment, CommentInput } from '@nightpin/core';
import {
  deleteItem,
  findUploadedItem,
  getContentRow,
  insertItem,
  updateItem,
} from '../../db/repositories/community/contentItem.repository';
import type { Dependencies } from '../../dependencies';
import { runAuthorTransaction, runMemberTransaction } from '../account/memberTransaction';
import type { Viewer } from '../account/viewer';
import { mapComment } from './content.mapper';
import { createNotFoundError, lockExistingItem, lockOwnItem } from './contentAccess';
import { parseUserText } from './userText';

export interface CommentService {
  createComment: (viewer: Viewer, input: CommentInput) => Promise<Comment>;
  updateComment: (viewer: Viewer, id: string, body: string) => Promise<Comment>;
  deleteComment: (viewer: Viewer, id: string) => Promise<void>;
}

export function createCommentService({
  db,
  clock,
}: Pick<Dependencies, 'db' | 'clock'>): CommentService {
  return {
    createComment: (viewer, { reviewId, body, uploadId = randomUUID() }) =>
      runAuthorTransaction(db, viewer, async transaction => {
        // Photos share the `upload_id` column and its unique index. Their ids contain no slash.
        const scopedUploadId = `${reviewId}/${uploadId}`;
        const existing = await findUploadedItem(transaction, viewer.id, scopedUploadId);
        if (existing) return mapComment(await getContentRow(transaction, 'comment', existing.id));

        const review = await lockExistingItem(transaction, 'review', reviewId);
        if (review.status !== 'published') throw createNotFoundError('review');
        const { id } = await insertItem(transaction, {
          itemType: 'comment',
          authorId: viewer.id,
          targetType: review.targetType,
          targetId: review.targetId,
          cityId: review.cityId,
          reviewId,
          body: parseUserText('commentBody', body),
          uploadId: scopedUploadId,
          createdAt: clock.getNow(),
        });
        return mapComment(await getContentRow(transaction, 'comment', id));
      }),

    updateComment: (viewer, id, body) =>
      runAuthorTransaction(db, viewer, async transaction => {
        await lockOwnItem(transaction, viewer, 'comment', id);
        await updateItem(transaction, id, {
          body: parseUserText('commentBody', body),
          editedAt: clock.getNow(),
        });
        return mapComment(await getContentRow(transaction, 'comment', id));
      }),

    deleteComment: (viewer, id) =>
      runMemberTransaction(db, viewer, async transaction => {
        await lockOwnItem(transaction, viewer, 'comment', id);
        await deleteItem(transaction, id);
      }),
  };
}
