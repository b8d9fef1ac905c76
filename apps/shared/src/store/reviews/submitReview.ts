import type { Target } from '@nightpin/core';
import type { ReviewDraft } from '../../storage/storedState.schemas';
import { changeContent } from '../queries/changeContent';
import type { AppThunk } from '../store.types';
import { draftChanged, draftDiscarded, getDraftKey } from './reviewDrafts.slice';
import { submissionChanged } from './reviewSubmissions.slice';

/** The draft is discarded only once the server has saved it. */
export function submitReview(
  userId: string,
  { targetType, targetId }: Target,
  draft: ReviewDraft,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const key = getDraftKey(userId, { targetType, targetId });
    dispatch(draftChanged({ key, draft }));
    dispatch(submissionChanged({ key, submission: { status: 'pending' } }));
    const { error } = await dispatch(
      changeContent(api => api.saveReview({ targetType, targetId, ...draft })),
    );
    dispatch(
      error
        ? submissionChanged({ key, submission: { status: 'failed', error } })
        : draftDiscarded({ key }),
    );
  };
}
