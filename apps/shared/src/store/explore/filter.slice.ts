import { DEFAULT_FILTER, type HotelFilter } from '@nightpin/core';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StoredState } from '../../storage/storedState.schemas';
import { toggleItem } from '../../utils/toggleItem';
import { cameraMoved } from './map.slice';

export type FilterState = StoredState['filter'];

const initialState: FilterState = { ...DEFAULT_FILTER, bbox: null, sort: 'rating' };

export const filterSlice = createSlice({
  name: 'filter',
  initialState,
  reducers: {
    filterChanged(state, action: PayloadAction<Partial<FilterState>>) {
      Object.assign(state, action.payload);
    },
    starLevelToggled(state, action: PayloadAction<number>) {
      state.stars = toggleItem(state.stars, action.payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(cameraMoved, (state, action) => {
      state.bbox = action.payload;
    }),
  selectors: {
    selectSortOrder: state => state.sort,
    /** Keeps its identity while only the area or the order changes. */
    selectHotelFilter: createSelector(
      [
        (state: FilterState) => state.priceMin,
        (state: FilterState) => state.priceMax,
        (state: FilterState) => state.stars,
      ],
      (priceMin, priceMax, stars): HotelFilter => ({ priceMin, priceMax, stars }),
    ),
  },
});

export const { filterChanged, starLevelToggled } = filterSlice.actions;
export const { selectSortOrder, selectHotelFilter } = filterSlice.selectors;
