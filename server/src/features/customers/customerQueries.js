import { requireRow } from '../../ApiError.js';
import { queryRow, queryRows } from '../../db/query.js';

/** Returns the shop's own record of a customer who has not been erased. */
export const getCustomer = async (db, shopId, customerId) =>
  requireRow(
    await queryRow(
      db,
      `SELECT c.user_id AS id, c.shop_id, c.name, c.address, u.phone
       FROM shop_customers c JOIN users u ON u.id = c.user_id
       WHERE c.shop_id = $1 AND c.user_id = $2 AND u.erased_at IS NULL`,
      [shopId, customerId],
    ),
    `customerId=${customerId} in shopId=${shopId}`,
  );

/** Keeps an existing record unchanged, and returns null in that case. */
export const insertCustomer = (
  db,
  { shopId, userId, name, address, createdAt },
) =>
  queryRow(
    db,
    `INSERT INTO shop_customers (shop_id, user_id, name, address, created_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT DO NOTHING RETURNING user_id AS id`,
    [shopId, userId, name, address, createdAt],
  );

export const setShopRemoved = (db, { shopId, userId, isRemoved }) =>
  queryRows(
    db,
    'UPDATE shop_customers SET is_removed = $3 WHERE shop_id = $1 AND user_id = $2',
    [shopId, userId, isRemoved],
  );
