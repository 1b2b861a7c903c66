import { fetchBody } from '../../dev/testing/apiClient.js';
import { createTestShop, createTestUser } from '../../dev/testing/fixtures.js';
import {
  LONG_SHOP_NAME,
  signInToShopWithoutStaff,
} from '../support/sceneData.js';

const createInvitation = async ({ server }) => {
  const shop = await createTestShop(server, { name: LONG_SHOP_NAME });
  const invitee = await createTestUser(server);
  await fetchBody(
    shop.owner.post('/staff', {
      shopId: shop.id,
      phone: invitee.phone,
      role: 'collector',
    }),
  );
  return { user: shop.owner, shop, invitee };
};

const openStaffList = ({ navigateTo }) => navigateTo('Staff');

const openDemoManager = async actions => {
  await openStaffList(actions);
  await actions.pressButton('90000 00002');
};

export default [
  {
    name: 'staff-list',
    prepareData: createInvitation,
    openScreen: openStaffList,
  },
  {
    name: 'staff-empty',
    prepareData: signInToShopWithoutStaff,
    openScreen: openStaffList,
  },
  {
    name: 'staff-invite',
    role: 'owner',
    openScreen: ({ navigateTo }) => navigateTo('InviteStaff'),
  },
  { name: 'staff-member', role: 'owner', openScreen: openDemoManager },
  {
    name: 'staff-transfer',
    role: 'owner',
    openScreen: async actions => {
      await openDemoManager(actions);
      await actions.pressButton(actions.t('staff.transfer.label'));
    },
  },
  {
    name: 'staff-invitation',
    prepareData: async preview => ({
      user: (await createInvitation(preview)).invitee,
    }),
  },
];
