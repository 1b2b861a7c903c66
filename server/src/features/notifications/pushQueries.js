import { queryRows } from '../../db/query.js';
import { buildKeyLookup } from '../../db/sqlFragments.js';
import {
  NOTIFICATION_COLUMNS,
  NOTIFICATION_TABLES,
} from './notificationQueries.js';

/** Reads each recipient's current token and locale: either may have changed since enqueueing. */
export const listPendingPushes = (db, notificationIds) =>
  queryRows(
    db,
    `SELECT ${NOTIFICATION_COLUMNS}, u.push_token, u.locale
     FROM ${NOTIFICATION_TABLES} CROSS JOIN LATERAL ${buildKeyLookup('users', 'id = n.user_id')} u
     WHERE n.id = ANY($1) AND n.is_push_pending AND u.push_token IS NOT NULL
     ORDER BY n.sort_key`,
    [notificationIds],
  );

export const markPushesSent = (db, notificationIds) =>
  queryRows(
    db,
    'UPDATE notifications SET is_push_pending = false WHERE id = ANY($1)',
    [notificationIds],
  );
