// Each query returns one batch, in cursor order, of the rows that have no notification yet.
import { queryRows } from '../../db/query.js';

/** candidatesSql selects user_id, deduplication_key and cursor. Its parameters start at $3. */
const listUnnotifiedRows = (db, { cursor, limit }, candidatesSql, values) =>
  queryRows(
    db,
    `SELECT * FROM (${candidatesSql}) candidate
     WHERE cursor > $1 AND (
       SELECT id FROM notifications
       WHERE user_id = candidate.user_id AND deduplication_key = candidate.deduplication_key
     ) IS NULL
     ORDER BY cursor LIMIT $2`,
    [cursor, limit, ...values],
  );

const MEMBERSHIP_CANDIDATE_COLUMNS = `sort_key AS cursor, customer_id AS user_id,
  id, customer_id, shop_id, scheme_name, passbook_number`;

export const listDueMemberships = (db, page, { today, dueDate }) =>
  listUnnotifiedRows(
    db,
    page,
    `SELECT ${MEMBERSHIP_CANDIDATE_COLUMNS}, instalment, min_instalment, next_due_date,
       format('reminder:%s:%s', id, $3::date) AS deduplication_key
     FROM memberships
     WHERE status = 'active' AND due_day = extract(day FROM $4::date)::integer
       AND next_due_date <= $4 AND start_date <> $3`,
    [today, dueDate],
  );

export const listMaturedMemberships = (db, page, today) =>
  listUnnotifiedRows(
    db,
    page,
    `SELECT ${MEMBERSHIP_CANDIDATE_COLUMNS},
       format('membershipMatured:%s:%s', id, maturity_date) AS deduplication_key
     FROM memberships WHERE status = 'completed' AND maturity_date <= $3`,
    [today],
  );

const MANAGEMENT_OF_OPEN_SHOPS = `staff_roles r
  JOIN shops s ON s.id = r.shop_id AND s.archived_at IS NULL
    AND r.status = 'active' AND r.role IN ('owner', 'manager')`;

export const listStaffWithoutGoldRate = (db, page, today) =>
  listUnnotifiedRows(
    db,
    page,
    `SELECT r.sort_key AS cursor, r.user_id, r.shop_id,
       format('goldRateMissing:%s:%s', s.id, $3::date) AS deduplication_key
     FROM ${MANAGEMENT_OF_OPEN_SHOPS}
     WHERE NOT EXISTS (SELECT FROM gold_rates WHERE shop_id = s.id AND date = $3)`,
    [today],
  );

export const listStaffWithStalePayments = (
  db,
  page,
  { today, createdBefore },
) =>
  listUnnotifiedRows(
    db,
    page,
    `SELECT r.sort_key AS cursor, r.user_id, r.shop_id, stale.payment_count,
       format('paymentsUnverified:%s:%s', s.id, $3::date) AS deduplication_key
     FROM ${MANAGEMENT_OF_OPEN_SHOPS}, LATERAL (
       SELECT count(*) AS payment_count FROM payments
       WHERE shop_id = s.id AND status = 'pending' AND mode <> 'online' AND created_at < $4
     ) stale
     WHERE stale.payment_count > 0`,
    [today, createdBefore],
  );
