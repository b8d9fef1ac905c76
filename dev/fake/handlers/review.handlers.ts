import { mapReview } from '@nightpin/api/services/community/content.mapper';
import { parseUserText } from '@nightpin/api/services/community/userText';
import { ApiError, type ReviewInput, STAR_LEVELS } from '@nightpin/core';
import type { ReviewRecord } from '../../world/community/community.types';
import type { CallContext, Handlers } from '../call.types';
import { requireOwnItem } from '../guards';
import { selectReviews } from '../queries/community';
import { hasTarget, toContentRow } from '../queries/content';
import { deleteItems, listItems } from '../store';
import { createItemFields } from './itemFields';

function parseContent({
  rating,
  title,
  body,
}: ReviewInput): Pick<ReviewRecord, 'rating' | 'title' | 'body'> {
  if (!STAR_LEVELS.some(level => level === rating)) {
    throw new ApiError('invalid_input', 'Choose a rating from 1 to 5.');
  }
  return {
    rating,
    title: parseUserText('reviewTitle', title ?? ''),
    body: parseUserText('reviewBody', body),
  };
}

export function createReviewHandlers(
  context: CallContext,
): Handlers<'listReviews' | 'saveReview' | 'deleteReview'> {
  const { store, now } = context;
  return {
    listReviews: (target, cursor) => selectReviews(context, target, cursor),

    saveReview(input) {
      const fields = createItemFields(context, input);
      const content = parseContent(input);
      const previous = [...listItems(store, 'review'), ...store.tombstones].find(
        review => review.authorId === fields.authorId && hasTarget(review, input),
      );
      const review: ReviewRecord = previous
        ? { ...previous, ...content, editedAt: now }
        : { ...fields, ...content, itemType: 'review' };
      store.tombstones = store.tombstones.filter(tombstone => tombstone !== previous);
      store.items = [...store.items.filter(item => item !== previous), review];
      return mapReview(toContentRow(context, review));
    },

    deleteReview(id) {
      const review = requireOwnItem(context, 'review', id);
      if (review.status === 'hidden') store.tombstones.push(review);
      deleteItems(store, item => item === review);
    },
  };
}
