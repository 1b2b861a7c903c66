import { queryRow, queryRows } from '../../db/query.js';
import { buildKeyLookup } from '../../db/sqlFragments.js';

/** Keeps the first order if two requests with one idempotency key each created one. */
export const saveOrder = (db, paymentId, { orderId, checkoutUrl }) =>
  queryRows(
    db,
    'UPDATE payments SET order_id = $2, checkout_url = $3 WHERE id = $1 AND order_id IS NULL',
    [paymentId, orderId, checkoutUrl],
  );

export const findPaymentByOrderId = (db, orderId) =>
  queryRow(db, 'SELECT id, membership_id FROM payments WHERE order_id = $1', [
    orderId,
  ]);

/** Lists pending online payments whose order has no result yet, oldest first. */
export const listUnsettledPayments = (db, { afterSortKey, limit }) =>
  queryRows(
    db,
    `SELECT id, sort_key, membership_id, order_id, created_at FROM payments
     WHERE mode = 'online' AND status = 'pending' AND order_succeeded_at IS NULL AND sort_key > $1
     ORDER BY sort_key LIMIT $2`,
    [afterSortKey, limit],
  );

export const lockOnlinePayment = (client, paymentId) =>
  queryRow(
    client,
    'SELECT id, amount, status, order_succeeded_at FROM payments WHERE id = $1 FOR NO KEY UPDATE',
    [paymentId],
  );

/** Also returns a failed or rejected payment to pending. */
export const markOrderSucceeded = (
  client,
  paymentId,
  { succeededAt, refundRequired },
) =>
  queryRows(
    client,
    `UPDATE payments SET status = 'pending', reject_reason = NULL, order_succeeded_at = $2,
       refund_required = $3
     WHERE id = $1`,
    [paymentId, succeededAt, refundRequired],
  );

export const markPaymentFailed = (client, paymentId) =>
  queryRows(client, "UPDATE payments SET status = 'failed' WHERE id = $1", [
    paymentId,
  ]);

export const findPendingCustomerUpiPayment = (client, membershipId) =>
  queryRow(
    client,
    `SELECT id FROM ${buildKeyLookup('payments', 'membership_id = $1')} p
     WHERE status = 'pending' AND mode = 'upiManual' AND is_paid_by_customer`,
    [membershipId],
  );
