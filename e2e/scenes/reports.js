import { createTestShop } from '../../dev/testing/fixtures.js';

const createEmptyShop = async ({ server }) => {
  const shop = await createTestShop(server);
  return { user: shop.owner, shop };
};

const openReports = ({ navigateTo }) => navigateTo('Reports');

const openLiability = ({ navigateTo }) => navigateTo('Liability');

export default [
  { name: 'reports-by-mode', role: 'owner', openScreen: openReports },
  {
    name: 'reports-by-collector',
    role: 'collector',
    openScreen: async actions => {
      await openReports(actions);
      await actions.pressRadio(actions.t('reports.groupings.collector'));
    },
  },
  {
    name: 'reports-empty',
    prepareData: createEmptyShop,
    openScreen: openReports,
  },
  { name: 'reports-liability', role: 'owner', openScreen: openLiability },
  {
    name: 'reports-liability-empty',
    prepareData: createEmptyShop,
    openScreen: openLiability,
  },
];
