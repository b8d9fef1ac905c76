import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { omitKey } from '../../utils/omitKey';
import type { ApiFailure } from '../callApi';
import { draftDiscarded } from './reviewDrafts.slice';

export type ReviewSubmission = { status: 'pending' } | { status: 'failed'; error: ApiFailure };

/** The progress of submitted drafts, by draft key. After a restart they are plain drafts again. */
const initialState: Record<string, ReviewSubmission> = {};

export const reviewSubmissionsSlice = createSlice({
  name: 'reviewSubmissions',
  initialState,
  reducers: {
    submissionChanged(
      state,
      { payload }: PayloadAction<{ key: string; submission: ReviewSubmission }>,
    ) {
      state[payload.key] = payload.submission;
    },
    submissionSucceeded: (state, { payload }: PayloadAction<{ key: string }>) =>
      omitKey(state, payload.key),
  },
  extraReducers: builder =>
    builder.addCase(draftDiscarded, (state, { payload }) => omitKey(state, payload.key)),
});

export const { submissionChanged, submissionSucceeded } = reviewSubmissionsSlice.actions;
