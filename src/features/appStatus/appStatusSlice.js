import { createSlice } from '@reduxjs/toolkit';

const appStatusSlice = createSlice({
  name: 'appStatus',
  // isReady is true once the stored session and the offline cache are loaded.
  initialState: { isReady: false, isOffline: false },
  reducers: {
    markAppReady: state => {
      state.isReady = true;
    },
    setOffline: (state, { payload }) => {
      state.isOffline = payload;
    },
  },
});

export const { markAppReady, setOffline } = appStatusSlice.actions;
export const appStatusReducer = appStatusSlice.reducer;

export const selectIsReady = state => state.appStatus.isReady;
export const selectIsOffline = state => state.appStatus.isOffline;
