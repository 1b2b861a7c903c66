import { requireRow } from '../../ApiError.js';
import { queryRow, queryRows } from '../../db/query.js';

const STAFF_ROLE_COLUMNS = 'id, shop_id, user_id, role, status';

/** Inserts a role or replaces a revoked one. Returns null if the user has any other. */
export const upsertStaffRole = (client, { shopId, userId, role, status }) =>
  queryRow(
    client,
    `INSERT INTO staff_roles (shop_id, user_id, role, status) VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id, shop_id) DO UPDATE SET role = excluded.role, status = excluded.status
       WHERE staff_roles.status = 'revoked'
     RETURNING ${STAFF_ROLE_COLUMNS}`,
    [shopId, userId, role, status],
  );

/** Anyone can invite any number, so an account's name is withheld until its user accepts. */
export const listStaff = (db, { shopId, cursor = 0, limit }) =>
  queryRows(
    db,
    `SELECT r.id, r.shop_id, r.user_id, r.role, r.status, u.phone,
       CASE WHEN r.status = 'active' THEN u.name END AS name, r.sort_key AS cursor
     FROM staff_roles r JOIN users u ON u.id = r.user_id
     WHERE r.shop_id = $1 AND r.status <> 'revoked' AND r.sort_key > $2
     ORDER BY r.sort_key LIMIT $3`,
    [shopId, cursor, limit + 1],
  );

export const getStaffRole = async (db, staffRoleId) =>
  requireRow(
    await queryRow(
      db,
      `SELECT ${STAFF_ROLE_COLUMNS} FROM staff_roles WHERE id = $1`,
      [staffRoleId],
    ),
    `staffRoleId=${staffRoleId}`,
  );

export const lockStaffRole = async (client, staffRoleId) =>
  requireRow(
    await queryRow(
      client,
      `SELECT ${STAFF_ROLE_COLUMNS} FROM staff_roles WHERE id = $1 FOR UPDATE`,
      [staffRoleId],
    ),
    `staffRoleId=${staffRoleId}`,
  );

export const updateStaffRole = (client, { id, role, status }) =>
  queryRow(
    client,
    `UPDATE staff_roles SET role = $2, status = $3 WHERE id = $1 RETURNING ${STAFF_ROLE_COLUMNS}`,
    [id, role, status],
  );

export const demoteOwner = (client, shopId) =>
  queryRows(
    client,
    "UPDATE staff_roles SET role = 'manager' WHERE shop_id = $1 AND role = 'owner'",
    [shopId],
  );
