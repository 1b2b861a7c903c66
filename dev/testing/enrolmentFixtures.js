import { fetchBody } from './apiClient.js';
import { createTestScheme, createTestUser, generatePhone } from './fixtures.js';

/** Adds a customer who has never signed in. */
export const addTestCustomer = (shop, fields) =>
  fetchBody(
    shop.owner.post('/customers', {
      shopId: shop.id,
      phone: generatePhone(),
      name: 'Meena',
      ...fields,
    }),
  );

/** Returns a pending membership in a new scheme, and its signed-in customer. */
export const createJoinRequest = async (server, shop) => {
  const customer = await createTestUser(server);
  const scheme = await createTestScheme(shop);
  const membership = await fetchBody(
    customer.post('/memberships', { schemeId: scheme.id }),
  );
  return { ...membership, customer };
};
