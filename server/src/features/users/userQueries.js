import { queryRow, queryRows } from '../../db/query.js';

const USER_COLUMNS =
  'u.id, u.phone, u.name, u.city, u.locale, u.push_token, u.created_at, u.deletion_requested_at';

/** True unless the user requested deletion. It reads the small users_deletion_index, not the row. */
export const buildNotDeletedCondition = userIdColumn =>
  `NOT EXISTS (SELECT FROM users WHERE id = ${userIdColumn} AND deletion_requested_at IS NOT NULL)`;

export const findOrCreateUserId = async (db, phone, now) => {
  const { id } = await queryRow(
    db,
    `INSERT INTO users (phone, created_at) VALUES ($1, $2)
     ON CONFLICT (phone) DO UPDATE SET created_at = users.created_at
     RETURNING id`,
    [phone, now],
  );
  return id;
};

export const getUserName = async (db, userId) => {
  const { name } = await queryRow(db, 'SELECT name FROM users WHERE id = $1', [
    userId,
  ]);
  return name;
};

/** Returns the user with their active and invited staff roles. */
export const findUserWithRoles = (db, userId) =>
  queryRow(
    db,
    `SELECT ${USER_COLUMNS},
       (SELECT coalesce(json_agg(json_build_object(
            'id', r.id, 'shopId', r.shop_id, 'userId', r.user_id, 'role', r.role,
            'status', r.status, 'shopName', s.name, 'shopCode', s.code,
            'shopLogoUrl', s.logo_url
          ) ORDER BY r.sort_key), '[]')
        FROM staff_roles r JOIN shops s ON s.id = r.shop_id
        WHERE r.user_id = u.id AND r.status <> 'revoked') AS staff_roles
     FROM users u WHERE u.id = $1`,
    [userId],
  );

export const lockUser = (client, userId) =>
  queryRow(
    client,
    `SELECT ${USER_COLUMNS}, u.erased_at FROM users u WHERE id = $1 FOR NO KEY UPDATE`,
    [userId],
  );

/**
 * Waits for an erasure of the users with userIds or phones, and blocks a new one until the
 * transaction ends. Like eraseUser, take it before any shop or membership lock.
 */
export const lockUsersAwaitingErasure = (
  client,
  { userIds = [], phones = [] },
) =>
  queryRows(
    client,
    `SELECT FROM users
     WHERE deletion_requested_at IS NOT NULL AND erased_at IS NULL
       AND (id = ANY($1) OR phone = ANY($2))
     FOR SHARE`,
    [userIds, phones],
  );

export const updateUser = (client, { id, name, city, locale, pushToken }) =>
  queryRows(
    client,
    'UPDATE users SET name = $2, city = $3, locale = $4, push_token = $5 WHERE id = $1',
    [id, name, city, locale, pushToken],
  );

export const clearPushToken = (db, userId) =>
  queryRows(db, 'UPDATE users SET push_token = NULL WHERE id = $1', [userId]);

/** Removes pushToken from whichever user has it. */
export const releasePushToken = (db, pushToken) =>
  queryRows(db, 'UPDATE users SET push_token = NULL WHERE push_token = $1', [
    pushToken,
  ]);
