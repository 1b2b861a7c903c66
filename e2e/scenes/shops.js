import { addDays, toBusinessDate } from '@ponthuli/domain/dates.js';
import { fetchBody } from '../../dev/testing/apiClient.js';
import {
  createTestShop,
  createTestUser,
  setTestGoldRate,
} from '../../dev/testing/fixtures.js';

const LONG_SHOP_NAME = 'Sri Lakshmi Venkateswara Thanga Maligai';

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

const createEmptyShop = async ({ server }) => {
  const user = await createTestUser(server, { name: 'Rajan' });
  const shop = await fetchBody(user.post('/shops', { name: LONG_SHOP_NAME }));
  return { user, shop: { ...shop, owner: user }, shopId: shop.id };
};

const addEmptyShopToHome = async preview => {
  const { shop, shopId } = await createEmptyShop(preview);
  await setTestGoldRate(
    shop,
    12680,
    addDays(toBusinessDate(shop.createdAt), -3),
  );
  const user = await createTestUser(preview.server);
  await fetchBody(user.post('/me/shops', { shopId }));
  return { user, shopId };
};

const getDemoShopId = ({ shop }) => ({ shopId: shop.id });

/** Returns an openScreen that opens routeName and then runs interact, if given. */
const openRoute = (routeName, interact) => async actions => {
  await actions.navigateTo(routeName, { shopId: actions.shopId });
  await interact?.(actions);
};

export default [
  {
    name: 'shops-create',
    role: 'customer',
    openScreen: openRoute('CreateShop'),
  },
  {
    name: 'shops-settings',
    role: 'owner',
    openScreen: openRoute('ShopSettings'),
  },
  { name: 'shops-mine', role: 'owner', openScreen: openRoute('MyShops') },
  {
    name: 'shops-code',
    prepareData: createEmptyShop,
    openScreen: openRoute('ShopCode'),
  },
  { name: 'shops-add', role: 'customer', openScreen: openRoute('AddShop') },
  {
    name: 'shops-add-foreign-qr',
    role: 'customer',
    openScreen: async ({ navigateTo, fillField, page }) => {
      await navigateTo('AddShop', { isScanning: true });
      await fillField('QR text', 'upi://pay?pa=shop@example');
      await page.keyboard.press('Enter');
    },
  },
  {
    name: 'shops-page',
    role: 'customer',
    prepareData: getDemoShopId,
    openScreen: openRoute('Shop'),
  },
  {
    name: 'shops-page-empty',
    prepareData: addEmptyShopToHome,
    openScreen: openRoute('Shop'),
  },
  {
    name: 'shops-page-remove',
    prepareData: addEmptyShopToHome,
    openScreen: openRoute('Shop', ({ pressButton, t }) =>
      pressButton(t('shops.remove.label')),
    ),
  },
  {
    name: 'staff-list',
    prepareData: createInvitation,
    openScreen: openRoute('Staff'),
  },
  {
    name: 'staff-empty',
    prepareData: createEmptyShop,
    openScreen: openRoute('Staff'),
  },
  { name: 'staff-invite', role: 'owner', openScreen: openRoute('InviteStaff') },
  {
    name: 'staff-member',
    role: 'owner',
    openScreen: openRoute('Staff', ({ pressButton }) =>
      pressButton('90000 00002'),
    ),
  },
  {
    name: 'staff-transfer',
    role: 'owner',
    openScreen: openRoute('Staff', async ({ pressButton, t }) => {
      await pressButton('90000 00002');
      await pressButton(t('staff.transfer.label'));
    }),
  },
  {
    name: 'staff-invitation',
    prepareData: async preview => ({
      user: (await createInvitation(preview)).invitee,
    }),
  },
  {
    name: 'gold-rate-editor',
    role: 'owner',
    openScreen: openRoute('GoldRateEditor'),
  },
  {
    name: 'gold-rate-large-change',
    role: 'owner',
    openScreen: openRoute(
      'GoldRateEditor',
      async ({ fillField, pressButton, t }) => {
        await fillField(t('goldRates.ratePerGram', { purity: '22K' }), '1268');
        await pressButton(t('goldRates.save'));
      },
    ),
  },
  {
    name: 'gold-rate-history',
    role: 'owner',
    prepareData: getDemoShopId,
    openScreen: openRoute('RateHistory'),
  },
  {
    name: 'gold-rate-history-empty',
    prepareData: createEmptyShop,
    openScreen: openRoute('RateHistory'),
  },
];
