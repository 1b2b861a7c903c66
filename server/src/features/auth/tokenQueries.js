import { queryRow, queryRows } from '../../db/query.js';

export const insertToken = (db, { tokenHash, userId, expiresAt }) =>
  queryRows(
    db,
    'INSERT INTO auth_tokens (token_hash, user_id, expires_at) VALUES ($1, $2, $3)',
    [tokenHash, userId, expiresAt],
  );

export const findUserByTokenHash = (db, tokenHash, now) =>
  queryRow(
    db,
    `SELECT u.id, u.phone, u.name, u.locale, u.deletion_requested_at,
       (SELECT json_object_agg(shop_id, role) FROM staff_roles
        WHERE user_id = u.id AND status = 'active') AS roles_by_shop_id
     FROM auth_tokens t JOIN users u ON u.id = t.user_id
     WHERE t.token_hash = $1 AND t.expires_at > $2`,
    [tokenHash, now],
  );

export const deleteToken = (db, tokenHash) =>
  queryRows(db, 'DELETE FROM auth_tokens WHERE token_hash = $1', [tokenHash]);

export const deleteOtherTokens = (db, userId, tokenHash) =>
  queryRows(
    db,
    'DELETE FROM auth_tokens WHERE user_id = $1 AND token_hash <> $2',
    [userId, tokenHash],
  );

export const deleteExpiredTokens = (db, now) =>
  queryRows(db, 'DELETE FROM auth_tokens WHERE expires_at <= $1', [now]);
