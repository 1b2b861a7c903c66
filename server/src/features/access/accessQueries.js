import { queryRow, queryRows } from '../../db/query.js';

/** shopIdSql derives the shop's id from entityId, which is $2. */
const findAccess = (db, userId, shopIdSql, entityId) =>
  queryRow(
    db,
    `SELECT s.id AS shop_id, s.archived_at,
       (SELECT role FROM staff_roles WHERE user_id = $1 AND shop_id = s.id AND status = 'active')
     FROM shops s WHERE s.id = (${shopIdSql})`,
    [userId, entityId],
  );

/** Returns null for an unknown shop. `role` is null if the user has no active role. */
export const findShopAccess = (db, userId, shopId) =>
  findAccess(db, userId, '$2', shopId);

export const findMembershipAccess = (db, userId, membershipId) =>
  findAccess(
    db,
    userId,
    'SELECT shop_id FROM memberships WHERE id = $2',
    membershipId,
  );

export const findPaymentAccess = (db, userId, paymentId) =>
  findAccess(
    db,
    userId,
    'SELECT shop_id FROM payments WHERE id = $2',
    paymentId,
  );

export const listActiveStaffUserIds = async (db, shopId, roles) => {
  const rows = await queryRows(
    db,
    `SELECT user_id FROM staff_roles
     WHERE shop_id = $1 AND role = ANY($2) AND status = 'active'`,
    [shopId, roles],
  );
  return rows.map(row => row.userId);
};
