import { fetchBody } from '../../dev/testing/apiClient.js';
import { createTestUser, setTestGoldRate } from '../../dev/testing/fixtures.js';
import { signInToShopWithoutStaff } from '../support/sceneData.js';

const addEmptyShopToHome = async ({ server }) => {
  const { shop } = await signInToShopWithoutStaff({ server });
  await setTestGoldRate(shop, 12680, '2027-01-05');
  const user = await createTestUser(server);
  await fetchBody(user.post('/me/shops', { shopId: shop.id }));
  return { user, shopId: shop.id };
};

const createOpener =
  routeName =>
  ({ navigateTo }) =>
    navigateTo(routeName);

const openShopPage = ({ navigateTo, shopId }) => navigateTo('Shop', { shopId });

export default [
  {
    name: 'shops-create',
    role: 'customer',
    openScreen: createOpener('CreateShop'),
  },
  {
    name: 'shops-settings',
    role: 'owner',
    openScreen: createOpener('ShopSettings'),
  },
  { name: 'shops-mine', role: 'owner', openScreen: createOpener('MyShops') },
  {
    name: 'shops-code',
    prepareData: signInToShopWithoutStaff,
    openScreen: createOpener('ShopCode'),
  },
  { name: 'shops-add', role: 'customer', openScreen: createOpener('AddShop') },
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
    prepareData: ({ shop }) => ({ shopId: shop.id }),
    openScreen: openShopPage,
  },
  {
    name: 'shops-page-empty',
    prepareData: addEmptyShopToHome,
    openScreen: openShopPage,
  },
  {
    name: 'shops-page-no-arrivals',
    prepareData: addEmptyShopToHome,
    openScreen: async actions => {
      await openShopPage(actions);
      await actions.pressTab(actions.t('catalogue.arrival.tab'));
    },
  },
  {
    name: 'shops-page-remove',
    prepareData: addEmptyShopToHome,
    openScreen: async actions => {
      await openShopPage(actions);
      await actions.pressButton(actions.t('shops.remove.label'));
    },
  },
];
