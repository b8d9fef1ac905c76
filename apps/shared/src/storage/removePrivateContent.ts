import type { CommunityOverview } from '@nightpin/core';

/** A cache outlives a sign-out, so it holds only what a guest may see. */
export function removePrivateContent<Detail extends CommunityOverview>(detail: Detail): Detail {
  const isPublished = (item: { status: string }): boolean => item.status === 'published';
  return {
    ...detail,
    myReview: null,
    reviews: { ...detail.reviews, items: detail.reviews.items.filter(isPublished) },
    photos: { ...detail.photos, items: detail.photos.items.filter(isPublished) },
  };
}
