import { api } from '../../store/api';

// As queries, these refetch when the user returns from the system settings.
const notificationPermissionApi = api
  .enhanceEndpoints({ addTagTypes: ['NotificationPermission'] })
  .injectEndpoints({
    endpoints: build => ({
      getNotificationPermission: build.query({
        queryFn: async (_argument, { extra }) => ({
          data: await extra.notificationService.hasPermission(),
        }),
        providesTags: ['NotificationPermission'],
      }),
      getPushToken: build.query({
        queryFn: async (_argument, { extra }) => ({
          data: await extra.notificationService.getPushToken(),
        }),
        providesTags: ['NotificationPermission'],
      }),
      requestNotificationPermission: build.mutation({
        queryFn: async (_argument, { extra }) => ({
          data: await extra.notificationService.requestPermission(),
        }),
        invalidatesTags: ['NotificationPermission'],
      }),
    }),
  });

export const {
  useGetNotificationPermissionQuery,
  useGetPushTokenQuery,
  useRequestNotificationPermissionMutation,
} = notificationPermissionApi;
