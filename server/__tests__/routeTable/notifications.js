import { fetchBody } from '../../../dev/testing/apiClient.js';
import {
  createTestShop,
  createVerifiedPayment,
} from '../../../dev/testing/fixtures.js';
import { CUSTOMER, MANAGEMENT, SIGNED_IN } from '../support/callers.js';

// The contract test uses the first caller, and the customer's responses are not empty.
const SIGNED_IN_CUSTOMER_FIRST = [...new Set([...CUSTOMER, ...SIGNED_IN])];

const createNotificationFor = async (server, user) => {
  const { id: shopId, owner } = await createTestShop(server);
  await fetchBody(
    owner.post('/staff', { shopId, phone: user.phone, role: 'collector' }),
  );
  const { items } = await fetchBody(user.get('/notifications'));
  return items[0];
};

export default [
  {
    route: 'GET /notifications',
    allowed: SIGNED_IN_CUSTOMER_FIRST,
    buildRequest: async ({ shop, membership }) => {
      await createVerifiedPayment(shop, membership);
      return { query: { limit: 10 } };
    },
  },
  { route: 'POST /notifications/read', allowed: SIGNED_IN },
  {
    route: 'POST /notifications/:id/read',
    allowed: SIGNED_IN,
    buildRequest: async ({ server, caller }) => {
      const { id } = await createNotificationFor(server, caller);
      return { params: { id } };
    },
  },
  {
    route: 'GET /broadcasts/audiences',
    allowed: MANAGEMENT,
    buildRequest: ({ shop }) => ({ query: { shopId: shop.id } }),
  },
  {
    route: 'POST /broadcasts',
    allowed: MANAGEMENT,
    buildRequest: ({ membership: { shopId, schemeId } }) => ({
      body: { shopId, schemeId, title: 'Pongal offer', body: 'Visit us' },
    }),
  },
  { route: 'GET /me/deletion', allowed: SIGNED_IN_CUSTOMER_FIRST },
  {
    route: 'POST /me/deletion',
    allowed: SIGNED_IN,
    buildRequest: async ({ shop, membership }) => {
      await fetchBody(
        shop.owner.post(`/memberships/${membership.id}/close`, {
          settlementType: 'refund',
        }),
      );
      return { body: { confirmation: 'DELETE' } };
    },
  },
  { route: 'DELETE /me/deletion', allowed: SIGNED_IN },
];
