import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useAdapters } from '../../context/AdaptersContext';
import { useLocale } from '../../hooks/useLocale';
import { api } from '../../store/api';
import { useUser } from '../session/sessionHooks';
import { useGetLatestNotificationsQuery } from './notificationsApi';
import {
  claimNewNotifications,
  showSystemNotifications,
} from './systemNotifications';

const POLLING_INTERVAL_MS = 60000;

// A notification means that someone else changed data that an open screen may show.
const AFFECTED_TAGS = ['Notification', 'Membership', 'Payment', 'Me'];

/** deliveryMethod comes from useDeliveryMethod. */
export const useNotificationPolling = deliveryMethod => {
  const dispatch = useDispatch();
  const { notificationService } = useAdapters();
  const userId = useUser().id;
  const locale = useLocale();
  const isPolling = deliveryMethod === 'polling';
  const notifications = useGetLatestNotificationsQuery(undefined, {
    pollingInterval: isPolling ? POLLING_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  }).data?.items;

  useEffect(() => {
    if (deliveryMethod) {
      notificationService.setBackgroundPolling(deliveryMethod === 'polling');
    }
  }, [deliveryMethod, notificationService]);

  useEffect(() => {
    // Pushed notifications are claimed too, so that a later switch to polling skips them.
    const handleNotifications = async () => {
      const claimed = await claimNewNotifications(userId, notifications);
      if (claimed.length > 0) {
        dispatch(api.util.invalidateTags(AFFECTED_TAGS));
      }
      if (deliveryMethod === 'polling') {
        await showSystemNotifications(notificationService, claimed, locale);
      }
    };
    if (deliveryMethod && notifications) {
      handleNotifications();
    }
  }, [
    notifications,
    deliveryMethod,
    userId,
    locale,
    notificationService,
    dispatch,
  ]);
};
