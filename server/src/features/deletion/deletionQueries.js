import { OPEN_STATUSES } from '@ponthuli/domain/schedule.js';
import { queryRows } from '../../db/query.js';

export const listOpenMemberships = (db, userId) =>
  queryRows(
    db,
    `SELECT m.id, s.name AS shop_name, m.scheme_name, m.passbook_number, m.status, m.type,
       m.paid_total, m.grams_accrued
     FROM memberships m JOIN shops s ON s.id = m.shop_id
     WHERE m.customer_id = $1 AND m.status = ANY($2) ORDER BY m.sort_key`,
    [userId, OPEN_STATUSES],
  );

export const listOwnedShops = (db, userId) =>
  queryRows(
    db,
    `SELECT s.id, s.name,
       (SELECT count(*) FROM memberships WHERE shop_id = s.id AND status = ANY($2))
         AS open_membership_count
     FROM shops s WHERE s.owner_id = $1 ORDER BY s.created_at, s.id`,
    [userId, OPEN_STATUSES],
  );

/** FOR UPDATE also waits for transactions that have inserted a row that references the shop. */
export const lockOwnedShops = (client, userId) =>
  queryRows(
    client,
    'SELECT id FROM shops WHERE owner_id = $1 ORDER BY id FOR UPDATE',
    [userId],
  );

/** A null archivedAt restores the shops. Returns the shops that changed. */
export const setOwnedShopsArchivedAt = (client, userId, archivedAt) =>
  queryRows(
    client,
    `UPDATE shops SET archived_at = $2
     WHERE owner_id = $1 AND (archived_at IS NULL) <> ($2::timestamptz IS NULL) RETURNING id`,
    [userId, archivedAt],
  );

export const setDeletionRequestedAt = (client, userId, requestedAt) =>
  queryRows(
    client,
    'UPDATE users SET deletion_requested_at = $2 WHERE id = $1',
    [userId, requestedAt],
  );

export const deleteUserTokens = (client, userId) =>
  queryRows(client, 'DELETE FROM auth_tokens WHERE user_id = $1', [userId]);

/**
 * Lists the owners and managers of the shops where userId is a customer, and the owners of
 * those where userId is on the staff. staffRole is null in the first kind of row.
 */
export const listAffectedStaff = (client, userId) =>
  queryRows(
    client,
    `SELECT r.user_id, r.shop_id, NULL AS staff_role
     FROM shop_customers c JOIN staff_roles r ON r.shop_id = c.shop_id
     WHERE c.user_id = $1 AND r.user_id <> $1
       AND r.status = 'active' AND r.role IN ('owner', 'manager')
     UNION ALL
     SELECT s.owner_id, s.id, r.role FROM staff_roles r JOIN shops s ON s.id = r.shop_id
     WHERE r.user_id = $1 AND r.status = 'active' AND r.role <> 'owner'`,
    [userId],
  );
