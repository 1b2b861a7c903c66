import { PENDING_PAYMENT, SHOP } from './entities.js';

export const DASHBOARD = {
  collectedToday: 124000,
  collectedCount: 38,
  dueTodayCount: 21,
  overdueCount: 47,
  maturedCount: 12,
  joinRequestCount: 2,
  hasSchemes: true,
  hasCustomers: true,
  pendingPaymentCount: 4,
  pendingTotal: 9000,
  goldRate: SHOP.goldRate,
  onlinePayEnabled: true,
  latestPayments: [PENDING_PAYMENT],
};

export default { 'GET /dashboard': DASHBOARD };
