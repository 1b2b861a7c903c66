import { queryRows } from '../../db/query.js';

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
