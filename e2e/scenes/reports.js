import { signInToNewShop } from '../support/sceneData.js';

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
    prepareData: signInToNewShop,
    openScreen: openReports,
  },
  { name: 'reports-liability', role: 'owner', openScreen: openLiability },
  {
    name: 'reports-liability-empty',
    prepareData: signInToNewShop,
    openScreen: openLiability,
  },
];
