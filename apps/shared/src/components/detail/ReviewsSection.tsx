import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactNode, useState } from 'react';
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

export function ReviewsSection({
  target,
  community,
  onContribute,
  onShowAll,
}: CommunitySectionProps): ReactNode {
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
          disabled={isOffline}
          onPress={onContribute}
        />
        {unsentReview && <UnsentReviewCard target={target} unsentReview={unsentReview} />}
        {myReview && unsentReview?.submission?.status !== 'pending' && (
          <ReviewRow review={myReview} />
        )}
        {shownReviews.map(review => (
          <ReviewRow key={review.id} review={review} />
        ))}
        {!onShowAll && <PageFooter paged={paged} />}
      </Column>
    </Section>
  );
}
