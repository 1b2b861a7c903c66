import { FUNDED_STATUSES, OPEN_STATUSES } from '@ponthuli/domain/schedule.js';
import { queryRow, queryRows } from '../../db/query.js';

// An open membership puts a removed shop back on the customer's Home.
const ALL_CUSTOMERS_SQL = `
  SELECT c.user_id FROM shop_customers c
  WHERE c.shop_id = $1 AND (NOT c.is_removed OR EXISTS (
    SELECT FROM memberships
    WHERE customer_id = c.user_id AND shop_id = c.shop_id AND status = ANY($2)))`;

const SCHEME_MEMBERS_SQL = `
  SELECT DISTINCT customer_id AS user_id FROM memberships
  WHERE shop_id = $1 AND status = ANY($2) AND scheme_id = $3`;

const queryRecipients = (db, columns, { shopId, schemeId }) => {
  const [audienceSql, values] = schemeId
    ? [SCHEME_MEMBERS_SQL, [shopId, FUNDED_STATUSES, schemeId]]
    : [ALL_CUSTOMERS_SQL, [shopId, OPEN_STATUSES]];
  return queryRows(
    db,
    `SELECT ${columns} FROM (${audienceSql}) audience JOIN users u ON u.id = audience.user_id
     WHERE u.deletion_requested_at IS NULL`,
    values,
  );
};

export const listRecipientIds = async (db, audience) => {
  const rows = await queryRecipients(db, 'u.id', audience);
  return rows.map(row => row.id);
};

export const countRecipients = async (db, audience) => {
  const [{ count }] = await queryRecipients(db, 'count(*)', audience);
  return count;
};

export const findShopScheme = (db, { shopId, schemeId }) =>
  queryRow(db, 'SELECT id FROM schemes WHERE shop_id = $1 AND id = $2', [
    shopId,
    schemeId,
  ]);

/** Returns null if a broadcast with the same requestHash exists. */
export const insertBroadcast = (client, broadcast) =>
  queryRow(
    client,
    `INSERT INTO broadcasts
       (shop_id, scheme_id, title, body, recipient_count, request_hash, sent_by, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (request_hash) DO NOTHING RETURNING id, recipient_count`,
    [
      broadcast.shopId,
      broadcast.schemeId,
      broadcast.title,
      broadcast.body,
      broadcast.recipientCount,
      broadcast.requestHash,
      broadcast.sentBy,
      broadcast.createdAt,
    ],
  );

export const findBroadcastByRequestHash = (db, requestHash) =>
  queryRow(
    db,
    'SELECT id, recipient_count FROM broadcasts WHERE request_hash = $1',
    [requestHash],
  );
