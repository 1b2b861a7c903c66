import { createPendingPayment } from '../../../dev/testing/fixtures.js';
import { MANAGEMENT } from '../support/callers.js';

export default [
  {
    route: 'GET /audit-events',
    allowed: MANAGEMENT,
    buildRequest: async ({ shop, membership }) => {
      await createPendingPayment(shop, membership);
      return { query: { shopId: shop.id, limit: 10 } };
    },
  },
  {
    route: 'GET /audit-events',
    variant: 'by category',
    allowed: MANAGEMENT,
    buildRequest: ({ shop }) => ({
      query: { shopId: shop.id, category: 'shop', cursor: 'OTk5' },
    }),
  },
];
