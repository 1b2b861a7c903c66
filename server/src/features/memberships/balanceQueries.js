import { queryRows } from '../../db/query.js';

/** Adds each membership's payments to its opening balance. */
export const sumBalances = (client, membershipIds) =>
  queryRows(
    client,
    `SELECT m.id,
       m.opening_paid_total + coalesce(totals.amount, 0) AS paid_total,
       m.opening_grams + coalesce(totals.grams, 0) AS grams_accrued,
       m.opening_instalments + totals.verified_count AS instalments_paid,
       totals.pending_count AS instalments_pending,
       totals.last_payment_date, totals.amounts[1] AS last_paid_amount
     FROM memberships m, LATERAL (
       SELECT sum(amount) FILTER (WHERE status = 'verified') AS amount,
         sum(grams) FILTER (WHERE status = 'verified') AS grams,
         count(*) FILTER (WHERE status = 'verified') AS verified_count,
         count(*) FILTER (WHERE status = 'pending' AND mode <> 'online') AS pending_count,
         max(payment_date) FILTER (WHERE status = 'verified') AS last_payment_date,
         array_agg(amount ORDER BY sort_key DESC) FILTER (WHERE status = 'verified') AS amounts
       FROM payments WHERE membership_id = m.id
     ) totals
     WHERE m.id = ANY($1)`,
    [membershipIds],
  );

export const updateBalances = (client, balances) =>
  queryRows(
    client,
    `UPDATE memberships m SET status = b.status, paid_total = b."paidTotal",
       grams_accrued = b."gramsAccrued", instalments_paid = b."instalmentsPaid",
       instalments_pending = b."instalmentsPending", last_paid_amount = b."lastPaidAmount",
       next_due_date = b."nextDueDate", maturity_date = b."maturityDate"
     FROM json_to_recordset($1) AS b (
       id uuid, status text, "paidTotal" numeric, "gramsAccrued" numeric,
       "instalmentsPaid" integer, "instalmentsPending" integer, "lastPaidAmount" numeric,
       "nextDueDate" date, "maturityDate" date)
     WHERE m.id = b.id`,
    [JSON.stringify(balances)],
  );
