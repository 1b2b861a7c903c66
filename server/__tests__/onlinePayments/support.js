import { fetchMembership } from '../../../dev/testing/fixtures.js';

/** Returns the ids of the users who got a notification of type about payment. */
export const listNotifiedUserIds = async (server, payment, type) => {
  const { rows } = await server.context.pool.query(
    `SELECT user_id FROM notifications
     WHERE type = $1 AND parameters ->> 'paymentId' = $2 ORDER BY user_id`,
    [type, payment.id],
  );
  return rows.map(row => row.user_id);
};

export const fetchProgress = async membership => {
  const { instalmentsPaid, paidTotal, payments } = await fetchMembership(
    membership.shop,
    membership,
  );
  return {
    instalmentsPaid,
    paidTotal,
    statuses: payments.map(payment => payment.status),
  };
};

export const rejectPayment = ({ shop }, payment) =>
  shop.owner
    .post(`/payments/${payment.id}/reject`, { reason: 'Refund 5521' })
    .expect(200);
