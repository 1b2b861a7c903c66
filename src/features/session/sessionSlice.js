import { LOCALES } from '@ponthuli/domain/i18n.js';
import { createSelector, createSlice } from '@reduxjs/toolkit';
import { getLocales } from 'expo-localization';

// activeShopId is null in the customer role.
const SIGNED_OUT_STATE = { token: null, user: null, activeShopId: null };

const getDeviceLocale = () =>
  getLocales()
    .map(locale => locale.languageCode)
    .find(languageCode => LOCALES.includes(languageCode)) ?? 'en';

const listActiveRoles = user =>
  user?.staffRoles.filter(({ status }) => status === 'active') ?? [];

const sessionSlice = createSlice({
  name: 'session',
  initialState: () => ({ ...SIGNED_OUT_STATE, locale: getDeviceLocale() }),
  reducers: {
    signIn: (state, { payload: { token, user } }) => ({
      ...state,
      token,
      user,
      activeShopId: listActiveRoles(user)[0]?.shopId ?? null,
    }),
    signOut: state => ({ ...state, ...SIGNED_OUT_STATE }),
    refreshUser: (state, { payload: user }) => {
      if (state.user?.id === user.id) {
        state.user = user;
      }
    },
    revokeShopAccess: (state, { payload: shopId }) => {
      state.user.staffRoles = state.user.staffRoles.filter(
        role => role.shopId !== shopId,
      );
    },
    setActiveShop: (state, { payload: shopId }) => {
      state.activeShopId = shopId;
    },
    setLocale: (state, { payload: locale }) => {
      state.locale = locale;
    },
  },
});

export const {
  signIn,
  signOut,
  refreshUser,
  revokeShopAccess,
  setActiveShop,
  setLocale,
} = sessionSlice.actions;
export const sessionReducer = sessionSlice.reducer;

export const selectUser = state => state.session.user;
export const selectLocale = state => state.session.locale;
export const selectActiveShopId = state => state.session.activeShopId;
export const selectActiveRoles = createSelector([selectUser], listActiveRoles);
export const selectCurrentStaffRole = state =>
  selectActiveRoles(state).find(
    role => role.shopId === selectActiveShopId(state),
  );
