import { queryRows } from '../../db/query.js';
import { SHOP_COLUMNS } from '../shops/shopQueries.js';

export const listCustomerShops = (db, userId, today) =>
  queryRows(
    db,
    `SELECT ${SHOP_COLUMNS}, c.is_removed
     FROM shop_customers c JOIN shops s ON s.id = c.shop_id
     WHERE c.user_id = $2 ORDER BY c.created_at, s.id`,
    [today, userId],
  );
