import type { BBox, DisplayCurrency, Suggestion } from '@nightpin/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SearchArea } from '../../services/api.types';
import type { ApiFailure } from '../callApi';
import { filterChanged } from './filter.slice';
import { searchSucceeded } from './results.slice';

export interface MapSearch {
  area: SearchArea;
  destination: Suggestion | null;
  currency: DisplayCurrency;
  /** False when the map already shows the area. */
  movesCamera: boolean;
}

interface MapState {
  /** A new object moves the map. */
  cameraTarget: { bbox: BBox } | null;
  /** Compared by identity to drop the reply to an earlier search. */
  latestSearch: MapSearch | null;
  isSearching: boolean;
  searchError: ApiFailure | null;
  /** The user has panned or zoomed since the latest search started. */
  hasUserMoved: boolean;
}

const initialState: MapState = {
  cameraTarget: null,
  latestSearch: null,
  isSearching: false,
  searchError: null,
  hasUserMoved: false,
};

export const mapSlice = createSlice({
  name: 'map',
  initialState,
  reducers: {
    cameraMoved(state, action: PayloadAction<BBox>) {
      state.cameraTarget = { bbox: action.payload };
    },
    userMovedMap(state) {
      state.hasUserMoved = true;
    },
    searchStarted(state, action: PayloadAction<MapSearch>) {
      state.latestSearch = action.payload;
      state.isSearching = true;
      state.searchError = null;
      state.hasUserMoved = false;
    },
    searchFailed(state, action: PayloadAction<ApiFailure>) {
      state.isSearching = false;
      state.searchError = action.payload;
    },
  },
  extraReducers: builder =>
    builder
      // A kinetic pan that was still running during "Search this area" ends in another area.
      .addCase(filterChanged, (state, { payload: { bbox } }) => {
        const search = state.latestSearch;
        if (bbox && search && !search.movesCamera && 'bbox' in search.area) {
          state.hasUserMoved ||= String(bbox) !== String(search.area.bbox);
        }
      })
      .addCase(searchSucceeded, state => {
        state.isSearching = false;
      }),
});

export const { cameraMoved, userMovedMap, searchStarted, searchFailed } = mapSlice.actions;
