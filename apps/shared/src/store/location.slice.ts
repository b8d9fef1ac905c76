import type { Position } from '@nightpin/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocationResult } from '../platform/platform.types';
import type { AppThunk } from './store.types';

interface LocationState {
  status: LocationResult['status'] | 'unknown' | 'locating';
  position: Position | null;
}

const initialState: LocationState = { status: 'unknown', position: null };

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    locationRequested(state) {
      state.status = 'locating';
    },
    locationResolved: (_state, { payload }: PayloadAction<LocationResult>) => ({
      status: payload.status,
      position: payload.status === 'granted' ? payload.position : null,
    }),
  },
  selectors: {
    selectUserPosition: state => state.position,
    selectLocationStatus: state => state.status,
  },
});

export const { selectUserPosition, selectLocationStatus } = locationSlice.selectors;

export function locateUser(): AppThunk<Promise<LocationResult>> {
  return async (dispatch, _getState, { platform }) => {
    dispatch(locationSlice.actions.locationRequested());
    const result = await platform.location.requestPosition();
    dispatch(locationSlice.actions.locationResolved(result));
    return result;
  };
}

/** Gets a new fix without asking a user who has already refused. */
export function refreshLocation(): AppThunk {
  return (dispatch, getState) => {
    const status = selectLocationStatus(getState());
    if (status === 'unknown' || status === 'granted') void dispatch(locateUser());
  };
}
