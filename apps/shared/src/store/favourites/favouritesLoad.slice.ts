import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiFailure } from '../callApi';
import { sessionExpired, signedOut } from '../session/session.slice';
import { accountFavouritesLoaded } from './favourites.slice';

interface FavouritesLoadState {
  hasLoaded: boolean;
  error?: ApiFailure;
}

const initialState: FavouritesLoadState = { hasLoaded: false };

/** Whether the signed-in account's favourites have arrived since the app started. */
export const favouritesLoadSlice = createSlice({
  name: 'favouritesLoad',
  initialState,
  reducers: {
    accountFavouritesFailed(state, action: PayloadAction<ApiFailure>) {
      state.error = action.payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(accountFavouritesLoaded, () => ({ hasLoaded: true }))
      .addMatcher(isAnyOf(signedOut, sessionExpired), () => initialState),
});

export const { accountFavouritesFailed } = favouritesLoadSlice.actions;
