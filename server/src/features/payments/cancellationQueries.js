import { queryRows } from '../../db/query.js';

/** Keeps refund_required, which records that the gateway's success was already handled. */
export const markPaymentRejected = (client, paymentId, reason) =>
  queryRows(
    client,
    "UPDATE payments SET status = 'rejected', reject_reason = $2 WHERE id = $1",
    [paymentId, reason],
  );

export const markPaymentReversed = (client, paymentId, reason) =>
  queryRows(
    client,
    "UPDATE payments SET status = 'reversed', reverse_reason = $2 WHERE id = $1",
    [paymentId, reason],
  );

export const cancelBill = (client, paymentId, cancelledAt) =>
  queryRows(
    client,
    'UPDATE bills SET cancelled_at = $2 WHERE payment_id = $1',
    [paymentId, cancelledAt],
  );
