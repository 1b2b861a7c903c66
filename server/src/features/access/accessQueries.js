import { queryRow, queryRows } from '../../db/query.js';

/** Returns null for an unknown shop. `role` is null if the user has no active role. */
export const findShopAccess = (db, userId, shopId) =>
  queryRow(
    db,
    `SELECT r.role, s.archived_at FROM shops s
     LEFT JOIN staff_roles r ON r.shop_id = s.id AND r.user_id = $1 AND r.status = 'active'
     WHERE s.id = $2`,
    [userId, shopId],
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

export const findMembershipShop = (db, membershipId) =>
  queryRow(db, 'SELECT shop_id FROM memberships WHERE id = $1', [membershipId]);

export const findPaymentShop = (db, paymentId) =>
  queryRow(db, 'SELECT shop_id FROM payments WHERE id = $1', [paymentId]);
