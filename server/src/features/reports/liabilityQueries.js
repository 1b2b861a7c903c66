import { FUNDED_STATUSES } from '@ponthuli/domain/schedule.js';
import { queryRows } from '../../db/query.js';

/**
 * Sums the balances that the shop holds, by scheme and maturityMonth: the first day of the
 * month of maturityDate, or null if maturityDate is today or earlier. The membership's own
 * type decides between rupees and grams, because its scheme may have changed since.
 */
export const sumFundedBalances = (db, shopId, today) =>
  queryRows(
    db,
    `SELECT balances.*, s.name AS scheme_name
     FROM (
       SELECT scheme_id,
         CASE WHEN maturity_date > $2 THEN date_trunc('month', maturity_date::timestamp)::date END
           AS maturity_month,
         count(*) AS membership_count,
         coalesce(sum(paid_total) FILTER (WHERE type <> 'goldWeight'), 0) AS rupees_owed,
         coalesce(sum(grams_accrued) FILTER (WHERE type = 'goldWeight'), 0) AS grams_owed,
         coalesce(sum(paid_total) FILTER (WHERE type = 'goldWeight'), 0) AS gold_paid_total
       FROM memberships WHERE shop_id = $1 AND status = ANY($3)
       GROUP BY scheme_id, maturity_month
     ) balances JOIN schemes s ON s.id = balances.scheme_id
     ORDER BY s.sort_key`,
    [shopId, today, FUNDED_STATUSES],
  );
