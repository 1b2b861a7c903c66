import { requireRow } from '../../ApiError.js';
import { queryRow, queryRows } from '../../db/query.js';

/** The columns of memberships aliased as m. */
export const MEMBERSHIP_COLUMNS = `
  m.id, m.shop_id, m.customer_id, m.scheme_id, m.status, m.passbook_number, m.holder_name,
  m.nominee_name, m.reject_reason, m.start_date, m.due_day,
  m.scheme_name, m.type, m.instalment, m.min_instalment, m.months, m.bonus_rule, m.bonus_percent,
  m.opening_paid_total, m.opening_grams, m.opening_instalments,
  m.paid_total, m.grams_accrued, m.instalments_paid, m.instalments_pending, m.last_paid_amount,
  m.next_due_date, m.maturity_date`;

export const getMembership = async (db, membershipId) =>
  requireRow(
    await queryRow(
      db,
      `SELECT ${MEMBERSHIP_COLUMNS} FROM memberships m WHERE m.id = $1`,
      [membershipId],
    ),
    `membershipId=${membershipId}`,
  );

export const listCustomerMemberships = (db, customerId) =>
  queryRows(
    db,
    `SELECT ${MEMBERSHIP_COLUMNS}, m.created_at FROM memberships m
     WHERE m.customer_id = $1 ORDER BY m.sort_key`,
    [customerId],
  );

/**
 * Locks memberships in id order to prevent deadlocks. Every transaction that changes
 * a membership or its payments takes this lock first.
 */
export const lockMemberships = (client, membershipIds) =>
  queryRows(
    client,
    `SELECT ${MEMBERSHIP_COLUMNS} FROM memberships m
     WHERE m.id = ANY($1) ORDER BY m.id FOR NO KEY UPDATE`,
    [membershipIds],
  );

export const lockMembership = async (client, membershipId) => {
  const [membership] = await lockMemberships(client, [membershipId]);
  return requireRow(membership, `membershipId=${membershipId}`);
};
