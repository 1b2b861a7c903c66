import { createSlice } from '@reduxjs/toolkit';

const notificationsSlice = createSlice({
  name: 'notifications',
  // A tap is kept here because a role change remounts every screen before it is handled.
  initialState: { tappedNotification: null },
  reducers: {
    setTappedNotification: (state, { payload }) => {
      state.tappedNotification = payload;
    },
  },
});

export const { setTappedNotification } = notificationsSlice.actions;
export const notificationsReducer = notificationsSlice.reducer;

export const selectTappedNotification = state =>
  state.notifications.tappedNotification;
