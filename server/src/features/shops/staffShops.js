import { sumDecimals } from '@ponthuli/domain/money.js';
import { listStaffShops } from './shopQueries.js';

/** Returns the shops in which the user has an active role, and their total collection today. */
export const getStaffShops = async ({ pool, clock }, userId) => {
  const shops = await listStaffShops(pool, userId, clock.getToday());
  return {
    shops,
    collectedToday: sumDecimals(shops.map(shop => shop.collectedToday)),
  };
};
