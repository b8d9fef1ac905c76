import type { HotelSummary } from '@nightpin/core';
import { HotelSummarySchema } from '@nightpin/core/schemas';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StoredState } from '../../storage/storedState.schemas';
import { signedOut } from '../session/session.slice';

// Keeps the stored value well under Android's 2 MB limit. Further favourites load when shown.
const MAX_STORED_SUMMARIES = 1000;

const initialState: StoredState['favouriteHotels'] = {};

/** Drops the further fields of a `HotelDetail`. */
function toSummary(hotel: HotelSummary): HotelSummary {
  const fields = Object.entries(hotel).filter(([name]) => name in HotelSummarySchema.properties);
  return {
    ...(Object.fromEntries(fields) as HotelSummary),
    photoUrls: hotel.photoUrls.slice(0, 1),
  };
}

export const favouriteHotelsSlice = createSlice({
  name: 'favouriteHotels',
  initialState,
  reducers: {
    /** Stores those of `hotels` that are in `favouriteIds`, and drops summaries that are not. */
    favouriteHotelsLoaded(
      state,
      { payload }: PayloadAction<{ hotels: HotelSummary[]; favouriteIds: string[] }>,
    ) {
      const loaded = new Map(payload.hotels.map(hotel => [hotel.id, toSummary(hotel)]));
      const summaries: StoredState['favouriteHotels'] = {};
      for (const id of payload.favouriteIds.slice(0, MAX_STORED_SUMMARIES)) {
        const summary = loaded.get(id) ?? state[id];
        if (summary) summaries[id] = summary;
      }
      return summaries;
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { favouriteHotelsLoaded } = favouriteHotelsSlice.actions;
