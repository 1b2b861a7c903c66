import { fetchBody } from '../../dev/testing/apiClient.js';
import {
  createTestScheme,
  createTestShop,
  FIXED_SCHEME,
  GOLD_SCHEME,
} from '../../dev/testing/fixtures.js';

const selectDemoScheme =
  type =>
  async ({ shop }) => {
    const { schemes } = await fetchBody(shop.owner.get(`/shops/${shop.id}`));
    return { scheme: schemes.find(scheme => scheme.type === type) };
  };

const createShopWithSchemes =
  termsList =>
  async ({ server }) => {
    const shop = await createTestShop(server);
    const [scheme] = await Promise.all(
      termsList.map(terms => createTestScheme(shop, terms)),
    );
    return { user: shop.owner, shop, scheme };
  };

const ARCHIVED_SCHEME = { ...FIXED_SCHEME, status: 'archived' };

const openSchemes = ({ navigateTo }) => navigateTo('Schemes');

const openEditor = ({ navigateTo, scheme }) =>
  navigateTo('SchemeEditor', { scheme });

const openDetail = ({ navigateTo, scheme }) =>
  navigateTo('SchemeDetail', { shopId: scheme.shopId, schemeId: scheme.id });

export default [
  { name: 'schemes-list', role: 'owner', openScreen: openSchemes },
  {
    name: 'schemes-list-archived',
    prepareData: createShopWithSchemes([
      ARCHIVED_SCHEME,
      {
        ...GOLD_SCHEME,
        name: 'Thirumana Thanga Semippu Premium Plan',
        minInstalment: 1000000,
        bonusPercent: 75,
      },
    ]),
    openScreen: openSchemes,
  },
  {
    name: 'schemes-list-empty',
    prepareData: createShopWithSchemes([]),
    openScreen: openSchemes,
  },
  { name: 'schemes-editor-new', role: 'owner', openScreen: openEditor },
  {
    name: 'schemes-editor-gold',
    role: 'owner',
    prepareData: selectDemoScheme('goldWeight'),
    openScreen: openEditor,
  },
  {
    name: 'schemes-editor-archived',
    prepareData: createShopWithSchemes([ARCHIVED_SCHEME]),
    openScreen: openEditor,
  },
  {
    name: 'schemes-archive-dialog',
    role: 'owner',
    prepareData: selectDemoScheme('fixedAmount'),
    openScreen: async actions => {
      await openEditor(actions);
      await actions.pressButton(actions.t('schemes.archive'));
    },
  },
  {
    name: 'schemes-detail',
    role: 'customer',
    prepareData: selectDemoScheme('fixedAmount'),
    openScreen: openDetail,
  },
  {
    name: 'schemes-join-dialog',
    role: 'customer',
    prepareData: selectDemoScheme('flexibleAmount'),
    openScreen: async actions => {
      await openDetail(actions);
      await actions.pressButton(actions.t('schemes.join'));
    },
  },
];
