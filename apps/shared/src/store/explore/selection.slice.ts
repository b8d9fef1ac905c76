import type { HotelSummary } from '@nightpin/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { searchSucceeded } from './results.slice';

interface SelectionState {
  /** The hotel whose pin was tapped. */
  previewedHotelId: string | null;
  /** The hotel whose row is under the pointer. */
  hoveredHotelId: string | null;
  /** The hotel whose detail screen stands beside the map. */
  detailedHotelId: string | null;
  /** Lets the detail screen show the name, photo and price before its record has loaded. */
  lastOpenedHotel: HotelSummary | null;
}

const initialState: SelectionState = {
  previewedHotelId: null,
  hoveredHotelId: null,
  detailedHotelId: null,
  lastOpenedHotel: null,
};

export const selectionSlice = createSlice({
  name: 'selection',
  initialState,
  reducers: {
    selectionChanged(state, action: PayloadAction<Partial<SelectionState>>) {
      Object.assign(state, action.payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(searchSucceeded, state => {
      state.previewedHotelId = null;
    }),
  selectors: {
    selectHighlightedHotelId: state =>
      state.hoveredHotelId ?? state.previewedHotelId ?? state.detailedHotelId,
  },
});

export const { selectionChanged } = selectionSlice.actions;
export const { selectHighlightedHotelId } = selectionSlice.selectors;
