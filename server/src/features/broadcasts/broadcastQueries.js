import { FUNDED_STATUSES, OPEN_STATUSES } from '@ponthuli/domain/schedule.js';
import { queryRow, queryRows } from '../../db/query.js';
import { buildNotDeletedCondition } from '../users/userQueries.js';

// An open membership puts a removed shop back on the customer's Home.
const CUSTOMER_RECIPIENTS_SQL = `
  SELECT c.user_id FROM shop_customers c
  WHERE c.shop_id = $1 AND ${buildNotDeletedCondition('c.user_id')} AND (NOT c.is_removed OR EXISTS (
    SELECT FROM memberships
    WHERE customer_id = c.user_id AND shop_id = $1 AND status = ANY($2)))`;

const SCHEME_RECIPIENTS_SQL = `
  SELECT DISTINCT m.scheme_id, m.customer_id AS user_id FROM memberships m
  WHERE m.shop_id = $1 AND m.status = ANY($2) AND ${buildNotDeletedCondition('m.customer_id')}`;

export const listCustomerRecipients = (db, shopId) =>
  queryRows(db, CUSTOMER_RECIPIENTS_SQL, [shopId, OPEN_STATUSES]);

export const listSchemeRecipients = (db, shopId, schemeId) =>
  queryRows(db, `${SCHEME_RECIPIENTS_SQL} AND m.scheme_id = $3`, [
    shopId,
    FUNDED_STATUSES,
    schemeId,
  ]);

export const countCustomerRecipients = async (db, shopId) => {
  const { count } = await queryRow(
    db,
    `SELECT count(*) FROM (${CUSTOMER_RECIPIENTS_SQL}) recipient`,
    [shopId, OPEN_STATUSES],
  );
  return count;
};

export const listSchemesWithRecipients = (db, shopId) =>
  queryRows(
    db,
    `SELECT s.id, s.name, count(*) AS recipient_count
     FROM (${SCHEME_RECIPIENTS_SQL}) recipient JOIN schemes s ON s.id = recipient.scheme_id
     WHERE s.shop_id = $1 GROUP BY s.id ORDER BY s.sort_key`,
    [shopId, FUNDED_STATUSES],
  );

export const findShopScheme = (db, shopId, schemeId) =>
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
