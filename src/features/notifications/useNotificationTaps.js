import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAdapters } from '../../context/AdaptersContext';
import { showError } from '../../utils/messages';
import { useUser } from '../session/sessionHooks';
import {
  selectActiveRoles,
  selectActiveShopId,
  setActiveShop,
} from '../session/sessionSlice';
import { useMarkNotificationReadMutation } from './notificationsApi';
import {
  selectTappedNotification,
  setTappedNotification,
} from './notificationsSlice';
import { getNotificationType } from './notificationTypes';

const useSystemTapListener = () => {
  const dispatch = useDispatch();
  const { notificationService } = useAdapters();
  const userId = useUser().id;

  useEffect(
    () =>
      notificationService.addTapListener(data => {
        // The phone may still show a push for its previous user.
        if (data?.userId === userId) {
          dispatch(setTappedNotification({ ...data, isSystemTap: true }));
        }
      }),
    [notificationService, userId, dispatch],
  );
};

/** Opens the screen of a notification tapped in the list or in the system's tray. */
export const useNotificationTaps = navigationRef => {
  const dispatch = useDispatch();
  const notification = useSelector(selectTappedNotification);
  const activeShopId = useSelector(selectActiveShopId);
  const staffRoles = useSelector(selectActiveRoles);
  const [markRead] = useMarkNotificationReadMutation();
  useSystemTapListener();

  useEffect(() => {
    if (!notification) {
      return;
    }
    const target = getNotificationType(notification).getTarget(notification);
    const { shopId = activeShopId, route, params } = target;
    const hasRole =
      shopId === null || staffRoles.some(role => role.shopId === shopId);
    if (hasRole && shopId !== activeShopId) {
      // This effect runs again after the new role's navigator has mounted.
      dispatch(setActiveShop(shopId));
      return;
    }
    dispatch(setTappedNotification(null));
    if (!notification.read) {
      markRead(notification.id);
    }
    if (hasRole) {
      navigationRef.navigate(route, params, { pop: route === 'Tabs' });
    } else {
      showError({ code: 'NO_SHOP_ACCESS' });
    }
  }, [
    notification,
    activeShopId,
    staffRoles,
    navigationRef,
    markRead,
    dispatch,
  ]);
};
