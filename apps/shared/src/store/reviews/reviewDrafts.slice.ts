import type { Target } from '@nightpin/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ReviewDraft, StoredState } from '../../storage/storedState.schemas';
import { omitKey } from '../../utils/omitKey';
import { signedOut } from '../session/session.slice';

const MAX_DRAFTS = 50;

const initialState: StoredState['reviewDrafts'] = {};

export function getDraftKey(userId: string, { targetType, targetId }: Target): string {
  return `${userId}/${targetType}/${targetId}`;
}

export const reviewDraftsSlice = createSlice({
  name: 'reviewDrafts',
  initialState,
  reducers: {
    draftChanged(state, { payload }: PayloadAction<{ key: string; draft: ReviewDraft }>) {
      const drafts = Object.entries({
        ...omitKey(state, payload.key),
        [payload.key]: payload.draft,
      });
      return Object.fromEntries(drafts.slice(-MAX_DRAFTS));
    },
    draftDiscarded: (state, { payload }: PayloadAction<{ key: string }>) =>
      omitKey(state, payload.key),
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { draftChanged, draftDiscarded } = reviewDraftsSlice.actions;
