import { CUSTOMER, SIGNED_IN, STAFF_AND_CUSTOMER } from '../support/callers.js';
import {
  createVerifiedPayment,
  setTestGoldRate,
} from '../../../dev/testing/fixtures.js';
import { fetchBody } from '../../../dev/testing/apiClient.js';

export default [
  // The customer comes first so that the contract test sees a Home with memberships.
  { route: 'GET /home', allowed: [...new Set([...CUSTOMER, ...SIGNED_IN])] },
  {
    route: 'POST /me/shops',
    allowed: SIGNED_IN,
    buildRequest: ({ shop }) => ({ body: { shopId: shop.id } }),
  },
  {
    route: 'DELETE /me/shops/:shopId',
    allowed: SIGNED_IN,
    buildRequest: async ({ shop }) => {
      const secondShop = await fetchBody(
        shop.owner.post('/shops', { name: 'Second Jewels' }),
      );
      return { params: { shopId: secondShop.id } };
    },
  },
  {
    route: 'GET /memberships/:id',
    allowed: STAFF_AND_CUSTOMER,
    buildRequest: async ({ shop, membership }) => {
      await setTestGoldRate(shop, 12000);
      await createVerifiedPayment(shop, membership);
      return { params: { id: membership.id } };
    },
  },
];
