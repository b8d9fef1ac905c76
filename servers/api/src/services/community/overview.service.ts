import { type CommunityOverview, summarizeRatings, type Target } from '@nightpin/core';
import { getOverviewRow } from '../../db/repositories/community/overview.repository';
import type { Dependencies } from '../../dependencies';
import type { Viewer } from '../account/viewer';
import { OVERVIEW_PHOTO_COUNT, OVERVIEW_REVIEW_COUNT } from '../listSizes';
import { getRowRange } from '../paging';
import { mapPhoto, mapReview } from './content.mapper';
import { createContentPage } from './contentPage';

export interface OverviewService {
  getOverview: (target: Target, viewer: Viewer | null) => Promise<CommunityOverview>;
}

export function createOverviewService({ pool }: Pick<Dependencies, 'pool'>): OverviewService {
  const reviewRange = getRowRange(undefined, OVERVIEW_REVIEW_COUNT);
  const photoRange = getRowRange(undefined, OVERVIEW_PHOTO_COUNT);

  return {
    async getOverview(target, viewer) {
      const { breakdown, reviews, photos, ownReviews } = await getOverviewRow(pool, {
        viewerId: viewer?.id ?? null,
        reviewLimit: reviewRange.limit,
        photoLimit: photoRange.limit,
        ...target,
      });
      const ratingBreakdown = breakdown ?? [0, 0, 0, 0, 0];
      return {
        ratingBreakdown,
        reviews: createContentPage(reviews, reviewRange, mapReview),
        photos: createContentPage(photos, photoRange, mapPhoto),
        myReview: ownReviews[0] ? mapReview(ownReviews[0]) : null,
        ...summarizeRatings(ratingBreakdown),
      };
    },
  };
}
