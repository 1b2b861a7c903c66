import { createListenerMiddleware } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';
import { markAppReady } from '../features/appStatus/appStatusSlice';
import { stopNotificationDelivery } from '../features/notifications/systemNotifications';
import {
  deleteCacheEntries,
  isStaffEntry,
  loadCachedQueries,
  saveCacheEntry,
} from '../features/offline/offlineCache';
import {
  selectActiveRoles,
  selectLocale,
  selectUser,
  signOut,
} from '../features/session/sessionSlice';
import { i18n } from '../locales';
import { api, restoreQueries } from './api';

const listLostShopIds = (state, previousState) => {
  const listShopIds = fromState =>
    selectActiveRoles(fromState).map(role => role.shopId);
  return listShopIds(previousState).filter(
    shopId => !listShopIds(state).includes(shopId),
  );
};

const restoreOfflineCache = async ({ getState, dispatch }) => {
  dispatch(restoreQueries(await loadCachedQueries(selectUser(getState())?.id)));
};

/** Invalidation removes a closed screen's data from the store, but storage still has a copy. */
const restoreFailedQuery = async (queryCacheKey, { getState, dispatch }) => {
  const getQuery = () => getState().api.queries[queryCacheKey];
  const failedQuery = getQuery();
  const user = selectUser(getState());
  if (!user || !failedQuery || failedQuery.data) {
    return;
  }
  const storedQuery = (await loadCachedQueries(user.id))[queryCacheKey];
  // A retry or a sign-out during the read replaces failedQuery.
  if (storedQuery && getQuery() === failedQuery) {
    dispatch(
      restoreQueries({ [queryCacheKey]: { ...storedQuery, ...failedQuery } }),
    );
  }
};

/** Keeps the language, the offline cache and stored files consistent with the session. */
export const createSessionListener = ({ fileStorage, notificationService }) => {
  const listener = createListenerMiddleware();

  listener.startListening({
    predicate: (action, state) => selectLocale(state) !== i18n.language,
    effect: (action, { getState }) =>
      i18n.changeLanguage(selectLocale(getState())),
  });

  listener.startListening({
    type: REHYDRATE,
    effect: (action, store) =>
      restoreOfflineCache(store).finally(() => store.dispatch(markAppReady())),
  });

  listener.startListening({
    type: 'api/executeQuery/fulfilled',
    effect: async (action, { getState }) => {
      const { queryCacheKey } = action.meta.arg;
      const query = getState().api.queries[queryCacheKey];
      const user = selectUser(getState());
      if (user && query?.data) {
        await saveCacheEntry(user.id, queryCacheKey, query);
      }
    },
  });

  listener.startListening({
    predicate: ({ type, payload }) =>
      type === 'api/executeQuery/rejected' && payload?.code === 'OFFLINE',
    effect: (action, store) =>
      restoreFailedQuery(action.meta.arg.queryCacheKey, store),
  });

  listener.startListening({
    actionCreator: signOut,
    effect: async (action, { dispatch }) => {
      dispatch(api.util.resetApiState());
      await Promise.all([
        deleteCacheEntries(() => true),
        fileStorage.deleteAllFiles(),
        stopNotificationDelivery(notificationService),
      ]);
    },
  });

  listener.startListening({
    predicate: (action, state, previousState) =>
      !signOut.match(action) &&
      listLostShopIds(state, previousState).length > 0,
    effect: async (action, store) => {
      const shopIds = listLostShopIds(
        store.getState(),
        store.getOriginalState(),
      );
      const userId = selectUser(store.getState()).id;
      await deleteCacheEntries(entry =>
        isStaffEntry(entry, { userId, shopIds }),
      );
      store.dispatch(api.util.resetApiState());
      await restoreOfflineCache(store);
      await fileStorage.deleteAllFiles();
    },
  });

  return listener;
};
