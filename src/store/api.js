import { createAction } from '@reduxjs/toolkit';
import { createApi } from '@reduxjs/toolkit/query/react';
import { revokeShopAccess, signOut } from '../features/session/sessionSlice';
import { parseHttpError } from '../services/httpClient';

export const restoreQueries = createAction('api/restoreQueries');

/** An endpoint's `query` returns an axios request config. */
const sendRequest = async (
  requestConfig,
  { getState, dispatch, signal, extra },
) => {
  const { token } = getState().session;
  try {
    const response = await extra.httpClient.request({
      ...requestConfig,
      signal,
      headers: {
        ...requestConfig.headers,
        Authorization: token && `Bearer ${token}`,
      },
    });
    return { data: response.data };
  } catch (cause) {
    const error = parseHttpError(cause);
    const isCurrentSession = token === getState().session.token;
    if (isCurrentSession && error.code === 'UNAUTHENTICATED') {
      dispatch(signOut());
    }
    if (isCurrentSession && error.code === 'NO_SHOP_ACCESS') {
      dispatch(revokeShopAccess(error.details.shopId));
    }
    return { error };
  }
};

/** Each feature adds its endpoints with api.injectEndpoints. */
export const api = createApi({
  baseQuery: sendRequest,
  tagTypes: [
    'Me',
    'Shop',
    'Staff',
    'Scheme',
    'Customer',
    'Membership',
    'Payment',
    'Design',
    'Favourite',
    'Notification',
  ],
  // A screen opens from the cache, then refreshes with one request.
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  extractRehydrationInfo: action =>
    restoreQueries.match(action)
      ? {
          queries: action.payload,
          mutations: {},
          provided: { tags: {}, keys: {} },
        }
      : undefined,
  endpoints: () => ({}),
});

/** Defines an infinite query on a list route. Its argument holds the query parameters. */
export const definePagedQuery = (build, { url, ...definition }) =>
  build.infiniteQuery({
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: lastPage => lastPage.nextCursor,
    },
    query: ({ queryArg, pageParam }) => ({
      url,
      params: { ...queryArg, cursor: pageParam },
    }),
    ...definition,
  });
