import { queryRow, queryRows } from '../../db/query.js';
import { buildKeyLookup } from '../../db/sqlFragments.js';
import { buildNotDeletedCondition } from '../users/userQueries.js';

export const NOTIFICATION_TABLES = `notifications n
  JOIN shops s ON s.id = n.shop_id
  LEFT JOIN LATERAL ${buildKeyLookup('broadcasts', 'id = n.broadcast_id')} b ON true`;

export const NOTIFICATION_COLUMNS = `
  n.id, n.user_id, n.shop_id, s.name AS shop_name, n.type, n.read, n.created_at,
  CASE WHEN b.id IS NULL THEN n.parameters
    ELSE jsonb_build_object('title', b.title, 'body', b.body) END AS parameters`;

// Subqueries keep the lookups on the primary key. With a join, the planner may scan users.
export const insertNotifications = (
  client,
  notifications,
  { createdAt, isPushEnabled },
) =>
  queryRows(
    client,
    `INSERT INTO notifications (user_id, shop_id, type, parameters, broadcast_id,
       deduplication_key, created_at, is_push_pending)
     SELECT n."userId", n."shopId", n.type, coalesce(n.parameters, '{}'), n."broadcastId",
       n."deduplicationKey", $2,
       $3 AND (SELECT push_token FROM users WHERE id = n."userId") IS NOT NULL
     FROM jsonb_to_recordset($1) AS n ("userId" uuid, "shopId" uuid, type text,
       parameters jsonb, "broadcastId" uuid, "deduplicationKey" text)
     WHERE ${buildNotDeletedCondition('n."userId"')}
     ON CONFLICT (user_id, deduplication_key) WHERE deduplication_key IS NOT NULL DO NOTHING
     RETURNING id, is_push_pending`,
    [JSON.stringify(notifications), createdAt, isPushEnabled],
  );

export const listUserNotifications = (
  db,
  userId,
  { cursor = Number.MAX_SAFE_INTEGER, limit },
) =>
  queryRows(
    db,
    `SELECT ${NOTIFICATION_COLUMNS}, n.sort_key AS cursor FROM ${NOTIFICATION_TABLES}
     WHERE n.user_id = $1 AND n.sort_key < $2
     ORDER BY n.sort_key DESC LIMIT $3`,
    [userId, cursor, limit + 1],
  );

export const countUnreadNotifications = async (db, userId, maxCount) => {
  const { count } = await queryRow(
    db,
    `SELECT count(*) FROM (
       SELECT FROM notifications WHERE user_id = $1 AND NOT read LIMIT $2) unread`,
    [userId, maxCount],
  );
  return count;
};

/** Returns null if userId has no such notification. */
export const markNotificationRead = (db, userId, notificationId) =>
  queryRow(
    db,
    'UPDATE notifications SET read = true WHERE user_id = $1 AND id = $2 RETURNING id',
    [userId, notificationId],
  );

export const markAllNotificationsRead = (db, userId) =>
  queryRows(
    db,
    'UPDATE notifications SET read = true WHERE user_id = $1 AND NOT read',
    [userId],
  );
