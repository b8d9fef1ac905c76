import { type CommunityRating, DEFAULT_FILTER } from '@nightpin/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StoredState } from '../../storage/storedState.schemas';

type ResultsState = StoredState['results'];

const initialState: ResultsState = {
  result: null,
  searchedFilter: DEFAULT_FILTER,
  destination: null,
};

export const resultsSlice = createSlice({
  name: 'results',
  initialState,
  reducers: {
    searchSucceeded: (_state, action: PayloadAction<ResultsState>) => action.payload,
    hotelRatingLoaded(
      state,
      { payload: { id, ...rating } }: PayloadAction<CommunityRating & { id: string }>,
    ) {
      const hotel = state.result?.hotels.find(candidate => candidate.id === id);
      if (hotel) Object.assign(hotel, rating);
    },
  },
  selectors: {
    selectResult: state => state.result,
    selectSearchedFilter: state => state.searchedFilter,
    selectDestination: state => state.destination,
  },
});

export const { searchSucceeded, hotelRatingLoaded } = resultsSlice.actions;
export const { selectResult, selectSearchedFilter, selectDestination } = resultsSlice.selectors;
