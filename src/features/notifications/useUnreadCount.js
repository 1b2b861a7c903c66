import { useGetLatestNotificationsQuery } from './notificationsApi';

export const useUnreadCount = () =>
  useGetLatestNotificationsQuery(undefined, {
    selectFromResult: ({ data }) => ({ unreadCount: data?.unreadCount ?? 0 }),
  }).unreadCount;
