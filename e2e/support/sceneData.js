// prepareData functions that scenes of several areas use.
import { fetchBody } from '../../dev/testing/apiClient.js';
import { createTestShop, createTestUser } from '../../dev/testing/fixtures.js';

export const LONG_SHOP_NAME = 'Sri Lakshmi Venkateswara Thanga Maligai';

export const signInAsNewUser = async ({ server }) => ({
  user: await createTestUser(server),
});

/** Signs in as the owner of a shop that has staff and nothing else. */
export const signInToNewShop = async ({ server }) => {
  const shop = await createTestShop(server);
  return { user: shop.owner, shop };
};

export const signInToShopWithoutStaff = async ({ server }) => {
  const user = await createTestUser(server, { name: 'Rajan' });
  const shop = await fetchBody(user.post('/shops', { name: LONG_SHOP_NAME }));
  return { user, shop: { ...shop, owner: user } };
};

export const findDemoMembership = async ({ shop, customer }) => {
  const { shops } = await fetchBody(customer.get('/home'));
  const [membership] = shops.find(({ id }) => id === shop.id).memberships;
  return { membership };
};
