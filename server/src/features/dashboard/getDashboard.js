import {
  listPayments,
  summarizeVerifyQueue,
} from '../payments/listPayments.js';
import { getShop } from '../shops/shopQueries.js';
import { getDashboardFigures } from './dashboardQueries.js';

const LATEST_PAYMENT_COUNT = 5;

export const getDashboard = async ({ pool, clock }, actor) => {
  const today = clock.getToday();
  const [figures, shop, verifyQueue, latestPage] = await Promise.all([
    getDashboardFigures(pool, actor.shopId, today),
    getShop(pool, actor.shopId, today),
    summarizeVerifyQueue(pool, actor),
    listPayments(pool, actor, { limit: LATEST_PAYMENT_COUNT }),
  ]);
  return {
    ...figures,
    pendingPaymentCount: verifyQueue.paymentCount,
    pendingTotal: verifyQueue.total,
    goldRate: shop.goldRate,
    onlinePayEnabled: shop.onlinePayEnabled,
    latestPayments: latestPage.items,
  };
};
