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
      state.status = payload.status;
      // `unavailable` keeps the last known position.
      if (payload.status === 'denied') state.position = null;
      if (payload.status !== 'granted') return;
      const isJitter =
        state.position && getDistanceMetres(payload.position, state.position) < MIN_MOVE_METRES;
      if (!isJitter) state.position = payload.position;
    },
  },
  selectors: {
    selectUserPosition: state => state.position,
    selectLocationStatus: state => state.status,
  },
});

export const { selectUserPosition, selectLocationStatus } = locationSlice.selectors;

export function locateUser({ mayPrompt = true } = {}): AppThunk<Promise<LocationResult>> {
  return async (dispatch, _getState, { platform }) => {
    dispatch(locationSlice.actions.locationRequested());
    const result = await platform.location.requestPosition({ mayPrompt });
    dispatch(locationSlice.actions.locationResolved(result));
    return result;
  };
}

/** Gets a new fix. Only the first request may prompt the user. */
export function refreshLocation(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { platform }) => {
    const { status, position } = getState().location;
    if (status === 'locating') return;
    // Waiting for a first fix again would replace the picker that the user already sees.
    if (status === 'unavailable' && position === null) return;
    // A user who refused may since have given permission in the system settings.
    if (status === 'denied' && !(await platform.location.hasPermission())) return;
    await dispatch(locateUser({ mayPrompt: status === 'unknown' }));
  };
}
