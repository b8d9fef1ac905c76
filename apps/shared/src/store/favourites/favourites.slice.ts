import type { Favourite } from '@nightpin/core';
import { createSelector, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type {
  FavouriteChange,
  FavouriteEntry,
  StoredState,
} from '../../storage/storedState.schemas';
import { selectUserId, sessionExpired, signedIn, signedOut } from '../session/session.slice';

type FavouritesState = StoredState['favourites'];
type SelectorInput = Pick<StoredState, 'favourites' | 'session'>;

const initialState: FavouritesState = { guest: [], account: [], queues: {} };
const NO_CHANGES: FavouriteChange[] = [];

function applyChange(
  entries: FavouriteEntry[],
  { hotelId, addedAt, isSaved }: FavouriteChange,
): FavouriteEntry[] {
  const otherEntries = entries.filter(entry => entry.hotelId !== hotelId);
  return isSaved ? [{ hotelId, addedAt }, ...otherEntries] : otherEntries;
}

function enqueueChange(state: FavouritesState, userId: string, change: FavouriteChange): void {
  const otherChanges = (state.queues[userId] ?? []).filter(
    queued => queued.hotelId !== change.hotelId,
  );
  state.queues[userId] = [...otherChanges, change];
}

export const favouritesSlice = createSlice({
  name: 'favourites',
  initialState,
  reducers: {
    favouriteChanged(
      state,
      { payload }: PayloadAction<{ userId: string | null; change: FavouriteChange }>,
    ) {
      if (payload.userId === null) state.guest = applyChange(state.guest, payload.change);
      else enqueueChange(state, payload.userId, payload.change);
    },
    /** A change that was reversed while it was being sent stays in the queue. */
    favouriteChangeDequeued(
      state,
      { payload: { userId, change } }: PayloadAction<{ userId: string; change: FavouriteChange }>,
    ) {
      state.queues[userId] = (state.queues[userId] ?? []).filter(
        queued => queued.hotelId !== change.hotelId || queued.isSaved !== change.isSaved,
      );
    },
    favouriteChangeConfirmed(state, action: PayloadAction<FavouriteChange>) {
      state.account = applyChange(state.account, action.payload);
    },
    accountFavouritesLoaded(state, action: PayloadAction<Favourite[]>) {
      state.account = action.payload.map(({ hotelId, addedAt }) => ({ hotelId, addedAt }));
    },
    favouriteQueueDiscarded(state, action: PayloadAction<{ userId: string }>) {
      state.queues[action.payload.userId] = [];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedIn, (state, { payload: user }) => {
        // Oldest first, so that the server's order matches the device's.
        for (const entry of [...state.guest].reverse()) {
          enqueueChange(state, user.id, { ...entry, isSaved: true });
        }
        state.guest = [];
        state.account = [];
      })
      .addMatcher(isAnyOf(signedOut, sessionExpired), state => {
        state.account = [];
      }),
});

export const {
  favouriteChanged,
  favouriteChangeDequeued,
  favouriteChangeConfirmed,
  accountFavouritesLoaded,
  favouriteQueueDiscarded,
} = favouritesSlice.actions;

/** The signed-in account's unsent changes, oldest first. */
export function selectQueuedChanges(state: SelectorInput): FavouriteChange[] {
  const userId = selectUserId(state);
  return userId === null ? NO_CHANGES : (state.favourites.queues[userId] ?? NO_CHANGES);
}

function selectConfirmedEntries(state: SelectorInput): FavouriteEntry[] {
  return selectUserId(state) === null ? state.favourites.guest : state.favourites.account;
}

/** The favourites to show, unsent changes included, newest first. */
export const selectFavourites = createSelector(
  [selectConfirmedEntries, selectQueuedChanges],
  (entries, changes) =>
    changes
      .reduce(applyChange, [...entries])
      .sort((first, second) => Date.parse(second.addedAt) - Date.parse(first.addedAt)),
);

export const selectFavouriteIds = createSelector(
  [selectFavourites],
  (entries): ReadonlySet<string> => new Set(entries.map(entry => entry.hotelId)),
);
