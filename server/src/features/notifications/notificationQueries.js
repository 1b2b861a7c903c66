import { queryRows } from '../../db/query.js';

export const insertNotifications = (client, notifications, now) =>
  queryRows(
    client,
    `INSERT INTO notifications (user_id, shop_id, type, parameters, deduplication_key, created_at)
     SELECT n."userId", n."shopId", n.type, coalesce(n.parameters, '{}'), n."deduplicationKey", $2
     FROM jsonb_to_recordset($1) AS n (
       "userId" uuid, "shopId" uuid, type text, parameters jsonb, "deduplicationKey" text)
     WHERE (SELECT deletion_requested_at FROM users WHERE id = n."userId") IS NULL
     ON CONFLICT (user_id, deduplication_key) WHERE deduplication_key IS NOT NULL DO NOTHING
     RETURNING id`,
    [JSON.stringify(notifications), now],
  );
