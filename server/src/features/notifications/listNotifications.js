import { renderNotification } from '@ponthuli/domain/notifications.js';
import { buildPage } from '../../pagination.js';
import {
  countUnreadNotifications,
  listUserNotifications,
} from './notificationQueries.js';

// Badges show no higher number, and the limit keeps the query's cost constant.
const MAX_UNREAD_COUNT = 100;

export const listNotifications = async ({ pool }, user, page) => {
  const [rows, unreadCount] = await Promise.all([
    listUserNotifications(pool, user.id, page),
    countUnreadNotifications(pool, user.id, MAX_UNREAD_COUNT),
  ]);
  const { items, nextCursor } = buildPage(rows, page.limit);
  return {
    items: items.map(notification => ({
      ...notification,
      ...renderNotification(notification, user.locale),
    })),
    nextCursor,
    unreadCount,
  };
};
