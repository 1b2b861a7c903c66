import { queryRow } from '../../db/query.js';

const CHART_DAY_COUNT = 7;

const GROUP_TOTALS = 'sum(amount) AS total, count(*) AS "paymentCount"';

/** One statement, so that every total comes from the same snapshot. */
export const getCollectionReport = (db, shopId, date) =>
  queryRow(
    db,
    `WITH day_payments AS (
       SELECT membership_id, amount, mode, status,
         CASE WHEN NOT is_paid_by_customer THEN recorded_by END AS collector_id
       FROM payments WHERE shop_id = $1 AND payment_date = $2
     ), collections AS (
       SELECT * FROM day_payments WHERE status = 'verified'
     ), by_mode AS (
       SELECT mode, ${GROUP_TOTALS} FROM collections GROUP BY mode
     ), by_scheme AS (
       SELECT m.scheme_id AS "schemeId",
         (SELECT name FROM schemes WHERE id = m.scheme_id) AS "schemeName", ${GROUP_TOTALS}
       FROM collections JOIN memberships m ON m.id = membership_id GROUP BY m.scheme_id
     ), by_collector AS (
       SELECT collector_id AS "recordedBy",
         (SELECT name FROM users WHERE id = collector_id) AS "recordedByName", ${GROUP_TOTALS}
       FROM collections GROUP BY collector_id
     ), by_date AS (
       SELECT $2::date - days_ago AS date,
         (SELECT coalesce(sum(amount), 0) FROM payments
          WHERE shop_id = $1 AND payment_date = $2::date - days_ago AND status = 'verified')
           AS total
       FROM generate_series(0, ${CHART_DAY_COUNT - 1}) AS days_ago
     )
     SELECT $2::date AS date,
       coalesce(sum(amount) FILTER (WHERE status = 'verified'), 0) AS collected_total,
       coalesce(sum(amount) FILTER (WHERE status = 'pending'), 0) AS pending_total,
       coalesce(sum(amount) FILTER (WHERE status = 'reversed'), 0) AS reversed_total,
       count(*) FILTER (WHERE status = 'verified') AS collected_count,
       count(*) FILTER (WHERE status = 'pending') AS pending_count,
       count(*) FILTER (WHERE status = 'reversed') AS reversed_count,
       to_json(ARRAY(SELECT t FROM by_mode t ORDER BY total DESC, mode)) AS totals_by_mode,
       to_json(ARRAY(SELECT t FROM by_scheme t ORDER BY total DESC, "schemeName"))
         AS totals_by_scheme,
       to_json(ARRAY(SELECT t FROM by_collector t ORDER BY total DESC, "recordedByName"))
         AS totals_by_collector,
       to_json(ARRAY(SELECT t FROM by_date t ORDER BY date)) AS daily_totals
     FROM day_payments`,
    [shopId, date],
  );
