import { buildPage } from '../../pagination.js';
import { getShop } from '../shops/shopQueries.js';
import { listGoldRates } from './goldRateQueries.js';

export const getRateHistory = async ({ pool, clock }, filter) => {
  const { shopId, endDate = clock.getToday(), cursor, limit } = filter;
  const shop = await getShop(pool, shopId, endDate);
  const rows = await listGoldRates(pool, {
    shopId: shop.id,
    endDate,
    cursor,
    limit,
  });
  return buildPage(rows, limit);
};
