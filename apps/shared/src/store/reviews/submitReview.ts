import type { Target } from '@nightpin/core';
import { shallowEqual } from 'react-redux';
import type { ReviewDraft } from '../../storage/storedState.schemas';
import { changeContent } from '../queries/changeContent';
import type { AppThunk } from '../store.types';
import { draftChanged, draftDiscarded, getDraftKey } from './reviewDrafts.slice';
import { submissionChanged, submissionSucceeded } from './reviewSubmissions.slice';

/** The draft is discarded only once the server has saved it. Changes made meanwhile remain a draft. */
export function submitReview(
  userId: string,
  { targetType, targetId }: Target,
  draft: ReviewDraft,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const key = getDraftKey(userId, { targetType, targetId });
    dispatch(draftChanged({ key, draft }));
    dispatch(submissionChanged({ key, submission: { status: 'pending' } }));
    const { error } = await dispatch(
      changeContent(api => api.saveReview({ targetType, targetId, ...draft })),
    );
    if (error) {
      dispatch(submissionChanged({ key, submission: { status: 'failed', error } }));
      return;
    }
    if (shallowEqual(getState().reviewDrafts[key], draft)) dispatch(draftDiscarded({ key }));
    dispatch(submissionSucceeded({ key }));
  };
}
