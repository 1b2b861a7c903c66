import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { appStatusReducer } from '../features/appStatus/appStatusSlice';
import { notificationsReducer } from '../features/notifications/notificationsSlice';
import { sessionReducer } from '../features/session/sessionSlice';
import { api } from './api';
import { createSessionListener } from './sessionListener';

// With a timeout, a slow read would be treated as empty and sign the user out.
export const SESSION_PERSIST_CONFIG = {
  key: 'session',
  version: 1,
  storage: AsyncStorage,
  timeout: 0,
};

export const createAppStore = adapters =>
  configureStore({
    reducer: {
      api: api.reducer,
      appStatus: appStatusReducer,
      notifications: notificationsReducer,
      session: persistReducer(SESSION_PERSIST_CONFIG, sessionReducer),
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: adapters },
        // redux-persist actions and upload arguments contain functions.
        serializableCheck: false,
        immutableCheck: false,
      })
        .prepend(createSessionListener(adapters).middleware)
        .concat(api.middleware),
  });

/** Loads the stored session, then saves each change until the returned function is called. */
export const persistSession = store => {
  const persistor = persistStore(store);
  return () => {
    persistor.pause();
    persistor.flush();
  };
};
