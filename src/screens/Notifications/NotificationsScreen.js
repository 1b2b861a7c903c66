import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { NotificationPermissionCard } from '../../components/cards/NotificationPermissionCard';
import { IconButton, PagedList, Screen } from '../../components/common';
import { useAdapters } from '../../context/AdaptersContext';
import { useGetNotificationPermissionQuery } from '../../features/notifications/notificationPermissionApi';
import {
  useGetNotificationsInfiniteQuery,
  useMarkAllNotificationsReadMutation,
} from '../../features/notifications/notificationsApi';
import { setTappedNotification } from '../../features/notifications/notificationsSlice';
import { useStaffRole } from '../../features/session/sessionHooks';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { NotificationCard } from './components/NotificationCard';

const MarkAllReadButton = () => {
  const { t } = useTranslation();
  const { notificationService } = useAdapters();
  const isOffline = useIsOffline();
  const [markAllRead] = useMarkAllNotificationsReadMutation();
  const [clearUnread, isClearing] = useAction(async () => {
    await markAllRead().unwrap();
    await notificationService.dismissNotifications();
  });

  return (
    <IconButton
      icon="check-all"
      variant="header"
      label={t('notifications.markAllRead')}
      disabled={isOffline || isClearing}
      onPress={clearUnread}
    />
  );
};

export const NotificationsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isStaff = Boolean(useStaffRole());
  const query = useGetNotificationsInfiniteQuery();
  const { data: isPermitted = true } = useGetNotificationPermissionQuery();
  const hasUnread = query.data?.pages[0].unreadCount > 0;
  const context = isStaff ? 'staff' : undefined;

  const renderItem = useCallback(
    ({ item }) => (
      <NotificationCard
        notification={item}
        onPress={() => dispatch(setTappedNotification(item))}
      />
    ),
    [dispatch],
  );

  const openFirstTab = () =>
    navigation.navigate(
      'Tabs',
      { screen: isStaff ? 'DashboardTab' : 'HomeTab' },
      { pop: true },
    );

  return (
    <Screen
      title={t('notifications.title')}
      headerRight={hasUnread && <MarkAllReadButton />}
      query={query}
      isScrollable={false}
    >
      <PagedList
        query={query}
        renderItem={renderItem}
        header={!isPermitted && <NotificationPermissionCard />}
        emptyState={{
          icon: 'bell-outline',
          title: t('notifications.emptyTitle'),
          message: t('notifications.emptyHelp', { context }),
          action: {
            label: t('notifications.emptyAction', { context }),
            onPress: openFirstTab,
          },
        }}
      />
    </Screen>
  );
};
