import {
  createVerifiedPayment,
  setTestGoldRate,
} from '../../../dev/testing/fixtures.js';
import { MANAGEMENT, STAFF } from '../support/callers.js';

export default [
  {
    route: 'GET /reports',
    allowed: STAFF,
    buildRequest: async ({ shop, membership }) => {
      await createVerifiedPayment(shop, membership);
      return { query: { shopId: shop.id, date: '2027-01-08' } };
    },
  },
  {
    route: 'GET /reports/liability',
    allowed: MANAGEMENT,
    buildRequest: async ({ shop }) => {
      await setTestGoldRate(shop, 12000);
      return { query: { shopId: shop.id } };
    },
  },
];
