import { queryRows } from '../../db/query.js';
import { buildPage } from '../../pagination.js';
import { FLAGS_COLUMN } from './paymentFlagQueries.js';
import { PAYMENT_COLUMNS, PAYMENT_TABLES } from './paymentQueries.js';

const queryPaymentPage = async (db, columns, filters) => {
  const [cursorDate, cursorSortKey] = filters.cursor ?? [];
  const rows = await queryRows(
    db,
    `SELECT ${columns}, json_build_array(p.payment_date, p.sort_key) AS cursor
     FROM ${PAYMENT_TABLES}
     WHERE p.shop_id = $1
       AND ($2::text IS NULL OR p.status = $2)
       AND ($3::uuid IS NULL OR (p.recorded_by = $3 AND NOT p.is_paid_by_customer))
       AND ($4::date IS NULL OR p.payment_date = $4)
       AND ($5::text IS NULL OR p.mode = $5)
       AND ($6::uuid IS NULL OR m.scheme_id = $6)
       AND ($7::boolean IS NULL OR p.is_paid_by_customer = $7)
       AND ($8::uuid IS NULL OR p.status <> 'pending'
         OR (p.recorded_by = $8 AND NOT p.is_paid_by_customer))
       AND ($9::date IS NULL OR (p.payment_date, p.sort_key) < ($9, $10))
     ORDER BY p.payment_date DESC, p.sort_key DESC LIMIT $11`,
    [
      filters.shopId,
      filters.status,
      filters.recordedBy,
      filters.date,
      filters.mode,
      filters.schemeId,
      filters.isPaidByCustomer,
      filters.pendingRecordedBy,
      cursorDate,
      cursorSortKey,
      filters.limit + 1,
    ],
  );
  return buildPage(rows, filters.limit);
};

/** Lists payments newest first. filters.pendingRecordedBy hides other users' pending ones. */
export const getPaymentPage = (db, filters) =>
  queryPaymentPage(db, PAYMENT_COLUMNS, filters);

/** Like getPaymentPage, for pending payments with their flags. */
export const getPendingPaymentPage = (db, filters) =>
  queryPaymentPage(db, `${PAYMENT_COLUMNS}, ${FLAGS_COLUMN}`, {
    ...filters,
    status: 'pending',
  });

/** Returns one row per staff member, then one with a null recordedBy for customers' payments. */
export const sumPendingByCollector = (db, { shopId, pendingRecordedBy }) =>
  queryRows(
    db,
    `SELECT totals.*, (SELECT name FROM users WHERE id = totals.recorded_by) AS recorded_by_name
     FROM (
       SELECT CASE WHEN NOT is_paid_by_customer THEN recorded_by END AS recorded_by,
         is_paid_by_customer, count(*) AS payment_count, sum(amount) AS total,
         coalesce(sum(amount) FILTER (WHERE mode = 'cash'), 0) AS cash_total
       FROM payments WHERE shop_id = $1 AND status = 'pending' GROUP BY 1, 2
     ) totals
     WHERE $2::uuid IS NULL OR totals.recorded_by = $2
     ORDER BY recorded_by_name, totals.recorded_by`,
    [shopId, pendingRecordedBy],
  );
