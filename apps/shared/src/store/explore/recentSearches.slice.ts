import type { Suggestion } from '@nightpin/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const MAX_RECENT_SEARCHES = 8;

const initialState: Suggestion[] = [];

export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState,
  reducers: {
    suggestionChosen(state, { payload }: PayloadAction<Suggestion>) {
      const others = state.filter(({ kind, id }) => kind !== payload.kind || id !== payload.id);
      return [payload, ...others].slice(0, MAX_RECENT_SEARCHES);
    },
    recentSearchesCleared: () => initialState,
  },
});

export const { suggestionChosen, recentSearchesCleared } = recentSearchesSlice.actions;
