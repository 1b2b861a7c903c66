import { queryRows } from '../../db/query.js';

const ERASED_NAME = 'Deleted user';

const runStatements = async (client, values, statements) => {
  for (const statement of statements) {
    await queryRows(client, statement, values);
  }
};

export const listUserIdsToErase = async (db, requestedBefore) => {
  const rows = await queryRows(
    db,
    'SELECT id FROM users WHERE deletion_requested_at <= $1 AND erased_at IS NULL',
    [requestedBefore],
  );
  return rows.map(row => row.id);
};

/** Includes memberships transferred away from the user, whose notes may still name them. */
export const listRelatedMembershipIds = async (client, userId) => {
  const rows = await queryRows(
    client,
    `SELECT id FROM memberships WHERE customer_id = $1
     UNION
     SELECT e.entity_id FROM shop_customers c JOIN audit_events e ON e.shop_id = c.shop_id
     WHERE c.user_id = $1 AND e.action = 'membership.transferred'
       AND e.details ->> 'previousCustomerId' = c.user_id::text`,
    [userId],
  );
  return rows.map(row => row.id);
};

export const rejectPendingMemberships = (client, userId) =>
  queryRows(
    client,
    `UPDATE memberships SET status = 'rejected'
     WHERE customer_id = $1 AND status = 'pending' RETURNING id, shop_id`,
    [userId],
  );

export const revokeStaffRoles = (client, userId) =>
  queryRows(
    client,
    `UPDATE staff_roles SET status = 'revoked'
     WHERE user_id = $1 AND role <> 'owner' AND status <> 'revoked' RETURNING id, shop_id, role`,
    [userId],
  );

export const eraseMembershipText = (client, membershipIds) =>
  runStatements(
    client,
    [membershipIds],
    [
      'UPDATE memberships SET reject_reason = NULL WHERE id = ANY($1)',
      'DELETE FROM membership_notes WHERE membership_id = ANY($1)',
      'UPDATE settlements SET note = NULL WHERE membership_id = ANY($1)',
      `UPDATE payments
       SET reference = NULL, reject_reason = NULL, reverse_reason = NULL, checkout_url = NULL
       WHERE membership_id = ANY($1)`,
    ],
  );

export const eraseNames = (client, userId) =>
  runStatements(
    client,
    [userId, ERASED_NAME],
    [
      'UPDATE memberships SET holder_name = $2, nominee_name = NULL WHERE customer_id = $1',
      'UPDATE shop_customers SET name = $2, address = NULL WHERE user_id = $1',
    ],
  );

const STAFF_SHOP_IDS = '(SELECT shop_id FROM staff_roles WHERE user_id = $1)';

/** Staff often publish their own number: as the shop's, in its UPI ID, or in a broadcast. */
export const erasePhoneFromShops = (client, { id, phone }) => {
  // Matches the 10 digits, with or without separators.
  const phonePattern = [...phone.slice(-10)].join('[ -]?');
  return runStatements(
    client,
    [id, phonePattern],
    [
      `UPDATE shops SET phone = NULL WHERE id IN ${STAFF_SHOP_IDS} AND phone ~ $2`,
      `UPDATE shops SET upi_id = NULL WHERE id IN ${STAFF_SHOP_IDS} AND upi_id ~ $2`,
      `UPDATE bills SET shop_phone = NULL WHERE shop_id IN ${STAFF_SHOP_IDS} AND shop_phone ~ $2`,
      `UPDATE broadcasts
       SET title = regexp_replace(title, $2, '…', 'g'), body = regexp_replace(body, $2, '…', 'g')
       WHERE shop_id IN ${STAFF_SHOP_IDS} AND (title ~ $2 OR body ~ $2)`,
    ],
  );
};

export const deletePersonalRows = async (client, { id, phone }) => {
  await runStatements(
    client,
    [id],
    [
      'DELETE FROM auth_tokens WHERE user_id = $1',
      'DELETE FROM favourites WHERE user_id = $1',
      'DELETE FROM idempotency_keys WHERE user_id = $1',
      'DELETE FROM notifications WHERE user_id = $1',
    ],
  );
  await runStatements(
    client,
    [phone],
    [
      // A sign-in locks the challenge and then waits for the user, so waiting would deadlock.
      `DELETE FROM otp_challenges WHERE phone IN (
         SELECT phone FROM otp_challenges WHERE phone = $1 FOR UPDATE SKIP LOCKED)`,
      'DELETE FROM otp_sends WHERE phone = $1',
    ],
  );
};

export const eraseUserRow = (client, userId, erasedAt) =>
  queryRows(
    client,
    `UPDATE users SET phone = NULL, name = $2, city = NULL, push_token = NULL, erased_at = $3
     WHERE id = $1`,
    [userId, ERASED_NAME, erasedAt],
  );
