import type { Target } from '@nightpin/core';
import { createSelector } from '@reduxjs/toolkit';
import type { ReviewDraft } from '../../storage/storedState.schemas';
import { selectUserId } from '../session/session.slice';
import type { AppState } from '../store.types';
import { getDraftKey } from './reviewDrafts.slice';
import type { ReviewSubmission } from './reviewSubmissions.slice';

export interface UnsentReview {
  userId: string;
  draft: ReviewDraft;
  /** Undefined until the draft is submitted. */
  submission: ReviewSubmission | undefined;
}

function selectDraftKey(state: AppState, target: Target): string {
  return getDraftKey(selectUserId(state) ?? '', target);
}

/** The signed-in member's review of `target` that the server has not saved yet. */
export const selectUnsentReview = createSelector(
  [
    (state: AppState) => selectUserId(state),
    (state: AppState, target: Target) => state.reviewDrafts[selectDraftKey(state, target)],
    (state: AppState, target: Target) => state.reviewSubmissions[selectDraftKey(state, target)],
  ],
  (userId, draft, submission): UnsentReview | null =>
    userId && draft ? { userId, draft, submission } : null,
);
