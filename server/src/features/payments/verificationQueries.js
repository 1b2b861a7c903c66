import { queryRows } from '../../db/query.js';
import { buildUpdateValues } from '../../db/queryValues.js';
import { MEMBERSHIP_COLUMNS } from '../memberships/membershipQueries.js';

// IS TRUE keeps the plan on the primary key: no index can serve that condition.
const REQUESTED_PAYMENTS =
  'payments p WHERE p.id = ANY($2) AND (p.shop_id = $1) IS TRUE';

/** Locks the payments' memberships in id order, as lockMemberships does. */
export const lockMembershipsOfPayments = (client, shopId, paymentIds) =>
  queryRows(
    client,
    `SELECT ${MEMBERSHIP_COLUMNS} FROM memberships m
     WHERE m.id = ANY(ARRAY(SELECT membership_id FROM ${REQUESTED_PAYMENTS}))
     ORDER BY m.id FOR NO KEY UPDATE`,
    [shopId, paymentIds],
  );

/** Returns the payments oldest first, each with the current rate of its paymentDate. */
export const lockPayments = (client, shopId, paymentIds) =>
  queryRows(
    client,
    `SELECT p.id, p.membership_id, p.amount, p.mode, p.status, p.payment_date, p.rate_at_payment,
       p.grams, (SELECT rate_22k FROM gold_rates WHERE shop_id = p.shop_id AND date = p.payment_date)
         AS rate_on_payment_date
     FROM ${REQUESTED_PAYMENTS}
     ORDER BY p.payment_date, p.sort_key FOR NO KEY UPDATE`,
    [shopId, paymentIds],
  );

export const markPaymentsVerified = (
  client,
  credits,
  { verifiedBy, verifiedAt, reference },
) => {
  const payments = credits.map(({ paymentId, rateAtPayment, grams }) => ({
    id: paymentId,
    rateAtPayment,
    grams,
  }));
  return queryRows(
    client,
    `UPDATE payments SET status = 'verified', verified_by = $3, verified_at = $4,
       reference = coalesce($5, reference), refund_required = false,
       (rate_at_payment, grams) = (SELECT * FROM jsonb_to_record($2::jsonb -> id::text)
         AS credit ("rateAtPayment" numeric, grams numeric))
     WHERE id = ANY($1)`,
    [...buildUpdateValues(payments), verifiedBy, verifiedAt, reference],
  );
};

/**
 * Issues one bill per credit, numbered in array order. It locks the shop's bill counter
 * until the commit, so it must be the transaction's last statement.
 */
export const insertBills = (client, credits, { shopId, year, issuedAt }) =>
  queryRows(
    client,
    `WITH counter AS (
       INSERT INTO bill_counters AS c (shop_id, year, last_sequence) VALUES ($2, $3, $4)
       ON CONFLICT (shop_id, year) DO UPDATE SET last_sequence = c.last_sequence + $4
       RETURNING last_sequence - $4 AS previous_sequence
     ), numbered AS (
       SELECT credit.*, counter.previous_sequence + credit.ordinality AS sequence
       FROM counter, ROWS FROM (json_to_recordset($1) AS (
         "paymentId" uuid, "instalmentsPaid" integer, "paidTotal" numeric, "gramsAccrued" numeric
       )) WITH ORDINALITY AS credit
     )
     INSERT INTO bills (payment_id, shop_id, year, sequence, number, instalment_number,
       paid_total, grams_accrued, shop_name, shop_address, shop_phone, shop_gstin, issued_at)
     SELECT n."paymentId", s.id, $3, n.sequence,
       concat_ws('-', s.code, $3, to_char(n.sequence, 'FM9999990000')),
       n."instalmentsPaid", n."paidTotal", n."gramsAccrued", s.name, s.address, s.phone, s.gstin, $5
     FROM numbered n, shops s WHERE s.id = $2`,
    [JSON.stringify(credits), shopId, year, credits.length, issuedAt],
  );
