import { queryRow } from '../../db/query.js';
import { queryBatches } from '../../db/queryBatches.js';

export const queryMembershipBatches = (client, { shopId, statuses }) =>
  queryBatches(
    client,
    `SELECT m.passbook_number, u.phone AS mobile, s.name AS scheme, m.start_date,
       m.instalments_paid, m.paid_total,
       CASE WHEN m.type = 'goldWeight' THEN m.grams_accrued END AS grams,
       m.holder_name, m.nominee_name, m.due_day, m.status, m.next_due_date, m.maturity_date,
       c.name, c.address
     FROM memberships m
     JOIN schemes s ON s.id = m.scheme_id
     JOIN users u ON u.id = m.customer_id
     -- LIMIT keeps this a lookup by key when the statistics predate a large import.
     CROSS JOIN LATERAL (
       SELECT name, address FROM shop_customers
       WHERE shop_id = m.shop_id AND user_id = m.customer_id LIMIT 1
     ) c
     WHERE m.shop_id = $1 AND m.status = ANY($2)
     ORDER BY m.sort_key`,
    [shopId, statuses],
  );

export const countPayments = async (db, { shopId, from, to }) => {
  const { count } = await queryRow(
    db,
    'SELECT count(*) FROM payments WHERE shop_id = $1 AND payment_date BETWEEN $2 AND $3',
    [shopId, from, to],
  );
  return count;
};

export const queryPaymentBatches = (client, { shopId, from, to }) =>
  queryBatches(
    client,
    `SELECT p.payment_date, b.number AS bill_number, m.passbook_number, m.holder_name,
       m.scheme_name AS scheme, p.amount, p.mode, p.status,
       CASE WHEN p.status = 'verified' THEN p.amount END AS collected_amount,
       CASE WHEN p.status = 'verified' THEN p.grams END AS grams,
       p.rate_at_payment, p.reference,
       -- A shop never sees the name on a customer's account.
       (SELECT name FROM users WHERE id = p.recorded_by AND NOT p.is_paid_by_customer) AS recorded_by,
       (SELECT name FROM users WHERE id = p.verified_by) AS verified_by
     FROM payments p
     JOIN memberships m ON m.id = p.membership_id
     LEFT JOIN bills b ON b.payment_id = p.id
     WHERE p.shop_id = $1 AND p.payment_date BETWEEN $2 AND $3
     ORDER BY p.payment_date, p.sort_key`,
    [shopId, from, to],
  );
