import type { Review, ReviewInput } from '@nightpin/core';
import { deleteItem, getContentRow } from '../../db/repositories/community/contentItem.repository';
import {
  replaceReviewWithTombstone,
  upsertReview,
} from '../../db/repositories/community/review.repository';
import type { Dependencies } from '../../dependencies';
import { runAuthorTransaction, runMemberTransaction } from '../account/memberTransaction';
import type { Viewer } from '../account/viewer';
import { mapReview } from './content.mapper';
import { getTarget, lockOwnItem } from './contentAccess';
import { parseUserText } from './userText';

/** Database triggers update the target's rating in the transaction that changes a review. */
export interface ReviewService {
  saveReview: (viewer: Viewer, input: ReviewInput) => Promise<Review>;
  deleteReview: (viewer: Viewer, id: string) => Promise<void>;
}

export function createReviewService({
  db,
  clock,
}: Pick<Dependencies, 'db' | 'clock'>): ReviewService {
  return {
    saveReview: (viewer, input) =>
      runAuthorTransaction(db, viewer, async transaction => {
        const target = await getTarget(transaction, input);
        const { id } = await upsertReview(transaction, {
          ...target,
          authorId: viewer.id,
          rating: input.rating,
          title: parseUserText('reviewTitle', input.title ?? ''),
          body: parseUserText('reviewBody', input.body),
          createdAt: clock.getNow(),
        });
        return mapReview(await getContentRow(transaction, 'review', id));
      }),

    deleteReview: (viewer, id) =>
      runMemberTransaction(db, viewer, async transaction => {
        const review = await lockOwnItem(transaction, viewer, 'review', id);
        if (review.status === 'hidden') await replaceReviewWithTombstone(transaction, id);
        else await deleteItem(transaction, id);
      }),
  };
}
