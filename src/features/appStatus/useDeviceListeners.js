import NetInfo from '@react-native-community/netinfo';
import { setupListeners } from '@reduxjs/toolkit/query/react';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { setOffline } from './appStatusSlice';

// By default NetInfo polls a third-party URL to test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

const subscribeToDevice = (
  dispatch,
  { onFocus, onFocusLost, onOnline, onOffline },
) => {
  const appStateSubscription = AppState.addEventListener('change', appState =>
    dispatch(appState === 'active' ? onFocus() : onFocusLost()),
  );
  const removeNetworkListener = NetInfo.addEventListener(({ isConnected }) => {
    // isConnected is null while the state is unknown.
    const isOffline = isConnected === false;
    dispatch(setOffline(isOffline));
    dispatch(isOffline ? onOffline() : onOnline());
  });
  return () => {
    appStateSubscription.remove();
    removeNetworkListener();
  };
};

/** Tracks connectivity, and refetches queries on reconnect and on return to the foreground. */
export const useDeviceListeners = () => {
  const dispatch = useDispatch();
  useEffect(() => setupListeners(dispatch, subscribeToDevice), [dispatch]);
};
