import type { Review, Target } from '@nightpin/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/feedback/Notice';
import { TextField } from '../../components/TextField';
import { useTextError } from '../../hooks/useTextError';
import type { ReviewDraft } from '../../storage/storedState.schemas';
import { selectIsOffline } from '../../store/connectivity.slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { draftChanged, getDraftKey } from '../../store/reviews/reviewDrafts.slice';
import { submitReview } from '../../store/reviews/submitReview';
import { RatingInput } from './RatingInput';

const EMPTY_DRAFT: ReviewDraft = { rating: 0, title: '', body: '' };
const BODY_FIELD_STYLE = { minHeight: 160 };

interface ReviewFormProps {
  userId: string;
  target: Target;
  targetName: string;
  savedReview: Review | null;
  scrollToTop: () => void;
  onSubmitted: () => void;
}

/** Every change goes to the stored draft, so leaving, a failure or a restart loses nothing. */
export function ReviewForm({
  userId,
  target,
  targetName,
  savedReview,
  scrollToTop,
  onSubmitted,
}: ReviewFormProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const key = getDraftKey(userId, target);
  const { rating, title, body } =
    useAppSelector(state => state.reviewDrafts[key]) ?? savedReview ?? EMPTY_DRAFT;
  const isPending = useAppSelector(state => state.reviewSubmissions[key]?.status === 'pending');
  const [showsErrors, setShowsErrors] = useState(false);
  const ratingError = rating === 0 ? t('review.ratingRequired') : null;
  const titleError = useTextError('reviewTitle', title);
  const bodyError = useTextError('reviewBody', body);

  function changeDraft(changes: Partial<ReviewDraft>): void {
    dispatch(draftChanged({ key, draft: { rating, title, body, ...changes } }));
  }

  function submitForm(): void {
    setShowsErrors(true);
    // With the keyboard open, these two errors are out of view above the button.
    if (ratingError ?? titleError) scrollToTop();
    if (ratingError ?? titleError ?? bodyError) return;
    void dispatch(submitReview(userId, target, { rating, title, body }));
    onSubmitted();
  }

  return (
    <>
      <AppText variant="title" headingLevel={2} numberOfLines={2}>
        {targetName}
      </AppText>
      {savedReview && <Notice tone="accent" icon="edit" message={t('review.replacesEarlier')} />}
      <RatingInput
        rating={rating}
        error={showsErrors ? ratingError : null}
        onChange={value => changeDraft({ rating: value })}
      />
      <TextField
        label={t('review.title')}
        placeholder={t('review.titlePlaceholder')}
        countsAs="reviewTitle"
        value={title}
        onChangeText={text => changeDraft({ title: text })}
        error={titleError}
      />
      <TextField
        multiline
        label={t('review.body')}
        placeholder={t('review.bodyPlaceholder')}
        countsAs="reviewBody"
        value={body}
        onChangeText={text => changeDraft({ body: text })}
        error={showsErrors ? bodyError : null}
        style={BODY_FIELD_STYLE}
      />
      <Button
        label={t('review.submit')}
        isBusy={isPending}
        disabled={isOffline}
        onPress={submitForm}
      />
    </>
  );
}
