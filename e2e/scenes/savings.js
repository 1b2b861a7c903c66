import { fetchBody } from '../../dev/testing/apiClient.js';
import { createJoinRequest } from '../../dev/testing/enrolmentFixtures.js';
import {
  createTestMembership,
  createTestShop,
  createTestUser,
  fetchMembership,
} from '../../dev/testing/fixtures.js';
import { findDemoMembership, signInAsNewUser } from '../support/sceneData.js';

const SHOP_CONTACT = {
  phone: '9000000001',
  address: '12 Bazaar Street, Madurai',
};

const createPendingRequest = async ({ server }) => {
  const testShop = await createTestShop(server, SHOP_CONTACT);
  const membership = await createJoinRequest(server, testShop);
  return { user: membership.customer, membership, testShop };
};

const createRejectedRequest = async preview => {
  const sceneData = await createPendingRequest(preview);
  await fetchBody(
    sceneData.testShop.owner.post(
      `/memberships/${sceneData.membership.id}/reject`,
      { reason: 'Please visit the shop with your ID first' },
    ),
  );
  return sceneData;
};

const createCashOnlyMembership = async ({ server }) => {
  const testShop = await createTestShop(server, SHOP_CONTACT);
  const membership = await createTestMembership(server, testShop);
  return { user: membership.customer, membership };
};

const findMaturedMembership = async ({ server, shop }) => {
  const { items } = await fetchBody(
    shop.owner.get('/memberships', { shopId: shop.id, dueStatus: 'matured' }),
  );
  const membership = await fetchMembership(shop, items[0]);
  const user = await createTestUser(server, {
    phone: membership.customerPhone,
    name: membership.holderName,
  });
  return { user, membership };
};

const openMembership = ({ navigateTo, membership }) =>
  navigateTo('Membership', { membershipId: membership.id });

const MEMBERSHIP_SCENES = [
  { name: 'membership', role: 'customer', prepareData: findDemoMembership },
  { name: 'membership-staff', role: 'owner', prepareData: findDemoMembership },
  { name: 'membership-pending', prepareData: createPendingRequest },
  { name: 'membership-rejected', prepareData: createRejectedRequest },
  { name: 'membership-empty', prepareData: createCashOnlyMembership },
  { name: 'membership-matured', prepareData: findMaturedMembership },
];

export default [
  { name: 'home', role: 'customer' },
  { name: 'home-empty', prepareData: signInAsNewUser },
  { name: 'home-rejected', prepareData: createRejectedRequest },
  ...MEMBERSHIP_SCENES.map(scene => ({ ...scene, openScreen: openMembership })),
];
