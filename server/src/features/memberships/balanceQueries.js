import { queryRows } from '../../db/query.js';
import { buildUpdateValues } from '../../db/queryValues.js';

/** Adds each membership's payments to its opening balance. */
export const sumBalances = (client, membershipIds) =>
  queryRows(
    client,
    `SELECT m.id,
       m.opening_paid_total + coalesce(totals.amount, 0) AS paid_total,
       m.opening_grams + coalesce(totals.grams, 0) AS grams_accrued,
       m.opening_instalments + totals.verified_count AS instalments_paid,
       totals.pending_count AS instalments_pending,
       totals.last_payment_date, totals.last_paid_amount
     FROM memberships m, LATERAL (
       SELECT sum(amount) FILTER (WHERE status = 'verified') AS amount,
         sum(grams) FILTER (WHERE status = 'verified') AS grams,
         count(*) FILTER (WHERE status = 'verified') AS verified_count,
         count(*) FILTER (WHERE status = 'pending' AND mode <> 'online') AS pending_count,
         max(payment_date) FILTER (WHERE status = 'verified') AS last_payment_date,
         (max(ARRAY[sort_key, amount]) FILTER (WHERE status = 'verified'))[2] AS last_paid_amount
       FROM payments WHERE membership_id = m.id
     ) totals
     WHERE m.id = ANY($1)`,
    [membershipIds],
  );

export const updateBalances = (client, balances) =>
  queryRows(
    client,
    `UPDATE memberships SET (status, paid_total, grams_accrued, instalments_paid,
       instalments_pending, last_paid_amount, next_due_date, maturity_date) = (
       SELECT * FROM jsonb_to_record($2::jsonb -> id::text) AS balance (
         status text, "paidTotal" numeric, "gramsAccrued" numeric, "instalmentsPaid" integer,
         "instalmentsPending" integer, "lastPaidAmount" numeric, "nextDueDate" date,
         "maturityDate" date))
     WHERE id = ANY($1)`,
    buildUpdateValues(balances),
  );
