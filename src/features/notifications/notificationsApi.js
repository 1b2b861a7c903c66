import { api, definePagedQuery } from '../../store/api';
import { POLL_REQUEST } from './systemNotifications';

// Updates the badge when the list is refreshed between two polls.
const syncUnreadCount = (_argument, { dispatch, queryFulfilled }) =>
  queryFulfilled.then(
    ({ data }) =>
      dispatch(
        api.util.updateQueryData(
          'getLatestNotifications',
          undefined,
          latest => {
            latest.unreadCount = data.pages[data.pages.length - 1].unreadCount;
          },
        ),
      ),
    // The list screen handles a failed request.
    () => {},
  );

const notificationsApi = api.injectEndpoints({
  endpoints: build => ({
    getNotifications: definePagedQuery(build, {
      url: '/notifications',
      providesTags: ['Notification'],
      onQueryStarted: syncUnreadCount,
    }),
    // Polling getNotifications instead would drop the pages that the user has scrolled to.
    getLatestNotifications: build.query({
      query: () => POLL_REQUEST,
      providesTags: ['Notification'],
    }),
    markNotificationRead: build.mutation({
      query: id => ({ method: 'POST', url: `/notifications/${id}/read` }),
      invalidatesTags: ['Notification'],
    }),
    markAllNotificationsRead: build.mutation({
      query: () => ({ method: 'POST', url: '/notifications/read' }),
      invalidatesTags: ['Notification'],
    }),
    getBroadcastAudiences: build.query({
      query: params => ({ url: '/broadcasts/audiences', params }),
    }),
    sendBroadcast: build.mutation({
      query: ({ idempotencyKey, ...data }) => ({
        method: 'POST',
        url: '/broadcasts',
        headers: { 'Idempotency-Key': idempotencyKey },
        data,
      }),
    }),
  }),
});

export const {
  useGetNotificationsInfiniteQuery,
  useGetLatestNotificationsQuery,
  useMarkNotificationReadMutation,
  useMarkAllNotificationsReadMutation,
  useGetBroadcastAudiencesQuery,
  useSendBroadcastMutation,
} = notificationsApi;
