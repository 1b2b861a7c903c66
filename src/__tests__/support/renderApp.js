import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, waitFor } from '@testing-library/react-native';
import { App } from '../../../App';
import {
  createFakeApi,
  failWithNetworkError,
} from '../../../dev/fakes/fakeApi';
import coreResponses from '../../../dev/fakes/responses/core';
import {
  createStaffUser,
  SHOP,
  USER,
} from '../../../dev/fakes/responses/entities';
import {
  serializeSession,
  SESSION_STORAGE_KEY,
} from '../../../dev/testing/storedSession';
import { navigationRef } from '../../navigation/navigationRef';
import { createHttpClient } from '../../services/httpClient';
import { isDeviceConnected } from './device';
import { createMockAdapters } from './mockAdapters';

export const storeSession = session =>
  AsyncStorage.setItem(SESSION_STORAGE_KEY, serializeSession(session));

export const navigateTo = (routeName, params) =>
  act(async () => navigationRef.navigate(routeName, params));

export const getCurrentRoute = () => navigationRef.getCurrentRoute();

/** Cold-starts the whole App from what AsyncStorage holds. Returns its adapters. */
export const launchApp = async (
  axiosConfig,
  adapters = createMockAdapters(),
) => {
  const httpClient = createHttpClient(axiosConfig);
  httpClient.interceptors.request.use(config =>
    isDeviceConnected() ? config : failWithNetworkError(),
  );
  render(<App adapters={{ ...adapters, httpClient }} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return adapters;
};

/**
 * Starts the App on the fake API. role is "customer", a staff role, or null for signed out.
 * user overrides fields of that role's user. route and params open a screen.
 */
export const renderApp = async ({
  role = 'customer',
  user: userFields,
  locale = 'en',
  responses,
  route,
  params,
  adapters,
} = {}) => {
  const isStaff = role !== null && role !== 'customer';
  const user = {
    ...(isStaff ? createStaffUser(role) : USER),
    locale,
    ...userFields,
  };
  const fakeApi = createFakeApi({
    ...coreResponses,
    'GET /me': user,
    'PATCH /me': ({ body }) => ({ ...user, ...body }),
    ...responses,
  });
  if (role) {
    await storeSession({
      token: 'fake-token',
      user,
      locale,
      activeShopId: isStaff ? SHOP.id : null,
    });
  }
  const appAdapters = await launchApp(
    { adapter: fakeApi.axiosAdapter },
    adapters,
  );
  if (route) {
    await navigateTo(route, params);
  }
  return { fakeApi, adapters: appAdapters };
};
