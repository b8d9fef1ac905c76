import { mapPhoto, mapReview } from '@nightpin/api/services/community/content.mapper';
import { OVERVIEW_PHOTO_COUNT, OVERVIEW_REVIEW_COUNT } from '@nightpin/api/services/listSizes';
import {
  type CommunityOverview,
  type Page,
  type Photo,
  type Review,
  STAR_LEVELS,
  summarizeRatings,
  type Target,
  type TargetType,
} from '@nightpin/core';
import type { Cursor } from '@nightpin/shared/services/api.types';
import { groupBy } from '../../world/lists';
import type { CallContext } from '../call.types';
import { listItems, type Store } from '../store';
import { getItemSortKey, hasTarget, isVisible, toContentRow } from './content';
import { selectPage } from './pages';

/** Returns a function that counts a target's published reviews for ratings 1 to 5. */
export function createBreakdownLookup(
  store: Store,
  targetType: TargetType,
): (targetId: string) => number[] {
  const reviewsByTarget = groupBy(
    listItems(store, 'review').filter(
      review => review.targetType === targetType && review.status === 'published',
    ),
    review => review.targetId,
  );
  return targetId => {
    const reviews = reviewsByTarget.get(targetId) ?? [];
    return STAR_LEVELS.map(rating => reviews.filter(review => review.rating === rating).length);
  };
}

export function selectReviews(
  context: CallContext,
  target: Target,
  cursor: Cursor,
  pageSize?: number,
): Page<Review> {
  const { store } = context;
  return selectPage(
    listItems(store, 'review').filter(
      review => hasTarget(review, target) && isVisible(context, review),
    ),
    {
      cursor,
      pageSize,
      order: 'newestFirst',
      getSortKey: getItemSortKey,
      mapRow: review => mapReview(toContentRow(context, review)),
    },
  );
}

export function selectPhotos(
  context: CallContext,
  target: Target,
  cursor: Cursor,
  pageSize?: number,
): Page<Photo> {
  const { store } = context;
  return selectPage(
    listItems(store, 'photo').filter(
      photo => hasTarget(photo, target) && isVisible(context, photo),
    ),
    {
      cursor,
      pageSize,
      order: 'newestFirst',
      getSortKey: getItemSortKey,
      mapRow: photo => mapPhoto(toContentRow(context, photo)),
    },
  );
}

export function getOverview(context: CallContext, target: Target): CommunityOverview {
  const { store, viewer } = context;
  const ratingBreakdown = createBreakdownLookup(store, target.targetType)(target.targetId);
  const ownReview = listItems(store, 'review').find(
    review => review.authorId === viewer?.id && hasTarget(review, target),
  );
  return {
    ...summarizeRatings(ratingBreakdown),
    ratingBreakdown,
    reviews: selectReviews(context, target, null, OVERVIEW_REVIEW_COUNT),
    photos: selectPhotos(context, target, null, OVERVIEW_PHOTO_COUNT),
    myReview: ownReview ? mapReview(toContentRow(context, ownReview)) : null,
  };
}
