import type { User } from '@nightpin/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StoredState } from '../../storage/storedState.schemas';

const initialState: StoredState['session'] = { user: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, action: PayloadAction<User>) => ({ user: action.payload }),
    profileLoaded(state, action: PayloadAction<User>) {
      if (state.user?.id === action.payload.id) state.user = action.payload;
    },
    /** The server refused the token. Unlike `signedOut`, this keeps drafts. */
    sessionExpired: () => initialState,
    signedOut: () => initialState,
  },
  selectors: {
    selectUser: state => state.user,
    selectUserId: state => state.user?.id ?? null,
    selectIsModerator: state => state.user?.role === 'moderator',
  },
});

export const { signedIn, profileLoaded, sessionExpired, signedOut } = sessionSlice.actions;
export const { selectUser, selectUserId, selectIsModerator } = sessionSlice.selectors;
