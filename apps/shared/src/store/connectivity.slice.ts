import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Offline means that the device has no network, or that the backend does not answer. */
export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isOffline: false },
  reducers: {
    connectivityChanged(state, action: PayloadAction<{ isOffline: boolean }>) {
      state.isOffline = action.payload.isOffline;
    },
  },
  selectors: { selectIsOffline: state => state.isOffline },
});

export const { connectivityChanged } = connectivitySlice.actions;
export const { selectIsOffline } = connectivitySlice.selectors;
