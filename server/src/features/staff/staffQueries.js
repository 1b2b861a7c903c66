import { requireRow } from '../../ApiError.js';
import { queryRow } from '../../db/query.js';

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
