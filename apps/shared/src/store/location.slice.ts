import { getDistanceMetres, type Position } from '@nightpin/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocationResult } from '../platform/platform.types';
import type { AppThunk } from './store.types';

/** A fix this close to the previous one would only reload the same deals and routes. */
const MIN_MOVE_METRES = 20;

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
    locationResolved(state, { payload }: PayloadAction<LocationResult>) {
      const fix = payload.status === 'granted' ? payload.position : null;
      const isJitter =
        fix && state.position && getDistanceMetres(fix, state.position) < MIN_MOVE_METRES;
      state.status = payload.status;
      if (!isJitter) state.position = fix;
    },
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

/** Gets a fix if the user refused earlier and has since given permission in the system settings. */
export function locateIfNewlyPermitted(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { platform }) => {
    const wasDenied = selectLocationStatus(getState()) === 'denied';
    if (wasDenied && (await platform.location.hasPermission())) await dispatch(locateUser());
  };
}

/** Gets a new fix without asking a user who has already refused. */
export function refreshLocation(): AppThunk {
  return (dispatch, getState) => {
    const status = selectLocationStatus(getState());
    if (status === 'unknown' || status === 'granted') void dispatch(locateUser());
  };
}
