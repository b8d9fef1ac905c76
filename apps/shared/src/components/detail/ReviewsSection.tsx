import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactNode, type Ref, useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { selectIsOffline } from '../../store/connectivity.slice';
import { useAppSelector } from '../../store/hooks';
import { useListReviewsInfiniteQuery } from '../../store/queries/community.queries';
import { selectUnsentReview } from '../../store/reviews/review.selectors';
import { selectUserId } from '../../store/session/session.slice';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Column } from '../Column';
import { ReviewRow } from '../community/ReviewRow';
import { PageFooter } from '../feedback/PageFooter';
import { Section } from '../Section';
import type { CommunitySectionProps } from './communitySection.types';
import { RatingBreakdown } from './RatingBreakdown';
import { UnsentReviewCard } from './UnsentReviewCard';
import { useLaterPages } from './useLaterPages';

const MAX_OVERVIEW_ROWS = 3;

export interface ReviewsSectionHandle {
  /** Does nothing in the overview, or after a failure, which the user retries with the button. */
  loadNextPage: () => void;
}

interface ReviewsSectionProps extends CommunitySectionProps {
  ref: Ref<ReviewsSectionHandle>;
}

export function ReviewsSection({
  target,
  community,
  onContribute,
  onShowAll,
  ref,
}: ReviewsSectionProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const userId = useAppSelector(selectUserId);
  const unsentReview = useAppSelector(state => selectUnsentReview(state, target));
  const [isPaging, setIsPaging] = useState(false);
  const firstCursor = community.reviews.next;
  const query = useListReviewsInfiniteQuery(
    isPaging && firstCursor ? { target, firstCursor } : skipToken,
  );
  const paged = useLaterPages(community.reviews, query, () => setIsPaging(true));

  useImperativeHandle(ref, () => ({
    loadNextPage() {
      if (!onShowAll && paged.hasMore && !paged.isLoadingMore && !paged.error) paged.loadMore();
    },
  }));

  const isPending = unsentReview?.submission?.status === 'pending';
  const myReview = community.myReview?.authorId === userId ? community.myReview : null;
  const otherReviews = paged.items.filter(review => review.id !== myReview?.id);
  const shownReviews = onShowAll ? otherReviews.slice(0, MAX_OVERVIEW_ROWS) : otherReviews;
  const showAllButton = onShowAll && otherReviews.length > shownReviews.length && (
    <Button variant="plain" label={t('detail.allReviews')} onPress={onShowAll} />
  );

  return (
    <Section title={t('detail.reviews')} action={showAllButton}>
      <Column gap="lg">
        {community.avgRating === null ? (
          <AppText color="muted">{t('detail.noReviews')}</AppText>
        ) : (
          <RatingBreakdown {...community} avgRating={community.avgRating} />
        )}
        <Button
          variant="outlined"
          icon="edit"
          label={t(myReview ? 'review.edit' : 'review.write')}
          isBusy={isPending}
          disabled={isOffline}
          onPress={onContribute}
        />
        {unsentReview && <UnsentReviewCard target={target} unsentReview={unsentReview} />}
        {myReview && !isPending && <ReviewRow review={myReview} />}
        {shownReviews.map(review => (
          <ReviewRow key={review.id} review={review} />
        ))}
        {!onShowAll && <PageFooter paged={paged} />}
      </Column>
    </Section>
  );
}
