import { queryRows } from '../../db/query.js';
import { buildKeyLookup } from '../../db/sqlFragments.js';

// The predicate of memberships_funded_index. The plan can use the index only with these literals.
const IS_FUNDED = "status IN ('active', 'completed')";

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
       FROM memberships WHERE shop_id = $1 AND ${IS_FUNDED}
       GROUP BY scheme_id, maturity_month
     ) balances CROSS JOIN LATERAL ${buildKeyLookup('schemes', 'id = scheme_id')} s
     ORDER BY s.sort_key`,
    [shopId, today],
  );
