import { requireRow } from '../../ApiError.js';
import { queryRow, queryRows } from '../../db/query.js';

/** The columns of shop_customers aliased as c, joined with users as u. */
export const CUSTOMER_COLUMNS =
  'c.user_id AS id, c.shop_id, c.name, c.address, u.phone';

/** Returns the shop's own record of a customer. phone is null after erasure. */
export const findCustomer = (db, shopId, customerId) =>
  queryRow(
    db,
    `SELECT ${CUSTOMER_COLUMNS} FROM shop_customers c JOIN users u ON u.id = c.user_id
     WHERE c.shop_id = $1 AND c.user_id = $2`,
    [shopId, customerId],
  );

/** Throws NOT_FOUND for an unknown or erased customer. */
export const getCustomer = async (db, shopId, customerId) => {
  const customer = await findCustomer(db, shopId, customerId);
  return requireRow(
    customer?.phone ? customer : null,
    `customerId=${customerId} in shopId=${shopId}`,
  );
};

export const lockCustomer = (client, shopId, customerId) =>
  queryRows(
    client,
    'SELECT FROM shop_customers WHERE shop_id = $1 AND user_id = $2 FOR NO KEY UPDATE',
    [shopId, customerId],
  );

export const updateCustomer = (client, { shopId, id, name, address }) =>
  queryRows(
    client,
    'UPDATE shop_customers SET name = $3, address = $4 WHERE shop_id = $1 AND user_id = $2',
    [shopId, id, name, address],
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
