import { queryRows } from '../../db/query.js';
import { createQueryValues } from '../../db/queryValues.js';
import { joinConditions } from '../../db/sqlFragments.js';
import { buildPage } from '../../pagination.js';
import { FLAGS_COLUMN } from './paymentFlagQueries.js';
import { PAYMENT_COLUMNS, PAYMENT_TABLES } from './paymentQueries.js';

const IS_UNSUCCESSFUL = "p.status IN ('rejected', 'failed', 'reversed')";

// A plan can use a partial index only if the statement's text implies its predicate.
const buildStatusCondition = (addValue, status) => {
  switch (status) {
    case 'pending':
      return "p.status = 'pending'";
    case 'verified':
      return "p.status = 'verified'";
    default:
      return `p.status = ${addValue(status)} AND ${IS_UNSUCCESSFUL}`;
  }
};

const buildFilterCondition = (addValue, filters) => {
  const { shopId, status, recordedBy, date, mode, schemeId } = filters;
  const { isPaidByCustomer, pendingRecordedBy, cursor } = filters;
  const buildRecorderCondition = userId =>
    `(p.recorded_by = ${addValue(userId)} AND NOT p.is_paid_by_customer)`;
  return joinConditions([
    `p.shop_id = ${addValue(shopId)}`,
    status && buildStatusCondition(addValue, status),
    recordedBy && buildRecorderCondition(recordedBy),
    date && `p.payment_date = ${addValue(date)}`,
    mode && `p.mode = ${addValue(mode)}`,
    schemeId && `m.scheme_id = ${addValue(schemeId)}`,
    isPaidByCustomer !== undefined &&
      `p.is_paid_by_customer = ${addValue(isPaidByCustomer)}`,
    pendingRecordedBy &&
      `(p.status <> 'pending' OR ${buildRecorderCondition(pendingRecordedBy)})`,
    cursor &&
      `(p.payment_date, p.sort_key) < (${cursor.map(addValue).join(', ')})`,
  ]);
};

const queryPaymentPage = async (db, columns, filters) => {
  const { values, addValue } = createQueryValues();
  const rows = await queryRows(
    db,
    `SELECT ${columns}, json_build_array(p.payment_date, p.sort_key) AS cursor
     FROM ${PAYMENT_TABLES} WHERE ${buildFilterCondition(addValue, filters)}
     ORDER BY p.payment_date DESC, p.sort_key DESC LIMIT ${addValue(filters.limit + 1)}`,
    values,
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
