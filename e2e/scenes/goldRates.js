import { signInToNewShop } from '../support/sceneData.js';

const openHistory = ({ navigateTo, shop }) =>
  navigateTo('RateHistory', { shopId: shop.id });

export default [
  {
    name: 'gold-rate-editor',
    role: 'owner',
    openScreen: ({ navigateTo }) => navigateTo('GoldRateEditor'),
  },
  {
    name: 'gold-rate-large-change',
    role: 'owner',
    openScreen: async ({ navigateTo, fillField, pressButton, t }) => {
      await navigateTo('GoldRateEditor');
      await fillField(t('goldRates.ratePerGram', { purity: '22K' }), '1268');
      await pressButton(t('goldRates.save'));
    },
  },
  { name: 'gold-rate-history', role: 'owner', openScreen: openHistory },
  {
    name: 'gold-rate-history-empty',
    prepareData: signInToNewShop,
    openScreen: openHistory,
  },
];
