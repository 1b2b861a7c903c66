import { buildSystemNotification } from '@ponthuli/domain/notifications.js';
import AsyncStorage from '@react-native-async-storage/async-storage';

/** A poll fetches only the newest notifications, which bounds how many it can show. */
export const POLL_REQUEST = { url: '/notifications', params: { limit: 20 } };

const STORAGE_KEY = 'seenNotifications';
const MAX_SEEN_ID_COUNT = 100;

let previousUpdate = Promise.resolve();

const updateSeenIds = async (userId, notifications) => {
  const stored = JSON.parse(await AsyncStorage.getItem(STORAGE_KEY));
  const fetchedIds = notifications.map(({ id }) => id);
  // Everything in the first response after sign-in counts as seen.
  const seenIds = stored?.userId === userId ? stored.ids : fetchedIds;
  const ids = [...new Set([...fetchedIds, ...seenIds])];
  await AsyncStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({ userId, ids: ids.slice(0, MAX_SEEN_ID_COUNT) }),
  );
  return notifications.filter(({ id, read }) => !read && !seenIds.includes(id));
};

/**
 * Returns the unread notifications that no earlier call on this phone has returned. Calls run
 * in sequence, because the background task can overlap with a foreground poll.
 */
export const claimNewNotifications = (userId, notifications) => {
  const runUpdate = () => updateSeenIds(userId, notifications);
  previousUpdate = previousUpdate.then(runUpdate, runUpdate);
  return previousUpdate;
};

/** notifications is newest first. The newest is shown last, so that it ends up on top. */
export const showSystemNotifications = async (
  notificationService,
  notifications,
  locale,
) => {
  for (const notification of [...notifications].reverse()) {
    await notificationService.showNotification(
      buildSystemNotification(notification, locale),
    );
  }
};

export const stopNotificationDelivery = notificationService =>
  Promise.all([
    notificationService.setBackgroundPolling(false),
    notificationService.dismissNotifications(),
    AsyncStorage.removeItem(STORAGE_KEY),
  ]);
