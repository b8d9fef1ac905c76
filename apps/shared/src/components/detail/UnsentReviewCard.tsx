import type { Target } from '@nightpin/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { selectIsOffline } from '../../store/connectivity.slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { UnsentReview } from '../../store/reviews/review.selectors';
import { draftDiscarded, getDraftKey } from '../../store/reviews/reviewDrafts.slice';
import { submitReview } from '../../store/reviews/submitReview';
import { describeFailure } from '../../utils/failure.utils';
import { Button } from '../Button';
import { Card } from '../Card';
import { ReviewText } from '../community/ReviewText';
import { Notice } from '../feedback/Notice';
import { Row } from '../Row';
import { Tag } from '../Tag';

/** The member's review while it is a draft, on its way to the server, or refused. */
export function UnsentReviewCard({
  target,
  unsentReview,
}: {
  target: Target;
  unsentReview: UnsentReview;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const { userId, draft, submission } = unsentReview;
  const status = submission?.status ?? 'draft';

  return (
    <Card>
      <ReviewText
        review={draft}
        tag={
          <Tag
            tone={status === 'failed' ? 'error' : 'warning'}
            label={t(`community.status.${status}`)}
          />
        }
      />
      {submission?.status === 'failed' && <Notice message={describeFailure(submission.error, t)} />}
      {status !== 'pending' && (
        <Row wraps gap="xl">
          {status === 'failed' && (
            <Button
              variant="plain"
              label={t('common.retry')}
              disabled={isOffline}
              onPress={() => dispatch(submitReview(userId, target, draft))}
            />
          )}
          <Button
            variant="plain"
            label={t('review.continueDraft')}
            onPress={() => navigation.navigate('WriteReview', target)}
          />
          <Button
            variant="plain"
            label={t('review.discardDraft')}
            onPress={() => dispatch(draftDiscarded({ key: getDraftKey(userId, target) }))}
          />
        </Row>
      )}
    </Card>
  );
}
