import { BroadcastScreen } from './BroadcastScreen';
import { NotificationsScreen } from './NotificationsScreen';

export const notificationScreens = {
  Broadcast: BroadcastScreen,
  Notifications: NotificationsScreen,
};
