import { useDeliveryMethod } from './useDeliveryMethod';
import { useNotificationPolling } from './useNotificationPolling';
import { useNotificationTaps } from './useNotificationTaps';

/** Mount it once, after the navigator, while a user is signed in. */
export const useNotificationDelivery = navigationRef => {
  useNotificationPolling(useDeliveryMethod());
  useNotificationTaps(navigationRef);
};
