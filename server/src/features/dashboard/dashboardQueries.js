import { queryRow } from '../../db/query.js';
import { buildDueConditions } from '../memberships/dueQueries.js';

const DUE_CONDITIONS = buildDueConditions('$2');

const buildMembershipCount = condition =>
  `(SELECT count(*) FROM memberships m WHERE m.shop_id = $1 AND ${condition})`;

export const getDashboardFigures = (db, shopId, today) =>
  queryRow(
    db,
    `SELECT coalesce(sum(amount), 0) AS collected_today, count(*) AS collected_count,
       ${buildMembershipCount(DUE_CONDITIONS.dueToday)} AS due_today_count,
       ${buildMembershipCount(DUE_CONDITIONS.overdue)} AS overdue_count,
       ${buildMembershipCount(DUE_CONDITIONS.matured)} AS matured_count,
       ${buildMembershipCount("m.status = 'pending'")} AS join_request_count,
       EXISTS (SELECT FROM schemes WHERE shop_id = $1) AS has_schemes,
       EXISTS (SELECT FROM shop_customers WHERE shop_id = $1) AS has_customers
     FROM payments WHERE shop_id = $1 AND payment_date = $2 AND status = 'verified'`,
    [shopId, today],
  );
