import { queryRow, queryRows } from '../../db/query.js';
import { buildKeyLookup } from '../../db/sqlFragments.js';

/** Inserts paymentCount identical pending payments and returns their ids. */
export const insertPendingPayments = async (client, payment, paymentCount) => {
  const rows = await queryRows(
    client,
    `INSERT INTO payments (status, membership_id, shop_id, amount, mode, payment_date, reference,
       rate_at_payment, is_paid_by_customer, recorded_by, created_at)
     SELECT 'pending', $1, $2, $3, $4, $5, $6, $7, $8, $9, $10 FROM generate_series(1, $11)
     RETURNING id`,
    [
      payment.membershipId,
      payment.shopId,
      payment.amount,
      payment.mode,
      payment.paymentDate,
      payment.reference,
      payment.rateAtPayment,
      payment.isPaidByCustomer,
      payment.recordedBy,
      payment.createdAt,
      paymentCount,
    ],
  );
  return rows.map(row => row.id);
};

/**
 * Serializes cash entries across a customer's memberships in a shop. An advisory lock cannot
 * deadlock with a transaction that updates the customer's row before their memberships.
 */
export const lockCustomerCash = (client, { shopId, customerId }) =>
  queryRows(client, 'SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [
    `cash:${shopId}:${customerId}`,
  ]);

/** Sums pending and verified cash on membership, and from its customer on paymentDate. */
export const sumCustomerCash = (client, membership, paymentDate) =>
  queryRow(
    client,
    `SELECT coalesce(sum(p.amount) FILTER (WHERE m.id = $3), 0) AS membership_total,
       coalesce(sum(p.amount) FILTER (WHERE p.payment_date = $4), 0) AS daily_total
     FROM ${buildKeyLookup('memberships', 'customer_id = $2')} m
     CROSS JOIN LATERAL ${buildKeyLookup('payments', 'membership_id = m.id')} p
     WHERE m.shop_id = $1 AND p.mode = 'cash' AND p.status IN ('pending', 'verified')`,
    [membership.shopId, membership.customerId, membership.id, paymentDate],
  );
